from datetime import date, datetime

from pydantic import Field

from luxkontor.schemas import MAX_LINE_COUNT, ApiModel, ArticleNo


class StockResponse(ApiModel):
    article_no: str
    available: int
    next_arrival: date | None
    checked_at: datetime


class StockLookupRequest(ApiModel):
    article_nos: list[ArticleNo] = Field(max_length=MAX_LINE_COUNT)
