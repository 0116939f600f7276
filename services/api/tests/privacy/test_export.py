async def test_export_holds_the_users_records(create_active_client):
    client = await create_active_client("exporter")

    records = (await client.post("/me/export")).json()["records"]

    assert [user["email"] for user in records["users"]] == ["exporter@example.com"]
    assert [(item["room"], item["unitPriceSnapshot"]) for item in records["projectItems"]] == [("exporter", "80.00")]
    assert [(order["note"], order["lines"][0]["unitNet"]) for order in records["orders"]] == [("exporter", "100.00")]
    assert [line["quantity"] for line in records["cartLines"]] == [2]
    assert [event["name"] for event in records["analyticsEvents"]] == ["product_viewed"]


async def test_export_holds_the_company_and_its_addresses(customer_client, factory, company):
    await factory.create_address(company)

    export = (await customer_client.post("/me/export")).json()

    assert (export["company"]["name"], export["addresses"][0]["label"]) == ("Test GmbH", "Lager")


async def test_pending_users_export_has_no_company(pending_client):
    export = (await pending_client.post("/me/export")).json()

    assert (export["company"], export["addresses"]) == (None, [])


async def test_colleagues_records_do_not_change_the_export(create_active_client):
    client = await create_active_client("exporter")
    initial_records = (await client.post("/me/export")).json()["records"]

    await create_active_client("colleague")

    assert (await client.post("/me/export")).json()["records"] == initial_records


async def test_export_holds_no_credentials(create_active_client):
    client = await create_active_client("exporter")

    response = (await client.post("/me/export")).raise_for_status()

    assert "credential" not in response.text
    assert "argon2" not in response.text
