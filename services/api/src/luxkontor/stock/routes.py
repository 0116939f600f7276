from typing import Annotated

from fastapi import APIRouter, Path

from luxkontor.database import AutocommitEngine, DatabaseSession
from luxkontor.errors import NotFoundError
from luxkontor.schemas import ArticleNo, Page
from luxkontor.stock.schemas import StockLookupRequest, StockResponse
from luxkontor.stock.service import list_out_of_stock_article_nos, list_stock

router = APIRouter(tags=["stock"])


# The path converter admits article numbers that contain a slash.
@router.get("/stock/{articleNo:path}")
async def get_stock(
    engine: AutocommitEngine, article_no: Annotated[ArticleNo, Path(alias="articleNo")]
) -> StockResponse:
    async with engine.connect() as connection:
        stock = await list_stock(connection, [article_no])
    if not stock:
        raise NotFoundError("articleNo", article_no)
    return stock[0]


@router.post("/stock-lookups")
async def look_up_stock(engine: AutocommitEngine, body: StockLookupRequest) -> Page[StockResponse]:
    """Return the stock of several articles. Unknown article numbers are omitted."""
    async with engine.connect() as connection:
        return Page(items=await list_stock(connection, body.article_nos), next_cursor=None)


@router.get("/out-of-stock")
async def list_out_of_stock(session: DatabaseSession) -> Page[str]:
    """Return the article numbers of the active variants that have no available stock."""
    return Page(items=list(await list_out_of_stock_article_nos(session)), next_cursor=None)
