"""The fields that every synced record has, on the wire and in its table."""

from datetime import date, datetime
from typing import Annotated, Any
from uuid import UUID

import pydantic
from sqlalchemy import BigInteger, Index, PrimaryKeyConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import declared_attr
from sqlmodel import Field, SQLModel

from callwrap.schemas import ApiModel, Instant, Text

MAX_NOTE_LENGTH = 2000
MAX_ITEM_ID_LENGTH = 80
MAX_FIELD_TIME_COUNT = 64
MAX_FIELD_KEY_LENGTH = 128
MIN_DATE = date(2000, 1, 1)
MAX_DATE = date(2100, 12, 31)

CalendarDate = Annotated[date, pydantic.Field(ge=MIN_DATE, le=MAX_DATE)]
Note = Annotated[Text, pydantic.Field(max_length=MAX_NOTE_LENGTH)]
Percentage = Annotated[float, pydantic.Field(ge=0, le=100)]
ItemId = Annotated[Text, pydantic.Field(min_length=1, max_length=MAX_ITEM_ID_LENGTH)]
StateCode = Annotated[str, pydantic.Field(pattern=r"^[A-Z]{2}$")]
# With the key's pattern in its JSON schema, the app's generated schema would not check the values.
FieldKey = Annotated[
    Text,
    pydantic.Field(max_length=MAX_FIELD_KEY_LENGTH),
    pydantic.WithJsonSchema({"type": "string", "maxLength": MAX_FIELD_KEY_LENGTH}),
]

JsonObject = dict[str, Any]


def create_json_field() -> Any:
    return Field(sa_type=JSONB)


class Record(ApiModel):
    id: UUID | str
    updated_at: Instant
    deleted_at: Instant | None
    changed_at_by_field: dict[FieldKey, Instant] = pydantic.Field(
        default={},
        description="When each field was last entered. Only devices interpret it, to merge.",
        max_length=MAX_FIELD_TIME_COUNT,
    )

    @pydantic.field_validator("changed_at_by_field", mode="before")
    @classmethod
    def check_field_time_count(cls, instants: object) -> object:
        """Reject an oversized object before any of its entries is validated."""
        if isinstance(instants, dict) and len(instants) > MAX_FIELD_TIME_COUNT:
            raise ValueError(f"expected at most {MAX_FIELD_TIME_COUNT} keys")
        return instants


class RecordRow(SQLModel):
    # The only foreign key: a child may be pushed before its parent.
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE")
    revision: int = Field(sa_type=BigInteger)
    updated_at: datetime
    deleted_at: datetime | None
    changed_at_by_field: JsonObject = create_json_field()

    @declared_attr.directive
    @classmethod
    def __table_args__(cls) -> tuple[PrimaryKeyConstraint, Index]:
        return (
            PrimaryKeyConstraint("user_id", "id"),
            Index(f"ix_{cls.__tablename__}_user_id_revision", "user_id", "revision"),
        )
