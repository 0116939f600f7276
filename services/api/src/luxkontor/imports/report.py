"""What an import has read and found. Readers add records, and importers set their status."""

from collections import Counter
from collections.abc import Mapping
from dataclasses import dataclass, field
from datetime import date
from enum import StrEnum
from typing import Any

from luxkontor.imports.errors import InputError
from luxkontor.imports.limits import check_row_count
from luxkontor.imports.options import ImportOptions
from luxkontor.localization import Language, format_date, format_number, translate_message

MAX_QUOTED_LENGTH = 200


class RowStatus(StrEnum):
    NEW = "new"
    CHANGED = "changed"
    UNCHANGED = "unchanged"
    INVALID = "invalid"


@dataclass(slots=True)
class Finding:
    """An error or a warning."""

    message_name: str
    parameters: dict[str, int | date | str]
    # The row of a table or the line of an XML file, from 1.
    row: int | None
    column: str | None
    article_no: str | None = None
    # A repeated warning is reported once, with its first row.
    occurrence_count: int = 1

    def format_message(self, language: Language) -> str:
        parameters = {name: _format_parameter(value, language) for name, value in self.parameters.items()}
        message = translate_message(language, f"imports.{self.message_name}", **parameters)
        if self.occurrence_count == 1:
            return message
        count = format_number(language, self.occurrence_count)
        return translate_message(language, "imports.repeated_finding", message=message, count=count)


@dataclass(frozen=True, slots=True)
class Change:
    column: str
    old_value: Any
    new_value: Any


@dataclass(slots=True, eq=False)
class Record:
    """A row of a table or an article of a BMEcat file."""

    row: int
    # Parsed values by column key. An empty cell is None; an absent column or an invalid cell has no entry.
    values: dict[str, Any] = field(default_factory=dict)
    # The name of an article that has no German one. It names a new product, but never replaces a stored name.
    fallback_name: str = ""
    status: RowStatus = RowStatus.UNCHANGED
    changes: tuple[Change, ...] = ()
    errors: tuple[Finding, ...] = ()

    @property
    def article_no(self) -> str:
        return self.values.get("articleNo") or ""

    def add_error(self, column: str | None, error: InputError) -> None:
        """Mark the record as invalid. Only the first error of a column is kept, because it causes the others."""
        self.status = RowStatus.INVALID
        if all(finding.column != column for finding in self.errors):
            parameters = _quote_parameters(error.parameters)
            self.errors += (Finding(f"error_{error.code}", parameters, self.row, column, self.article_no or None),)

    def set_changes(self, old_values: Mapping[str, object] | None, new_values: Mapping[str, object]) -> None:
        """Set the status by comparing values by column key. old_values is None when nothing is stored yet."""
        if old_values is None:
            self.status = RowStatus.NEW
            return
        self.changes = tuple(
            Change(column, old_values[column], value)
            for column, value in new_values.items()
            if value != old_values[column]
        )
        self.status = RowStatus.CHANGED if self.changes else RowStatus.UNCHANGED


@dataclass
class Report:
    options: ImportOptions
    records: list[Record] = field(default_factory=list)
    # Progress: the media files that have been checked, and the records that have been compared with the database.
    media_file_count: int = 0
    processed_count: int = 0
    file_error: Finding | None = None
    _warnings: dict[str, Finding] = field(default_factory=dict)

    def add_record(self, record: Record) -> None:
        self.records.append(record)
        check_row_count(len(self.records))

    def add_warning(
        self, code: str, *, row: int | None = None, column: str | None = None, **parameters: object
    ) -> None:
        if code in self._warnings:
            self._warnings[code].occurrence_count += 1
        else:
            self._warnings[code] = Finding(f"warning_{code}", _quote_parameters(parameters), row, column)

    def reject_file(self, error: InputError) -> None:
        self.records.clear()
        self.file_error = Finding(f"error_{error.code}", _quote_parameters(error.parameters), error.row, error.column)

    def list_valid_records(self) -> list[Record]:
        return [record for record in self.records if not record.errors]

    def list_errors(self) -> list[Finding]:
        return [self.file_error] if self.file_error else [error for record in self.records for error in record.errors]

    def list_warnings(self) -> list[Finding]:
        return list(self._warnings.values())

    def count_rows(self) -> dict[RowStatus, int]:
        counts = Counter(record.status for record in self.records)
        return {status: counts[status] for status in RowStatus}

    def allows_writing(self) -> bool:
        """Whether the import stores its valid records. An importer asks after it has found every error."""
        valid_count = len(self.list_valid_records())
        if self.options.dry_run or valid_count == 0:
            return False
        return self.options.skip_invalid_rows or valid_count == len(self.records)


def shorten_text(text: str) -> str:
    """Prepare text from a file for display. Control characters are replaced, because a terminal interprets them."""
    printable_text = "".join(character if character.isprintable() else " " for character in text[:MAX_QUOTED_LENGTH])
    return printable_text + ("…" if len(text) > MAX_QUOTED_LENGTH else "")


def _quote_parameters(parameters: Mapping[str, object]) -> dict[str, int | date | str]:
    return {key: item if isinstance(item, int | date) else shorten_text(str(item)) for key, item in parameters.items()}


def _format_parameter(value: int | date | str, language: Language) -> str:
    if isinstance(value, date):
        return format_date(language, value)
    return format_number(language, value) if isinstance(value, int) else value
