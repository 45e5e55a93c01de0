"""Each route is one transaction in one thread call, and authenticates in its first query."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated
from uuid import UUID

from anyio import CapacityLimiter, to_thread
from fastapi import APIRouter, Query, Request, Response
from fastapi.concurrency import run_in_threadpool
from sqlmodel import col, select

from callwrap.auth.access_tokens import SESSION_USER_QUERY, authenticate_verified_session
from callwrap.body_limits import DEFAULT_LIMIT, get_body_limit
from callwrap.context import Context
from callwrap.errors import ApiError
from callwrap.routes.dependencies import Claims, get_verified_principal
from callwrap.sync.models import SyncState
from callwrap.sync.pull import read_page
from callwrap.sync.push import apply_push
from callwrap.sync.push_parsing import parse_push
from callwrap.sync.schemas import SCHEMA_VERSION, PullPage, PushConflict, PushResult
from callwrap.users import User

PULL_USER_QUERY = SESSION_USER_QUERY.add_columns(
    col(User.revision), select(SyncState.epoch).scalar_subquery().label("epoch")
)
# Takes the same lock as `lock_user`.
PUSH_USER_QUERY = PULL_USER_QUERY.add_columns(col(User.record_count)).with_for_update(
    key_share=True, of=User
)

PUSH_REQUEST_BODY = {
    "required": True,
    "content": {"application/json": {"schema": {"$ref": "#/components/schemas/PushRequest"}}},
}

SchemaVersion = Annotated[str | None, Query(alias="schemaVersion")]
SyncEpoch = Annotated[UUID | None, Query(alias="syncEpoch")]

router = APIRouter(prefix="/sync", tags=["sync"])


def check_schema_version(schema_version: str | None) -> None:
    if schema_version != str(SCHEMA_VERSION):
        raise ApiError(426, "upgrade_required", f"schemaVersion must be {SCHEMA_VERSION}")


def get_max_body_bytes(request: Request) -> int:
    """A chunked body declares no length, so it counts as the largest that is accepted."""
    if "Transfer-Encoding" in request.headers:
        return get_body_limit(request.scope).max_bytes
    return int(request.headers.get("Content-Length", 0))


@asynccontextmanager
async def admit_push(
    request: Request, claims: Claims, context: Context
) -> AsyncIterator[CapacityLimiter | None]:
    """Admit a large body before it is read, and yield the limiter of the threads that parse it."""
    byte_count = get_max_body_bytes(request)
    if byte_count <= DEFAULT_LIMIT.max_bytes:
        yield None
        return
    principal = await run_in_threadpool(get_verified_principal, claims, context)
    limiters = context.limiters
    with (
        limiters.large_pushes.acquire_slot(principal.user_id),
        limiters.large_push_bytes.reserve_bytes(byte_count),
    ):
        yield limiters.large_push_threads


@router.post(
    "", responses={409: {"model": PushConflict}}, openapi_extra={"requestBody": PUSH_REQUEST_BODY}
)
async def push_records(
    request: Request,
    response: Response,
    claims: Claims,
    context: Context,
    sync_epoch: SyncEpoch = None,
    schema_version: SchemaVersion = None,
) -> PushConflict | PushResult:
    """With a 409, every record that is not in `serverRecords` has still been stored."""

    def run_transaction(body: bytes) -> PushConflict | PushResult:
        with context.database.begin() as db:
            user = authenticate_verified_session(db, claims.session_id, PUSH_USER_QUERY)
            check_schema_version(schema_version)
            # After a restore, a base's `updatedAt` can match a stored version with other content.
            if sync_epoch not in (None, user.epoch):
                detail = f"syncEpoch={sync_epoch} predates a database restore"
                raise ApiError(410, "sync_epoch_changed", detail)
            # Under the user's lock, so that an account parses one body at a time.
            return apply_push(db, user, parse_push(body, user.id))

    async with admit_push(request, claims, context) as limiter:
        result = await to_thread.run_sync(run_transaction, await request.body(), limiter=limiter)
    if isinstance(result, PushConflict):
        response.status_code = 409
    return result


@router.get("")
async def pull_records(
    claims: Claims,
    context: Context,
    since: Annotated[int, Query(ge=0)] = 0,
    sync_epoch: SyncEpoch = None,
    schema_version: SchemaVersion = None,
) -> PullPage:
    def run_transaction() -> PullPage:
        with context.database.begin() as db:
            user = authenticate_verified_session(db, claims.session_id, PULL_USER_QUERY)
            check_schema_version(schema_version)
            return read_page(db, user, since, sync_epoch)

    return await run_in_threadpool(run_transaction)
