from datetime import date
from enum import StrEnum, auto
from typing import Annotated

from pydantic import Field

from callwrap.schemas import ApiModel, Cents, FailFastList, Latitude, Longitude, RateCents

MINUTES_PER_DAY = 1440
MAX_MEAL_PENALTY_STEPS = 12

Hours = Annotated[int, Field(ge=0, le=24)]
Factor = Annotated[float, Field(ge=1, le=10)]
IncrementMinutes = Annotated[int, Field(ge=1, le=60)]
DayMinutes = Annotated[int, Field(ge=0, le=MINUTES_PER_DAY)]
PremiumPct = Annotated[int, Field(ge=0, le=100)]
MealPenaltySteps = Annotated[FailFastList[Cents], Field(max_length=MAX_MEAL_PENALTY_STEPS)]


class RoleType(StrEnum):
    PRINCIPAL = auto()
    BACKGROUND = auto()
    STAND_IN = auto()
    STUNT = auto()


class ContractType(StrEnum):
    STANDARD = auto()
    NON_UNION = auto()
    NON_UNION_CALIFORNIA = auto()
    SAG_AFTRA = auto()
    SAG_AFTRA_NEW_YORK = auto()
    SAG_AFTRA_LOW_BUDGET = auto()
    SAG_AFTRA_COMMERCIAL = auto()


class MailingDeadline(StrEnum):
    FIFTH_BUSINESS_DAY = auto()
    FIFTEENTH_BUSINESS_DAY = auto()
    THURSDAY_AFTER_WEEK = auto()


class ContractRules(ApiModel):
    overtime_after_hours: Hours
    overtime_factor: Factor
    double_after_hours: Hours | None
    rounding_increment_minutes: IncrementMinutes
    max_unpaid_meal_minutes: DayMinutes | None
    meal_penalty_steps_cents: MealPenaltySteps
    night_premium_pct: PremiumPct
    late_night_premium_pct: PremiumPct
    night_premium_includes_overtime: bool
    golden_time_after_hours: Hours | None
    overtime_cap_scale_multiple: Factor | None
    forced_call_cap_cents: Cents | None
    fitting_hourly: bool
    fitting_minimum_minutes: DayMinutes
    fitting_increment_minutes: IncrementMinutes
    mileage_cents_per_mile: Cents
    guarantee_includes_overtime: bool
    meal_premium_hours: Hours
    change_out_exempt_minutes: DayMinutes
    travel_overtime_factor: Factor | None
    weekly_overtime_cap_cents: Cents | None
    three_day_overtime_cap_cents: Cents | None
    period_forced_call_cap_cents: Cents | None
    weekend_factor: Factor


class PayRules(ContractRules):
    """A shoot's own copy of its rules, so that a rate update never rewrites past pay."""

    scale_rate_cents: RateCents | None


class RateTableEntry(ContractRules):
    contract_type: ContractType
    role_type: RoleType


class ScaleRate(ApiModel):
    """The rows of `sag_aftra` apply to every contract except commercials."""

    contract_type: ContractType
    role_type: RoleType
    effective_date: date
    day_rate_cents: RateCents
    week_rate_cents: RateCents | None
    three_day_rate_cents: RateCents | None


class AdjustmentPreset(ApiModel):
    id: str
    amount_cents: Cents | None
    is_base_rate_adjustment: bool


class StudioZone(ApiModel):
    id: str
    contract_type: ContractType
    lat: Latitude
    lng: Longitude
    radius_miles: float


class LateFeeRule(ApiModel):
    contract_type: ContractType
    role_type: RoleType
    mailing_deadline: MailingDeadline
    cents_per_business_day: Cents
    max_cents: Cents


class MileageRate(ApiModel):
    """The IRS standard mileage rate from `start_month` until the next rate or the end of `year`."""

    year: int
    start_month: int
    cents_per_mile: float


class HealthPlanThreshold(ApiModel):
    year: int
    threshold_cents: Cents


class Rates(ApiModel):
    rate_table: list[RateTableEntry]
    scale_rates: list[ScaleRate]
    adjustment_presets: list[AdjustmentPreset]
    studio_zones: list[StudioZone]
    late_fee_rules: list[LateFeeRule]
    mileage_rates: list[MileageRate]
    health_plan_thresholds: list[HealthPlanThreshold]
