from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from luxkontor.accounts.errors import AddressLimitReachedError
from luxkontor.accounts.models import Address
from luxkontor.accounts.schemas import AddressFields
from luxkontor.database import acquire_advisory_lock
from luxkontor.errors import NotFoundError
from luxkontor.realtime.events import ChangeEvent, publish_event

MAX_ADDRESS_COUNT = 200


async def list_company_addresses(session: AsyncSession, company_id: UUID) -> Sequence[Address]:
    statement = select(Address).where(Address.company_id == company_id).order_by(Address.created_at, Address.id)
    return (await session.scalars(statement)).all()


async def get_address(session: AsyncSession, *, company_id: UUID, address_id: UUID) -> Address:
    address = await session.get(Address, address_id)
    if address is None or address.company_id != company_id:
        raise NotFoundError("addressId", address_id)
    return address


async def create_company_address(session: AsyncSession, *, company_id: UUID, fields: AddressFields) -> Address:
    await _begin_address_change(session, company_id)
    if len(await list_company_addresses(session, company_id)) >= MAX_ADDRESS_COUNT:
        raise AddressLimitReachedError(
            f"a company can have at most {MAX_ADDRESS_COUNT} addresses", details={"maxCount": MAX_ADDRESS_COUNT}
        )
    address = Address(company_id=company_id, **fields.model_dump(by_alias=False))
    session.add(address)
    await session.flush()
    return address


async def update_company_address(
    session: AsyncSession, *, company_id: UUID, address_id: UUID, fields: AddressFields
) -> Address:
    await _begin_address_change(session, company_id)
    address = await get_address(session, company_id=company_id, address_id=address_id)
    for field_name, value in fields.model_dump(by_alias=False).items():
        setattr(address, field_name, value)
    return address


async def delete_company_address(session: AsyncSession, *, company_id: UUID, address_id: UUID) -> None:
    await _begin_address_change(session, company_id)
    await session.delete(await get_address(session, company_id=company_id, address_id=address_id))


async def _begin_address_change(session: AsyncSession, company_id: UUID) -> None:
    """Lock the company's addresses and notify the devices of its users when the transaction commits."""
    await acquire_advisory_lock(session, f"addresses:{company_id}")
    await publish_event(session, company_id, ChangeEvent(type="addresses_changed"))
