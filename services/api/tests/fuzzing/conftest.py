"""The records and credentials with which a generated request passes authentication and finds its resource."""

from datetime import timedelta

import httpx2
import pytest

from dev.server.accounts import TEST_PASSWORD, get_test_password_hash
from luxkontor.accounts.authorization_codes import create_authorization_code
from luxkontor.accounts.links import create_link_token
from luxkontor.backoffice.api_keys import store_api_key
from luxkontor.backoffice.models import StaffMember
from luxkontor.backoffice.staff_sessions import SESSION_COOKIE_NAME, create_staff_session
from luxkontor.catalog.delta import CatalogCursor
from luxkontor.change_feed import ChangeCursor
from luxkontor.cursors import encode_cursor
from luxkontor.imports.models import ImportRun
from luxkontor.orders.service import create_payment_token
from luxkontor.payments.attempts import open_payment_attempt
from luxkontor.payments.models import PaymentAttempt
from luxkontor.projects.models import Project
from luxkontor.tokens import derive_token, generate_token
from tests.accounts.flows import CODE_CHALLENGE, CODE_VERIFIER
from tests.fuzzing.operations import COMPONENT_SCHEMAS
from tests.fuzzing.strategies import SchemaStrategies
from tests.payments.support import SERVICE_URL, install_gateway

API_KEY = "test-api-key"
IMAGE_URL = "/media/image.webp"


def select_route_values(route, values_by_fragment):
    return next((values for fragment, values in values_by_fragment.items() if fragment in route), {})


@pytest.fixture
async def customer(factory, company):
    return await factory.create_user(company=company, analytics_consent=True)


@pytest.fixture
async def client(app, customer_client, session_factory, settings, route):
    """A client that is the customer or, for its routes, the ERP."""
    async with session_factory.begin() as session:
        await store_api_key(session, name="ERP", key=API_KEY)
    if "/erp/" in route:
        customer_client.headers["Authorization"] = f"Bearer {API_KEY}"
    customer_client.csrf_token = derive_token(settings.secret_key, purpose="csrf", value="cookie")
    install_gateway(app, httpx2.MockTransport(lambda request: httpx2.Response(200, json={"redirectUrl": SERVICE_URL})))
    return customer_client


@pytest.fixture
async def strategies(client, factory, session_factory, settings, company, customer, route):
    variant = await factory.create_variant(product=await factory.create_product(image_urls=[IMAGE_URL]))
    address = await factory.create_address(company)
    applicant = await factory.create_user()
    order = await factory.create_order(customer, variant=variant)
    unpaid_order = await factory.create_order(customer, variant=variant, payment="online")
    cancelled_order = await factory.advance_order(await factory.create_order(customer, variant=variant), "cancelled")
    refund = await factory.insert_row(PaymentAttempt(order_id=cancelled_order.id, amount=119, status="succeeded"))
    project = await factory.insert_row(Project(owner_id=customer.id, name="Office", share_token=generate_token()))
    import_run = await factory.insert_row(ImportRun(kind="catalog", file_name="a.csv", staff_email=customer.email))
    async with session_factory.begin() as session:
        payment_attempt = await open_payment_attempt(session, unpaid_order.id)

    known_values = {
        "uuid": [customer.id, company.id, address.id, order.id, project.id, variant.id, variant.product_id],
        "addressId": [address.id],
        "amount": ["119.00"],
        "articleNo": [variant.article_no],
        "codeChallenge": [CODE_CHALLENGE],
        "codeVerifier": [CODE_VERIFIER],
        "companyId": [company.id],
        "country": ["DE"],
        "currentPassword": [TEST_PASSWORD],
        "cursor": ["", encode_cursor(ChangeCursor(change_number=2**63 - 1))],
        "email": [customer.email, "new@example.com"],
        "expectedGross": ["119.00"],
        "imageUrl": [IMAGE_URL],
        "installationId": ["installation"],
        "password": [TEST_PASSWORD],
        "paymentId": [payment_attempt.id],
        "redirectUri": ["luxkontor://auth"],
        "refreshToken": [client.tokens.refresh_token],
        "since": ["", encode_cursor(CatalogCursor())],
        "token": [project.share_token],
        "variantId": [variant.id],
    } | select_route_values(
        route,
        {
            "/addresses/": {"id": [address.id]},
            "/companies/": {"id": [company.id], "userId": [applicant.id]},
            "/customers/": {"id": [applicant.id, customer.id]},
            "/imports/": {"id": [import_run.id]},
            "/orders/{id}": {"id": [order.id], "status": ["confirmed", "shipped", "delivered", "cancelled"]},
            "/pay/": {"id": [unpaid_order.id], "token": [create_payment_token(settings, unpaid_order.id)]},
            "/products/": {"id": [variant.product_id]},
            "/projects/": {"id": [project.id], "baseRevision": [project.revision]},
            "/refunds/": {"id": [refund.id]},
        },
    )
    return SchemaStrategies(COMPONENT_SCHEMAS, {name: list(map(str, values)) for name, values in known_values.items()})


@pytest.fixture
async def renew_credentials(client, strategies, factory, session_factory, customer, route):
    """Return a function that creates the credentials which a successful request can revoke."""
    staff_member = await factory.insert_row(StaffMember(email=customer.email, password_hash=get_test_password_hash()))

    async def renew_credentials():
        async with session_factory.begin() as session:
            staff_token = await create_staff_session(session, staff_member.id)
            if "/auth/" in route:
                strategies.known_values |= {
                    "code": [create_authorization_code(session, user_id=customer.id, code_challenge=CODE_CHALLENGE)],
                    "token": [create_link_token(session, customer.id, timedelta(hours=1))],
                }
        client.headers["Cookie"] = f"{SESSION_COOKIE_NAME}={staff_token}; csrf=cookie"

    return renew_credentials
