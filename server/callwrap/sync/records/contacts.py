from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field

from callwrap.schemas import FailFastList, RequiredText, ShortText
from callwrap.sync.records.base import Note, Record, RecordRow, create_json_field

MAX_LINKED_PRODUCTIONS = 500
MAX_DISTINCT_CONTACTS = 100


class ContactCategory(StrEnum):
    CASTING = auto()
    ON_SET = auto()
    PAYROLL = auto()


class Contact(Record):
    id: UUID
    name: RequiredText
    category: ContactCategory
    phone: ShortText | None
    email: ShortText | None
    company: ShortText | None
    notes: Note
    production_ids: FailFastList[UUID] = Field(max_length=MAX_LINKED_PRODUCTIONS)
    distinct_contact_ids: FailFastList[UUID] = Field(max_length=MAX_DISTINCT_CONTACTS)


class ContactRow(RecordRow, table=True):
    __tablename__ = "contacts"

    id: UUID
    name: str
    category: str
    phone: str | None
    email: str | None
    company: str | None
    notes: str
    production_ids: list[str] = create_json_field()
    distinct_contact_ids: list[str] = create_json_field()
