import asyncio
from collections.abc import AsyncIterator, Mapping
from contextlib import asynccontextmanager
from functools import partial

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from sqlalchemy.orm import sessionmaker
from sqlmodel import Session

from callwrap import health
from callwrap.account import router as account
from callwrap.account.schemas import AuthProvider
from callwrap.auth import router as auth
from callwrap.auth.identity import IdentityVerifier, create_identity_verifiers
from callwrap.billing import router as billing
from callwrap.body_limits import BodyLimitMiddleware
from callwrap.config import Settings
from callwrap.context import AppContext
from callwrap.database import create_engine
from callwrap.error_handlers import add_error_handlers
from callwrap.errors import ErrorBody, ValidationErrorBody
from callwrap.files import router as files
from callwrap.files.storage import FileStorage
from callwrap.jobs import create_scheduler
from callwrap.mail import Mailer, MailTransport, send_smtp_mail
from callwrap.notifications import NotificationListener
from callwrap.rates import router as rates
from callwrap.sync import live
from callwrap.sync import router as sync


@asynccontextmanager
async def run_background_services(app: FastAPI) -> AsyncIterator[None]:
    context: AppContext = app.state.context
    scheduler = create_scheduler(context)
    scheduler.start()
    async with asyncio.TaskGroup() as task_group:
        listener_task = task_group.create_task(context.notification_listener.listen_forever())
        yield
        listener_task.cancel()
    scheduler.shutdown()
    app.state.engine.dispose()


def create_api() -> FastAPI:
    """Create the routes and error handlers, which need no settings."""
    app = FastAPI(
        title="Callwrap",
        version="1.0.0",
        lifespan=run_background_services,
        openapi_url=None,
        separate_input_output_schemas=False,
        generate_unique_id_function=lambda route: route.name,
        responses={
            422: {"model": ValidationErrorBody, "description": "Invalid request"},
            "default": {"model": ErrorBody, "description": "Error"},
        },
    )
    for module in (auth, account, sync, live, rates, files, billing, health):
        app.include_router(module.router)
    add_error_handlers(app)
    return app


def create_app(
    settings: Settings,
    identity_verifiers: Mapping[AuthProvider, IdentityVerifier],
    mail_transport: MailTransport,
) -> FastAPI:
    app = create_api()
    app.state.engine = create_engine(settings.database_url, settings.database_pool_size)
    app.state.context = AppContext(
        settings=settings,
        database=sessionmaker(app.state.engine, class_=Session, expire_on_commit=False),
        file_storage=FileStorage(settings.files_directory),
        mailer=Mailer(mail_transport),
        notification_listener=NotificationListener(settings.database_url),
        identity_verifiers=identity_verifiers,
    )
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
    return app


def create_production_app() -> FastAPI:
    settings = Settings()
    return create_app(
        settings, create_identity_verifiers(settings), partial(send_smtp_mail, settings)
    )
