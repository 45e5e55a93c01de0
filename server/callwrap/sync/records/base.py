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
MIN_DATE = date(2000, 1, 1)
MAX_DATE = date(2100, 12, 31)

CalendarDate = Annotated[date, pydantic.Field(ge=MIN_DATE, le=MAX_DATE)]
Note = Annotated[Text, pydantic.Field(max_length=MAX_NOTE_LENGTH)]
Percentage = Annotated[float, pydantic.Field(ge=0, le=100)]
ItemId = Annotated[Text, pydantic.Field(min_length=1, max_length=MAX_ITEM_ID_LENGTH)]
StateCode = Annotated[str, pydantic.Field(pattern=r"^[A-Z]{2}$")]

JsonObject = dict[str, Any]


def create_json_field() -> Any:
    return Field(sa_type=JSONB)


class Record(ApiModel):
    id: UUID | str
    updated_at: Instant
    deleted_at: Instant | None


class RecordRow(SQLModel):
    # The only foreign key: a child may be pushed before its parent.
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE")
    revision: int = Field(sa_type=BigInteger)
    updated_at: datetime
    deleted_at: datetime | None

    @declared_attr.directive
    @classmethod
    def __table_args__(cls) -> tuple[PrimaryKeyConstraint, Index]:
        return (
            PrimaryKeyConstraint("user_id", "id"),
            Index(f"ix_{cls.__tablename__}_user_id_revision", "user_id", "revision"),
        )
