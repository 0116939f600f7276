from datetime import datetime
from decimal import Decimal
from io import BytesIO

import pytest
from PIL import Image
from sqlalchemy import func, select
from sqlalchemy.orm import joinedload

from dev.server.seed.database import seed_database
from luxkontor.catalog.models import Variant
from luxkontor.catalog.schemas import CatalogPage
from luxkontor.database import get_current_time
from luxkontor.jobs.models import Job
from luxkontor.localization import Language
from luxkontor.orders.models import Order
from luxkontor.orders.values import OrderStatus
from luxkontor.payments.models import PaymentAttempt
from luxkontor.pricing.service import price_active_variants


@pytest.fixture
async def session(dev_app):
    async with dev_app.state.session_factory() as session:
        yield session


async def get_variant(session, article_no):
    return await session.scalar(select(Variant).filter_by(article_no=article_no).options(joinedload(Variant.product)))


async def test_catalog_has_three_top_categories(dev_client):
    page = CatalogPage.model_validate_json((await dev_client.get("/catalog")).content)

    assert {item.name_de for item in page.categories if item.parent_id is None} == {"LED", "Industrie", "Außen"}


@pytest.mark.parametrize(
    ("article_no", "price_list_id", "expected_price"),
    [
        ("DL-150-830-WH", None, "100.00"),
        ("DL-150-830-WH", "INSTALLER", "80.00"),
        ("PN-625-840-WH", "INSTALLER", "45.50"),
        ("PN-625-840-WH", "PLANNER", "45.50"),
        ("HB-150-850-BK", "INSTALLER", "189.00"),
        ("LN-150-840-AL", "INSTALLER", "268.00"),
    ],
)
async def test_fixed_article_has_its_price(session, article_no, price_list_id, expected_price):
    variants = await price_active_variants(session, [article_no], price_list_id=price_list_id, language=Language.DE)

    assert variants[article_no].unit_net == Decimal(expected_price)


async def test_downlight_has_its_label_codes(session):
    variant = await get_variant(session, "DL-150-830-WH")

    assert (variant.ean, variant.packagings) == ("2000001500019", [{"gtin": "12000001500016", "quantity": 6}])


async def test_orders_leave_the_fixed_quantity_available(dev_client):
    assert (await dev_client.get("/stock/DL-150-830-WH")).json()["available"] == 148


async def test_product_has_three_square_images(dev_client, session):
    variant = await get_variant(session, "DL-150-830-WH")

    responses = [await dev_client.get(url) for url in variant.product.image_urls]

    assert [Image.open(BytesIO(response.content)).size for response in responses] == [(1600, 1600)] * 3


async def test_datasheet_has_one_page(dev_client, session):
    variant = await get_variant(session, "DL-150-830-WH")

    assert b"/Count 1 " in (await dev_client.get(variant.product.datasheet_url)).content


async def test_customer_has_orders_in_every_status(dev_client):
    orders = (await dev_client.get("/orders")).json()["items"]

    assert {order["status"] for order in orders} == set(OrderStatus)


async def test_timelines_are_chronological_and_in_the_past(dev_client):
    for order in (await dev_client.get("/orders")).json()["items"]:
        times = [*(datetime.fromisoformat(entry["at"]) for entry in order["timeline"]), get_current_time()]

        assert times == sorted(times)


async def test_customer_has_two_unread_notifications(dev_client):
    notifications = (await dev_client.get("/notifications")).json()["items"]

    assert [item["read"] for item in notifications].count(False) == 2


async def test_paid_online_orders_have_a_successful_payment(session):
    statement = select(PaymentAttempt.status).outerjoin_from(Order, PaymentAttempt)

    statuses = await session.scalars(statement.where(Order.payment == "online", Order.status != "pending_payment"))

    assert statuses.all() == ["succeeded", "succeeded"]


async def test_customer_has_three_projects(dev_client):
    projects = (await dev_client.get("/projects")).json()["items"]

    item_counts = {project["name"]: len(project["items"]) for project in projects}
    assert item_counts == {"Büro 2. OG": 2, "Parkplatz Nord": 14, "Lagerhalle West": 6}


async def test_project_has_a_history(dev_client):
    project = (await dev_client.get("/projects")).json()["items"][-1]

    events = (await dev_client.get(f"/projects/{project['id']}/events")).json()["items"]

    assert [event["type"] for event in events] == ["created", "item_added", "item_added", "item_changed"]


async def test_seed_leaves_no_jobs(session):
    assert await session.scalar(select(func.count(Job.id))) == 0


async def test_second_seed_adds_no_orders(seeded_database_name, session):
    await seed_database(seeded_database_name)

    assert await session.scalar(select(func.count(Order.id))) == 10
