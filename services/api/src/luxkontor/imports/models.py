from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from luxkontor.column_types import ValidatedJson
from luxkontor.database import Base, CreationTime, UuidPrimaryKey
from luxkontor.imports.options import ImportKind
from luxkontor.imports.report import RowStatus
from luxkontor.imports.summary import Summary
from luxkontor.localization import Language


class RunStatus(StrEnum):
    CHECKING = "checking"
    # The preview has rows that can be applied.
    CHECKED = "checked"
    UNCHANGED = "unchanged"
    INVALID = "invalid"
    APPLYING = "applying"
    APPLIED = "applied"
    DISCARDED = "discarded"
    # The process ended for a reason that is not in the file.
    FAILED = "failed"


RUNNING_STATUSES = (RunStatus.CHECKING, RunStatus.APPLYING)


class UploadRole(StrEnum):
    DATA = "data"
    MEDIA = "media"


class ImportRun(Base):
    """An import from the back office. The worker checks the upload, and applies it when staff confirm the preview."""

    __tablename__ = "import_runs"

    id: Mapped[UuidPrimaryKey]
    kind: Mapped[ImportKind]
    file_name: Mapped[str]
    staff_email: Mapped[str]
    status: Mapped[RunStatus] = mapped_column(default=RunStatus.CHECKING)
    skip_invalid_rows: Mapped[bool] = mapped_column(default=False)
    # How often a worker has started on the current status.
    attempt_count: Mapped[int] = mapped_column(default=0)
    # The progress of the current status.
    read_row_count: Mapped[int] = mapped_column(default=0)
    media_file_count: Mapped[int] = mapped_column(default=0)
    processed_row_count: Mapped[int] = mapped_column(default=0)
    row_counts: Mapped[dict[RowStatus, int] | None] = mapped_column(ValidatedJson(dict[RowStatus, int]))
    summaries: Mapped[dict[Language, Summary] | None] = mapped_column(ValidatedJson(dict[Language, Summary]))
    created_at: Mapped[CreationTime] = mapped_column(index=True)


class UploadChunk(Base):
    """Uploads are kept in the database, because the media directory is public and a price list is confidential."""

    __tablename__ = "import_upload_chunks"

    run_id: Mapped[UUID] = mapped_column(ForeignKey("import_runs.id", ondelete="CASCADE"), primary_key=True)
    role: Mapped[UploadRole] = mapped_column(primary_key=True)
    chunk_index: Mapped[int] = mapped_column(primary_key=True)
    content: Mapped[bytes]
