from datetime import date

import pytest

from tests.imports.support import list_errors, list_statuses, list_warnings


@pytest.fixture(autouse=True)
async def variant(factory):
    return await factory.create_variant(article_no="A")


async def list_prices(client):
    return [(item["netPrice"], item["validUntil"]) for item in (await client.get("/prices")).json()["items"]]


async def get_stock(client):
    stock = (await client.get("/stock/A")).json()
    return stock["available"], stock["nextArrival"]


async def test_customer_sees_the_price_of_its_list(import_file, customer_client):
    await import_file(
        "Preisliste;Artikelnummer;Nettopreis;Gültig bis\nINSTALLER;A;79,90 €;31.12.2099\nWHOLESALE;A;60;", "prices"
    )

    assert await list_prices(customer_client) == [("79.90", "2099-12-31")]


async def test_absent_validity_column_keeps_the_date(import_file, factory, variant, customer_client):
    await factory.create_price(variant, "80.00", valid_until=date(2099, 12, 31))

    await import_file("priceListId;articleNo;netPrice\nINSTALLER;A;70", "prices")

    assert await list_prices(customer_client) == [("70.00", "2099-12-31")]


async def test_price_is_removed_on_request(import_file, factory, variant, customer_client):
    await factory.create_price(variant, "80.00")
    cursor = (await customer_client.get("/prices")).json()["syncCursor"]

    await import_file("priceListId;articleNo;remove\nINSTALLER;A;ja", "prices")

    [price] = (await customer_client.get("/prices", params={"cursor": cursor})).json()["items"]
    assert price["netPrice"] is None


async def test_price_preview_stores_nothing(import_file, factory, variant, customer_client):
    await factory.create_price(variant, "80.00")
    await factory.create_price(variant, "60.00", price_list_id="WHOLESALE")

    report = await import_file(
        "priceListId;articleNo;netPrice\nINSTALLER;A;70\nWHOLESALE;A;60\nPLANNER;A;50", "prices", dry_run=True
    )

    assert list_statuses(report) == ["changed", "unchanged", "new"]
    assert await list_prices(customer_client) == [("80.00", None)]


async def test_price_without_effect_causes_warnings(import_file):
    report = await import_file("priceListId;articleNo;netPrice;validUntil\nTYPO;A;70;2020-01-31", "prices")

    assert list_warnings(report) == [
        'The price list "TYPO" is not assigned to any company yet.',
        "The price was only valid until 31 Jan 2020. Customers see the list price.",
    ]


@pytest.mark.parametrize(
    ("kind", "content", "expected_error"),
    [
        ("prices", "articleNo;netPrice\nA;70", (1, "priceListId", "missing_column")),
        ("prices", "priceListId;articleNo;netPrice\nINSTALLER;A;", (2, "netPrice", "missing_price")),
        ("prices", "priceListId;articleNo;netPrice\nINSTALLER;B;70", (2, "articleNo", "unknown_article")),
        ("prices", "priceListId;articleNo;netPrice\nP;A;70\nP;A;60", (3, "articleNo", "duplicate_article")),
        ("prices", "<BMECAT/>", (None, None, "unexpected_xml")),
        ("stock", "articleNo;quantity\nA;", (2, "onHandQuantity", "missing_value")),
        ("stock", "articleNo;quantity\nA;5\nSumme;5", (3, "articleNo", "unknown_article")),
        ("stock", "articleNo;listPrice\nA;5", (None, None, "no_stock_header")),
    ],
)
async def test_error_names_row_column_and_cause(import_file, kind, content, expected_error):
    assert list_errors(await import_file(content, kind)) == [expected_error]


async def test_stock_is_stored(import_file, anonymous_client):
    await import_file("Artikelnummer;Bestand;Nächste Lieferung\nA;1.200;04.03.2099", "stock")

    assert await get_stock(anonymous_client) == (1200, "2099-03-04")


async def test_absent_arrival_column_keeps_the_date(import_file, factory, variant, anonymous_client):
    await factory.create_stock(variant, on_hand_quantity=5, next_arrival=date(2099, 3, 4))

    await import_file("articleNo;onHandQuantity\nA;0", "stock")

    assert await get_stock(anonymous_client) == (0, "2099-03-04")


async def test_one_error_stores_no_stock(import_file, anonymous_client):
    await import_file("articleNo;onHandQuantity\nA;5\nB;5", "stock")

    assert await get_stock(anonymous_client) == (0, None)
