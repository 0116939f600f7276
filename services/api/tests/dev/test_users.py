async def sign_in_client(client, path, body=None):
    tokens = (await client.post(path, json=body)).raise_for_status().json()
    client.headers["Authorization"] = f"Bearer {tokens['accessToken']}"


async def test_deleted_test_login_is_created_again(dev_client):
    await sign_in_client(dev_client, "/dev/sessions", {"account": "same_company_customer"})
    (await dev_client.delete("/me")).raise_for_status()

    await sign_in_client(dev_client, "/dev/sessions", {"account": "same_company_customer"})

    assert (await dev_client.get("/me")).json()["company"]["customerNumber"] == "K-10001"


async def test_copy_of_a_test_login_has_no_projects(dev_client):
    user = (await dev_client.post("/dev/users", json={"account": "customer"})).json()

    await sign_in_client(dev_client, f"/dev/users/{user['id']}/sessions")

    assert (await dev_client.get("/projects")).json()["items"] == []
