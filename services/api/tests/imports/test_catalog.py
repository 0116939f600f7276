from decimal import Decimal

import pytest

from luxkontor.cart.models import CartLine
from luxkontor.imports.report import Change
from tests.imports.support import list_errors, list_statuses, list_warnings

FAMILY = """articleNo;parentArticleNo;nameDe;nameEn;listPrice;ean;category;descriptionDe;wattage;colorTemperature;color
SP;;Strahler;Spotlight;;;Innen > Strahler;Schwenkbar;12;;
SP-830;SP;;;100,00;2000000000015;;;;3000;weiß
SP-840;SP;;;112,50;2000000000022;;;;4000;schwarz
"""


def list_variant_values(product, key):
    return [variant[key] for variant in product["variants"]]


async def test_minimal_row_becomes_a_product_with_one_variant(import_file, get_product):
    await import_file("articleNo;nameDe;listPrice\nA;Strahler;10")

    product = await get_product()
    assert (product["articleNo"], product["nameEn"], product["listPrice"]) == ("A", "Strahler", "10.00")
    assert list_variant_values(product, "articleNo") == ["A"]


async def test_variant_prices_become_a_list_price_and_deltas(import_file, get_product):
    await import_file(FAMILY)

    product = await get_product()
    assert (product["listPrice"], list_variant_values(product, "priceDelta")) == ("100.00", ["0.00", "12.50"])


async def test_differing_values_become_variant_attributes(import_file, get_product):
    await import_file(FAMILY)

    product = await get_product()
    assert product["specs"] == {"wattage": {"value": 12, "unit": "W"}, "colorTemperature": {"value": 3000, "unit": "K"}}
    assert list_variant_values(product, "attributes") == [
        {"color": "white", "colorTemperature": 3000},
        {"color": "black", "colorTemperature": 4000},
    ]


async def test_parent_needs_no_row(import_file, get_product):
    await import_file("articleNo;parentArticleNo;nameDe;listPrice\nA-1;A;Strahler;10\nA-2;A;Strahler groß;20")

    product = await get_product()
    assert (product["articleNo"], product["nameDe"]) == ("A", "Strahler")


async def test_parent_row_with_a_price_is_the_first_variant(import_file, get_product):
    await import_file("articleNo;parentArticleNo;nameDe;listPrice\nA-1;A;Strahler groß;20\nA;;Strahler;10")

    product = await get_product()
    assert (product["nameDe"], list_variant_values(product, "articleNo")) == ("Strahler", ["A", "A-1"])


async def test_variant_columns_are_stored(import_file, get_product):
    await import_file(
        "articleNo;nameDe;listPrice;cartonGtin;cartonQuantity;successor;energyClass;eprelId\n"
        "A;Lampe;10;12000000000012;6;B;e;123456"
    )

    [variant] = (await get_product())["variants"]
    assert variant["packagings"] == [{"gtin": "12000000000012", "quantity": 6}]
    assert (variant["successorArticleNo"], variant["energyClass"], variant["eprelId"]) == ("B", "E", "123456")


async def test_category_paths_share_their_parents(import_file, get_catalog):
    await import_file(
        "articleNo;nameDe;listPrice;category;categoryEn\n"
        "A;Spot;10;Innen > Strahler;Indoor > Spotlights\nB;Panel;10;innen > Panels;\nC;Kabel;10;;"
    )

    categories = (await get_catalog())["categories"]
    names_by_id = {category["id"]: category["nameDe"] for category in categories}
    assert [(names_by_id.get(item["parentId"]), item["nameEn"]) for item in categories] == [
        (None, "Indoor"),
        ("Innen", "Spotlights"),
        ("Innen", "Panels"),
        (None, "Other"),
    ]


async def test_second_import_changes_nothing(import_file, get_catalog):
    await import_file(FAMILY)
    cursor = (await get_catalog())["nextCursor"]

    report = await import_file(FAMILY)

    delta = await get_catalog(since=cursor)
    assert list_statuses(report) == ["unchanged", "unchanged", "unchanged"]
    assert (delta["products"], delta["categories"]) == ([], [])


async def test_changed_variant_reaches_the_delta_sync(import_file, get_catalog):
    await import_file(FAMILY)
    cursor = (await get_catalog())["nextCursor"]

    await import_file("articleNo;ean\nSP-840;2000000000039")

    [product] = (await get_catalog(since=cursor))["products"]
    assert list_variant_values(product, "ean") == ["2000000000015", "2000000000039"]


async def test_absent_columns_keep_their_values(import_file, get_product):
    await import_file(FAMILY)
    stored_product = await get_product()

    await import_file("articleNo;nameDe\nSP;Schienenstrahler")

    product = await get_product()
    assert [key for key in product if product[key] != stored_product[key]] == ["nameDe", "updatedAt"]


async def test_empty_cell_clears_its_value(import_file, get_product):
    await import_file("articleNo;nameDe;listPrice;ean;descriptionDe;wattage\nA;Spot;10;2000000000015;Rund;5")

    await import_file("articleNo;ean;descriptionDe;wattage\nA;;;")

    product = await get_product()
    assert (list_variant_values(product, "ean"), product["descriptionDe"], product["specs"]) == ([None], "", {})


