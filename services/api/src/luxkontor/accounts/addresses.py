from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from luxkontor.accounts.models import Address
from luxkontor.errors import NotFoundError


async def list_company_addresses(session: AsyncSession, company_id: UUID) -> Sequence[Address]:
    statement = select(Address).where(Address.company_id == company_id).order_by(Address.created_at, Address.id)
    return (await session.scalars(statement)).all()


async def get_address(session: AsyncSession, *, company_id: UUID, address_id: UUID) -> Address:
    address = await session.get(Address, address_id)
    if address is None or address.company_id != company_id:
        raise NotFoundError("addressId", address_id)
    return address
