from dataclasses import dataclass

from fastapi.responses import JSONResponse
from starlette.datastructures import Headers
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Receive, Scope, Send

from callwrap.errors import ApiError
from callwrap.files.schemas import MAX_FILE_BYTES

MULTIPART_OVERHEAD_BYTES = 64_000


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


class BodyLimitMiddleware:
    """Applies each path's body limit. Starlette's own 413 is plain text, without an error code."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        handler = self.select_handler(scope) if scope["type"] == "http" else self.app
        await handler(scope, receive, send)

    def select_handler(self, scope: Scope) -> ASGIApp:
        limit = get_body_limit(scope)
        if int(Headers(scope=scope).get("content-length", 0)) > limit.max_bytes:
            return limit.build_error_response()
        return RequestBodyLimitMiddleware(self.app, limit.max_bytes)
