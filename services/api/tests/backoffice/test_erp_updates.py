import pytest

STOCK_ITEM = {"articleNo": "DL-150", "onHandQuantity": 40, "nextArrival": "2027-02-01"}
PRICE_ITEM = {"priceListId": "INSTALLER", "articleNo": "DL-150", "netPrice": "80.00", "validUntil": "9999-12-31"}


@pytest.fixture(autouse=True)
async def variant(factory):
    return await factory.create_variant(article_no="DL-150")


async def put_items(client, path, *items):
    return await client.put(path, json={"items": items})


async def test_stock_keeps_reservations(erp_client, anonymous_client, factory, customer, variant):
    await factory.create_order(customer, variant=variant, quantity=3)

    await put_items(erp_client, "/erp/stock", STOCK_ITEM)

    stock = (await anonymous_client.get("/stock/DL-150")).json()
    assert (stock["available"], stock["nextArrival"]) == (37, "2027-02-01")


async def test_price_reaches_the_customer(erp_client, customer_client):
    await put_items(erp_client, "/erp/prices", PRICE_ITEM)

    [price] = (await customer_client.get("/prices")).json()["items"]
    assert (price["netPrice"], price["validUntil"]) == ("80.00", "9999-12-31")


async def test_null_price_restores_list_price(erp_client, factory, customer, variant):
    await put_items(erp_client, "/erp/prices", PRICE_ITEM)

    await put_items(erp_client, "/erp/prices", PRICE_ITEM | {"netPrice": None})

    assert (await factory.create_order(customer, variant=variant)).net == 100


@pytest.mark.parametrize(("path", "item"), [("/erp/stock", STOCK_ITEM), ("/erp/prices", PRICE_ITEM)])
class TestBulkUpdate:
    async def test_repeated_request_changes_nothing(self, erp_client, path, item):
        responses = [await put_items(erp_client, path, item) for _ in range(2)]

        assert [response.json() for response in responses] == [{"changedCount": 1}, {"changedCount": 0}]

    async def test_empty_list_changes_nothing(self, erp_client, path, item):
        assert (await put_items(erp_client, path)).json() == {"changedCount": 0}

    async def test_unknown_article_rejects_all_items(self, erp_client, path, item):
        response = await put_items(erp_client, path, item, item | {"articleNo": "MISSING"})

        assert (response.status_code, response.json()["error"]["details"]) == (422, {"articleNos": ["MISSING"]})
        assert (await put_items(erp_client, path, item)).json() == {"changedCount": 1}

    async def test_duplicate_item_is_refused(self, erp_client, path, item):
        response = await put_items(erp_client, path, item, item)

        assert "must be unique in items" in response.json()["error"]["message"]

    async def test_item_count_is_limited(self, erp_client, path, item):
        response = await put_items(erp_client, path, *[item] * 10_001)

        assert "at most 10000 items" in response.json()["error"]["message"]


@pytest.mark.parametrize(
    ("path", "item"),
    [
        *(("/erp/stock", STOCK_ITEM | {"onHandQuantity": value}) for value in [-1, 1.5, True, 10**30]),
        *(("/erp/prices", PRICE_ITEM | {"netPrice": value}) for value in ["0", "-1", "1.005", "NaN", "1e30", "1,50"]),
        ("/erp/stock", STOCK_ITEM | {"articleNo": "DL\x00"}),
        ("/erp/prices", PRICE_ITEM | {"validUntil": "31.12.2027"}),
        ("/erp/prices", PRICE_ITEM | {"validTo": "2027-12-31"}),
        ("/erp/prices", {"priceListId": "INSTALLER", "articleNo": "DL-150"}),
    ],
)
async def test_invalid_item_is_refused(erp_client, path, item):
    assert (await put_items(erp_client, path, item)).json()["error"]["code"] == "validation_failed"
