"""Relays a user's changes to the WebSockets of every worker through LISTEN/NOTIFY."""

import asyncio
import logging
from collections.abc import Iterator
from contextlib import contextmanager
from enum import StrEnum, auto
from uuid import UUID

import psycopg
from pydantic import BaseModel
from sqlmodel import Session, func, select

from callwrap.database import build_conninfo

CHANNEL = "user_notifications"
RECONNECT_DELAY_SECONDS = 1

logger = logging.getLogger(__name__)


class NotificationType(StrEnum):
    REVISION_CHANGED = auto()
    ACCOUNT_CHANGED = auto()
    SESSION_REVOKED = auto()


class Notification(BaseModel):
    user_id: UUID
    type: NotificationType
    revision: int | None


# None ends a subscription.
NotificationQueue = asyncio.Queue[Notification | None]


def notify_user(
    db: Session, user_id: UUID, notification_type: NotificationType, revision: int | None = None
) -> None:
    """Queue a notification that PostgreSQL delivers if and when the transaction commits."""
    notification = Notification(user_id=user_id, type=notification_type, revision=revision)
    db.exec(select(func.pg_notify(CHANNEL, notification.model_dump_json())))


class NotificationListener:
    """Holds one LISTEN connection and dispatches its notifications to this worker's subscribers."""

    def __init__(self, database_url: str) -> None:
        self._conninfo = build_conninfo(database_url)
        self._queues_by_user_id: dict[UUID, set[NotificationQueue]] = {}
        self._listening = asyncio.Event()

    async def wait_until_listening(self) -> None:
        await self._listening.wait()

    @contextmanager
    def subscribe_to_user(self, user_id: UUID) -> Iterator[NotificationQueue]:
        queue = NotificationQueue()
        if not self._listening.is_set():
            queue.put_nowait(None)
        queues = self._queues_by_user_id.setdefault(user_id, set())
        queues.add(queue)
        try:
            yield queue
        finally:
            queues.remove(queue)
            if not queues:
                del self._queues_by_user_id[user_id]

    async def listen_forever(self) -> None:
        while True:
            try:
                await self._dispatch_notifications()
            except psycopg.OperationalError as error:
                logger.warning("LISTEN connection failed, reconnecting: %s", error)
            # Notifications are lost until then, so clients must reconnect, which makes them pull.
            self._listening.clear()
            for queues in self._queues_by_user_id.values():
                for queue in queues:
                    queue.put_nowait(None)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _dispatch_notifications(self) -> None:
        connection = await psycopg.AsyncConnection.connect(self._conninfo, autocommit=True)
        async with connection:
            await connection.execute(f"LISTEN {CHANNEL}")
            self._listening.set()
            async for message in connection.notifies():
                notification = Notification.model_validate_json(message.payload)
                for queue in self._queues_by_user_id.get(notification.user_id, ()):
                    queue.put_nowait(notification)
