import asyncio
import time
from dataclasses import dataclass

from fastapi.responses import JSONResponse
from starlette.datastructures import Headers
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from callwrap.errors import ApiError
from callwrap.files.schemas import MAX_FILE_BYTES

MULTIPART_OVERHEAD_BYTES = 64_000
BODY_IDLE_TIMEOUT_SECONDS = 30
MIN_BODY_BYTES_PER_SECOND = 1000


@dataclass(frozen=True)
class BodyLimit:
    max_bytes: int
    error_code: str = "body_too_large"

    def build_error_response(self) -> JSONResponse:
        detail = f"The request body must be at most {self.max_bytes} bytes"
        return ApiError(413, self.error_code, detail).build_response()


DEFAULT_LIMIT = BodyLimit(max_bytes=64_000)
LIMITS_BY_PATH = {
    "/sync": BodyLimit(max_bytes=5_000_000),
    "/files": BodyLimit(MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES, "file_too_large"),
}


def get_body_limit(scope: Scope) -> BodyLimit:
    path = scope["path"].removeprefix(scope.get("root_path", ""))
    return LIMITS_BY_PATH.get(path, DEFAULT_LIMIT)


def add_receive_timeout(receive: Receive) -> Receive:
    """Wrap `receive` so that it raises a 408 error if the body stalls or arrives too slowly."""
    remaining_seconds: float = BODY_IDLE_TIMEOUT_SECONDS
    has_more_body = True

    async def receive_with_timeout() -> Message:
        nonlocal remaining_seconds, has_more_body
        if not has_more_body:
            return await receive()
        start_time = time.monotonic()
        try:
            async with asyncio.timeout(remaining_seconds):
                message = await receive()
        except TimeoutError as error:
            detail = "The request body stalled"
            raise ApiError(408, "request_timeout", detail, {"Connection": "close"}) from error
        has_more_body = message.get("more_body", False)
        remaining_seconds -= time.monotonic() - start_time
        remaining_seconds += len(message.get("body", b"")) / MIN_BODY_BYTES_PER_SECOND
        remaining_seconds = min(remaining_seconds, BODY_IDLE_TIMEOUT_SECONDS)
        return message

    return receive_with_timeout


class BodyLimitMiddleware:
    """Applies each path's body limit. Starlette's own 413 is plain text, without an error code."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http":
            await self.select_handler(scope)(scope, add_receive_timeout(receive), send)
        else:
            await self.app(scope, receive, send)

    def select_handler(self, scope: Scope) -> ASGIApp:
        limit = get_body_limit(scope)
        if int(Headers(scope=scope).get("content-length", 0)) > limit.max_bytes:
            return limit.build_error_response()
        return RequestBodyLimitMiddleware(self.app, limit.max_bytes)
