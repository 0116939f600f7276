from datetime import date

from pydantic import Field

from luxkontor.schemas import ApiModel, Money


class CustomerPriceResponse(ApiModel):
    price_list_id: str
    article_no: str
    net_price: Money | None = Field(description="null when the price has been removed.")
    valid_until: date | None = Field(description="The last day on which the price applies, in Europe/Berlin.")
