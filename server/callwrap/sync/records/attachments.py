from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field

from callwrap.files.schemas import MAX_FILE_BYTES, FileUrl
from callwrap.schemas import Instant, RequiredText
from callwrap.sync.records.base import Record, RecordRow


class AttachmentKind(StrEnum):
    RECEIPT = auto()
    CALL_SHEET = auto()
    VOUCHER = auto()
    PAY_STUB = auto()
    PDF = auto()
    PHOTO = auto()
    OTHER = auto()


class Attachment(Record):
    """Describes the uploaded file with the same id."""

    id: UUID
    shoot_id: UUID | None
    payment_id: UUID | None
    expense_id: UUID | None
    kind: AttachmentKind
    name: RequiredText
    mime_type: RequiredText
    size_bytes: int = Field(ge=0, le=MAX_FILE_BYTES)
    remote_url: FileUrl
    created_at: Instant


class AttachmentRow(RecordRow, table=True):
    __tablename__ = "attachments"

    id: UUID
    shoot_id: UUID | None
    payment_id: UUID | None
    expense_id: UUID | None
    kind: str
    name: str
    mime_type: str
    size_bytes: int
    remote_url: str
    created_at: datetime
