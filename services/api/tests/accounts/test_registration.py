import pytest
from sqlalchemy import select

from luxkontor.accounts.models import User
from tests.accounts.flows import (
    NEW_PASSWORD,
    REGISTRATION,
    build_page_url,
    fetch_profile,
    get_mail_url,
    submit_new_password,
    submit_registration,
    submit_sign_in,
)
from tests.pages.browser import get_field_errors, get_form_values, get_heading, get_link_url, parse_page, submit_form


async def test_registration_from_the_sign_in_page_ends_in_the_app_as_a_pending_user(anonymous_client, deliver_mail):
    sign_in_page = await anonymous_client.get(build_page_url("/auth/sign-in"))
    registration_page = await anonymous_client.get(get_link_url(sign_in_page, "Create account"))
    await submit_form(anonymous_client, registration_page, **REGISTRATION)
    [mail] = await deliver_mail()

    response = await submit_new_password(anonymous_client, mail)

    profile = await fetch_profile(anonymous_client, response.headers["location"])
    assert (profile["email"], profile["role"], profile["language"]) == ("new@example.com", "pending", "en")


async def test_registration_stores_the_details_for_approval(anonymous_client, deliver_mail, session_factory):
    await submit_registration(anonymous_client, email=" New@Example.com ", customerNumber=" K-7 ")
    await deliver_mail()

    statement = select(User.email, User.display_name, User.requested_company_name, User.requested_customer_number)
    async with session_factory() as session:
        assert (await session.execute(statement)).one() == ("new@example.com", "New User", "New GmbH", "K-7")


async def test_verification_in_another_browser_links_to_the_app(anonymous_client, create_client, deliver_mail):
    await submit_registration(anonymous_client)
    [mail] = await deliver_mail()

    response = await submit_new_password(await create_client(), mail)

    assert get_heading(response) == "Account confirmed"
    assert (await fetch_profile(anonymous_client, get_link_url(response, "Open the app")))["role"] == "pending"


async def test_registration_works_without_the_app(anonymous_client, deliver_mail):
    await submit_form(anonymous_client, await anonymous_client.get("/auth/register"), **REGISTRATION)
    [mail] = await deliver_mail()

    response = await submit_new_password(anonymous_client, mail)

    assert (mail.subject, get_heading(response)) == ("Bestätigen Sie Ihre E-Mail-Adresse", "Konto bestätigt")
    assert (await submit_sign_in(anonymous_client, "new@example.com", NEW_PASSWORD)).status_code == 303


async def test_registrant_cannot_choose_the_password_of_another_persons_address(create_client, deliver_mail):
    registrant_client = await create_client()
    await submit_registration(registrant_client, password="registrant password")
    [mail] = await deliver_mail()
    await submit_new_password(await create_client(), mail)

    response = await submit_sign_in(registrant_client, "new@example.com", "registrant password")

    assert response.status_code == 400


async def test_unknown_and_registered_addresses_get_the_same_page(anonymous_client, factory):
    unknown_response = await submit_registration(anonymous_client)
    await factory.create_user(email="new@example.com")

    registered_response = await submit_registration(anonymous_client)

    assert get_heading(registered_response) == "Check your inbox"
    assert registered_response.text == unknown_response.text


async def test_registering_a_verified_address_only_informs_its_owner(customer_client, customer, deliver_mail):
    await submit_registration(customer_client, email=customer.email)

    assert [mail.subject for mail in await deliver_mail()] == ["You already have an account"]
    assert (await customer_client.get("/me")).json()["displayName"] == "Test User"


async def test_resending_keeps_the_first_link_valid(anonymous_client, deliver_mail):
    await submit_form(anonymous_client, await submit_registration(anonymous_client))

    responses = [await anonymous_client.get(get_mail_url(mail)) for mail in await deliver_mail()]

    assert [response.status_code for response in responses] == [200, 200]


async def test_registering_with_other_details_revokes_the_first_link(anonymous_client, deliver_mail):
    await submit_registration(anonymous_client)
    await submit_registration(anonymous_client, companyName="Other GmbH")

    responses = [await anonymous_client.get(get_mail_url(mail)) for mail in await deliver_mail()]

    assert [response.status_code for response in responses] == [410, 200]


@pytest.mark.parametrize(("hours", "expected_status"), [(23, 200), (24, 410)])
async def test_link_is_valid_for_24_hours(anonymous_client, deliver_mail, advance_time, hours, expected_status):
    await submit_registration(anonymous_client)
    [mail] = await deliver_mail()

    advance_time(hours=hours)

    assert (await anonymous_client.get(get_mail_url(mail))).status_code == expected_status


async def test_typed_markup_stays_text_on_the_page_and_out_of_the_mail(anonymous_client, deliver_mail):
    await submit_registration(anonymous_client, displayName="<b>Offer</b>")
    [mail] = await deliver_mail()

    page = parse_page(await anonymous_client.get(get_mail_url(mail)))

    assert page.findtext(".//strong") == "<b>Offer</b>"
    assert "Offer" not in mail.text + mail.html


@pytest.mark.parametrize(
    ("field_name", "value", "expected_error"),
    [
        ("displayName", " ", "Please fill in this field."),
        ("displayName", "nul\x00byte", "This entry is not valid."),
        ("companyName", "x" * 121, "Please enter at most 120 characters."),
        ("email", "new@example", "Please enter a valid email address."),
        ("email", "a@example.com\r\nBcc: b@example.com", "Please enter a valid email address."),
        ("email", "=?utf-8?q?other?=@example.com", "Please enter a valid email address."),
    ],
)
async def test_invalid_field_shows_its_error(anonymous_client, deliver_mail, field_name, value, expected_error):
    response = await submit_registration(anonymous_client, **{field_name: value})

    assert response.status_code == 422
    assert get_field_errors(response) == {field_name: expected_error}
    assert await deliver_mail() == []


async def test_refused_form_keeps_the_typed_text(anonymous_client):
    values = get_form_values(await submit_registration(anonymous_client, email="new@", companyName='"A" & <B>'))

    assert (values["displayName"], values["email"], values["companyName"]) == ("New User", "new@", '"A" & <B>')


async def test_page_links_to_terms_and_privacy_notice(app, settings, anonymous_client):
    urls = {"terms_url": "https://example.com/terms", "privacy_url": "https://example.com/privacy"}
    app.state.settings = settings.model_copy(update=urls)

    response = await anonymous_client.get(build_page_url("/auth/register"))

    assert get_link_url(response, "terms and conditions") == "https://example.com/terms"
    assert get_link_url(response, "privacy notice") == "https://example.com/privacy"
