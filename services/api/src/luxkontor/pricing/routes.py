from fastapi import APIRouter
from sqlalchemy import select

from luxkontor.accounts.dependencies import CurrentUser
from luxkontor.change_feed import ChangePage, read_change_page
from luxkontor.cursors import CursorQuery
from luxkontor.database import DatabaseSession
from luxkontor.pricing.models import CustomerPrice
from luxkontor.pricing.schemas import CustomerPriceResponse

PRICE_PAGE_SIZE = 2000

router = APIRouter(tags=["pricing"])


@router.get("/prices")
async def list_prices(
    session: DatabaseSession, user: CurrentUser, cursor: CursorQuery = None
) -> ChangePage[CustomerPriceResponse]:
    """Return the changes to the price list of the user's company. A cursor is valid for one price list."""
    price_list_id = user.company.price_list_id if user.company else None
    statement = select(CustomerPrice).where(CustomerPrice.price_list_id == price_list_id)
    return await read_change_page(
        session, statement, cursor=cursor, page_size=PRICE_PAGE_SIZE, convert_row=CustomerPriceResponse.model_validate
    )
