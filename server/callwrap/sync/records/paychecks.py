from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field

from callwrap.schemas import (
    ApiModel,
    FailFastList,
    Instant,
    LineCents,
    RateCents,
    ShortText,
    TotalCents,
)
from callwrap.sync.records.base import (
    CalendarDate,
    ItemId,
    JsonObject,
    Note,
    Record,
    RecordRow,
    create_json_field,
)

MAX_LINE_OVERRIDES = 80
MAX_CUSTOM_LINES = 30
MAX_REIMBURSEMENTS = 30
MAX_DISMISSED_SUGGESTIONS = 20
MAX_DUE_DAYS = 365


class FollowUpMethod(StrEnum):
    CALL = auto()
    EMAIL = auto()
    TEXT = auto()


class FollowUpRecipient(StrEnum):
    PAYROLL = auto()
    PRODUCTION = auto()
    UNION = auto()


class LineOverride(ApiModel):
    id: ItemId
    amount_cents: LineCents


class CustomLine(ApiModel):
    id: ItemId
    label: ShortText
    amount_cents: LineCents


class Reimbursement(ApiModel):
    """Per diem or a repaid cost. It is not part of the gross."""

    id: ItemId
    label: ShortText
    amount_cents: RateCents


class Paycheck(Record):
    """The actor's input on the pay of the shoot with the same id. The app derives the amounts."""

    id: UUID
    line_overrides: FailFastList[LineOverride] = Field(max_length=MAX_LINE_OVERRIDES)
    custom_lines: FailFastList[CustomLine] = Field(max_length=MAX_CUSTOM_LINES)
    reimbursements: FailFastList[Reimbursement] = Field(max_length=MAX_REIMBURSEMENTS)
    invoice_number: ShortText | None
    expected_date: CalendarDate | None
    due_days: int = Field(ge=0, le=MAX_DUE_DAYS)
    dismissed_shortfall_cents: TotalCents
    dismissed_payment_id: UUID | None
    dismissed_suggestions: FailFastList[ItemId] = Field(max_length=MAX_DISMISSED_SUGGESTIONS)


class PaycheckRow(RecordRow, table=True):
    __tablename__ = "paychecks"

    id: UUID
    line_overrides: list[JsonObject] = create_json_field()
    custom_lines: list[JsonObject] = create_json_field()
    reimbursements: list[JsonObject] = create_json_field()
    invoice_number: str | None
    expected_date: date | None
    due_days: int
    dismissed_shortfall_cents: int
    dismissed_payment_id: UUID | None
    dismissed_suggestions: list[str] = create_json_field()


class FollowUp(Record):
    id: UUID
    shoot_id: UUID
    at: Instant
    method: FollowUpMethod
    recipient: FollowUpRecipient
    note: Note


class FollowUpRow(RecordRow, table=True):
    __tablename__ = "follow_ups"

    id: UUID
    shoot_id: UUID
    at: datetime
    method: str
    recipient: str
    note: str
