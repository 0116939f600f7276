"""The steps that the app and its user take on the account pages."""

import re
from urllib.parse import urlencode

import httpx2

from dev.server.accounts import TEST_PASSWORD
from tests.pages.browser import submit_form

# The example of RFC 7636, appendix B.
CODE_VERIFIER = "dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk"
CODE_CHALLENGE = "E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM"
NEW_PASSWORD = "a new long password"
REGISTRATION = {"displayName": "New User", "email": "new@example.com", "companyName": "New GmbH"}


def build_page_url(path, **parameters):
    defaults = {"redirectUri": "luxkontor://auth", "codeChallenge": CODE_CHALLENGE, "state": "s1", "language": "en"}
    return f"{path}?{urlencode(defaults | parameters)}"


def get_mail_url(mail):
    return re.search(r"https://\S+", mail.text).group()


async def submit_sign_in(client, email, password=TEST_PASSWORD):
    page = await client.get(build_page_url("/auth/sign-in"))
    return await submit_form(client, page, email=email, password=password)


async def submit_registration(client, **values):
    return await submit_form(client, await client.get(build_page_url("/auth/register")), **REGISTRATION | values)


async def request_password_reset(client, email):
    return await submit_form(client, await client.get(build_page_url("/auth/forgot-password")), email=email)


async def submit_new_password(client, mail, password=NEW_PASSWORD):
    return await submit_form(client, await client.get(get_mail_url(mail)), password=password)


async def exchange_code(client, app_url, code_verifier=CODE_VERIFIER):
    code = httpx2.URL(app_url).params["code"]
    return await client.post("/auth/login", json={"code": code, "codeVerifier": code_verifier})


async def fetch_profile(client, app_url):
    tokens = (await exchange_code(client, app_url)).json()
    return (await client.get("/me", headers={"Authorization": f"Bearer {tokens['accessToken']}"})).json()
