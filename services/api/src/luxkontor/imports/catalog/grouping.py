"""Groups records by product, and rejects those that would leave a product incomplete."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from typing import Any

from luxkontor.imports.errors import InputError
from luxkontor.imports.report import Record


@dataclass(frozen=True, slots=True)
class ProductGroup:
    """The valid records of one product."""

    article_no: str
    # The parent's record comes first.
    records: list[Record]
    # The parent's record when it has no price: it describes the product and is no variant.
    product_record: Record | None

    @property
    def parent_record(self) -> Record | None:
        return self.records[0] if self.records[0].article_no == self.article_no else None

    @property
    def variant_records(self) -> list[Record]:
        return self.records[1:] if self.product_record else self.records

    def has_column(self, key: str) -> bool:
        return any(key in record.values for record in self.records)

    def find_first_value(self, key: str) -> Any:  # noqa: ANN401
        for record in self.records:
            if value := record.values.get(key):
                return value
        return None


def group_records(records: Sequence[Record], stored_parents: Mapping[str, str]) -> list[ProductGroup]:
    """stored_parents holds the article number of each stored variant's product."""
    identified_records = [record for record in records if record.article_no]
    parents = {record.article_no: _get_parent(record, stored_parents) for record in reversed(identified_records)}
    parents.update(stored_parents)
    stored_products = set(stored_parents.values())

    records_by_parent: defaultdict[str, list[Record]] = defaultdict(list)
    for record in identified_records:
        parent = _get_parent(record, stored_parents)
        if stored_parents.get(record.article_no, parent) != parent:
            record.add_error("parentArticleNo", InputError("parent_changed", value=stored_parents[record.article_no]))
        elif parent not in stored_products and parents.get(parent, parent) != parent:
            record.add_error("parentArticleNo", InputError("nested_parent", value=parent, parent=parents[parent]))
        elif parent == record.article_no and parent not in stored_products and _is_update_only(record):
            record.add_error("articleNo", InputError("unknown_article", value=record.article_no))
        else:
            records_by_parent[parent].append(record)

    groups = (
        _create_group(parent, members, stored_parents, is_stored=parent in stored_products)
        for parent, members in records_by_parent.items()
    )
    return [group for group in groups if group.records]


def _get_parent(record: Record, stored_parents: Mapping[str, str]) -> str:
    return record.values.get("parentArticleNo") or stored_parents.get(record.article_no, record.article_no)


def _is_update_only(record: Record) -> bool:
    return not record.errors and "listPrice" not in record.values and "nameDe" not in record.values


def _create_group(
    article_no: str, records: list[Record], stored_parents: Mapping[str, str], *, is_stored: bool
) -> ProductGroup:
    records.sort(key=lambda record: record.article_no != article_no)
    first_record = records[0]
    has_product_record = (
        first_record.article_no == article_no
        and article_no not in stored_parents
        and not first_record.values.get("listPrice")
        and (is_stored or records[-1].article_no != article_no)
    )
    variant_records = records[1:] if has_product_record else records

    for record in variant_records:
        _check_price(record, is_stored=record.article_no in stored_parents)
    if has_product_record and not is_stored and all(record.errors for record in variant_records):
        first_record.add_error(None, InputError("no_valid_variant"))
    if not is_stored:
        _check_new_product_name(records)
    elif first_record.article_no == article_no and "nameDe" in first_record.values and not any(map(_has_name, records)):
        first_record.add_error("nameDe", InputError("missing_value"))

    product_record = first_record if has_product_record and not first_record.errors else None
    return ProductGroup(article_no, [record for record in records if not record.errors], product_record)


def _check_price(record: Record, *, is_stored: bool) -> None:
    if "listPrice" not in record.values and not is_stored:
        record.add_error("listPrice", InputError("new_article_without_price", value=record.article_no))
    elif "listPrice" in record.values and record.values["listPrice"] is None:
        record.add_error("listPrice", InputError("missing_price"))


def _check_new_product_name(records: list[Record]) -> None:
    """The name must come from a valid record, because the others can be skipped."""
    named_records = [record for record in records if _has_name(record)]
    if not all(record.errors for record in named_records):
        return
    for record in records:
        if not named_records:
            record.add_error("nameDe", InputError("new_article_without_name", value=record.article_no))
        elif not record.errors:
            record.add_error("nameDe", InputError("invalid_name_row", row_number=str(named_records[0].row)))


def _has_name(record: Record) -> bool:
    return bool(record.values.get("nameDe") or record.fallback_name)
