import datetime as dt
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import Field

from callwrap.rates.schemas import ContractType, FittingMinutes, PayRules, RoleType
from callwrap.schemas import (
    ApiModel,
    Instant,
    Latitude,
    Longitude,
    RateCents,
    RequiredText,
    ShortText,
    SignedCents,
    Text,
)
from callwrap.sync.records.base import MIN_DATE, JsonObject, Record, RecordRow, create_json_field

MIN_PRODUCTION_YEAR = 1880
MAX_PRODUCTION_YEAR = 2100
MAX_SHOOT_DATE = dt.date(2099, 12, 31)
MAX_MEAL_BREAKS = 8
MAX_ADJUSTMENTS = 30
MAX_ADJUSTMENT_ID_LENGTH = 64
MAX_MILES_OUTSIDE = 12_500
# Only the form is checked: a phone's time zone database may be newer than the server's.
TIME_ZONE_PATTERN = r"^[A-Za-z0-9_+:/-]{1,64}$"

ClockTime = Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]


class RateUnit(StrEnum):
    DAILY = auto()
    HOURLY = auto()


class DayType(StrEnum):
    REGULAR = auto()
    SIXTH_DAY = auto()
    SEVENTH_DAY = auto()
    HOLIDAY = auto()


class WardrobeSource(StrEnum):
    MINE = auto()
    PRODUCTION = auto()


class Production(Record):
    id: UUID
    title: RequiredText
    year: int | None = Field(ge=MIN_PRODUCTION_YEAR, le=MAX_PRODUCTION_YEAR)
    studio: ShortText | None
    external_id: ShortText | None
    payroll_company: ShortText | None


class ProductionRow(RecordRow, table=True):
    __tablename__ = "productions"

    id: UUID
    title: str
    year: int | None
    studio: str | None
    external_id: str | None
    payroll_company: str | None


class MealBreak(ApiModel):
    start: ClockTime
    end: ClockTime | None
    is_paid: bool


class Adjustment(ApiModel):
    id: Text = Field(min_length=1, max_length=MAX_ADJUSTMENT_ID_LENGTH)
    label: ShortText
    amount_cents: SignedCents
    is_base_rate_adjustment: bool


class Shoot(Record):
    id: UUID
    production_id: UUID
    role_type: RoleType
    contract_type: ContractType
    date: dt.date = Field(ge=MIN_DATE, le=MAX_SHOOT_DATE)
    time_zone: str = Field(pattern=TIME_ZONE_PATTERN)
    call_time: ClockTime
    wrap_time: ClockTime | None
    wraps_next_day: bool
    check_in_at: Instant | None
    meal_breaks: list[MealBreak] = Field(max_length=MAX_MEAL_BREAKS)
    location_label: ShortText
    lat: Latitude | None
    lng: Longitude | None
    in_zone: bool | None
    miles_outside: float | None = Field(ge=0, le=MAX_MILES_OUTSIDE)
    rate_cents: RateCents
    rate_unit: RateUnit
    is_canceled: bool
    pay_rules: PayRules
    day_type: DayType
    is_forced_call: bool
    fitting_minutes: FittingMinutes
    adjustments: list[Adjustment] = Field(max_length=MAX_ADJUSTMENTS)


class ShootRow(RecordRow, table=True):
    __tablename__ = "shoots"

    id: UUID
    production_id: UUID
    role_type: str
    contract_type: str
    date: dt.date
    time_zone: str
    call_time: str
    wrap_time: str | None
    wraps_next_day: bool
    check_in_at: dt.datetime | None
    meal_breaks: list[JsonObject] = create_json_field()
    location_label: str
    lat: float | None
    lng: float | None
    in_zone: bool | None
    miles_outside: float | None
    rate_cents: int
    rate_unit: str
    is_canceled: bool
    pay_rules: JsonObject = create_json_field()
    day_type: str
    is_forced_call: bool
    fitting_minutes: int
    adjustments: list[JsonObject] = create_json_field()


class WardrobeItem(Record):
    id: UUID
    shoot_id: UUID
    name: RequiredText
    source: WardrobeSource
    fitting: bool


class WardrobeItemRow(RecordRow, table=True):
    __tablename__ = "wardrobe_items"

    id: UUID
    shoot_id: UUID
    name: str
    source: str
    fitting: bool
