from datetime import date
from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field

from callwrap.schemas import Cents, FailFastList, ShortText
from callwrap.sync.records.base import (
    CalendarDate,
    Note,
    Percentage,
    Record,
    RecordRow,
    create_json_field,
)

MAX_PAYMENT_DAYS = 366
MAX_DISTINCT_PAYMENTS = 100


class PaymentKind(StrEnum):
    WAGES = auto()
    RESIDUAL = auto()
    HOLDING_FEE = auto()
    USE_FEE = auto()
    REIMBURSEMENT = auto()
    OTHER = auto()


class TaxForm(StrEnum):
    W2 = "w2"
    FORM_1099 = "1099"
    CASH = "cash"


class Payment(Record):
    """One check or deposit. `tax_rate_pct` estimates whichever of its amounts is null.

    `reimbursed_cents` is the part of wages received that is per diem or reimbursements. Null means
    the reimbursements of its days.
    """

    id: UUID
    kind: PaymentKind
    received_date: CalendarDate | None
    postmark_date: CalendarDate | None
    received_cents: Cents | None
    pay_stub_gross_cents: Cents | None
    reimbursed_cents: Cents | None
    is_partial: bool
    tax_rate_pct: Percentage
    payer_name: ShortText | None
    production_id: UUID | None
    tax_form: TaxForm | None
    check_number: ShortText | None
    note: Note
    shoot_ids: FailFastList[UUID] = Field(max_length=MAX_PAYMENT_DAYS)
    distinct_payment_ids: FailFastList[UUID] = Field(max_length=MAX_DISTINCT_PAYMENTS)


class PaymentRow(RecordRow, table=True):
    __tablename__ = "payments"

    id: UUID
    kind: str
    received_date: date | None
    postmark_date: date | None
    received_cents: int | None
    pay_stub_gross_cents: int | None
    reimbursed_cents: int | None
    is_partial: bool
    tax_rate_pct: float
    payer_name: str | None
    production_id: UUID | None
    tax_form: str | None
    check_number: str | None
    note: str
    shoot_ids: list[str] = create_json_field()
    distinct_payment_ids: list[str] = create_json_field()
