import jwt
import pytest

from luxkontor.accounts.service import get_user_for_update, set_user_company


async def test_update_changes_only_the_given_fields(customer_client):
    await customer_client.patch("/me", json={"language": "en"})

    profile = (await customer_client.get("/me")).json()

    assert (profile["language"], profile["displayName"], profile["analyticsConsent"]) == ("en", "Test User", False)


async def test_user_cannot_set_role_or_company(pending_client, company):
    response = await pending_client.patch("/me", json={"role": "customer", "companyId": str(company.id)})

    assert (response.json()["role"], response.json()["companyId"]) == ("pending", None)


@pytest.mark.parametrize("body", [{"displayName": " "}, {"displayName": "x" * 101}, {"language": "fr"}])
async def test_invalid_update_is_refused(customer_client, body):
    assert (await customer_client.patch("/me", json=body)).status_code == 422


async def test_withdrawn_approval_applies_to_the_next_request(customer_client, customer, session_factory):
    async with session_factory.begin() as session:
        await set_user_company(session, await get_user_for_update(session, customer.id), None)

    profile = (await customer_client.get("/me")).json()

    assert (profile["role"], profile["company"]) == ("pending", None)


async def test_auth_id_is_the_subject_of_the_access_token(customer_client):
    claims = jwt.decode(customer_client.tokens.access_token, options={"verify_signature": False})

    assert (await customer_client.get("/me")).json()["authId"] == claims["sub"]
