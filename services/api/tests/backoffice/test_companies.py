import pytest

from tests.backoffice.browser import find_messages, find_row_links, find_texts, find_values
from tests.pages.browser import get_field_errors, get_heading

FIELDS = {"name": "Neu GmbH", "customerNumber": "K-900", "priceListId": "PLANNER", "vatPercent": "19"}
VAT_ERROR = "Please enter a percentage such as 19 or 8.1."


async def test_new_company_is_saved(staff_client):
    response = await staff_client.submit_form("/backoffice/companies/new", FIELDS)

    assert (get_heading(response), find_messages(response)) == ("Neu GmbH", ["The company is saved."])


async def test_registration_prefills_new_company(staff_client, factory):
    user = await factory.create_user(requested_company_name="Zeta KG", requested_customer_number="K-77")

    response = await staff_client.get(f"/backoffice/companies/new?userId={user.id}")

    assert find_values(response, "//main//input[@type='text']/@value") == ["Zeta KG", "K-77", "19", ""]


async def test_new_company_approves_its_applicant(staff_client, create_client, factory):
    user = await factory.create_user()
    user_client = await create_client(user)

    await staff_client.submit_form(f"/backoffice/companies/new?userId={user.id}", FIELDS)

    assert (await user_client.get("/me")).json()["company"]["customerNumber"] == "K-900"


@pytest.mark.parametrize(
    ("fields", "field_name", "expected_value"),
    [
        ({"vatPercent": "8,1 %"}, "vatRate", 0.081),
        ({"vatPercent": "0"}, "vatRate", 0),
        ({"priceListId": " PLANNER "}, "priceListId", "PLANNER"),
        ({"priceListId": ""}, "priceListId", None),
        ({"invoiceAllowed": "on"}, "invoiceAllowed", True),
        ({}, "invoiceAllowed", False),
    ],
)
async def test_edit_reaches_the_customer(staff_client, customer_client, company, fields, field_name, expected_value):
    await staff_client.submit_form(f"/backoffice/companies/{company.id}", FIELDS | fields)

    assert (await customer_client.get("/me")).json()["company"][field_name] == expected_value


async def test_edit_publishes_account_changed(staff_client, company, receive_company_event):
    await staff_client.submit_form(f"/backoffice/companies/{company.id}", FIELDS)

    assert await receive_company_event() == {"type": "account_changed"}


@pytest.mark.parametrize(
    ("field_name", "value", "expected_error"),
    [
        ("name", " ", "Please fill in this field."),
        ("name", "x" * 121, "Please enter at most 120 characters."),
        ("customerNumber", "K\x00", "This entry is not valid."),
        *(("vatPercent", value, VAT_ERROR) for value in ["0,19", "-1", "100", "19.123", "NaN", "1e999999", "neun"]),
    ],
)
async def test_invalid_field_shows_its_error(staff_client, field_name, value, expected_error):
    response = await staff_client.submit_form("/backoffice/companies/new", FIELDS | {field_name: value})

    assert (response.status_code, get_field_errors(response)) == (422, {field_name: expected_error})


async def test_duplicate_customer_number_changes_nothing(staff_client, customer_client, factory, company):
    await factory.create_company(customer_number="K-900")

    response = await staff_client.submit_form(f"/backoffice/companies/{company.id}", FIELDS)

    assert get_field_errors(response) == {"customerNumber": "This customer number already belongs to another company."}
    assert (await customer_client.get("/me")).json()["company"]["name"] == "Test GmbH"


async def test_price_list_without_prices_shows_warning(staff_client, company):
    response = await staff_client.get(f"/backoffice/companies/{company.id}")

    assert "The price list INSTALLER has no prices." in response.text


async def test_known_price_lists_are_suggested(staff_client, factory):
    await factory.create_price(await factory.create_variant(), "80.00", price_list_id="PLANNER")

    assert find_values(await staff_client.get("/backoffice/companies/new"), "//option/@value") == ["PLANNER"]


@pytest.fixture
async def numbered_companies(factory):
    for index in range(26):
        await factory.create_company(name=f"Elektro {index:02d}")


async def test_next_page_keeps_the_search(staff_client, company, numbered_companies):
    [next_query] = find_values(await staff_client.get("/backoffice/companies?search=elektro"), "//a[@rel='next']/@href")

    assert find_row_links(await staff_client.get(f"/backoffice/companies{next_query}")) == ["Elektro 25"]


async def test_page_past_the_end_shows_last_page(staff_client, numbered_companies):
    response = await staff_client.get(f"/backoffice/companies?page={10**30}")

    assert find_texts(response, "//main/nav/p") == ["Page 2 of 2 · 26 entries"]
