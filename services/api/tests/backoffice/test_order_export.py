import csv
from io import StringIO

import pytest

from luxkontor.backoffice import order_export


async def export_rows(client, *, delimiter=",", **parameters):
    response = await client.get("/backoffice/orders/export", params=parameters)
    return list(csv.DictReader(StringIO(response.content.decode("utf-8-sig")), delimiter=delimiter))


async def test_german_export_opens_in_german_excel(staff_client, factory, customer):
    await factory.create_order(customer, variant=await factory.create_variant(list_price="45.50"), quantity=30)

    [row] = await export_rows(staff_client, delimiter=";", language="de")

    assert (row["Summe netto"], row["Bestellsumme brutto"]) == ("1365,00", "1624,35")
    assert row["Lieferadresse"] == "Teststraße 1, 20457 Hamburg, DE"


async def test_english_export_uses_decimal_point(staff_client, factory, customer):
    await factory.create_order(customer)

    [row] = await export_rows(staff_client)

    assert (row["Status"], row["Customer number"], row["Unit price net"]) == ("Received", "K-1", "100.00")


async def test_export_starts_with_byte_order_mark(staff_client):
    assert (await staff_client.get("/backoffice/orders/export")).content.startswith(b'\xef\xbb\xbf"Order",')


@pytest.mark.parametrize(
    ("note", "expected_cell"),
    [
        ("=1+1", "'=1+1"),
        ("+49 40 123", "'+49 40 123"),
        ("-2. UG", "'-2. UG"),
        ("@SUM(A1)", "'@SUM(A1)"),
        ("Tor;=1+1", "Tor;'=1+1"),
        ('Tor "2"\nA-Seite', 'Tor "2"\nA-Seite'),
    ],
)
async def test_formula_stays_text(staff_client, factory, customer, note, expected_cell):
    await factory.create_order(customer, note=note)

    assert [row["Delivery note"] for row in await export_rows(staff_client)] == [expected_cell]


async def test_export_applies_filter_across_batches(staff_client, factory, customer, monkeypatch):
    monkeypatch.setattr(order_export, "BATCH_SIZE", 2)
    for reference in ["Other", "Site 1", "Site 2", "Site 3"]:
        await factory.create_order(customer, reference=reference)

    rows = await export_rows(staff_client, search="site", page=2)

    assert [row["Reference"] for row in rows] == ["Site 3", "Site 2", "Site 1"]
