from datetime import date

from sqlalchemy import ARRAY, Column, Integer
from sqlmodel import Field, SQLModel


class RateTableRow(SQLModel, table=True):
    __tablename__ = "rate_table"

    contract_type: str = Field(primary_key=True)
    role_type: str = Field(primary_key=True)
    overtime_after_hours: int
    overtime_factor: float
    double_after_hours: int | None
    rounding_increment_minutes: int
    max_unpaid_meal_minutes: int | None
    meal_penalty_steps_cents: list[int] = Field(sa_column=Column(ARRAY(Integer), nullable=False))
    night_premium_pct: int
    late_night_premium_pct: int
    night_premium_includes_overtime: bool
    golden_time_after_hours: int | None
    overtime_cap_scale_multiple: float | None
    forced_call_cap_cents: int | None
    fitting_hourly: bool
    fitting_minimum_minutes: int
    fitting_increment_minutes: int
    mileage_cents_per_mile: int
    guarantee_includes_overtime: bool
    meal_premium_hours: int
    change_out_exempt_minutes: int
    travel_overtime_factor: float | None
    weekly_overtime_cap_cents: int | None
    three_day_overtime_cap_cents: int | None
    period_forced_call_cap_cents: int | None
    weekend_factor: float


class ScaleRateRow(SQLModel, table=True):
    __tablename__ = "scale_rates"

    contract_type: str = Field(primary_key=True)
    role_type: str = Field(primary_key=True)
    effective_date: date = Field(primary_key=True)
    day_rate_cents: int
    week_rate_cents: int | None
    three_day_rate_cents: int | None


class AdjustmentPresetRow(SQLModel, table=True):
    __tablename__ = "adjustment_presets"

    id: str = Field(primary_key=True)
    sort_index: int
    amount_cents: int | None
    is_base_rate_adjustment: bool


class StudioZoneRow(SQLModel, table=True):
    __tablename__ = "studio_zones"

    id: str = Field(primary_key=True)
    contract_type: str = Field(primary_key=True)
    lat: float
    lng: float
    radius_miles: float


class LateFeeRuleRow(SQLModel, table=True):
    __tablename__ = "late_fee_rules"

    contract_type: str = Field(primary_key=True)
    role_type: str = Field(primary_key=True)
    mailing_deadline: str
    cents_per_business_day: int
    max_cents: int


class MileageRateRow(SQLModel, table=True):
    __tablename__ = "mileage_rates"

    year: int = Field(primary_key=True, sa_column_kwargs={"autoincrement": False})
    start_month: int = Field(primary_key=True)
    cents_per_mile: float


class HealthPlanThresholdRow(SQLModel, table=True):
    __tablename__ = "health_plan_thresholds"

    year: int = Field(primary_key=True, sa_column_kwargs={"autoincrement": False})
    threshold_cents: int
