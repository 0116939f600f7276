import pytest

from dev.server.seed.catalogs import build_sample_catalog, generate_catalog
from dev.server.seed.fixed_values import FIXED_ARTICLE_NOS, UNKNOWN_EAN
from dev.server.seed.products import append_check_digit


@pytest.fixture(scope="module", params=["sample", "generated"])
def products(request):
    return build_sample_catalog() if request.param == "sample" else generate_catalog(1000)


@pytest.fixture(scope="module")
def variants(products):
    return [variant for product in products for variant in product.variants]


@pytest.mark.parametrize("gtin", ["2000001500019", "12000001500016", "4006381333931"])
def test_check_digit_follows_gs1(gtin):
    assert append_check_digit(gtin[:-1]) == gtin


def test_every_code_identifies_one_variant(variants):
    codes = [code for item in variants for code in (item.article_no, item.ean, item.carton_gtin, item.eprel_id) if code]

    assert len(set(codes)) == len(codes)
    assert UNKNOWN_EAN not in codes


def test_successors_are_active_variants(variants):
    successors = {item.successor_article_no for item in variants if item.successor_article_no}

    assert "DL-150-830-WH" in successors
    assert successors <= {item.article_no for item in variants if item.successor_article_no is None}


def test_fixed_articles_are_default_variants(products):
    assert set(FIXED_ARTICLE_NOS) <= {product.variants[0].article_no for product in products}


def test_generated_catalog_has_five_variants_per_product():
    assert [len(product.variants) for product in generate_catalog(200)] == [5] * 200


def test_generated_catalog_is_deterministic():
    assert generate_catalog(50) == generate_catalog(50)


@pytest.mark.parametrize("product_count", [7, 40_001])
def test_generated_catalog_rejects_product_count_out_of_range(product_count):
    with pytest.raises(ValueError, match="product_count must be between 8 and 40000"):
        generate_catalog(product_count)
