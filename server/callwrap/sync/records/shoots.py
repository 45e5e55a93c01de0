import datetime as dt
from enum import StrEnum, auto
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, with_config
from typing_extensions import TypedDict

from callwrap.rates.schemas import (
    ContractType,
    DayMinutes,
    Hours,
    IncrementMinutes,
    MealPenaltySteps,
    PayRules,
    PremiumPct,
    RoleType,
)
from callwrap.schemas import (
    ApiModel,
    Cents,
    FailFastList,
    Instant,
    Latitude,
    Longitude,
    RateCents,
    RequiredText,
    ShortText,
    SignedCents,
    Text,
)
from callwrap.sync.records.base import (
    MIN_DATE,
    ItemId,
    JsonObject,
    Note,
    Record,
    RecordRow,
    StateCode,
    create_json_field,
)

MAX_SHOOT_DATE = dt.date(2099, 12, 31)
MAX_MEAL_BREAKS = 8
MAX_ADJUSTMENTS = 30
MAX_ADJUSTMENT_ID_LENGTH = 64
MAX_MILES_OUTSIDE = 12_500
MAX_GUARANTEED_HOURS = 16
# Only the form is checked: a phone's time zone database may be newer than the server's.
TIME_ZONE_PATTERN = r"^[A-Za-z0-9_+:/-]{1,64}$"

ClockTime = Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]
GuaranteedHours = Annotated[int, Field(ge=1, le=MAX_GUARANTEED_HOURS)]


class RateUnit(StrEnum):
    DAILY = auto()
    HOURLY = auto()
    FLAT = auto()
    THREE_DAY = auto()
    WEEKLY = auto()


class WorkType(StrEnum):
    SHOOT = auto()
    FITTING = auto()
    TRAVEL = auto()
    IDLE = auto()


class DayType(StrEnum):
    REGULAR = auto()
    SIXTH_DAY = auto()
    SEVENTH_DAY = auto()
    HOLIDAY = auto()


class WardrobeSource(StrEnum):
    MINE = auto()
    PRODUCTION = auto()


class MealBreak(ApiModel):
    id: ItemId
    start: ClockTime
    is_start_second_occurrence: bool
    end: ClockTime | None
    is_end_second_occurrence: bool
    is_paid: bool
    is_planned: bool
    is_grace: bool


class TimesBeforeWrap(ApiModel):
    """The planned wrap, and the planned and open meals, that a tap on Wrap replaced."""

    wrap_time: ClockTime | None
    is_wrap_second_occurrence: bool
    wraps_next_day: bool
    meal_breaks: FailFastList[MealBreak] = Field(max_length=MAX_MEAL_BREAKS)


@with_config(ApiModel.model_config)
class RuleOverrides(TypedDict, total=False):
    """The actor's own values for pay rules. An absent key keeps the contract's value."""

    overtime_after_hours: Hours
    double_after_hours: Hours | None
    rounding_increment_minutes: IncrementMinutes
    meal_penalty_steps_cents: MealPenaltySteps
    night_premium_pct: PremiumPct
    late_night_premium_pct: PremiumPct
    mileage_cents_per_mile: Cents
    guarantee_includes_overtime: bool


class Adjustment(ApiModel):
    id: Text = Field(min_length=1, max_length=MAX_ADJUSTMENT_ID_LENGTH)
    label: ShortText
    amount_cents: SignedCents
    is_base_rate_adjustment: bool


class Shoot(Record):
    """One day. A second occurrence is a time in the repeated hour of a daylight-saving change."""

    id: UUID
    production_id: UUID
    role_type: RoleType
    contract_type: ContractType
    budget_tier_pct: Literal[65, 35, 20] | None
    work_type: WorkType
    date: dt.date = Field(ge=MIN_DATE, le=MAX_SHOOT_DATE)
    time_zone: str = Field(pattern=TIME_ZONE_PATTERN)
    call_time: ClockTime | None
    is_call_second_occurrence: bool
    wrap_time: ClockTime | None
    is_wrap_second_occurrence: bool
    wraps_next_day: bool
    is_wrap_planned: bool
    is_meal_unanswered: bool
    times_before_wrap: TimesBeforeWrap | None
    still_on_set_at: Instant | None
    check_in_at: Instant | None
    meal_breaks: FailFastList[MealBreak] = Field(max_length=MAX_MEAL_BREAKS)
    travel_minutes: DayMinutes
    change_out_minutes: DayMinutes
    location_label: ShortText
    work_state: StateCode | None
    lat: Latitude | None
    lng: Longitude | None
    in_zone: bool | None
    miles_outside: float | None = Field(ge=0, le=MAX_MILES_OUTSIDE)
    rate_cents: RateCents
    rate_unit: RateUnit
    guaranteed_hours: GuaranteedHours | None
    job_fee_id: UUID | None
    job_fee_cents: RateCents | None
    is_tentative: bool
    is_canceled: bool
    cancellation_pay_pct: int = Field(ge=0, le=100, multiple_of=50)
    rule_overrides: RuleOverrides
    pay_rules: PayRules
    day_type: DayType
    is_forced_call: bool
    fitting_minutes: DayMinutes | None
    adjustments: FailFastList[Adjustment] = Field(max_length=MAX_ADJUSTMENTS)
    notes: Note


class ShootRow(RecordRow, table=True):
    __tablename__ = "shoots"

    id: UUID
    production_id: UUID
    role_type: str
    contract_type: str
    budget_tier_pct: int | None
    work_type: str
    date: dt.date
    time_zone: str
    call_time: str | None
    is_call_second_occurrence: bool
    wrap_time: str | None
    is_wrap_second_occurrence: bool
    wraps_next_day: bool
    is_wrap_planned: bool
    is_meal_unanswered: bool
    times_before_wrap: JsonObject | None = create_json_field()
    still_on_set_at: dt.datetime | None
    check_in_at: dt.datetime | None
    meal_breaks: list[JsonObject] = create_json_field()
    travel_minutes: int
    change_out_minutes: int
    location_label: str
    work_state: str | None
    lat: float | None
    lng: float | None
    in_zone: bool | None
    miles_outside: float | None
    rate_cents: int
    rate_unit: str
    guaranteed_hours: int | None
    job_fee_id: UUID | None
    job_fee_cents: int | None
    is_tentative: bool
    is_canceled: bool
    cancellation_pay_pct: int
    rule_overrides: JsonObject = create_json_field()
    pay_rules: JsonObject = create_json_field()
    day_type: str
    is_forced_call: bool
    fitting_minutes: int | None
    adjustments: list[JsonObject] = create_json_field()
    notes: str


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
