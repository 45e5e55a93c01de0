import datetime as dt
from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field

from callwrap.schemas import Cents
from callwrap.sync.records.base import CalendarDate, Note, Record, RecordRow

MAX_EXPENSE_MILES = 10_000


class ExpenseCategory(StrEnum):
    COMMISSIONS = auto()
    UNION_DUES = auto()
    CLASSES = auto()
    HEADSHOTS_AND_REELS = auto()
    CASTING_SITES = auto()
    WARDROBE_AND_MAKEUP = auto()
    TRAVEL = auto()
    PARKING_AND_TOLLS = auto()
    MEALS = auto()
    EQUIPMENT = auto()
    OTHER = auto()
    MILEAGE = auto()


class Expense(Record):
    """A mileage entry has `miles`; any other category has `amount_cents`.

    A commission takes the date of its payment unless `has_own_date` is true.
    """

    id: UUID
    date: CalendarDate
    category: ExpenseCategory
    amount_cents: Cents | None
    miles: float | None = Field(ge=0, le=MAX_EXPENSE_MILES)
    note: Note
    shoot_id: UUID | None
    payment_id: UUID | None
    has_own_date: bool


class ExpenseRow(RecordRow, table=True):
    __tablename__ = "expenses"

    id: UUID
    date: dt.date
    category: str
    amount_cents: int | None
    miles: float | None
    note: str
    shoot_id: UUID | None
    payment_id: UUID | None
    has_own_date: bool
