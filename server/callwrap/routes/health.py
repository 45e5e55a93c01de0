import asyncio
from concurrent.futures import ThreadPoolExecutor
from typing import Literal

from fastapi import APIRouter

from callwrap.context import AppContext, Context
from callwrap.errors import ApiError
from callwrap.migrations import has_pending_migrations
from callwrap.schemas import ApiModel

HEALTH_TIMEOUT_SECONDS = 4

router = APIRouter(tags=["health"])
# A check that hangs occupies its own thread, and none that serves requests.
database_executor = ThreadPoolExecutor(max_workers=1)
storage_executor = ThreadPoolExecutor(max_workers=1)


class Health(ApiModel):
    status: Literal["ok"]


def check_database(context: AppContext) -> None:
    with context.database.begin() as db:
        if has_pending_migrations(db.connection()):
            raise ApiError(503, "migrations_pending", "Run `alembic upgrade head`")


def check_storage(context: AppContext) -> None:
    try:
        context.file_storage.check_writable()
    except OSError as error:
        detail = f"FILES_DIRECTORY is not writable: {error.strerror}"
        raise ApiError(503, "storage_unavailable", detail) from error


@router.get("/health")
async def get_health(context: Context) -> Health:
    loop = asyncio.get_running_loop()
    deadline = loop.time() + HEALTH_TIMEOUT_SECONDS
    for name, executor, check in (
        ("storage", storage_executor, check_storage),
        ("database", database_executor, check_database),
    ):
        try:
            async with asyncio.timeout_at(deadline):
                await loop.run_in_executor(executor, check, context)
        except TimeoutError as error:
            detail = f"The {name} did not answer within {HEALTH_TIMEOUT_SECONDS} seconds"
            raise ApiError(503, f"{name}_unavailable", detail) from error
    return Health(status="ok")
