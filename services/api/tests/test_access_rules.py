"""Calls every route of openapi.json as each kind of caller. A new route needs one line in ACCESS_RULES."""

import json
import re
from dataclasses import dataclass
from pathlib import Path

import pytest

from luxkontor.projects.models import Project

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.json"

# The request passed the access check: it succeeded, or was refused only for its missing body.
ADMITTED = "admitted"

PUBLIC = {"anonymous": ADMITTED, "pending": ADMITTED, "other_company": ADMITTED, "owner": ADMITTED}
ANY_USER = PUBLIC | {"anonymous": 401}
ANY_CUSTOMER = ANY_USER | {"pending": 403}
OWNING_USER = ANY_USER | {"pending": 404, "other_company": 404}
OWNING_CUSTOMER = ANY_CUSTOMER | {"other_company": 404}
# The route requires an API key or a signature. A user's access token is not enough.
SERVICE_ONLY = dict.fromkeys(PUBLIC, 401)


@dataclass(frozen=True)
class Rule:
    expected_outcomes: dict
    # The key in the path_values fixture that replaces the route's path parameter.
    path_value: str | None = None
    # An OWNING rule needs valid input, because validation comes before the lookup of the record.
    body: dict | None = None
    query: dict | None = None


ADDRESS_BODY = {"label": "Site", "street": "Testweg 2", "zip": "10115", "city": "Berlin", "country": "DE"}

ACCESS_RULES = {
    "POST /auth/login": Rule(PUBLIC),
    "POST /auth/logout": Rule(PUBLIC),
    "POST /auth/refresh": Rule(PUBLIC),
    "GET /cart": Rule(ANY_USER),
    "PATCH /cart": Rule(ANY_USER),
    "GET /catalog": Rule(PUBLIC),
    "POST /checkout": Rule(ANY_CUSTOMER),
    "GET /erp/orders": Rule(SERVICE_ONLY),
    "GET /erp/orders/{id}": Rule(SERVICE_ONLY, "order"),
    "PUT /erp/orders/{id}/status": Rule(SERVICE_ONLY, "order"),
    "PUT /erp/prices": Rule(SERVICE_ONLY),
    "PUT /erp/stock": Rule(SERVICE_ONLY),
    "POST /events": Rule(PUBLIC),
    "GET /health": Rule(PUBLIC),
    "GET /legal": Rule(PUBLIC),
    "GET /me": Rule(ANY_USER),
    "PATCH /me": Rule(ANY_USER),
    "DELETE /me": Rule(ANY_USER),
    "GET /me/addresses": Rule(ANY_USER),
    "POST /me/addresses": Rule(ANY_CUSTOMER),
    "PUT /me/addresses/{id}": Rule(OWNING_CUSTOMER, "address", body=ADDRESS_BODY),
    "DELETE /me/addresses/{id}": Rule(OWNING_CUSTOMER, "address"),
    "POST /me/export": Rule(ANY_USER),
    "GET /me/notification-settings": Rule(ANY_USER),
    "PUT /me/notification-settings": Rule(ANY_USER),
    "PUT /me/push-token": Rule(ANY_USER),
    "DELETE /me/push-token": Rule(ANY_USER),
    "GET /notifications": Rule(ANY_USER),
    "POST /notifications/read": Rule(ANY_USER),
    "POST /notifications/test": Rule(ANY_USER),
    "GET /orders": Rule(ANY_USER),
    "POST /orders": Rule(ANY_CUSTOMER),
    "GET /orders/{id}": Rule(OWNING_USER, "order"),
    "GET /out-of-stock": Rule(PUBLIC),
    "GET /payment-availability": Rule(ANY_CUSTOMER),
    "POST /payments/webhook": Rule(SERVICE_ONLY),
    "GET /prices": Rule(ANY_USER),
    "GET /projects": Rule(ANY_USER),
    "PUT /projects": Rule(ANY_USER),
    "DELETE /projects/{id}": Rule(OWNING_USER, "project", query={"baseRevision": 1}),
    "GET /projects/{id}/events": Rule(OWNING_USER, "project"),
    "POST /projects/{id}/share": Rule(OWNING_USER, "project"),
    "DELETE /projects/{id}/share": Rule(OWNING_USER, "project"),
    "GET /shared-projects/{token}": Rule(PUBLIC, "share_token"),
    "GET /stock/{articleNo}": Rule(PUBLIC, "article"),
    "POST /stock-lookups": Rule(PUBLIC),
}


@pytest.fixture
def clients(anonymous_client, pending_client, other_company_client, customer_client):
    """The owner comes last, because its request can delete the record."""
    return {
        "anonymous": anonymous_client,
        "pending": pending_client,
        "other_company": other_company_client,
        "owner": customer_client,
    }


@pytest.fixture
async def owner_record_ids(factory, company, customer):
    records = {
        "user": customer,
        "company": company,
        "address": await factory.create_address(company),
        "order": await factory.create_order(customer),
        "project": await factory.insert_row(Project(owner_id=customer.id, name="Office 2F", share_token="token")),
    }
    return {name: str(record.id) for name, record in records.items()}


@pytest.fixture
async def path_values(factory, owner_record_ids):
    return owner_record_ids | {"article": (await factory.create_variant()).article_no, "share_token": "token"}


def get_outcome(response):
    return ADMITTED if response.is_success or response.status_code == 422 else response.status_code


def test_every_route_has_an_access_rule():
    paths = json.loads(OPENAPI_PATH.read_text(encoding="utf-8"))["paths"]

    assert {f"{method.upper()} {path}" for path, methods in paths.items() for method in methods} == set(ACCESS_RULES)


@pytest.mark.parametrize(("route", "rule"), ACCESS_RULES.items(), ids=ACCESS_RULES)
async def test_route_follows_its_access_rule(clients, owner_record_ids, path_values, route, rule):
    method, path = route.split()
    url = re.sub(r"{\w+}", lambda _: path_values[rule.path_value], path)

    responses = {
        caller: await client.request(method, url, json=rule.body, params=rule.query)
        for caller, client in clients.items()
    }

    assert {caller: get_outcome(response) for caller, response in responses.items()} == rule.expected_outcomes
    non_owner_text = "".join(response.text for caller, response in responses.items() if caller != "owner")
    disclosed_names = {name for name, record_id in owner_record_ids.items() if record_id in non_owner_text}
    # An error message may repeat the ID that the caller sent.
    assert disclosed_names - {rule.path_value} == set()
