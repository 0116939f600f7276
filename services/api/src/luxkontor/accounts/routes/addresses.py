from fastapi import APIRouter

from luxkontor.accounts.addresses import list_company_addresses
from luxkontor.accounts.dependencies import CurrentUser
from luxkontor.accounts.schemas import AddressResponse
from luxkontor.database import DatabaseSession
from luxkontor.schemas import Page

router = APIRouter()


@router.get("/me/addresses")
async def list_addresses(session: DatabaseSession, user: CurrentUser) -> Page[AddressResponse]:
    """Return the shipping addresses of the user's company. A pending user has none."""
    addresses = await list_company_addresses(session, user.company_id) if user.company_id else []
    return Page(items=[AddressResponse.model_validate(address) for address in addresses], next_cursor=None)
