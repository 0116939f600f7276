from collections.abc import Collection, Mapping
from uuid import UUID

from sqlalchemy import select, text
from sqlalchemy.ext.asyncio import AsyncSession

from luxkontor.cart.models import Cart, CartLine
from luxkontor.cart.schemas import CartLineResponse, CartResponse
from luxkontor.realtime.events import ChangeEvent, publish_event
from luxkontor.schemas import MAX_QUANTITY

BEGIN_CHANGE_STATEMENT = text("""
    INSERT INTO carts (user_id, revision) VALUES (:user_id, 1)
    ON CONFLICT (user_id) DO UPDATE SET revision = carts.revision + 1
    RETURNING revision - 1
""")
UPSERT_LINES = """
    INSERT INTO cart_lines AS line (user_id, variant_id, quantity)
    SELECT :user_id, variant_id, quantity
    FROM unnest(CAST(:variant_ids AS uuid[]), CAST(:quantities AS integer[]))
        WITH ORDINALITY AS change(variant_id, quantity, line_index)
    ORDER BY line_index
    ON CONFLICT (user_id, variant_id) DO UPDATE SET
"""
SET_LINES_STATEMENT = text(f"{UPSERT_LINES} quantity = excluded.quantity")
MERGE_LINES_STATEMENT = text(f"{UPSERT_LINES} quantity = least(line.quantity + excluded.quantity, {MAX_QUANTITY})")
REMOVE_LINES_STATEMENT = text("DELETE FROM cart_lines WHERE user_id = :user_id AND variant_id = ANY(:variant_ids)")


async def read_cart(session: AsyncSession, user_id: UUID) -> CartResponse:
    # One statement, so that the revision and the lines come from the same snapshot.
    statement = (
        select(Cart.revision, CartLine.id, CartLine.variant_id, CartLine.quantity)
        .outerjoin(CartLine, CartLine.user_id == Cart.user_id)
        .where(Cart.user_id == user_id)
        .order_by(CartLine.sequence_number)
    )
    rows = (await session.execute(statement)).all()
    return CartResponse(
        revision=rows[0].revision if rows else 0,
        lines=[CartLineResponse.model_validate(row) for row in rows if row.id],
    )


async def begin_cart_change(session: AsyncSession, user_id: UUID) -> int:
    """Lock the cart, increment its revision and notify the user's devices. Return the previous revision."""
    previous_revision: int = (await session.execute(BEGIN_CHANGE_STATEMENT, {"user_id": user_id})).scalar_one()
    await publish_event(session, user_id, ChangeEvent(type="cart_changed"))
    return previous_revision


async def set_cart_lines(session: AsyncSession, user_id: UUID, quantities: Mapping[UUID, int]) -> None:
    """Replace or add quantities, by variant ID. The caller has called begin_cart_change."""
    await session.execute(SET_LINES_STATEMENT, _create_line_parameters(user_id, quantities))


async def remove_cart_lines(session: AsyncSession, user_id: UUID, variant_ids: Collection[UUID]) -> None:
    """Remove lines. The caller has called begin_cart_change."""
    await session.execute(REMOVE_LINES_STATEMENT, {"user_id": user_id, "variant_ids": list(variant_ids)})


async def merge_cart_lines(session: AsyncSession, user_id: UUID, quantities: Mapping[UUID, int]) -> None:
    """Add quantities, by variant ID, also beyond MAX_CART_LINE_COUNT. A line is capped at MAX_QUANTITY."""
    await begin_cart_change(session, user_id)
    await session.execute(MERGE_LINES_STATEMENT, _create_line_parameters(user_id, quantities))


def _create_line_parameters(user_id: UUID, quantities: Mapping[UUID, int]) -> dict[str, object]:
    return {"user_id": user_id, "variant_ids": list(quantities), "quantities": list(quantities.values())}
