import json
import re

import pytest

from tests.projects.support import create_item, delete_project, list_events, list_projects, save_project, share_project

ENGLISH_BROWSER = {"Accept": "text/html", "Accept-Language": "en"}


@pytest.fixture
async def token(customer_client, project):
    return await share_project(customer_client, project)


async def get_link_status_codes(client, token):
    return [(await client.get(f"{path}/{token}")).status_code for path in ("/s", "/shared-projects")]


async def test_link_has_long_random_token(customer_client, project):
    response = await customer_client.post(f"/projects/{project['id']}/share")

    assert re.fullmatch(r"https://api\.example\.com/s/[\w-]{43}", response.json()["url"])


async def test_sharing_again_returns_same_link(customer_client, project, token):
    assert await share_project(customer_client, project) == token


async def test_sharing_reaches_other_devices_without_new_revision(customer_client, project):
    cursor = (await customer_client.get("/projects")).json()["syncCursor"]

    token = await share_project(customer_client, project)

    assert await list_projects(customer_client, cursor=cursor) == [project | {"shareToken": token}]


async def test_colleague_receives_prices_but_no_notes(colleague_client, token):
    response = await colleague_client.get(f"/shared-projects/{token}")

    assert response.json()["items"][0]["unitPriceSnapshot"] == "80.00"
    assert response.json()["totals"] == {"net": "240.00", "vat": "45.60", "gross": "285.60", "vatRate": 0.19}
    assert "Margin" not in response.text


async def test_other_viewers_receive_no_prices_or_notes(anonymous_client, pending_client, other_company_client, token):
    for client in (anonymous_client, pending_client, other_company_client):
        response = await client.get(f"/shared-projects/{token}")

        assert set(response.json()) == {"name", "companyName", "clientName", "site", "updatedAt", "items"}
        assert not re.search(r"price|80\.00", response.text, re.IGNORECASE)


async def test_viewer_without_company_receives_no_prices_of_owner_without_company(
    anonymous_client, pending_client, variant
):
    token = await share_project(pending_client, await save_project(pending_client, items=[create_item(variant)]))

    response = await anonymous_client.get(f"/shared-projects/{token}")

    assert "unitPriceSnapshot" not in response.json()["items"][0]


async def test_page_shows_rooms_with_connected_load(anonymous_client, token):
    response = await anonymous_client.get(f"/s/{token}", headers=ENGLISH_BROWSER)

    for expected_text in ("<h1>Office 2F</h1>", "Muster", "<h2>Corridor</h2>", "DL-1", "Qty 3", "42\u00a0W"):
        assert expected_text in response.text


async def test_page_links_to_app(anonymous_client, token):
    assert f'href="luxkontor://s/{token}"' in (await anonymous_client.get(f"/s/{token}")).text


async def test_page_has_no_prices_or_notes_even_for_owner(customer_client, token):
    response = await customer_client.get(f"/s/{token}", headers=ENGLISH_BROWSER)

    assert response.status_code == 200
    assert not re.search(r"€|80\.00|240\.00|Margin", response.text)


async def test_shared_project_is_not_cached(colleague_client, token):
    for path in ("/s", "/shared-projects"):
        assert (await colleague_client.get(f"{path}/{token}")).headers["Cache-Control"] == "no-store"


async def test_page_escapes_user_text(anonymous_client, customer_client, project, token, variant):
    text = "<b>A & B</b>"
    items = [create_item(variant, room=text)]
    await save_project(customer_client, project, name=text, clientName=text, site=text, items=items)

    response = await anonymous_client.get(f"/s/{token}")

    assert "<b>" not in response.text
    assert "<h2>&lt;b&gt;A &amp; B&lt;/b&gt;</h2>" in response.text


async def test_page_marks_discontinued_item(anonymous_client, customer_client, factory, project, token):
    await save_project(customer_client, project, items=[create_item(await factory.create_variant(active=False))])

    assert "Discontinued" in (await anonymous_client.get(f"/s/{token}", headers=ENGLISH_BROWSER)).text


@pytest.mark.parametrize(("value", "expected_wattage"), [(9.5, 9.5), ("10-20", None)])
async def test_wattage_comes_from_numeric_specification(
    customer_client, factory, project, token, value, expected_wattage
):
    product = await factory.create_product(specs={"wattage": {"value": value, "unit": "W"}})
    await save_project(customer_client, project, items=[create_item(await factory.create_variant(product=product))])

    response = await customer_client.get(f"/shared-projects/{token}")

    assert response.json()["items"][0]["wattage"] == expected_wattage


async def test_revoked_link_stays_invalid_after_sharing_again(anonymous_client, customer_client, project, token):
    await customer_client.delete(f"/projects/{project['id']}/share")

    new_token = await share_project(customer_client, project)

    assert await get_link_status_codes(anonymous_client, token) == [404, 404]
    assert await get_link_status_codes(anonymous_client, new_token) == [200, 200]


async def test_deletion_revokes_link(anonymous_client, customer_client, project, token):
    await delete_project(customer_client, project)

    assert await get_link_status_codes(anonymous_client, token) == [404, 404]


@pytest.mark.usefixtures("token")
async def test_sharing_and_revocation_are_logged(customer_client, project):
    await customer_client.delete(f"/projects/{project['id']}/share")

    events = await list_events(customer_client, project)
    assert [json.loads(event["detail"]) for event in events] == [{"kind": "linkCreated"}, {"kind": "linkRevoked"}]


@pytest.mark.parametrize("unknown_token", ["unknown", "%00", "x" * 500])
async def test_unknown_link_shows_explanation(anonymous_client, unknown_token):
    response = await anonymous_client.get(f"/s/{unknown_token}", headers=ENGLISH_BROWSER)

    assert response.status_code == 404
    assert "This link is no longer valid" in response.text
