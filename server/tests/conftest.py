from contextlib import ExitStack
from uuid import uuid4

import hypothesis
import pytest
import time_machine
from fastapi.testclient import TestClient
from sqlalchemy import event, make_url, text

from callwrap.auth.hashing import ARGON2_CONTEXT
from callwrap.auth.identity import create_identity_verifiers
from callwrap.clock import get_now
from callwrap.config import Settings
from callwrap.database import create_engine
from callwrap.main import create_app
from dev.database import create_database, drop_database
from dev.settings import DevDatabaseSettings
from tests.support.accounts import FakeMailbox, SignedInUser, post_sign_up, post_verify
from tests.support.billing import WEBHOOK_SECRET
from tests.support.identity import APPLE_AUDIENCE, GOOGLE_AUDIENCE, FakeJwksClient

# The examples of one test deliberately share its app and database.
hypothesis.settings.register_profile(
    "quick",
    max_examples=40,
    derandomize=True,
    deadline=None,
    suppress_health_check=[
        hypothesis.HealthCheck.function_scoped_fixture,
        hypothesis.HealthCheck.too_slow,
    ],
)
hypothesis.settings.register_profile(
    "thorough", hypothesis.settings.get_profile("quick"), max_examples=1000, derandomize=False
)


@pytest.fixture(autouse=True)
def _cheap_hashing(monkeypatch):
    """With the production parameters, hashing would take most of each test."""
    cheap_context = ARGON2_CONTEXT.copy(argon2__memory_cost=8)
    monkeypatch.setattr("callwrap.auth.hashing.ARGON2_CONTEXT", cheap_context)


@pytest.fixture(scope="session")
def reserve_database_url():
    """Return a function that names a temporary database on the server in DATABASE_URL."""
    server_url = make_url(DevDatabaseSettings().database_url)
    database_urls = []

    def reserve_url():
        url = server_url.set(database=f"callwrap_test_{uuid4().hex}")
        database_urls.append(url.render_as_string(hide_password=False))
        return database_urls[-1]

    yield reserve_url
    for database_url in database_urls:
        drop_database(database_url)


@pytest.fixture(scope="session")
def database_url(reserve_database_url):
    url = reserve_database_url()
    create_database(url)
    return url


@pytest.fixture(scope="session")
def execute_sql(database_url):
    """Return a function that commits a statement and returns the first column of its rows."""
    engine = create_engine(database_url)

    def execute_statement(statement):
        with engine.begin() as connection:
            result = connection.execute(text(statement))
            return result.scalars().all() if result.returns_rows else None

    yield execute_statement
    engine.dispose()


@pytest.fixture
def settings(database_url, execute_sql, tmp_path):
    for table_name in (
        "users",
        "email_codes",
        "revoked_tokens",
        "deleted_accounts",
        "apple_revocations",
        "rate_limit_counters",
    ):
        execute_sql(f"DELETE FROM {table_name}")
    return Settings(
        database_url=database_url,
        files_directory=tmp_path / "files",
        token_secret="test-token-secret-of-32-characters",
        billing_webhook_secret=WEBHOOK_SECRET,
        mail_from="Callwrap <no-reply@example.com>",
        smtp_host="127.0.0.1",
        apple_audiences=[APPLE_AUDIENCE],
        google_audiences=[GOOGLE_AUDIENCE],
    )


@pytest.fixture
def mailbox():
    return FakeMailbox()


@pytest.fixture
def jwks_client():
    return FakeJwksClient()


@pytest.fixture
def start_worker(settings, mailbox, jwks_client):
    """Return a function that starts an app on the test database and returns its client."""
    with ExitStack() as exit_stack:

        def start_app(**overrides):
            worker_settings = Settings(**settings.model_dump() | overrides)
            verifiers = create_identity_verifiers(worker_settings, lambda _keys_url: jwks_client)
            app = create_app(worker_settings, verifiers, mailbox.deliver_mail)
            return exit_stack.enter_context(TestClient(app))

        yield start_app


@pytest.fixture
def client(start_worker):
    return start_worker()


@pytest.fixture
def context(client):
    return client.app.state.context


@pytest.fixture
def create_unverified_user(client):
    def sign_up(email=None, **fields):
        response = post_sign_up(client, email or f"{uuid4().hex}@example.com", **fields)
        return SignedInUser(response)

    return sign_up


@pytest.fixture
def create_user(client, mailbox, create_unverified_user):
    def sign_up_and_verify(email=None, **fields):
        user = create_unverified_user(email, **fields)
        post_verify(client, user, mailbox.read_code(user.email)).raise_for_status()
        return user

    return sign_up_and_verify


@pytest.fixture
def user(create_user):
    return create_user()


@pytest.fixture
def unverified_user(create_unverified_user):
    return create_unverified_user()


@pytest.fixture
def clock():
    with time_machine.travel(get_now()) as traveller:
        yield traveller


@pytest.fixture
def sql_statements(client):
    """A list to which each statement that the app executes is appended."""
    statements = []

    @event.listens_for(client.app.state.engine, "before_cursor_execute", named=True)
    def record_statement(statement, parameters, executemany, **_details):
        statements.extend([statement] * (len(parameters) if executemany else 1))

    return statements
