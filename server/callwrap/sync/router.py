from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query, Response
from fastapi.exceptions import RequestValidationError

from callwrap.auth.dependencies import VerifiedPrincipal
from callwrap.context import Context
from callwrap.errors import ApiError, Violation
from callwrap.sync.pull import read_page
from callwrap.sync.push import apply_push
from callwrap.sync.records.profiles import Profile
from callwrap.sync.schemas import SCHEMA_VERSION, PullPage, PushConflict, PushRequest, PushResult


async def check_schema_version(
    _principal: VerifiedPrincipal,
    schema_version: Annotated[str | None, Query(alias="schemaVersion")] = None,
) -> None:
    if schema_version != str(SCHEMA_VERSION):
        raise ApiError(426, "upgrade_required", f"schemaVersion must be {SCHEMA_VERSION}")


router = APIRouter(prefix="/sync", tags=["sync"], dependencies=[Depends(check_schema_version)])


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


@router.post("", responses={409: {"model": PushConflict}})
def push_records(
    body: PushRequest, principal: VerifiedPrincipal, context: Context, response: Response
) -> PushConflict | PushResult:
    """With a 409, every record that is not in `serverRecords` has still been stored."""
    validate_profiles(body.records.profiles, principal.user_id)
    with context.database.begin() as db:
        result = apply_push(db, principal.user_id, body)
    if isinstance(result, PushConflict):
        response.status_code = 409
    return result


@router.get("")
def pull_records(
    principal: VerifiedPrincipal,
    context: Context,
    since: Annotated[int, Query(ge=0)] = 0,
    sync_epoch: Annotated[UUID | None, Query(alias="syncEpoch")] = None,
) -> PullPage:
    with context.database.begin() as db:
        return read_page(db, principal.user_id, since, sync_epoch)
