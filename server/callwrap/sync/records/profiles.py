from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field

from callwrap.files.schemas import FileUrl
from callwrap.rates.schemas import RoleType
from callwrap.schemas import ApiModel, Latitude, Longitude, RateCents, ShortText
from callwrap.sync.records.base import (
    JsonObject,
    Record,
    RecordRow,
    TaxRatePct,
    create_json_field,
)
from callwrap.sync.records.shoots import RateUnit

MAX_URL_LENGTH = 500
WEB_URL_PATTERN = r"^https?://[^\s\x00]+$"
MAX_ZONE_RADIUS_MILES = 200
DEFAULT_TAX_RATE_PCT = 25


class Theme(StrEnum):
    SYSTEM = auto()
    LIGHT = auto()
    DARK = auto()


class DefaultRate(ApiModel):
    role_type: RoleType
    rate_cents: RateCents
    rate_unit: RateUnit


class CustomStudioZone(ApiModel):
    lat: Latitude
    lng: Longitude
    radius_miles: float = Field(gt=0, le=MAX_ZONE_RADIUS_MILES)


class Profile(Record):
    """The editable part of a user. Only the server creates it, with the user's id."""

    id: UUID
    display_name: ShortText
    photo_url: FileUrl | None
    reel_url: str | None = Field(max_length=MAX_URL_LENGTH, pattern=WEB_URL_PATTERN)
    tax_rate_pct: TaxRatePct
    theme: Theme
    default_rates: list[DefaultRate] = Field(max_length=len(RoleType))
    custom_studio_zone: CustomStudioZone | None


class ProfileRow(RecordRow, table=True):
    __tablename__ = "profiles"

    id: UUID
    display_name: str
    photo_url: str | None
    reel_url: str | None
    tax_rate_pct: float
    theme: str
    default_rates: list[JsonObject] = create_json_field()
    custom_studio_zone: JsonObject | None = create_json_field()
