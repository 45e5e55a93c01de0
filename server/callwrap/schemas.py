"""The base model and the field types that every request and response schema shares."""

from datetime import UTC, datetime
from typing import Annotated, TypeVar

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    FailFast,
    Field,
    PlainSerializer,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

MAX_SHORT_TEXT_LENGTH = 200
MIN_INSTANT = datetime(1970, 1, 1, tzinfo=UTC)
MAX_INSTANT = datetime(3000, 1, 1, tzinfo=UTC)
MICROSECONDS_PER_MILLISECOND = 1000


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, from_attributes=True, allow_inf_nan=False
    )


def normalize_instant(instant: datetime) -> datetime:
    """Convert to UTC at JavaScript's millisecond precision, so that a round trip compares equal."""
    excess_microseconds = instant.microsecond % MICROSECONDS_PER_MILLISECOND
    return instant.astimezone(UTC).replace(microsecond=instant.microsecond - excess_microseconds)


def format_instant(instant: datetime) -> str:
    return instant.isoformat(timespec="milliseconds").replace("+00:00", "Z")


Instant = Annotated[
    AwareDatetime,
    Field(ge=MIN_INSTANT, lt=MAX_INSTANT),
    AfterValidator(normalize_instant),
    PlainSerializer(format_instant, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]

# PostgreSQL cannot store NUL. Matching a pattern also makes Pydantic reject lone surrogates.
Text = Annotated[str, Field(pattern=r"^[^\x00]*$")]
ShortText = Annotated[Text, Field(max_length=MAX_SHORT_TEXT_LENGTH)]
RequiredText = Annotated[ShortText, Field(min_length=1)]

Item = TypeVar("Item")
# Building an error for every item would make an invalid body far costlier than a valid one.
FailFastList = Annotated[list[Item], FailFast()]

Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]

MAX_TYPED_CENTS = 100_000_000
MAX_CALCULATED_CENTS = 2_000_000_000
Cents = Annotated[int, Field(ge=0, le=MAX_TYPED_CENTS)]
RateCents = Annotated[int, Field(ge=1, le=MAX_TYPED_CENTS)]
SignedCents = Annotated[int, Field(ge=-MAX_TYPED_CENTS, le=MAX_TYPED_CENTS)]
TotalCents = Annotated[int, Field(ge=0, le=MAX_CALCULATED_CENTS)]
LineCents = Annotated[int, Field(ge=-MAX_CALCULATED_CENTS, le=MAX_CALCULATED_CENTS)]
