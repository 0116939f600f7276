import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest
import time_machine
from sqlalchemy import func, select

from luxkontor.cart.changes import delete_old_cart_changes
from luxkontor.cart.models import AppliedCartChange
from tests.cart.support import change_cart, create_cart_change, create_variants, get_cart_quantities


@pytest.fixture
async def variant_ids(factory):
    return [variant.id for variant in await create_variants(factory, 3)]


@pytest.fixture
async def full_cart(monkeypatch, customer_client, variant_ids):
    monkeypatch.setattr("luxkontor.cart.changes.MAX_CART_LINE_COUNT", 2)
    await change_cart(customer_client, (variant_ids[0], 1), (variant_ids[1], 2))


@pytest.mark.parametrize("method", ["GET", "PATCH"])
async def test_cart_requires_login(anonymous_client, method):
    assert (await anonymous_client.request(method, "/cart", json=create_cart_change())).status_code == 401


async def test_new_user_has_empty_cart(customer_client):
    assert (await customer_client.get("/cart")).json() == {"revision": 0, "lines": []}


async def test_pending_user_can_fill_cart(pending_client, variant_ids):
    await change_cart(pending_client, (variant_ids[0], 4))

    assert await get_cart_quantities(pending_client) == [4]


async def test_cart_is_shared_by_devices_of_user(create_client, customer, customer_client, variant_ids):
    await change_cart(customer_client, (variant_ids[0], 4))

    assert await get_cart_quantities(await create_client(customer)) == [4]


async def test_colleagues_have_separate_carts(create_client, factory, company, customer_client, variant_ids):
    colleague_client = await create_client(await factory.create_user(company=company))
    await change_cart(customer_client, (variant_ids[0], 4))

    await change_cart(colleague_client, (variant_ids[0], 0), (variant_ids[1], 7))

    assert await get_cart_quantities(customer_client) == [4]


async def test_change_keeps_other_lines_and_their_order(customer_client, variant_ids):
    await change_cart(customer_client, (variant_ids[0], 1), (variant_ids[1], 2), (variant_ids[2], 3))

    await change_cart(customer_client, (variant_ids[0], 9999))

    assert await get_cart_quantities(customer_client) == [9999, 2, 3]


async def test_quantity_zero_removes_line(customer_client, variant_ids):
    await change_cart(customer_client, (variant_ids[0], 1))

    response = await change_cart(customer_client, (variant_ids[0], 0))

    assert response.json() == {"revision": 2, "lines": [], "skippedVariantIds": []}


async def test_last_entry_of_repeated_variant_wins(customer_client, variant_ids):
    await change_cart(customer_client, (variant_ids[0], 1), (variant_ids[0], 5))

    assert await get_cart_quantities(customer_client) == [5]


async def test_resent_change_does_not_overwrite_later_change(customer_client, variant_ids):
    first_change = create_cart_change((variant_ids[0], 1))
    await customer_client.patch("/cart", json=first_change)
    await change_cart(customer_client, (variant_ids[0], 5))

    await customer_client.patch("/cart", json=first_change)

    assert await get_cart_quantities(customer_client) == [5]


async def test_concurrent_copies_of_change_apply_once(customer_client, variant_ids):
    change = create_cart_change((variant_ids[0], 1))

    responses = await asyncio.gather(*(customer_client.patch("/cart", json=change) for _ in range(10)))

    assert {response.json()["revision"] for response in responses} == {1}


async def test_discontinued_variant_is_kept(factory, customer_client):
    variant = await factory.create_variant(active=False)

    await change_cart(customer_client, (variant.id, 2))

    assert await get_cart_quantities(customer_client) == [2]


async def test_unknown_variant_is_reported_also_to_resent_change(customer_client, variant_ids):
    unknown_id = uuid4()
    change = create_cart_change((unknown_id, 1), (variant_ids[0], 2))

    responses = [await customer_client.patch("/cart", json=change) for _ in range(2)]

    assert [response.json()["skippedVariantIds"] for response in responses] == [[str(unknown_id)]] * 2
    assert await get_cart_quantities(customer_client) == [2]


@pytest.mark.parametrize("quantity", [-1, 10_000, 1.5, "1", True, None])
async def test_invalid_quantity_is_refused(customer_client, variant_ids, quantity):
    assert (await change_cart(customer_client, (variant_ids[0], quantity))).status_code == 422


async def test_change_holds_at_most_2000_lines(customer_client):
    assert (await change_cart(customer_client, *[(uuid4(), 1)] * 2001)).status_code == 422


async def test_cart_holds_at_most_5000_lines(factory, customer_client):
    lines = [(variant.id, 1) for variant in await create_variants(factory, 5001)]
    await change_cart(customer_client, *lines[:2000])
    await change_cart(customer_client, *lines[2000:4000])

    cart = (await change_cart(customer_client, *lines[4000:])).json()

    assert (len(cart["lines"]), cart["skippedVariantIds"]) == (5000, [str(lines[-1][0])])


async def test_full_cart_accepts_quantity_change(customer_client, variant_ids, full_cart):
    await change_cart(customer_client, (variant_ids[2], 3), (variant_ids[0], 8))

    assert await get_cart_quantities(customer_client) == [8, 2]


async def test_full_cart_accepts_variant_change(customer_client, variant_ids, full_cart):
    await change_cart(customer_client, (variant_ids[2], 3), (variant_ids[0], 0))

    assert await get_cart_quantities(customer_client) == [2, 3]


async def test_full_cart_accepts_restored_order(factory, customer, customer_client, full_cart):
    order = await factory.create_order(customer, quantity=7, payment="online")

    await factory.advance_order(order, "cancelled")

    assert await get_cart_quantities(customer_client) == [1, 2, 7]


@pytest.mark.parametrize(("age_days", "row_count"), [(89, 1), (91, 0)])
async def test_change_ids_are_kept_for_90_days(session_factory, customer_client, age_days, row_count):
    await change_cart(customer_client)

    with time_machine.travel(timedelta(days=age_days)):
        await delete_old_cart_changes(session_factory)

    async with session_factory() as session:
        assert await session.scalar(select(func.count()).select_from(AppliedCartChange)) == row_count
