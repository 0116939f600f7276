from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from dev.server.accounts import TEST_PASSWORD
from tests.backoffice.browser import find_messages
from tests.pages.browser import get_field_errors, get_heading, submit_form

CREDENTIALS = {"email": "staff@example.com", "password": TEST_PASSWORD}
PASSWORD_CHANGE = {"currentPassword": TEST_PASSWORD, "password": "a-new-staff-password"}


async def test_sign_in_opens_orders(browser_client, staff_member):
    response = await browser_client.submit_form("/backoffice/sign-in", CREDENTIALS | {"email": " Staff@Example.com"})

    assert get_heading(response) == "Orders"


async def test_sign_in_returns_to_requested_page(browser_client, staff_member):
    page = await browser_client.get("/backoffice/products?search=arlo")

    response = await submit_form(browser_client, page, **CREDENTIALS)

    assert response.url == "https://api.example.com/backoffice/products?search=arlo"


@pytest.mark.parametrize("next_path", ["//example.invalid/backoffice/", "https://example.invalid", ""])
async def test_sign_in_ignores_foreign_next_path(browser_client, staff_member, next_path):
    response = await browser_client.submit_form(f"/backoffice/sign-in?next={next_path}", CREDENTIALS)

    assert response.url == "https://api.example.com/backoffice/orders"


@pytest.mark.parametrize("password", ["incorrect", "with\x00nul"])
async def test_wrong_password_is_rejected(browser_client, staff_member, password):
    response = await browser_client.submit_form("/backoffice/sign-in", CREDENTIALS | {"password": password})

    assert find_messages(response) == ["The email address or password is incorrect."]
    assert "staff_session" not in browser_client.cookies


async def test_customer_cannot_sign_in(browser_client, customer):
    response = await browser_client.submit_form("/backoffice/sign-in", CREDENTIALS | {"email": customer.email})

    assert response.status_code == 400


async def test_sign_in_is_refused_after_ten_failures(browser_client, staff_member):
    for _ in range(10):
        await browser_client.submit_form("/backoffice/sign-in", CREDENTIALS | {"password": "incorrect"})

    response = await browser_client.submit_form("/backoffice/sign-in", CREDENTIALS)

    assert (response.status_code, find_messages(response)) == (429, ["Too many attempts. Please wait 15 minutes."])


async def test_sign_out_invalidates_the_cookie(staff_client):
    token = staff_client.cookies["staff_session"]
    await staff_client.submit_form("/backoffice/sign-out")

    response = await staff_client.get("/backoffice/orders", headers={"Cookie": f"staff_session={token}"})

    assert response.url.path == "/backoffice/sign-in"


async def test_session_expires_after_twelve_hours(staff_client):
    with time_machine.travel(datetime.now(UTC) + timedelta(hours=12, seconds=1)):
        response = await staff_client.get("/backoffice/orders")

    assert response.url.path == "/backoffice/sign-in"


async def test_changed_password_signs_in(staff_client, browser_client):
    await staff_client.submit_form("/backoffice/account", PASSWORD_CHANGE)

    response = await browser_client.submit_form(
        "/backoffice/sign-in", CREDENTIALS | {"password": "a-new-staff-password"}
    )

    assert get_heading(response) == "Orders"


async def test_password_change_signs_out_other_browsers(staff_client, browser_client):
    await browser_client.submit_form("/backoffice/sign-in", CREDENTIALS)

    response = await staff_client.submit_form("/backoffice/account", PASSWORD_CHANGE)

    assert find_messages(response) == ["The password is changed. Other browsers are signed out."]
    assert (await browser_client.get("/backoffice/orders")).url.path == "/backoffice/sign-in"


@pytest.mark.parametrize(
    ("field_name", "expected_error"),
    [("currentPassword", "The password is incorrect."), ("password", "Please enter at least 12 characters.")],
)
async def test_invalid_password_change_is_rejected(staff_client, field_name, expected_error):
    response = await staff_client.submit_form("/backoffice/account", PASSWORD_CHANGE | {field_name: "short"})

    assert get_field_errors(response) == {field_name: expected_error}
    assert TEST_PASSWORD not in response.text
