import asyncio

import pytest

from tests.accounts.flows import (
    NEW_PASSWORD,
    exchange_code,
    fetch_profile,
    get_mail_url,
    request_password_reset,
    submit_new_password,
    submit_sign_in,
)
from tests.pages.browser import get_field_errors, get_heading, parse_page, submit_form


@pytest.fixture
async def reset_mail(anonymous_client, customer, deliver_mail):
    await request_password_reset(anonymous_client, customer.email)
    [mail] = await deliver_mail()
    return mail


async def test_reset_replaces_the_password(anonymous_client, customer, reset_mail):
    await submit_new_password(anonymous_client, reset_mail)

    assert (await submit_sign_in(anonymous_client, customer.email)).status_code == 400
    assert (await submit_sign_in(anonymous_client, customer.email, NEW_PASSWORD)).status_code == 303


async def test_reset_ends_in_the_app(anonymous_client, customer, reset_mail):
    response = await submit_new_password(anonymous_client, reset_mail)

    assert (await fetch_profile(anonymous_client, response.headers["location"]))["id"] == str(customer.id)


async def test_reset_ends_login_sessions(anonymous_client, customer_client, reset_mail):
    await submit_new_password(anonymous_client, reset_mail)

    assert (await customer_client.get("/me")).status_code == 401


async def test_reset_revokes_an_unused_authorization_code(anonymous_client, customer, reset_mail):
    app_url = (await submit_sign_in(anonymous_client, customer.email)).headers["location"]

    await submit_new_password(anonymous_client, reset_mail)

    assert (await exchange_code(anonymous_client, app_url)).status_code == 400


async def test_reset_revokes_the_other_links(anonymous_client, customer, reset_mail, deliver_mail):
    await request_password_reset(anonymous_client, customer.email)
    await submit_new_password(anonymous_client, (await deliver_mail())[1])

    assert get_heading(await anonymous_client.get(get_mail_url(reset_mail))) == "The link is no longer valid"


async def test_reset_lifts_the_sign_in_limit(anonymous_client, customer, reset_mail):
    for _ in range(10):
        await submit_sign_in(anonymous_client, customer.email, "wrong password")

    await submit_new_password(anonymous_client, reset_mail)

    assert (await submit_sign_in(anonymous_client, customer.email, NEW_PASSWORD)).status_code == 303


async def test_opening_the_link_does_not_use_it(anonymous_client, create_client, reset_mail):
    scanner_client = await create_client()
    await scanner_client.get(get_mail_url(reset_mail))

    assert (await submit_new_password(anonymous_client, reset_mail)).status_code == 303


async def test_link_works_once_under_parallel_submissions(anonymous_client, reset_mail):
    page = await anonymous_client.get(get_mail_url(reset_mail))

    responses = await asyncio.gather(*(submit_form(anonymous_client, page, password=NEW_PASSWORD) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [303, 410, 410]


async def test_link_expires_after_one_hour(anonymous_client, reset_mail, advance_time):
    page = await anonymous_client.get(get_mail_url(reset_mail))

    advance_time(hours=1)

    assert (await submit_form(anonymous_client, page, password=NEW_PASSWORD)).status_code == 410


@pytest.mark.parametrize("token", ["", "unknown", "\x00"])
async def test_unknown_token_is_refused(anonymous_client, reset_mail, token):
    assert (await anonymous_client.get("/auth/reset-password", params={"token": token})).status_code == 410


async def test_short_password_is_refused_and_keeps_the_link(anonymous_client, reset_mail):
    response = await submit_new_password(anonymous_client, reset_mail, "x" * 11)

    assert get_field_errors(response) == {"password": "Please enter at least 12 characters."}
    assert (await submit_form(anonymous_client, response, password="x" * 12)).status_code == 303


async def test_fields_are_marked_for_password_managers(anonymous_client, reset_mail):
    page = parse_page(await anonymous_client.get(get_mail_url(reset_mail)))

    assert page.xpath("//input/@autocomplete") == ["username", "new-password"]


async def test_unknown_address_gets_the_confirmation_page_and_no_mail(anonymous_client, deliver_mail):
    response = await request_password_reset(anonymous_client, "unknown@example.com")

    assert get_heading(response) == "Check your inbox"
    assert await deliver_mail() == []


async def test_unverified_user_gets_a_new_verification_link(anonymous_client, factory, deliver_mail):
    user = await factory.create_user(email_verified_at=None)

    await request_password_reset(anonymous_client, user.email)

    assert [mail.subject for mail in await deliver_mail()] == ["Confirm your email address"]


async def test_address_gets_at_most_three_mails(anonymous_client, customer, deliver_mail):
    responses = [await request_password_reset(anonymous_client, customer.email) for _ in range(4)]

    assert [response.status_code for response in responses] == [200, 200, 200, 429]
    assert len(await deliver_mail()) == 3
