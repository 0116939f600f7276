from unittest.mock import ANY
from uuid import uuid4

from tests.projects.support import create_change, delete_project, get_error, list_projects, save_project


async def test_deleted_project_is_listed_as_tombstone_without_content(customer_client, project):
    await delete_project(customer_client, project)

    [tombstone] = await list_projects(customer_client)
    empty_fields = {"name": "", "clientName": "", "notes": "", "items": []}
    assert tombstone == project | empty_fields | {"revision": 2, "updatedAt": ANY, "deletedAt": ANY}
    assert tombstone["deletedAt"] is not None


async def test_deleted_project_has_no_history(customer_client, project):
    await delete_project(customer_client, project)

    assert (await customer_client.get(f"/projects/{project['id']}/events")).status_code == 404


async def test_deletion_requires_base_revision(customer_client, project):
    assert (await customer_client.delete(f"/projects/{project['id']}")).status_code == 422


async def test_deletion_conflicts_with_unseen_change(customer_client, project):
    changed_project = await save_project(customer_client, project, site="Kiel")

    response = await delete_project(customer_client, project)

    assert get_error(response) == (409, "project_conflict")
    assert await list_projects(customer_client) == [changed_project]


async def test_change_conflicts_with_unseen_deletion(customer_client, project):
    await delete_project(customer_client, project)

    response = await customer_client.put("/projects", json=create_change(project, site="Kiel"))

    assert get_error(response) == (409, "project_conflict")
    assert response.json()["error"]["details"]["deletedAt"] is not None


async def test_repeated_deletion_returns_same_tombstone(customer_client, project):
    first_response = await delete_project(customer_client, project)

    assert (await delete_project(customer_client, project)).json() == first_response.json()


async def test_change_based_on_tombstone_restores_project(customer_client, project):
    await delete_project(customer_client, project)

    await save_project(customer_client, project | {"revision": 2})

    assert await list_projects(customer_client) == [project | {"revision": 3, "updatedAt": ANY}]


async def test_repeated_deletion_keeps_restored_project(customer_client, project):
    change_id = str(uuid4())
    await delete_project(customer_client, project, changeId=change_id)
    restored_project = await save_project(customer_client, project | {"revision": 2})

    response = await delete_project(customer_client, project, changeId=change_id)

    assert response.json()["revision"] == 2
    assert await list_projects(customer_client) == [restored_project]
