import asyncio
import json
from uuid import uuid4

import pytest

from tests.projects.support import (
    create_change,
    create_item,
    delete_project,
    get_error,
    list_events,
    list_projects,
    save_project,
)


@pytest.mark.parametrize(
    ("used_name", "name", "expected_name"),
    [
        ("Office", "Office", "Office (2)"),
        ("Büro", "  BÜRO ", "BÜRO (2)"),
        ("Bu\u0308ro", "Büro", "Büro (2)"),
        ("x" * 80, "x" * 80, "x" * 76 + " (2)"),
    ],
)
async def test_name_in_use_gets_suffix(customer_client, used_name, name, expected_name):
    await save_project(customer_client, name=used_name)

    assert (await save_project(customer_client, name=name))["name"] == expected_name


async def test_concurrently_created_projects_get_different_names(customer_client):
    projects = await asyncio.gather(*(save_project(customer_client, name="Hall") for _ in range(3)))

    assert sorted(project["name"] for project in projects) == ["Hall", "Hall (2)", "Hall (3)"]


@pytest.mark.usefixtures("project")
async def test_added_suffix_is_logged(customer_client):
    [event] = await list_events(customer_client, await save_project(customer_client))

    assert json.loads(event["detail"]) == {"kind": "name", "from": "Office 2F", "to": "Office 2F (2)"}


@pytest.mark.usefixtures("project")
async def test_colleagues_can_use_same_name(colleague_client):
    assert (await save_project(colleague_client))["name"] == "Office 2F"


async def test_deletion_releases_name(customer_client, project):
    await delete_project(customer_client, project)

    assert (await save_project(customer_client))["name"] == "Office 2F"


@pytest.mark.parametrize(
    "fields",
    [
        {"name": "   "},
        {"name": "x" * 81},
        {"name": "a\x00b"},
        {"clientName": "x" * 201},
        {"site": "x" * 501},
        {"notes": "x" * 5001},
        {"status": "won"},
    ],
)
async def test_invalid_project_field_is_refused(customer_client, fields):
    assert (await customer_client.put("/projects", json=create_change(**fields))).status_code == 422


@pytest.mark.parametrize(
    "fields",
    [
        {"quantity": 0},
        {"quantity": 10000},
        {"quantity": 1.5},
        {"room": "x" * 81},
        {"unitPriceSnapshot": "-0.01"},
        {"unitPriceSnapshot": "1.005"},
    ],
)
async def test_invalid_item_field_is_refused(customer_client, variant, fields):
    response = await customer_client.put("/projects", json=create_change(items=[create_item(variant, **fields)]))

    assert response.status_code == 422


async def test_repeated_item_id_is_refused(customer_client, variant):
    response = await customer_client.put("/projects", json=create_change(items=[create_item(variant)] * 2))

    assert response.status_code == 422


@pytest.mark.parametrize(("item_count", "expected_status_code"), [(2000, 200), (2001, 422)])
async def test_project_holds_at_most_2000_items(customer_client, variant, item_count, expected_status_code):
    change = create_change(items=[create_item(variant) for _ in range(item_count)])

    assert (await customer_client.put("/projects", json=change)).status_code == expected_status_code


async def test_unknown_variant_stores_nothing(customer_client, variant):
    change = create_change(items=[create_item(variant), create_item(variant, variantId=str(uuid4()))])

    response = await customer_client.put("/projects", json=change)

    assert get_error(response) == (422, "unknown_variant")
    assert await list_projects(customer_client) == []


async def test_discontinued_variant_is_accepted(customer_client, factory):
    item = create_item(await factory.create_variant(active=False), room=None)

    project = await save_project(customer_client, items=[item])

    assert project["items"] == [item | {"projectId": project["id"]}]


async def test_listed_item_has_project_id(customer_client, project):
    [listed_project] = await list_projects(customer_client)

    assert listed_project["items"][0]["projectId"] == project["id"]


async def test_project_id_in_request_item_is_ignored(customer_client, project):
    duplicate = await save_project(customer_client, items=project["items"])

    assert duplicate["items"][0]["projectId"] == duplicate["id"]


@pytest.fixture
def single_project_limit(monkeypatch):
    monkeypatch.setattr("luxkontor.projects.changes.MAX_PROJECT_COUNT", 1)


@pytest.mark.usefixtures("single_project_limit")
async def test_projects_over_limit_are_refused(customer_client):
    responses = await asyncio.gather(*(customer_client.put("/projects", json=create_change()) for _ in range(3)))

    assert [get_error(response) for response in responses if response.is_error] == [(409, "project_limit_reached")] * 2
    assert len(await list_projects(customer_client)) == 1


@pytest.mark.usefixtures("single_project_limit")
async def test_project_can_be_edited_at_limit(customer_client, project):
    assert (await save_project(customer_client, project, name="Hall"))["name"] == "Hall"


@pytest.mark.usefixtures("single_project_limit")
async def test_deleted_project_does_not_count_toward_limit(customer_client, project):
    await delete_project(customer_client, project)

    assert (await save_project(customer_client, name="Hall"))["name"] == "Hall"
