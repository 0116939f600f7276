import asyncio
from datetime import date

import pytest
from sqlalchemy import event, update

from luxkontor.accounts.models import Address, Company, User
from luxkontor.catalog.models import Product
from luxkontor.pricing.models import CustomerPrice
from luxkontor.stock.models import StockLevel
from tests.cart.support import change_cart, create_variants, get_cart_quantities
from tests.payments.support import install_gateway_with_status, record_open_transaction_counts


@pytest.fixture
def statements(session_factory):
    executed_statements = []

    def record_statement(statement, **_):
        executed_statements.append(statement)

    engine = session_factory.kw["bind"].sync_engine
    event.listen(engine, "before_cursor_execute", record_statement, named=True)
    yield executed_statements
    event.remove(engine, "before_cursor_execute", record_statement)


@pytest.mark.parametrize("path", ["/checkout", "/orders"])
async def test_invoice_order_is_received_at_customer_prices(customer_client, checkout_body, path):
    order = (await customer_client.post(path, json=checkout_body)).json()

    assert (order["status"], order["paymentUrl"]) == ("received", None)
    assert (order["net"], order["vat"], order["gross"]) == ("331.00", "62.89", "393.89")


async def test_online_order_awaits_payment(app, submit_checkout):
    install_gateway_with_status(app, 204)

    order = (await submit_checkout(payment="online")).json()

    assert order["status"] == "pending_payment"
    assert order["paymentUrl"].startswith(f"https://api.example.com/pay/{order['id']}/")


async def test_no_transaction_is_open_while_service_is_checked(app, submit_checkout):
    transaction_counts = record_open_transaction_counts(app)

    await submit_checkout(payment="online")

    assert transaction_counts == [0]


async def test_price_from_client_is_ignored(submit_checkout):
    lines = [{"articleNo": "A", "quantity": 1, "unitNet": "0.01"}]

    response = await submit_checkout(lines=lines, expectedGross="95.20")

    assert response.json()["lines"][0]["unitNet"] == "80.00"


@pytest.mark.parametrize("columns", [{"valid_until": date(2020, 1, 1)}, {"price_list_id": "OTHER"}])
async def test_list_price_applies_without_valid_customer_price(submit_checkout, execute_statement, columns):
    await execute_statement(update(CustomerPrice).values(columns))

    response = await submit_checkout(expectedGross="465.29")

    assert response.json()["lines"][0]["unitNet"] == "100.00"


async def test_company_vat_rate_applies(submit_checkout, execute_statement):
    await execute_statement(update(Company).values(vat_rate=0.07))

    order = (await submit_checkout(expectedGross="354.17")).json()

    assert (order["vatRate"], order["vat"]) == (0.07, "23.17")


@pytest.mark.parametrize(("language", "name"), [("de", "Einbauleuchte"), ("en", "Recessed luminaire")])
async def test_line_name_is_in_user_language(submit_checkout, execute_statement, language, name):
    await execute_statement(update(User).values(language=language))

    assert (await submit_checkout()).json()["lines"][0]["name"] == name


async def test_order_is_unaffected_by_later_changes(customer_client, submit_checkout, execute_statement):
    order = (await submit_checkout()).json()

    await execute_statement(update(Product).values(name_de="Neu", list_price=1))
    await execute_statement(update(Address).values(city="Berlin"))
    await execute_statement(update(Company).values(vat_rate=0))

    assert (await customer_client.get(f"/orders/{order['id']}")).json() == order


async def test_only_ordered_lines_leave_cart(factory, customer_client, submit_checkout):
    await change_cart(customer_client, ((await factory.create_variant()).id, 7))

    await submit_checkout()

    assert await get_cart_quantities(customer_client) == [7]


async def test_order_reserves_stock(customer_client, submit_checkout):
    await submit_checkout()

    assert (await customer_client.get("/stock/A")).json()["available"] == 7


@pytest.mark.parametrize(("on_hand_quantity", "backorder"), [(3, (0, None)), (1, (2, "2027-01-22"))])
async def test_missing_stock_becomes_backorder(submit_checkout, execute_statement, on_hand_quantity, backorder):
    await execute_statement(
        update(StockLevel).values(on_hand_quantity=on_hand_quantity, next_arrival=date(2027, 1, 22))
    )

    lines = (await submit_checkout()).json()["lines"]

    assert [(line["backorderQuantity"], line["nextArrival"]) for line in lines] == [backorder, (2, None)]


async def test_concurrent_orders_do_not_share_stock(factory, company, create_client, checkout_body):
    clients = [await create_client(await factory.create_user(company=company)) for _ in range(6)]

    responses = await asyncio.gather(*(client.post("/checkout", json=checkout_body) for client in clients))

    assert sorted(response.json()["lines"][0]["backorderQuantity"] for response in responses) == [0, 0, 0, 2, 3, 3]


async def test_concurrent_orders_with_opposite_line_order_succeed(factory, company, create_client, checkout_body):
    bodies = [checkout_body, checkout_body | {"lines": checkout_body["lines"][::-1]}] * 4
    requests = [
        (await create_client(await factory.create_user(company=company))).post("/checkout", json=body)
        for body in bodies
    ]

    responses = await asyncio.gather(*requests)

    assert len({response.json()["number"] for response in responses}) == 8


async def test_statement_count_is_independent_of_line_count(factory, submit_checkout, statements):
    lines = [{"articleNo": variant.article_no, "quantity": 1} for variant in await create_variants(factory, 2000)]
    statements.clear()
    (await submit_checkout(lines=lines[:1], expectedGross="119.00")).raise_for_status()
    single_line_statement_count = len(statements)
    statements.clear()

    (await submit_checkout(idempotencyKey="second-key", lines=lines, expectedGross="238000.00")).raise_for_status()

    assert len(statements) == single_line_statement_count > 0
