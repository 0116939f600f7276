from datetime import date
from urllib.parse import quote

from sqlalchemy import func, select


async def test_available_is_on_hand_minus_reserved(anonymous_client, factory):
    variant = await factory.create_variant()
    await factory.create_stock(variant, on_hand_quantity=10, reserved_quantity=3, next_arrival=date(2027, 1, 22))

    stock = (await anonymous_client.get(f"/stock/{variant.article_no}")).json()

    assert (stock["available"], stock["nextArrival"]) == (7, "2027-01-22")


async def test_available_is_never_negative(anonymous_client, factory):
    variant = await factory.create_variant()
    await factory.create_stock(variant, on_hand_quantity=1, reserved_quantity=3)

    response = await anonymous_client.get(f"/stock/{variant.article_no}")

    assert response.json()["available"] == 0


async def test_article_number_may_hold_slash_dot_and_space(anonymous_client, factory):
    await factory.create_variant(article_no="DL 1.5/830")

    response = await anonymous_client.get(f"/stock/{quote('DL 1.5/830', safe='')}")

    assert response.json()["articleNo"] == "DL 1.5/830"


async def test_unknown_article_answers_404(anonymous_client):
    response = await anonymous_client.get("/stock/UNKNOWN")

    assert response.status_code == 404


async def test_batch_lookup_omits_unknown_articles(anonymous_client, factory):
    await factory.create_variant(article_no="A")

    response = await anonymous_client.post("/stock-lookups", json={"articleNos": ["A", "UNKNOWN"]})

    assert [item["articleNo"] for item in response.json()["items"]] == ["A"]


async def test_out_of_stock_list_holds_only_unavailable_articles(anonymous_client, factory):
    await factory.create_variant(article_no="EMPTY")
    await factory.create_stock(await factory.create_variant(), on_hand_quantity=1)

    response = await anonymous_client.get("/out-of-stock")

    assert response.json()["items"] == ["EMPTY"]


async def test_lookup_returns_its_connection_without_autocommit(anonymous_client, settings, session_factory):
    await anonymous_client.get("/stock/A")

    # The pool hands out its connections in rotation.
    for _ in range(settings.database_pool_size):
        async with session_factory() as session:
            transaction_ids = {await session.scalar(select(func.txid_current())) for _ in range(2)}
        assert len(transaction_ids) == 1
