from uuid import uuid4


def create_item(variant, **fields):
    return {"id": str(uuid4()), "variantId": str(variant.id), "quantity": 3, "unitPriceSnapshot": "80.00"} | fields


def create_event(**fields):
    return {"id": str(uuid4()), "type": "item_changed", "detail": "3 → 5", "at": "2027-01-05T10:00:00Z"} | fields


def create_change(base_project=None, *, events=(), **fields):
    """Return the body of PUT /projects that sets fields on base_project, or else on a new project."""
    project = base_project or {"id": str(uuid4()), "name": "Office 2F", "items": [], "revision": 0}
    return {
        "changeId": str(uuid4()),
        "baseRevision": project["revision"],
        "project": project | fields,
        "events": list(events),
    }


async def save_project(client, base_project=None, **fields):
    response = await client.put("/projects", json=create_change(base_project, **fields))
    return response.raise_for_status().json()


async def delete_project(client, project, **query):
    return await client.delete(f"/projects/{project['id']}", params={"baseRevision": project["revision"]} | query)


async def list_projects(client, **query):
    return (await client.get("/projects", params=query)).json()["items"]


async def list_events(client, project):
    return (await client.get(f"/projects/{project['id']}/events")).json()["items"]


async def share_project(client, project):
    """Return the token of the project's link."""
    return (await client.post(f"/projects/{project['id']}/share")).json()["url"].rpartition("/")[2]


def get_error(response):
    return response.status_code, response.json()["error"]["code"]
