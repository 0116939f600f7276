import jwt
import pytest

from tests.accounts.flows import exchange_code, submit_sign_in


@pytest.fixture
async def app_url(anonymous_client, customer):
    return (await submit_sign_in(anonymous_client, customer.email)).headers["location"]


async def refresh_tokens(client, refresh_token):
    return await client.post("/auth/refresh", json={"refreshToken": refresh_token})


async def test_code_works_once(anonymous_client, app_url):
    first_response = await exchange_code(anonymous_client, app_url)
    second_response = await exchange_code(anonymous_client, app_url)

    assert first_response.status_code == 200
    assert second_response.json()["error"]["code"] == "invalid_authorization_code"


async def test_code_requires_its_verifier(anonymous_client, app_url):
    assert (await exchange_code(anonymous_client, app_url, code_verifier="x" * 43)).status_code == 400


async def test_code_expires_after_ten_minutes(anonymous_client, app_url, advance_time):
    advance_time(minutes=10)

    assert (await exchange_code(anonymous_client, app_url)).status_code == 400


async def test_refresh_replaces_an_expired_access_token(customer_client, advance_time):
    advance_time(minutes=15)
    expired_response = await customer_client.get("/me")

    tokens = (await refresh_tokens(customer_client, customer_client.tokens.refresh_token)).json()
    response = await customer_client.get("/me", headers={"Authorization": f"Bearer {tokens['accessToken']}"})

    assert (expired_response.status_code, response.status_code) == (401, 200)


@pytest.mark.parametrize(("key", "algorithm"), [("another-secret-key-with-32-characters", "HS256"), (None, "none")])
async def test_access_token_without_the_servers_signature_is_refused(customer_client, key, algorithm):
    claims = jwt.decode(customer_client.tokens.access_token, options={"verify_signature": False})
    customer_client.headers["Authorization"] = f"Bearer {jwt.encode(claims, key, algorithm)}"

    assert (await customer_client.get("/me")).status_code == 401


async def test_repeated_refresh_returns_the_same_successor(customer_client):
    first_token = customer_client.tokens.refresh_token

    lost_response = await refresh_tokens(customer_client, first_token)
    repeated_response = await refresh_tokens(customer_client, first_token)

    assert repeated_response.json()["refreshToken"] == lost_response.json()["refreshToken"] != first_token


async def test_refresh_token_ends_when_its_successor_is_used(customer_client):
    first_token = customer_client.tokens.refresh_token
    second_token = (await refresh_tokens(customer_client, first_token)).json()["refreshToken"]
    await refresh_tokens(customer_client, second_token)

    response = await refresh_tokens(customer_client, first_token)

    assert (response.status_code, response.json()["error"]["code"]) == (401, "invalid_refresh_token")


@pytest.mark.parametrize(("idle_days", "expected_status"), [(89, 200), (90, 401)])
async def test_session_ends_90_days_after_its_last_refresh(customer_client, advance_time, idle_days, expected_status):
    advance_time(days=60)
    tokens = (await refresh_tokens(customer_client, customer_client.tokens.refresh_token)).json()

    advance_time(days=idle_days)

    assert (await refresh_tokens(customer_client, tokens["refreshToken"])).status_code == expected_status


async def test_sign_out_ends_only_that_session(customer_client, create_client, customer):
    tablet_client = await create_client(customer)

    await customer_client.post("/auth/logout", json={"refreshToken": customer_client.tokens.refresh_token})

    assert (await customer_client.get("/me")).status_code == 401
    assert (await refresh_tokens(customer_client, customer_client.tokens.refresh_token)).status_code == 401
    assert (await tablet_client.get("/me")).status_code == 200


@pytest.mark.parametrize("json_value", [r'"\ud800"', r'"\u0000"', "7", '""'])
async def test_malformed_refresh_token_is_refused(anonymous_client, json_value):
    response = await anonymous_client.post(
        "/auth/refresh", content=f'{{"refreshToken": {json_value}}}', headers={"Content-Type": "application/json"}
    )

    assert response.status_code == 422
