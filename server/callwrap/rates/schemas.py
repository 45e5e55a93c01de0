from datetime import date
from enum import StrEnum, auto
from typing import Annotated

from pydantic import Field

from callwrap.schemas import ApiModel, Cents, Latitude, Longitude, RateCents

MINUTES_PER_DAY = 1440
MAX_MEAL_PENALTY_STEPS = 12

Hours = Annotated[int, Field(ge=0, le=24)]
Factor = Annotated[float, Field(ge=1, le=10)]
IncrementMinutes = Annotated[int, Field(ge=1, le=60)]
FittingMinutes = Annotated[int, Field(ge=0, le=MINUTES_PER_DAY)]
PremiumPct = Annotated[int, Field(ge=0, le=100)]


class RoleType(StrEnum):
    PRINCIPAL = auto()
    BACKGROUND = auto()
    STAND_IN = auto()
    STUNT = auto()


class ContractType(StrEnum):
    STANDARD = auto()
    SAG_AFTRA = auto()
    SAG_AFTRA_NEW_YORK = auto()


class ContractRules(ApiModel):
    overtime_after_hours: Hours
    overtime_factor: Factor
    double_after_hours: Hours
    rounding_increment_minutes: IncrementMinutes
    max_unpaid_meal_minutes: int | None = Field(ge=0, le=MINUTES_PER_DAY)
    meal_penalty_steps_cents: list[Cents] = Field(min_length=1, max_length=MAX_MEAL_PENALTY_STEPS)
    night_premium_pct: PremiumPct
    late_night_premium_pct: PremiumPct
    night_premium_includes_overtime: bool
    golden_time_after_hours: Hours | None
    overtime_cap_scale_multiple: Factor | None
    forced_call_cap_cents: Cents | None
    fitting_hourly: bool
    fitting_minimum_minutes: FittingMinutes
    fitting_increment_minutes: IncrementMinutes
    mileage_cents_per_mile: Cents


class PayRules(ContractRules):
    """A shoot's own copy of its rules, so that a rate update never rewrites past pay."""

    scale_rate_cents: RateCents


class RateTableEntry(ContractRules):
    contract_type: ContractType
    role_type: RoleType


class ScaleRate(ApiModel):
    role_type: RoleType
    effective_date: date
    day_rate_cents: RateCents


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


class Rates(ApiModel):
    rate_table: list[RateTableEntry]
    scale_rates: list[ScaleRate]
    adjustment_presets: list[AdjustmentPreset]
    studio_zones: list[StudioZone]
