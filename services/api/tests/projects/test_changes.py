import asyncio
from datetime import timedelta
from unittest.mock import ANY

import time_machine

from luxkontor.projects.changes import delete_old_project_changes
from tests.projects.support import (
    create_change,
    create_event,
    create_item,
    get_error,
    list_events,
    list_projects,
    save_project,
)


async def test_new_project_is_stored_as_revision_1(customer, customer_client, variant):
    item = create_item(variant, room="Corridor")

    project = await save_project(
        customer_client, clientName="Muster", site="Musterstraße 14", notes="Call", items=[item]
    )

    assert project == {
        "id": ANY,
        "ownerId": str(customer.id),
        "name": "Office 2F",
        "clientName": "Muster",
        "site": "Musterstraße 14",
        "notes": "Call",
        "status": "draft",
        "items": [item | {"projectId": project["id"]}],
        "shareToken": None,
        "syncState": "synced",
        "revision": 1,
        "updatedAt": ANY,
        "deletedAt": None,
    }
    assert await list_projects(customer_client) == [project]


async def test_change_id_can_be_any_text(customer_client):
    change = create_change() | {"changeId": "tablet-1"}

    responses = [await customer_client.put("/projects", json=change) for _ in range(2)]

    assert [response.json()["revision"] for response in responses] == [1, 1]


async def test_fields_that_server_owns_are_ignored(customer, customer_client, factory):
    other_user = await factory.create_user()

    project = await save_project(
        customer_client, ownerId=str(other_user.id), shareToken="a", updatedAt="2001-01-01T00:00:00Z", syncState="local"
    )

    assert (project["ownerId"], project["shareToken"]) == (str(customer.id), None)
    assert not project["updatedAt"].startswith("2001")


async def test_change_replaces_items_and_keeps_their_order(customer_client, project, variant):
    items = [create_item(variant, quantity=quantity) for quantity in (7, 2, 5)]

    await save_project(customer_client, project, items=items)

    [stored_project] = await list_projects(customer_client)
    assert [item["quantity"] for item in stored_project["items"]] == [7, 2, 5]
    assert stored_project["revision"] == 2


async def test_stale_base_revision_answers_conflict_with_current_project(customer_client, project):
    current_project = await save_project(customer_client, project, site="Hamburg")

    response = await customer_client.put("/projects", json=create_change(project, site="Kiel", events=[create_event()]))

    assert get_error(response) == (409, "project_conflict")
    assert response.json()["error"]["details"] == current_project
    assert await list_events(customer_client, project) == []


async def test_one_of_concurrent_changes_is_applied(customer_client, project):
    changes = [create_change(project, site=site) for site in ("Hamburg", "Kiel", "Bremen")]

    responses = await asyncio.gather(*(customer_client.put("/projects", json=change) for change in changes))

    assert sorted(response.status_code for response in responses) == [200, 409, 409]


async def test_concurrently_repeated_change_is_applied_once(customer_client):
    change = create_change(events=[{"type": "created"}])

    responses = await asyncio.gather(*(customer_client.put("/projects", json=change) for _ in range(3)))

    assert [response.json()["revision"] for response in responses] == [1, 1, 1]
    assert len(await list_events(customer_client, change["project"])) == 1


async def test_repeated_change_returns_first_result_after_later_change(customer_client, project):
    change = create_change(project, site="Hamburg")
    first_result = (await customer_client.put("/projects", json=change)).json()
    later_project = await save_project(customer_client, first_result, site="Kiel")

    response = await customer_client.put("/projects", json=change)

    assert response.json() == first_result
    assert await list_projects(customer_client) == [later_project]


async def test_change_id_expires_after_90_days(customer_client, session_factory):
    change = create_change()
    await customer_client.put("/projects", json=change)

    status_codes = []
    for day_count in (89, 91):
        with time_machine.travel(timedelta(days=day_count)):
            await delete_old_project_changes(session_factory)
        status_codes.append((await customer_client.put("/projects", json=change)).status_code)

    assert status_codes == [200, 409]


async def test_list_continues_with_next_cursor(customer_client):
    for name in "ABC":
        await save_project(customer_client, name=name)

    first_page = (await customer_client.get("/projects", params={"limit": 2})).json()
    last_page = (await customer_client.get("/projects", params={"cursor": first_page["nextCursor"]})).json()

    assert [project["name"] for project in first_page["items"] + last_page["items"]] == ["A", "B", "C"]
    assert last_page["nextCursor"] is None


async def test_sync_cursor_returns_only_later_changes(customer_client, project):
    await save_project(customer_client, name="Unchanged")
    cursor = (await customer_client.get("/projects")).json()["syncCursor"]

    changed_project = await save_project(customer_client, project, items=[])

    assert await list_projects(customer_client, cursor=cursor) == [changed_project]


async def test_history_is_in_order_of_arrival_whatever_device_clocks_say(customer_client):
    events = [create_event(at="2035-01-01T00:00:00Z"), create_event(at="1999-01-01T00:00:00Z")]

    project = await save_project(customer_client, events=events[:1])
    await save_project(customer_client, project, events=events[1:])

    assert await list_events(customer_client, project) == [event | {"projectId": project["id"]} for event in events]


async def test_stored_event_is_immutable(customer_client):
    event = create_event(detail="original")
    project = await save_project(customer_client, events=[event])

    await save_project(customer_client, project, events=[event | {"detail": "rewritten"}])

    assert [event["detail"] for event in await list_events(customer_client, project)] == ["original"]
