import asyncio
from collections.abc import Sequence
from pathlib import Path

from sqlalchemy.ext.asyncio import AsyncSession

from luxkontor.catalog.service import lock_catalog
from luxkontor.imports.catalog.categories import CategoryTree
from luxkontor.imports.catalog.changes import describe_changes
from luxkontor.imports.catalog.grouping import ProductGroup, group_records
from luxkontor.imports.catalog.media import ImportedMedia, import_media
from luxkontor.imports.catalog.merging import merge_product
from luxkontor.imports.catalog.storage import ProductState, load_product_article_nos, load_products, save_products
from luxkontor.imports.catalog.validation import check_records
from luxkontor.imports.price_notifications import notify_list_price_changes
from luxkontor.imports.report import Report

# Only the products of one batch are in memory. All batches share the caller's transaction.
BATCH_PRODUCT_COUNT = 1000


async def import_catalog_records(session: AsyncSession, report: Report, media_directory: Path) -> None:
    # Converting images takes longest, so it precedes the lock.
    media = await asyncio.to_thread(import_media, report, media_directory)
    if not report.options.dry_run:
        await lock_catalog(session)
    groups = await _create_groups(session, report)
    categories = await CategoryTree.load_tree(session)

    allows_writing = report.allows_writing()
    for start_index in range(0, len(groups), BATCH_PRODUCT_COUNT):
        batch = groups[start_index : start_index + BATCH_PRODUCT_COUNT]
        changed_products = await _merge_batch(session, batch, categories, media)
        if allows_writing and changed_products:
            await categories.save_new_categories(session)
            await save_products(session, changed_products)
        report.processed_count += sum(len(group.records) for group in batch)

    if allows_writing:
        await categories.save_translations(session)
        await notify_list_price_changes(session, _list_repriced_article_nos(report))


async def _create_groups(session: AsyncSession, report: Report) -> list[ProductGroup]:
    stored_parents = await load_product_article_nos(session)
    await check_records(session, report, stored_parents)
    return group_records(report.records, stored_parents)


async def _merge_batch(
    session: AsyncSession, groups: Sequence[ProductGroup], categories: CategoryTree, media: ImportedMedia
) -> list[ProductState]:
    """Return the new and changed products."""
    stored_products = await load_products(session, [group.article_no for group in groups])
    changed_products = []
    for group in groups:
        stored_product = stored_products.get(group.article_no)
        product = merge_product(stored_product, group, categories, media)
        describe_changes(group, stored_product, product, categories)
        if product != stored_product:
            changed_products.append(product)
    return changed_products


def _list_repriced_article_nos(report: Report) -> list[str]:
    return [record.article_no for record in report.records for change in record.changes if change.column == "listPrice"]
