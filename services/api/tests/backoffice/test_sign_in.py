from dev.server.accounts import TEST_PASSWORD
from tests.backoffice.browser import find_messages

CREDENTIALS = {"email": "staff@example.com", "password": TEST_PASSWORD}


async def test_sign_in_opens_orders(browser_client, staff_member):
    response = await browser_client.submit_form("/backoffice/sign-in", CREDENTIALS | {"email": " Staff@Example.com"})

    assert response.url.path == "/backoffice/orders"


async def test_wrong_password_is_rejected(browser_client, staff_member):
    response = await browser_client.submit_form("/backoffice/sign-in", CREDENTIALS | {"password": "incorrect"})

    assert find_messages(response) == ["The email address or password is incorrect."]
    assert "staff_session" not in browser_client.cookies
