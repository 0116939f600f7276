from luxkontor.imports.stock_writer import StockRow, write_stock


async def test_reserved_quantity_is_kept(factory, session_factory, anonymous_client):
    await factory.create_stock(await factory.create_variant(article_no="A"), on_hand_quantity=5, reserved_quantity=3)

    async with session_factory.begin() as session:
        await write_stock(session, [StockRow("A", 20)])

    assert (await anonymous_client.get("/stock/A")).json()["available"] == 17


async def test_unchanged_row_is_not_counted(factory, session_factory):
    await factory.create_stock(await factory.create_variant(article_no="A"), on_hand_quantity=5)
    await factory.create_variant(article_no="B")

    async with session_factory.begin() as session:
        changed_count = await write_stock(session, [StockRow("A", 5), StockRow("B", 5)])

    assert changed_count == 1
