from uuid import uuid4

from sqlalchemy import insert

from luxkontor.catalog.models import Variant


def create_cart_change(*lines):
    """Return the body of PATCH /cart for (variant ID, quantity) pairs."""
    return {
        "changeId": str(uuid4()),
        "lines": [{"variantId": str(variant_id), "quantity": quantity} for variant_id, quantity in lines],
    }


async def change_cart(client, *lines):
    return await client.patch("/cart", json=create_cart_change(*lines))


async def get_cart_quantities(client):
    return [line["quantity"] for line in (await client.get("/cart")).json()["lines"]]


async def create_variants(factory, variant_count):
    """Insert variants that cost 100.00, in one statement."""
    product = await factory.create_product()
    rows = [{"product_id": product.id, "article_no": f"{product.article_no}-{index}"} for index in range(variant_count)]
    async with factory.session_factory.begin() as session:
        return (await session.scalars(insert(Variant).returning(Variant), rows)).all()
