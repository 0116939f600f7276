"""Applies the app's queued cart changes. A well-formed change is never refused, so none can block the queue."""

from collections.abc import Collection
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from luxkontor.cart.models import AppliedCartChange, CartLine
from luxkontor.cart.schemas import MAX_CART_LINE_COUNT, CartChangeRequest
from luxkontor.cart.service import begin_cart_change, remove_cart_lines, set_cart_lines
from luxkontor.catalog.service import find_unknown_variant_ids
from luxkontor.database import SessionFactory, get_current_time

# A change that is resent later than this counts as a new write.
CHANGE_ID_RETENTION = timedelta(days=90)


async def apply_cart_change(session: AsyncSession, user_id: UUID, change: CartChangeRequest) -> list[UUID]:
    """Apply change once and return the IDs of the variants that it could not add."""
    applied_change: AppliedCartChange | None = await session.scalar(
        insert(AppliedCartChange)
        .values(user_id=user_id, change_id=change.change_id)
        .on_conflict_do_nothing()
        .returning(AppliedCartChange)
    )
    if applied_change is None:
        return (await session.get_one(AppliedCartChange, (user_id, change.change_id))).skipped_variant_ids

    await begin_cart_change(session, user_id)
    quantities = {line.variant_id: line.quantity for line in change.lines}
    kept_quantities = {variant_id: quantity for variant_id, quantity in quantities.items() if quantity > 0}
    await remove_cart_lines(session, user_id, quantities.keys() - kept_quantities.keys())
    applied_change.skipped_variant_ids = await _find_variants_to_skip(session, user_id, kept_quantities)
    for variant_id in applied_change.skipped_variant_ids:
        del kept_quantities[variant_id]
    await set_cart_lines(session, user_id, kept_quantities)
    return applied_change.skipped_variant_ids


async def delete_old_cart_changes(session_factory: SessionFactory) -> None:
    cutoff_time = get_current_time() - CHANGE_ID_RETENTION
    async with session_factory.begin() as session:
        await session.execute(delete(AppliedCartChange).where(AppliedCartChange.created_at < cutoff_time))


async def _find_variants_to_skip(session: AsyncSession, user_id: UUID, variant_ids: Collection[UUID]) -> list[UUID]:
    """Return the variant_ids that are unknown or would add a line beyond MAX_CART_LINE_COUNT."""
    present_ids = set(await session.scalars(select(CartLine.variant_id).where(CartLine.user_id == user_id)))
    new_ids = [variant_id for variant_id in variant_ids if variant_id not in present_ids]
    unknown_ids = await find_unknown_variant_ids(session, new_ids)
    free_line_count = max(MAX_CART_LINE_COUNT - len(present_ids), 0)
    added_ids = set([variant_id for variant_id in new_ids if variant_id not in unknown_ids][:free_line_count])
    return [variant_id for variant_id in new_ids if variant_id not in added_ids]
