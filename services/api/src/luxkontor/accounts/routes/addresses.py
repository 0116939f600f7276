from fastapi import APIRouter

from luxkontor.accounts.addresses import (
    create_company_address,
    delete_company_address,
    list_company_addresses,
    update_company_address,
)
from luxkontor.accounts.dependencies import CurrentCustomer, CurrentUser
from luxkontor.accounts.schemas import AddressFields, AddressResponse
from luxkontor.database import DatabaseSession
from luxkontor.dependencies import PathId
from luxkontor.schemas import Page

router = APIRouter()


@router.get("/me/addresses")
async def list_addresses(session: DatabaseSession, user: CurrentUser) -> Page[AddressResponse]:
    """Return the shipping addresses of the user's company. A pending user has none."""
    addresses = await list_company_addresses(session, user.company_id) if user.company_id else []
    return Page(items=[AddressResponse.model_validate(address) for address in addresses], next_cursor=None)


@router.post("/me/addresses", status_code=201)
async def create_address(session: DatabaseSession, customer: CurrentCustomer, body: AddressFields) -> AddressResponse:
    """Add a shipping address. A company with 200 addresses gets 409 address_limit_reached."""
    address = await create_company_address(session, company_id=customer.company.id, fields=body)
    return AddressResponse.model_validate(address)


@router.put("/me/addresses/{id}")
async def update_address(
    session: DatabaseSession, customer: CurrentCustomer, address_id: PathId, body: AddressFields
) -> AddressResponse:
    address = await update_company_address(session, company_id=customer.company.id, address_id=address_id, fields=body)
    return AddressResponse.model_validate(address)


@router.delete("/me/addresses/{id}", status_code=204)
async def delete_address(session: DatabaseSession, customer: CurrentCustomer, address_id: PathId) -> None:
    """Delete a shipping address. Orders keep their copy of it."""
    await delete_company_address(session, company_id=customer.company.id, address_id=address_id)
