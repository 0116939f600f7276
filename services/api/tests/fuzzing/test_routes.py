"""Sends seeded random input to every route, including the pages and forms that openapi.json omits."""

import json
from urllib.parse import quote, urlencode

import pytest
from fastapi.openapi.utils import get_openapi
from fastapi.routing import RouteContext, iter_route_contexts
from hypothesis import HealthCheck, Phase, given
from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st

from dev.server.accounts import get_test_password_hash
from luxkontor.app import ROUTERS
from luxkontor.backoffice.api_keys import store_api_key
from luxkontor.backoffice.models import StaffMember
from luxkontor.backoffice.staff_sessions import SESSION_COOKIE_NAME, create_staff_session
from luxkontor.projects.models import Project
from luxkontor.tokens import derive_token
from tests.fuzzing.strategies import SchemaStrategies

EXAMPLE_COUNT = 30
API_KEY = "test-api-key"


class DocumentedRoute(RouteContext):
    include_in_schema = True


ROUTES = [DocumentedRoute(**vars(route)) for router in ROUTERS for route in iter_route_contexts(router.routes)]
DOCUMENT = get_openapi(title="All routes", version="1", routes=ROUTES)
OPERATIONS = {
    f"{method.upper()} {path}": operation
    for path, operations in DOCUMENT["paths"].items()
    for method, operation in operations.items()
}


@pytest.fixture
async def strategies(factory, company, customer):
    variant = await factory.create_variant()
    address = await factory.create_address(company)
    order = await factory.create_order(customer)
    project = await factory.insert_row(Project(owner_id=customer.id, name="Office"))
    record_ids = [customer.id, company.id, address.id, order.id, project.id, variant.id, variant.product_id]
    known_values = {
        "uuid": [str(record_id) for record_id in record_ids],
        "addressId": [str(address.id)],
        "articleNo": [variant.article_no],
        "codeChallenge": ["a" * 43],
        "country": ["DE"],
        "email": [customer.email, "new@example.com"],
        "redirectUri": ["luxkontor://auth"],
        "variantId": [str(variant.id)],
    }
    return SchemaStrategies(DOCUMENT["components"]["schemas"], known_values)


@pytest.fixture
async def client(customer_client, factory, session_factory, settings):
    """A client that is a customer and a staff member, so that it reaches every handler."""
    staff_member = await factory.insert_row(
        StaffMember(email="staff@example.com", password_hash=get_test_password_hash())
    )
    async with session_factory.begin() as session:
        await store_api_key(session, name="ERP", key=API_KEY)
        staff_token = await create_staff_session(session, staff_member.id)
    customer_client.headers["Cookie"] = f"{SESSION_COOKIE_NAME}={staff_token}; csrf=cookie"
    customer_client.csrf_token = derive_token(settings.secret_key, purpose="csrf", value="cookie")
    return customer_client


def draw_parameters(data, strategies, operation, location):
    parameters = [parameter for parameter in operation.get("parameters", []) if parameter["in"] == location]
    schema = {
        "properties": {parameter["name"]: parameter["schema"] for parameter in parameters},
        "required": [parameter["name"] for parameter in parameters if parameter["required"]],
    }
    return data.draw(strategies.create_object_strategy(schema), label=location)


def draw_url(data, strategies, path, operation):
    path_values = draw_parameters(data, strategies, operation, "path")
    segments = {name: quote(str(value), safe="", errors="surrogatepass") for name, value in path_values.items()}
    query = urlencode(draw_parameters(data, strategies, operation, "query"), errors="surrogatepass")
    return f"{path.format(**segments)}?{query}"


def draw_body(data, strategies, operation, csrf_token):
    """Return the content type and the content."""
    content = operation.get("requestBody", {}).get("content", {})
    if "application/json" in content:
        body = data.draw(strategies.create_strategy(content["application/json"]["schema"]), label="body")
        return "application/json", json.dumps(body)

    fields = {"csrfToken": csrf_token}
    for media_type in content.values():
        fields |= data.draw(strategies.create_valid_strategy(media_type["schema"]), label="form")
    return "application/x-www-form-urlencoded", urlencode(fields, errors="surrogatepass")


@pytest.mark.parametrize("route", OPERATIONS)
@hypothesis_settings(
    max_examples=EXAMPLE_COUNT,
    derandomize=True,
    deadline=None,
    # The examples of one route share a database, so a failure cannot be replayed for shrinking.
    phases=[Phase.generate],
    suppress_health_check=list(HealthCheck),
)
@given(data=st.data())
async def test_route_never_answers_with_a_server_error(client, strategies, route, data):
    method, path = route.split()
    url = draw_url(data, strategies, path, OPERATIONS[route])
    content_type, content = draw_body(data, strategies, OPERATIONS[route], client.csrf_token)
    headers = {"Content-Type": content_type}
    if path.startswith("/erp/"):
        headers["Authorization"] = f"Bearer {API_KEY}"

    response = await client.request(method, url, headers=headers, content=content)

    assert response.status_code < 500
