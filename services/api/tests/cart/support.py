from uuid import uuid4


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
