from uuid import uuid4

import pytest

from luxkontor.mail.service import send_queued_mail
from luxkontor.projects.models import Project
from tests.backoffice.browser import find_messages, find_row_links, find_texts


@pytest.fixture
async def applicant(factory):
    return await factory.create_user(
        display_name="Applicant", language="en", requested_company_name="Zeta KG", requested_customer_number="k-77"
    )


@pytest.fixture
def submit_decision(staff_client):
    async def submit_decision(user, action, company_id=""):
        return await staff_client.submit_form(f"/backoffice/customers/{user.id}/{action}", {"companyId": company_id})

    return submit_decision


@pytest.fixture
def fetch_profile(create_client):
    async def fetch_profile(user):
        client = await create_client(user)
        return (await client.get("/me")).json()

    return fetch_profile


@pytest.fixture
def collect_mail_subjects(session_factory, mail_sender):
    async def collect_mail_subjects():
        await send_queued_mail(session_factory, mail_sender)
        return [mail.subject for mail in mail_sender.messages]

    return collect_mail_subjects


@pytest.mark.parametrize(
    ("query", "expected_names"),
    [
        ("", ["Applicant", "Test User"]),
        ("status=pending", ["Applicant"]),
        ("status=approved", ["Test User"]),
        ("status=rejected", []),
        ("search=zeta", ["Applicant"]),
    ],
)
async def test_list_shows_verified_users(staff_client, factory, applicant, customer, query, expected_names):
    await factory.create_user(display_name="Unverified", email_verified_at=None)

    assert find_row_links(await staff_client.get(f"/backoffice/customers?{query}")) == expected_names


async def test_matching_company_is_offered_first(staff_client, factory, company, applicant):
    await factory.create_company(name="Zeta Elektro", customer_number="K-77")

    response = await staff_client.get(f"/backoffice/customers/{applicant.id}")

    assert find_texts(response, "//fieldset//strong") == ["Zeta Elektro", "Test GmbH"]


async def test_approval_links_the_company(submit_decision, fetch_profile, applicant, company):
    await submit_decision(applicant, "approve", company.id)

    profile = await fetch_profile(applicant)
    assert (profile["role"], profile["company"]["name"]) == ("customer", "Test GmbH")


@pytest.mark.parametrize(
    ("action", "language", "expected_subject"),
    [
        ("approve", "de", "Ihr Konto ist freigeschaltet"),
        ("approve", "en", "Your account is approved"),
        ("reject", "en", "We could not approve your account"),
    ],
)
async def test_double_submit_sends_one_mail_in_user_language(
    submit_decision, collect_mail_subjects, factory, company, action, language, expected_subject
):
    user = await factory.create_user(language=language)

    await submit_decision(user, action, company.id)
    await submit_decision(user, action, company.id)

    assert await collect_mail_subjects() == [expected_subject]


@pytest.mark.parametrize("action", ["approve", "reject"])
async def test_unverified_user_gets_no_decision(submit_decision, factory, company, action):
    user = await factory.create_user(email_verified_at=None)

    assert (await submit_decision(user, action, company.id)).status_code == 404


async def test_approval_requires_a_company(submit_decision, applicant):
    assert find_messages(await submit_decision(applicant, "approve")) == ["Please choose a company."]


async def test_approval_refuses_unknown_company(submit_decision, applicant):
    assert (await submit_decision(applicant, "approve", uuid4())).status_code == 404


async def test_rejected_user_is_listed_as_rejected(staff_client, submit_decision, applicant):
    await submit_decision(applicant, "reject")

    assert find_row_links(await staff_client.get("/backoffice/customers?status=rejected")) == ["Applicant"]


async def test_rejected_user_can_be_approved(submit_decision, fetch_profile, applicant, company):
    await submit_decision(applicant, "reject")

    await submit_decision(applicant, "approve", company.id)

    profile = await fetch_profile(applicant)
    assert (profile["role"], profile["rejectedAt"]) == ("customer", None)


async def test_outdated_rejection_keeps_the_approval(submit_decision, fetch_profile, customer):
    response = await submit_decision(customer, "reject")

    assert find_messages(response) == ["The account has been approved in the meantime. Nothing was changed."]
    assert (await fetch_profile(customer))["role"] == "customer"


async def test_withdrawal_ends_access_to_company_orders(submit_decision, factory, customer, customer_client):
    order = await factory.create_order(customer)

    await submit_decision(customer, "withdraw")

    assert (await customer_client.get(f"/orders/{order.id}")).status_code == 404


async def test_withdrawal_is_mailed(submit_decision, collect_mail_subjects, customer):
    await submit_decision(customer, "withdraw")

    assert await collect_mail_subjects() == ["Ihr Konto ist nicht mehr freigeschaltet"]


@pytest.mark.parametrize("action", ["approve", "withdraw"])
async def test_leaving_a_company_revokes_share_links(submit_decision, session_factory, factory, customer, action):
    project = await factory.insert_row(Project(owner_id=customer.id, name="Office 2F", share_token="token"))

    await submit_decision(customer, action, (await factory.create_company()).id)

    async with session_factory() as session:
        assert (await session.get_one(Project, project.id)).share_token is None
