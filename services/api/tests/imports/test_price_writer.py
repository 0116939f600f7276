from datetime import date
from decimal import Decimal

import pytest
from sqlalchemy import select

from luxkontor.cart.models import CartLine
from luxkontor.database import get_current_time
from luxkontor.imports.price_writer import PriceRow, write_prices
from luxkontor.notifications.models import Notification
from luxkontor.projects.models import Project, ProjectItem


@pytest.fixture
def write_rows(session_factory):
    async def write_rows(*rows):
        async with session_factory.begin() as session:
            return await write_prices(session, rows)

    return write_rows


@pytest.fixture
def add_to_project(factory):
    async def add_to_project(user, variant, **project_columns):
        project = await factory.insert_row(Project(owner_id=user.id, name="Praxis", **project_columns))
        await factory.insert_row(
            ProjectItem(project_id=project.id, variant_id=variant.id, quantity=1, unit_price_snapshot=Decimal(1))
        )

    return add_to_project


async def list_notification_bodies(session_factory):
    async with session_factory() as session:
        return (await session.scalars(select(Notification.body))).all()


async def test_only_changed_prices_enter_the_change_feed(factory, customer_client, write_rows):
    await factory.create_price(await factory.create_variant(article_no="A"), "80.00")
    await factory.create_price(await factory.create_variant(article_no="B"), "80.00")
    cursor = (await customer_client.get("/prices")).json()["syncCursor"]

    await write_rows(PriceRow("INSTALLER", "A", Decimal(80)), PriceRow("INSTALLER", "B", Decimal(70)))

    items = (await customer_client.get("/prices", params={"cursor": cursor})).json()["items"]
    assert [(item["articleNo"], item["netPrice"]) for item in items] == [("B", "70.00")]


async def test_removal_enters_the_change_feed(factory, customer_client, write_rows):
    await factory.create_price(await factory.create_variant(article_no="A"), "80.00")
    cursor = (await customer_client.get("/prices")).json()["syncCursor"]

    await write_rows(PriceRow("INSTALLER", "A", None))

    items = (await customer_client.get("/prices", params={"cursor": cursor})).json()["items"]
    assert [(item["articleNo"], item["netPrice"]) for item in items] == [("A", None)]


async def test_removal_of_an_absent_price_changes_nothing(factory, write_rows):
    await factory.create_variant(article_no="A")

    assert await write_rows(PriceRow("INSTALLER", "A", None)) == 0


async def test_user_gets_one_notification_for_all_held_articles(
    factory, customer, session_factory, write_rows, add_to_project
):
    variant = await factory.create_variant(article_no="A")
    await factory.insert_row(CartLine(user_id=customer.id, variant_id=variant.id, quantity=1))
    await add_to_project(customer, variant)
    await add_to_project(customer, await factory.create_variant(article_no="B"))

    await write_rows(PriceRow("INSTALLER", "A", Decimal(70)), PriceRow("INSTALLER", "B", Decimal(70)))

    assert await list_notification_bodies(session_factory) == [
        "2 Artikel in Ihren Projekten oder Ihrem Warenkorb haben neue Preise."
    ]


async def test_user_of_another_price_list_is_not_notified(
    factory, customer, session_factory, write_rows, add_to_project
):
    await add_to_project(customer, await factory.create_variant(article_no="A"))

    await write_rows(PriceRow("WHOLESALE", "A", Decimal(70)))

    assert await list_notification_bodies(session_factory) == []


@pytest.mark.parametrize("project_columns", [{"status": "archived"}, {"deleted_at": get_current_time()}])
async def test_archived_or_deleted_project_causes_no_notification(
    factory, customer, session_factory, write_rows, add_to_project, project_columns
):
    await add_to_project(customer, await factory.create_variant(article_no="A"), **project_columns)

    await write_rows(PriceRow("INSTALLER", "A", Decimal(70)))

    assert await list_notification_bodies(session_factory) == []


@pytest.mark.parametrize(
    ("stored_valid_until", "net_price", "expected_notification_count"),
    [(date(2998, 12, 31), Decimal(80), 0), (date(2020, 12, 31), Decimal(80), 1), (date(2020, 12, 31), None, 0)],
    ids=["extended price", "renewed expired price", "removed expired price"],
)
async def test_notification_requires_a_change_of_todays_price(
    factory, customer, session_factory, write_rows, stored_valid_until, net_price, expected_notification_count
):
    variant = await factory.create_variant(article_no="A")
    await factory.create_price(variant, "80.00", valid_until=stored_valid_until)
    await factory.insert_row(CartLine(user_id=customer.id, variant_id=variant.id, quantity=1))

    changed_count = await write_rows(PriceRow("INSTALLER", "A", net_price, date(2999, 12, 31)))

    assert changed_count == 1
    assert len(await list_notification_bodies(session_factory)) == expected_notification_count
