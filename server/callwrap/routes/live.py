"""The WebSocket that tells a user's devices when to pull."""

import asyncio
from contextlib import suppress
from http import HTTPStatus

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from fastapi.concurrency import run_in_threadpool
from fastapi.websockets import WebSocketState
from pydantic import ValidationError
from starlette.status import WS_1013_TRY_AGAIN_LATER

from callwrap.auth.access_tokens import TokenClaims, decode_access_token
from callwrap.clock import get_now
from callwrap.context import AppContext, Context
from callwrap.database import DATABASE_ERRORS
from callwrap.errors import ApiError
from callwrap.notifications import NotificationQueue, NotificationType
from callwrap.routes.dependencies import get_verified_principal
from callwrap.sync.schemas import LiveHandshake

HANDSHAKE_TIMEOUT_SECONDS = 10
WS_4401_UNAUTHORIZED = 4401
WS_4429_TOO_MANY_CONNECTIONS = 4429

router = APIRouter()


async def receive_access_token(websocket: WebSocket) -> str:
    """The token is the first message, because URLs end up in access logs."""
    message = await websocket.receive()
    return LiveHandshake.model_validate_json(message.get("text") or "").access_token


async def end_queue_on_disconnect(websocket: WebSocket, queue: NotificationQueue) -> None:
    while websocket.client_state == WebSocketState.CONNECTED:
        await websocket.receive()
    queue.put_nowait(None)


async def relay_notifications(
    websocket: WebSocket, queue: NotificationQueue, claims: TokenClaims, context: AppContext
) -> None:
    disconnect_task = asyncio.create_task(end_queue_on_disconnect(websocket, queue))
    try:
        await websocket.send_json({"type": "ready"})
        while notification := await queue.get():
            if notification.type == NotificationType.SESSION_REVOKED:
                # Raises if the revoked session is this one.
                await run_in_threadpool(get_verified_principal, claims, context)
            else:
                message = notification.model_dump_json(exclude={"user_id"}, exclude_none=True)
                await websocket.send_text(message)
    finally:
        disconnect_task.cancel()


async def serve_connection(websocket: WebSocket, context: AppContext) -> int:
    """Authenticate, relay notifications until the token expires, and return the close code."""
    async with asyncio.timeout(HANDSHAKE_TIMEOUT_SECONDS):
        access_token = await receive_access_token(websocket)
        claims = decode_access_token(access_token, context.settings.token_secret)
        principal = await run_in_threadpool(get_verified_principal, claims, context)
        await context.notification_listener.wait_until_listening()
    try:
        async with asyncio.timeout((claims.expires_at - get_now()).total_seconds()):
            with (
                context.limiters.websockets.acquire_slot(principal.user_id),
                context.notification_listener.subscribe_to_user(principal.user_id) as queue,
            ):
                await relay_notifications(websocket, queue, claims, context)
    except TimeoutError:
        return WS_4401_UNAUTHORIZED
    return WS_1013_TRY_AGAIN_LATER


@router.websocket("/sync/live")
async def stream_notifications(websocket: WebSocket, context: Context) -> None:
    with suppress(WebSocketDisconnect):
        await websocket.accept()
        try:
            close_code = await serve_connection(websocket, context)
        except ApiError as error:
            is_over_limit = error.status_code == HTTPStatus.TOO_MANY_REQUESTS
            close_code = WS_4429_TOO_MANY_CONNECTIONS if is_over_limit else WS_4401_UNAUTHORIZED
        except ValidationError:
            close_code = WS_4401_UNAUTHORIZED
        except (TimeoutError, *DATABASE_ERRORS):
            close_code = WS_1013_TRY_AGAIN_LATER
        if websocket.client_state == WebSocketState.CONNECTED:
            await websocket.close(close_code)
