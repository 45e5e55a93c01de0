import logging
import secrets
import time

from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from callwrap.errors import ApiError
from callwrap.logs import current_request_id

REQUEST_ID_BYTES = 8
MS_PER_SECOND = 1000

logger = logging.getLogger(__name__)


def log_response(scope: Scope, status_code: int, start_time: float) -> None:
    # The route's template, because a requested path can hold anything.
    route_path = scope["route"].path if "route" in scope else "-"
    logger.log(
        logging.ERROR if status_code >= 500 else logging.INFO,
        "%s %s status=%d duration_ms=%.1f",
        scope["method"],
        route_path,
        status_code,
        (time.perf_counter() - start_time) * MS_PER_SECOND,
    )


class ResponseMiddleware:
    """Gives every response, a 500 too, its request id, `Cache-Control` and log line."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        request_id = secrets.token_hex(REQUEST_ID_BYTES)
        current_request_id.set(request_id)
        start_time = time.perf_counter()
        status_code = 0

        async def send_response(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                headers = MutableHeaders(scope=message)
                headers.setdefault("Cache-Control", "no-store")
                headers.append("X-Request-Id", request_id)
            elif not message.get("more_body"):
                log_response(scope, status_code, start_time)
            await send(message)

        try:
            await self.app(scope, receive, send_response)
        except Exception:
            if status_code:
                raise
            logger.exception("Unhandled exception")
            error = ApiError(500, "internal_error", f"See the log for request_id={request_id}")
            await error.build_response()(scope, receive, send_response)