async def test_single_variant_row_keeps_the_values_of_its_product(import_file):
    await import_file(FAMILY)
    header, *_, last_row = FAMILY.splitlines()

    assert list_statuses(await import_file(f"{header}\n{last_row}")) == ["unchanged"]


async def test_price_of_one_variant_keeps_the_price_of_the_other(import_file, get_product):
    await import_file(FAMILY)

    await import_file("articleNo;listPrice\nSP-830;120")

    product = await get_product()
    assert (product["listPrice"], list_variant_values(product, "priceDelta")) == ("120.00", ["0.00", "-7.50"])


async def test_spec_of_one_variant_keeps_the_spec_of_the_other(import_file, get_product):
    await import_file(FAMILY)

    await import_file("articleNo;wattage\nSP-830;15")

    assert [item["wattage"] for item in list_variant_values(await get_product(), "attributes")] == [15, 12]


async def test_fallback_english_name_follows_the_german_one(import_file, get_product):
    await import_file("articleNo;nameDe;listPrice\nA;Strahler;10")

    await import_file("articleNo;nameDe\nA;Fluter")

    assert (await get_product())["nameEn"] == "Fluter"


@pytest.mark.parametrize(("rows", "is_active"), [("SP-830;nein", True), ("SP-830;0\nSP-840;0", False), ("SP;0", False)])
async def test_product_is_active_while_a_variant_can_be_ordered(import_file, get_product, rows, is_active):
    await import_file(FAMILY)

    await import_file(f"articleNo;active\n{rows}")

    assert (await get_product())["active"] is is_active


async def test_dry_run_reports_changes_and_stores_nothing(import_file, get_product):
    await import_file(FAMILY)

    report = await import_file("articleNo;nameDe;listPrice\nSP-830;;90\nSP-840;;112,5\nB;Panel;5", dry_run=True)

    assert list_statuses(report) == ["changed", "unchanged", "new"]
    assert report.records[0].changes == (Change("listPrice", Decimal("100.00"), Decimal("90.00")),)
    assert (await get_product())["listPrice"] == "100.00"


async def test_one_error_stores_no_row(import_file, get_catalog):
    await import_file("articleNo;nameDe;listPrice;category\nA;Spot;10;Innen\nB;Panel;;Innen")

    catalog = await get_catalog()
    assert (catalog["products"], catalog["categories"]) == ([], [])


async def test_invalid_rows_can_be_skipped(import_file, get_product):
    await import_file(FAMILY.replace("100,00", "auf Anfrage"), skip_invalid_rows=True)

    assert list_variant_values(await get_product(), "articleNo") == ["SP-840"]


@pytest.mark.parametrize(
    ("rows", "expected_errors"),
    [
        ("A;;Spot;10\nA;;Spot;10", [(3, "articleNo", "duplicate_article")]),
        ("A;;Spot;", [(2, "listPrice", "missing_price")]),
        ("SP-830;;Spot;", [(2, "listPrice", "missing_price")]),
        ("A;;;10", [(2, "nameDe", "new_article_without_name")]),
        ("A;;Spot;1;2000000000039\nB;;Spot;1;02000000000039", [(3, "ean", "duplicate_ean")]),
        ("SP-830;OTHER;Spot;10", [(2, "parentArticleNo", "parent_changed")]),
        ("A;SP-830;Spot;10", [(2, "parentArticleNo", "nested_parent")]),
        ("A;B;Spot;1\nB;A;Spot;1", [(2, "parentArticleNo", "nested_parent"), (3, "parentArticleNo", "nested_parent")]),
        ("A;;Spot;\nA-1;A;;0", [(2, None, "no_valid_variant"), (3, "listPrice", "price_out_of_range")]),
        ("A;;Spot;10;;12000000000012", [(2, "cartonQuantity", "incomplete_carton")]),
    ],
)
async def test_error_names_row_column_and_cause(import_file, rows, expected_errors):
    await import_file(FAMILY)

    report = await import_file(f"articleNo;parentArticleNo;nameDe;listPrice;ean;cartonGtin\n{rows}")

    assert list_errors(report) == expected_errors


async def test_new_article_needs_a_price_column(import_file):
    assert list_errors(await import_file("articleNo;nameDe\nA;Spot")) == [(2, "listPrice", "new_article_without_price")]


async def test_ean_of_a_stored_article_causes_a_warning(import_file):
    await import_file(FAMILY)

    report = await import_file("articleNo;nameDe;listPrice;ean\nA;Spot;10;2000000000015")

    assert list_warnings(report) == ["The EAN 2000000000015 also belongs to article SP-830 in the catalog."]


async def test_new_list_price_notifies_a_user_who_pays_it(import_file, factory, customer, customer_client):
    variant = await factory.create_variant(article_no="A")
    await factory.insert_row(CartLine(user_id=customer.id, variant_id=variant.id, quantity=1))

    await import_file("articleNo;listPrice\nA;120")

    assert [item["kind"] for item in (await customer_client.get("/notifications")).json()["items"]] == ["price_update"]


async def test_new_list_price_skips_a_user_with_a_customer_price(import_file, factory, customer, customer_client):
    variant = await factory.create_variant(article_no="A")
    await factory.insert_row(CartLine(user_id=customer.id, variant_id=variant.id, quantity=1))
    await factory.create_price(variant, "80.00")

    await import_file("articleNo;listPrice\nA;120")

    assert (await customer_client.get("/notifications")).json()["items"] == []
