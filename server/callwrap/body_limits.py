from starlette.datastructures import Headers
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Receive, Scope, Send

from callwrap.errors import ApiError
from callwrap.files.schemas import MAX_FILE_BYTES

MAX_BODY_BYTES = 64_000
MAX_SYNC_BODY_BYTES = 5_000_000
MAX_UPLOAD_BODY_BYTES = MAX_FILE_BYTES + MAX_BODY_BYTES
MAX_BODY_BYTES_BY_PATH = {"/sync": MAX_SYNC_BODY_BYTES, "/files": MAX_UPLOAD_BODY_BYTES}


class BodyLimitMiddleware:
    """Applies each path's body limit. Starlette's own 413 is plain text, without an error code."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        handler = self.select_handler(scope) if scope["type"] == "http" else self.app
        await handler(scope, receive, send)

    def select_handler(self, scope: Scope) -> ASGIApp:
        path = scope["path"].removeprefix(scope.get("root_path", ""))
        max_bytes = MAX_BODY_BYTES_BY_PATH.get(path, MAX_BODY_BYTES)
        content_length = int(Headers(scope=scope).get("content-length", 0))
        if content_length <= max_bytes:
            return RequestBodyLimitMiddleware(self.app, max_bytes)
        code = "file_too_large" if path == "/files" else "body_too_large"
        detail = f"Content-Length must be at most {max_bytes}, received {content_length}"
        return ApiError(413, code, detail).build_response()
