from collections.abc import Collection

from fastapi import APIRouter, Depends

from luxkontor.backoffice.dependencies import require_api_key
from luxkontor.backoffice.erp.orders import read_erp_order, read_erp_order_page
from luxkontor.backoffice.erp.schemas import ErpOrder, ErpPriceUpdate, ErpStatusUpdate, ErpStockUpdate, ErpUpdateResult
from luxkontor.backoffice.errors import UnknownArticlesError
from luxkontor.backoffice.orders import set_fulfillment_status
from luxkontor.catalog.service import find_unknown_article_nos
from luxkontor.change_feed import ChangePage, PageSizeQuery
from luxkontor.cursors import CursorQuery
from luxkontor.database import DatabaseSession
from luxkontor.dependencies import PathId
from luxkontor.imports.price_writer import PriceRow, write_prices
from luxkontor.imports.stock_writer import StockRow, write_stock

router = APIRouter(prefix="/erp", tags=["erp"], dependencies=[Depends(require_api_key)])


async def reject_unknown_articles(session: DatabaseSession, article_nos: Collection[str]) -> None:
    unknown_article_nos = sorted(await find_unknown_article_nos(session, article_nos))
    if unknown_article_nos:
        raise UnknownArticlesError(
            f"each articleNo must name a variant, got {len(unknown_article_nos)} unknown, "
            f"first {unknown_article_nos[0]!r}",
            details={"articleNos": unknown_article_nos},
        )


@router.get("/orders")
async def list_erp_orders(
    session: DatabaseSession, cursor: CursorQuery = None, limit: PageSizeQuery = 100
) -> ChangePage[ErpOrder]:
    """Return the orders that were received or changed after cursor. An unpaid order never appears."""
    return await read_erp_order_page(session, cursor=cursor, page_size=limit)


@router.get("/orders/{id}")
async def get_erp_order(session: DatabaseSession, order_id: PathId) -> ErpOrder:
    return await read_erp_order(session, order_id)


@router.put("/orders/{id}/status")
async def set_erp_order_status(session: DatabaseSession, order_id: PathId, body: ErpStatusUpdate) -> ErpOrder:
    """Apply the next status and notify the customer. Repeating the current status sends no second notification."""
    order = await read_erp_order(session, order_id)
    await set_fulfillment_status(session, order_id=order.id, status=body.status, tracking=body.tracking)
    return await read_erp_order(session, order.id)


@router.put("/stock")
async def set_erp_stock(session: DatabaseSession, body: ErpStockUpdate) -> ErpUpdateResult:
    """Set the stock of the listed articles, atomically. Other articles keep theirs."""
    await reject_unknown_articles(session, [item.article_no for item in body.items])
    return ErpUpdateResult(changed_count=await write_stock(session, [StockRow(**dict(item)) for item in body.items]))


@router.put("/prices")
async def set_erp_prices(session: DatabaseSession, body: ErpPriceUpdate) -> ErpUpdateResult:
    """Set or remove the listed customer prices, atomically, and notify the affected users."""
    await reject_unknown_articles(session, [item.article_no for item in body.items])
    return ErpUpdateResult(changed_count=await write_prices(session, [PriceRow(**dict(item)) for item in body.items]))
