import json
from uuid import UUID

from fastapi.exceptions import RequestValidationError
from pydantic import ValidationError

from callwrap.errors import Violation, build_body_error
from callwrap.sync.records.profiles import Profile
from callwrap.sync.schemas import PushRequest

# The densest valid batch has about 192,000 values. Five megabytes of `{}` would take 120 MB.
MAX_JSON_VALUES = 200_000


def build_json_error(message: str) -> RequestValidationError:
    return RequestValidationError([Violation(loc=["body"], msg=message, type="json_invalid")])


def parse_json(body: bytes) -> object:
    # An upper bound that allocates nothing: one of these precedes each nested value.
    if sum(body.count(delimiter) for delimiter in b",[{") > MAX_JSON_VALUES:
        raise build_json_error(f"expected at most {MAX_JSON_VALUES} commas and opening brackets")
    try:
        return json.loads(body)
    except (ValueError, RecursionError) as error:
        raise build_json_error("The body is not valid JSON") from error


def validate_profiles(profiles: list[Profile], user_id: UUID) -> None:
    """A client may edit its profile, but not delete it or create another."""
    violations = [
        Violation(
            loc=["body", "records", "profiles", index],
            msg=f"id must be {user_id} and deletedAt must be null",
            type="value_error",
        )
        for index, profile in enumerate(profiles)
        if profile.id != user_id or profile.deleted_at
    ]
    if violations:
        raise RequestValidationError(violations)


def parse_push(body: bytes, user_id: UUID) -> PushRequest:
    try:
        push = PushRequest.model_validate(parse_json(body))
    except ValidationError as error:
        raise build_body_error(error) from error
    validate_profiles(push.records.profiles, user_id)
    return push
