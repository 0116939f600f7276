import pytest

from dev.server.accounts import TEST_PASSWORD
from tests.accounts.flows import submit_sign_in
from tests.pages.browser import get_alert, get_field_errors, get_heading, submit_form


@pytest.fixture
def submit_deletion(anonymous_client, customer):
    async def submit_deletion(**values):
        page = await anonymous_client.get("/account/delete?language=en")
        return await submit_form(anonymous_client, page, email=customer.email, **values)

    return submit_deletion


async def test_confirmed_form_deletes_the_account(submit_deletion, customer_client):
    response = await submit_deletion(password=TEST_PASSWORD, confirmation="on")

    assert get_heading(response) == "Account deleted"
    assert (await customer_client.get("/me")).status_code == 401


async def test_unconfirmed_form_keeps_the_account(submit_deletion, customer_client):
    response = await submit_deletion(password=TEST_PASSWORD)

    assert get_field_errors(response) == {"confirmation": "Please confirm the deletion."}
    assert (await customer_client.get("/me")).status_code == 200


async def test_wrong_password_keeps_the_account(submit_deletion, customer_client):
    response = await submit_deletion(password="wrong password", confirmation="on")

    assert get_alert(response) == "The email address or password is incorrect."
    assert (await customer_client.get("/me")).status_code == 200


async def test_page_shares_the_sign_in_limit(submit_deletion, anonymous_client, customer):
    for _ in range(10):
        await submit_sign_in(anonymous_client, customer.email, "wrong password")

    assert (await submit_deletion(password=TEST_PASSWORD, confirmation="on")).status_code == 429
