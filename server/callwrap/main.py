import asyncio
from collections.abc import AsyncIterator, Mapping
from contextlib import asynccontextmanager
from functools import partial

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.middleware.gzip import GZipMiddleware
from sqlalchemy.orm import sessionmaker
from sqlmodel import Session

from callwrap.account.schemas import AuthProvider
from callwrap.auth.apple_tokens import AppleTokenService
from callwrap.auth.identity import IdentityVerifier, create_identity_verifiers
from callwrap.body_limits import BodyLimitMiddleware
from callwrap.concurrency import WorkerLimiters
from callwrap.config import Settings
from callwrap.context import AppContext
from callwrap.database import create_worker_engine
from callwrap.deletion_page import router as deletion_page
from callwrap.error_handlers import add_error_handlers
from callwrap.errors import ErrorBody, ValidationErrorBody
from callwrap.files.storage import FileStorage
from callwrap.jobs import create_scheduler
from callwrap.logs import configure_logging
from callwrap.mail import Mailer, MailTransport, send_smtp_mail
from callwrap.notifications import NotificationListener
from callwrap.responses import ResponseMiddleware
from callwrap.routes import account, auth, billing, files, health, live, rates, sync

# Routes are matched in this order, so the most requested come first.
ROUTERS = (
    sync.router,
    live.router,
    auth.router,
    auth.session_router,
    account.router,
    rates.router,
    files.router,
    billing.router,
    billing.webhook_router,
    deletion_page.router,
    health.router,
)
MIN_COMPRESSED_BYTES = 1400
COMPRESSION_LEVEL = 5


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
        version="3.0.0",
        lifespan=run_background_services,
        openapi_url=None,
        separate_input_output_schemas=False,
        generate_unique_id_function=lambda route: route.name,
        responses={
            422: {"model": ValidationErrorBody, "description": "Invalid request"},
            "default": {"model": ErrorBody, "description": "Error"},
        },
    )
    for router in ROUTERS:
        app.include_router(router)
    add_error_handlers(app)
    return app


def create_app(
    settings: Settings,
    identity_verifiers: Mapping[AuthProvider, IdentityVerifier],
    mail_transport: MailTransport,
) -> FastAPI:
    app = create_api()
    app.state.engine = create_worker_engine(settings.database_url, settings.database_pool_size)
    database = sessionmaker(app.state.engine, class_=Session, expire_on_commit=False)
    app.state.context = AppContext(
        settings=settings,
        database=database,
        file_storage=FileStorage(settings.files_directory),
        mailer=Mailer(mail_transport),
        notification_listener=NotificationListener(settings.database_url),
        identity_verifiers=identity_verifiers,
        apple_tokens=AppleTokenService(settings, database),
        limiters=WorkerLimiters(),
    )
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(
        GZipMiddleware,
        minimum_size=MIN_COMPRESSED_BYTES,
        compresslevel=COMPRESSION_LEVEL,
        exclude_content_types=("image/*", "application/pdf"),
    )
    app.add_middleware(ResponseMiddleware)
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
    configure_logging()
    return create_app(
        settings, create_identity_verifiers(settings), partial(send_smtp_mail, settings)
    )
