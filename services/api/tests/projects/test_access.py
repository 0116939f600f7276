import pytest

from tests.projects.support import create_change, list_projects, save_project, share_project

PROJECT_ROUTES = [
    ("DELETE", "/projects/{id}?baseRevision=1"),
    ("GET", "/projects/{id}/events"),
    ("POST", "/projects/{id}/share"),
    ("DELETE", "/projects/{id}/share"),
]


@pytest.mark.parametrize(("method", "path"), [("GET", "/projects"), ("PUT", "/projects"), *PROJECT_ROUTES])
async def test_route_requires_login(anonymous_client, project, method, path):
    response = await anonymous_client.request(method, path.format(**project), json=create_change(project))

    assert response.status_code == 401


@pytest.mark.parametrize(("method", "path"), PROJECT_ROUTES)
async def test_project_of_other_user_is_not_found(
    customer_client, colleague_client, other_company_client, project, method, path
):
    await share_project(customer_client, project)
    initial_projects = await list_projects(customer_client)

    for client in (colleague_client, other_company_client):
        assert (await client.request(method, path.format(**project))).status_code == 404
    assert await list_projects(customer_client) == initial_projects


@pytest.mark.parametrize("base_revision", [0, 1])
async def test_other_user_cannot_overwrite_project(customer_client, other_company_client, project, base_revision):
    change = create_change(project | {"revision": base_revision}, name="Renamed")

    response = await other_company_client.put("/projects", json=change)

    assert response.status_code == 404
    assert await list_projects(customer_client) == [project]


async def test_other_user_does_not_receive_result_of_repeated_change(customer_client, other_company_client):
    change = create_change()
    await customer_client.put("/projects", json=change)

    assert (await other_company_client.put("/projects", json=change)).status_code == 404


@pytest.mark.usefixtures("project")
async def test_list_has_only_own_projects(colleague_client, other_company_client):
    assert await list_projects(colleague_client) == []
    assert await list_projects(other_company_client) == []


async def test_pending_user_can_save_project(pending_client):
    assert (await save_project(pending_client))["revision"] == 1
