from datetime import date, datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import Field, WithJsonSchema

from callwrap.rates.schemas import MINUTES_PER_DAY
from callwrap.schemas import ApiModel, Cents, Instant, LineCents, ShortText, Text, TotalCents
from callwrap.sync.records.base import (
    CalendarDate,
    JsonObject,
    Note,
    Record,
    RecordRow,
    TaxRatePct,
    create_json_field,
)

MAX_PAY_LINES = 80
MAX_PAY_LINE_ID_LENGTH = 80
MAX_QUANTITIES = 12
MAX_QUANTITY_NAME_LENGTH = 40
MAX_QUANTITY_VALUES = 64
MAX_WORKED_MINUTES = 2 * MINUTES_PER_DAY
MAX_DUE_DAYS = 365

# The zod generator drops the value type of an object whose keys have a pattern.
QuantityName = Annotated[
    Text, Field(max_length=MAX_QUANTITY_NAME_LENGTH), WithJsonSchema({"type": "string"})
]
Quantity = float | Annotated[list[float], Field(max_length=MAX_QUANTITY_VALUES)]


class PayLineKind(StrEnum):
    BASE = auto()
    OVERTIME = auto()
    MEAL_PENALTY = auto()
    NIGHT_PREMIUM = auto()
    FITTING = auto()
    MILEAGE = auto()
    ADJUSTMENT = auto()
    OTHER = auto()


class FollowUpMethod(StrEnum):
    CALL = auto()
    EMAIL = auto()
    TEXT = auto()


class FollowUpRecipient(StrEnum):
    PAYROLL = auto()
    PRODUCTION = auto()
    UNION = auto()


class PayLine(ApiModel):
    id: Text = Field(min_length=1, max_length=MAX_PAY_LINE_ID_LENGTH)
    kind: PayLineKind
    label: ShortText | None
    amount_cents: LineCents
    is_edited: bool
    calculated_cents: LineCents | None
    quantities: dict[QuantityName, Quantity] = Field(max_length=MAX_QUANTITIES)


class Paycheck(Record):
    """The pay of the shoot with the same id. It holds its lines, so no conflict separates them."""

    id: UUID
    worked_minutes: int = Field(ge=0, le=MAX_WORKED_MINUTES)
    pay_lines: list[PayLine] = Field(max_length=MAX_PAY_LINES)
    gross_cents: TotalCents
    take_home_cents: TotalCents
    tax_rate_pct: TaxRatePct
    expected_date: CalendarDate
    is_expected_date_edited: bool
    due_days: int = Field(ge=0, le=MAX_DUE_DAYS)


class PaycheckRow(RecordRow, table=True):
    __tablename__ = "paychecks"

    id: UUID
    worked_minutes: int
    pay_lines: list[JsonObject] = create_json_field()
    gross_cents: int
    take_home_cents: int
    tax_rate_pct: float
    expected_date: date
    is_expected_date_edited: bool
    due_days: int


class PaycheckPayment(Record):
    """What arrived for the paycheck with the same id. A recalculation cannot overwrite it."""

    id: UUID
    received_date: CalendarDate | None
    received_cents: Cents | None
    pay_stub_gross_cents: Cents | None
    is_shortfall_dismissed: bool


class PaycheckPaymentRow(RecordRow, table=True):
    __tablename__ = "paycheck_payments"

    id: UUID
    received_date: date | None
    received_cents: int | None
    pay_stub_gross_cents: int | None
    is_shortfall_dismissed: bool


class FollowUp(Record):
    id: UUID
    paycheck_id: UUID
    at: Instant
    method: FollowUpMethod
    recipient: FollowUpRecipient
    note: Note


class FollowUpRow(RecordRow, table=True):
    __tablename__ = "follow_ups"

    id: UUID
    paycheck_id: UUID
    at: datetime
    method: str
    recipient: str
    note: str
