from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field

from callwrap.files.schemas import FileUrl
from callwrap.rates.schemas import RoleType
from callwrap.schemas import (
    ApiModel,
    Cents,
    FailFastList,
    Latitude,
    Longitude,
    RateCents,
    RequiredText,
    ShortText,
)
from callwrap.sync.records.base import (
    MAX_DATE,
    MIN_DATE,
    ItemId,
    JsonObject,
    Note,
    Percentage,
    Record,
    RecordRow,
    StateCode,
    create_json_field,
)
from callwrap.sync.records.shoots import GuaranteedHours, RateUnit

MAX_URL_LENGTH = 500
WEB_URL_PATTERN = r"^https?://[^\s\x00]+$"
MAX_ZONE_RADIUS_MILES = 200
MAX_CUSTOM_ZONES = 20
MAX_PRIOR_EARNINGS = 40
DEFAULT_TAX_RATE_PCT = 25


class Theme(StrEnum):
    SYSTEM = auto()
    LIGHT = auto()
    DARK = auto()


class UnionStatus(StrEnum):
    NON_UNION = auto()
    SAG_AFTRA = auto()


class ClaimWeekStart(StrEnum):
    SUNDAY = auto()
    MONDAY = auto()


class PriorEarnings(ApiModel):
    """Union earnings without a payment record. `id` is the first month of their four quarters."""

    id: ItemId
    amount_cents: Cents


class DefaultRate(ApiModel):
    role_type: RoleType
    rate_cents: RateCents
    rate_unit: RateUnit
    guaranteed_hours: GuaranteedHours | None


class CustomStudioZone(ApiModel):
    id: ItemId
    name: RequiredText
    lat: Latitude
    lng: Longitude
    radius_miles: float = Field(gt=0, le=MAX_ZONE_RADIUS_MILES)


class Profile(Record):
    """The editable part of a user. Only the server creates it, with the user's id."""

    id: UUID
    display_name: ShortText
    photo_url: FileUrl | None
    reel_url: str | None = Field(max_length=MAX_URL_LENGTH, pattern=WEB_URL_PATTERN)
    tax_rate_pct: Percentage
    theme: Theme
    default_rates: FailFastList[DefaultRate] = Field(max_length=len(RoleType))
    custom_studio_zones: FailFastList[CustomStudioZone] = Field(max_length=MAX_CUSTOM_ZONES)
    default_role_type: RoleType | None
    union_status: UnionStatus | None
    work_state: StateCode | None
    is_setup_dismissed: bool
    is_meal_reminder_enabled: bool
    is_wrap_reminder_enabled: bool
    is_evening_reminder_enabled: bool
    is_on_set_notification_enabled: bool
    is_overdue_alert_enabled: bool
    agent_commission_pct: Percentage
    manager_commission_pct: Percentage
    invoice_details: Note
    health_plan_threshold_cents: Cents | None
    health_plan_threshold_year: int | None = Field(ge=MIN_DATE.year, le=MAX_DATE.year)
    health_plan_first_quarter: int | None = Field(ge=1, le=4)
    health_plan_prior_earnings: FailFastList[PriorEarnings] = Field(max_length=MAX_PRIOR_EARNINGS)
    claim_week_start: ClaimWeekStart | None


class ProfileRow(RecordRow, table=True):
    __tablename__ = "profiles"

    id: UUID
    display_name: str
    photo_url: str | None
    reel_url: str | None
    tax_rate_pct: float
    theme: str
    default_rates: list[JsonObject] = create_json_field()
    custom_studio_zones: list[JsonObject] = create_json_field()
    default_role_type: str | None
    union_status: str | None
    work_state: str | None
    is_setup_dismissed: bool
    is_meal_reminder_enabled: bool
    is_wrap_reminder_enabled: bool
    is_evening_reminder_enabled: bool
    is_on_set_notification_enabled: bool
    is_overdue_alert_enabled: bool
    agent_commission_pct: float
    manager_commission_pct: float
    invoice_details: str
    health_plan_threshold_cents: int | None
    health_plan_threshold_year: int | None
    health_plan_first_quarter: int | None
    health_plan_prior_earnings: list[JsonObject] = create_json_field()
    claim_week_start: str | None
