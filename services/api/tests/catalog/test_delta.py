import asyncio

from sqlalchemy import update

from luxkontor.catalog.models import Category, Product
from luxkontor.catalog.schemas import CatalogPage
from luxkontor.catalog.service import lock_catalog


async def fetch_page(client, **parameters):
    return (await client.get("/catalog", params=parameters)).json()


async def rename_product(session_factory, product, name):
    async with session_factory.begin() as session:
        await lock_catalog(session)
        await session.execute(update(Product).where(Product.id == product.id).values(name_de=name))


async def test_json_built_in_sql_matches_schema(anonymous_client, factory):
    product = await factory.create_product(specs={"wattage": {"value": 14, "unit": "W"}})
    await factory.create_variant(product=product, packagings=[{"gtin": "12000001500016", "quantity": 6}])

    page = CatalogPage.model_validate(await fetch_page(anonymous_client), extra="forbid", by_name=False)

    assert page.products[0].variants[0].packagings[0].quantity == 6


async def test_money_has_two_decimals(anonymous_client, factory):
    await factory.create_variant(list_price="80")

    [product] = (await fetch_page(anonymous_client))["products"]

    assert (product["listPrice"], product["variants"][0]["priceDelta"]) == ("80.00", "0.00")


async def test_pages_cover_each_product_once(anonymous_client, factory):
    for article_no in "ABC":
        await factory.create_product(article_no=article_no)

    first_page = await fetch_page(anonymous_client, limit=2)
    last_page = await fetch_page(anonymous_client, limit=2, since=first_page["nextCursor"])

    assert [product["articleNo"] for product in first_page["products"] + last_page["products"]] == ["A", "B", "C"]
    assert (first_page["hasMore"], last_page["hasMore"]) == (True, False)


async def test_page_counts_remaining_products(anonymous_client, factory):
    for article_no in "ABC":
        await factory.create_product(article_no=article_no)

    page = await fetch_page(anonymous_client, limit=1)

    assert page["remainingCount"] == 2


async def test_delta_without_changes_is_empty(anonymous_client, factory):
    await factory.create_variant()
    cursor = (await fetch_page(anonymous_client))["nextCursor"]

    page = await fetch_page(anonymous_client, since=cursor)

    assert page == {"categories": [], "products": [], "nextCursor": cursor, "hasMore": False, "remainingCount": 0}


async def test_delta_holds_renamed_category(anonymous_client, factory, session_factory):
    await factory.create_variant()
    cursor = (await fetch_page(anonymous_client))["nextCursor"]
    async with session_factory.begin() as session:
        await session.execute(update(Category).values(name_de="Außen"))

    page = await fetch_page(anonymous_client, since=cursor)

    assert [category["nameDe"] for category in page["categories"]] == ["Außen"]


async def test_delta_misses_no_concurrent_update(anonymous_client, factory, session_factory):
    products = [await factory.create_product() for _ in range(40)]
    cursor = (await fetch_page(anonymous_client))["nextCursor"]
    renamed_ids = set()

    writers = asyncio.gather(*(rename_product(session_factory, product, "Neu") for product in products))
    is_last_poll = False
    while not is_last_poll:
        is_last_poll = writers.done()
        page = await fetch_page(anonymous_client, since=cursor)
        cursor = page["nextCursor"]
        renamed_ids.update(product["id"] for product in page["products"])

    assert len(renamed_ids) == 40


async def test_malformed_cursor_is_refused(anonymous_client):
    response = await anonymous_client.get("/catalog", params={"since": "2027-01-01"})

    assert response.status_code == 422
    assert response.json()["error"]["code"] == "invalid_cursor"
