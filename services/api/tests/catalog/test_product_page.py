from decimal import Decimal

import pytest

ENGLISH_BROWSER = {"Accept": "text/html", "Accept-Language": "en"}


async def test_page_shows_list_price_of_variant(anonymous_client, factory):
    await factory.create_variant(article_no="DL-1", list_price="100.00", price_delta=Decimal("12.50"))

    response = await anonymous_client.get("/p/DL-1", headers=ENGLISH_BROWSER)

    assert "<h1>Recessed luminaire</h1>" in response.text
    assert "€112.50" in response.text


async def test_page_is_german_by_default(anonymous_client, factory):
    await factory.create_variant(article_no="DL-1")

    response = await anonymous_client.get("/p/DL-1")

    assert "<h1>Einbauleuchte</h1>" in response.text


async def test_page_never_shows_customer_price(customer_client, factory):
    await factory.create_price(await factory.create_variant(article_no="DL-1"), "80.00")

    response = await customer_client.get("/p/DL-1", headers=ENGLISH_BROWSER)

    assert "€100.00" in response.text
    assert "80.00" not in response.text


async def test_page_links_image_and_datasheet(anonymous_client, factory):
    product = await factory.create_product(image_urls=["/media/a.webp"], datasheet_url="/media/a.pdf")
    await factory.create_variant(product=product, article_no="DL-1")

    response = await anonymous_client.get("/p/DL-1")

    assert 'src="/media/a.webp"' in response.text
    assert 'href="/media/a.pdf"' in response.text


async def test_variant_attribute_overrides_product_spec(anonymous_client, factory):
    product = await factory.create_product(specs={"colorTemperature": {"value": 3000, "unit": "K"}})
    await factory.create_variant(product=product, article_no="DL-1", attributes={"colorTemperature": 4000})

    response = await anonymous_client.get("/p/DL-1")

    assert "<dd>4000 K</dd>" in response.text


@pytest.mark.parametrize("path", ["/p/T8%2013.5%2F840", "/p/T8%2013.5/840", "/p/t8%2013.5%2F840"])
async def test_app_link_escapes_punctuated_article_number(anonymous_client, factory, path):
    await factory.create_variant(article_no="T8 13.5/840")

    response = await anonymous_client.get(path)

    assert 'href="luxkontor://p/T8%2013.5%2F840"' in response.text


async def test_product_number_selects_first_active_variant(anonymous_client, factory):
    product = await factory.create_product(article_no="DL")
    await factory.create_variant(product=product, article_no="DL-1", sort=0, active=False)
    await factory.create_variant(product=product, article_no="DL-2", sort=1)

    response = await anonymous_client.get("/p/DL")

    assert 'href="luxkontor://p/DL-2"' in response.text


async def test_discontinued_variant_links_successor_instead_of_price(anonymous_client, factory):
    await factory.create_variant(article_no="DL-1", active=False, successor_article_no="DL/2")

    response = await anonymous_client.get("/p/DL-1", headers=ENGLISH_BROWSER)

    assert 'href="/p/DL%2F2"' in response.text
    assert "€" not in response.text


async def test_catalog_text_is_escaped(anonymous_client, factory):
    product = await factory.create_product(name_de='"><b>Spot', image_urls=["/media/a.webp"])
    await factory.create_variant(product=product, article_no="DL-1")

    response = await anonymous_client.get("/p/DL-1")

    assert 'alt="&#34;&gt;&lt;b&gt;Spot"' in response.text


async def test_unknown_article_number_answers_404(anonymous_client):
    response = await anonymous_client.get("/p/<b>", headers=ENGLISH_BROWSER)

    assert response.status_code == 404
    assert "No product found" in response.text
    assert "&lt;b&gt;" in response.text


@pytest.mark.parametrize("article_no", ["", "a%00b", "A" * 65])
async def test_invalid_article_number_is_rejected(anonymous_client, article_no):
    response = await anonymous_client.get(f"/p/{article_no}", headers=ENGLISH_BROWSER)

    assert response.status_code == 422
