from collections.abc import Mapping
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.orm import sessionmaker
from sqlmodel import Session

from callwrap.account.schemas import AuthProvider
from callwrap.auth.apple_tokens import AppleTokenService
from callwrap.auth.identity import IdentityVerifier
from callwrap.concurrency import WorkerLimiters
from callwrap.config import Settings
from callwrap.files.storage import FileStorage
from callwrap.mail import Mailer
from callwrap.notifications import NotificationListener


@dataclass(frozen=True)
class AppContext:
    """What the routes and jobs of one worker share."""

    settings: Settings
    # Open a transaction with `database.begin()` inside the route. A generator dependency would
    # hold its connection while it waits for a thread, which deadlocks the pool under load.
    database: sessionmaker[Session]
    file_storage: FileStorage
    mailer: Mailer
    notification_listener: NotificationListener
    identity_verifiers: Mapping[AuthProvider, IdentityVerifier]
    apple_tokens: AppleTokenService
    limiters: WorkerLimiters


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]
