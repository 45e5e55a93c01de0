import logging
from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any, TypeVar

import psycopg
import sqlalchemy
from psycopg.abc import PQGen
from psycopg.conninfo import make_conninfo
from psycopg.pq import TransactionStatus
from sqlalchemy import URL, Engine, func, make_url
from sqlmodel import Session, select

from callwrap.errors import ApiError

POOL_TIMEOUT_SECONDS = 10
STATEMENT_TIMEOUT_SECONDS = 10
# Longer, so that a responsive server cancels the statement first and the connection survives.
RESPONSE_TIMEOUT_SECONDS = 12
# Without these libpq waits for many minutes on a server that stopped answering.
CONNECTION_TIMEOUTS = {
    "connect_timeout": "5",
    "keepalives_idle": "30",
    "keepalives_interval": "10",
    "tcp_user_timeout": "30000",
}
DATABASE_ERRORS = (sqlalchemy.exc.OperationalError, sqlalchemy.exc.TimeoutError)

Result = TypeVar("Result")

logger = logging.getLogger(__name__)


class DeadlineConnection(psycopg.Connection):
    """A suspended server enforces no statement_timeout, and its kernel still answers keepalives."""

    def wait(self, gen: PQGen[Result], *args: Any, **kwargs: Any) -> Result:
        kwargs.setdefault("timeout", RESPONSE_TIMEOUT_SECONDS)
        try:
            return super().wait(gen, *args, **kwargs)
        except psycopg.OperationalError:
            if self.info.transaction_status == TransactionStatus.ACTIVE:
                self.close()
            raise


def parse_database_url(database_url: str) -> URL:
    """Select the psycopg driver and add the timeouts that `database_url` does not set."""
    url = make_url(database_url)
    return url.set(drivername="postgresql+psycopg", query={**CONNECTION_TIMEOUTS, **url.query})


def build_conninfo(database_url: str) -> str:
    """Return libpq's `key=value` form: it misreads spaces in a URL that SQLAlchemy renders."""
    url = parse_database_url(database_url)
    _arguments, parameters = url.get_dialect()().create_connect_args(url)
    return make_conninfo(**parameters)


def connect_with_deadlines(database_url: str) -> DeadlineConnection:
    connection = DeadlineConnection.connect(build_conninfo(database_url))
    connection.execute(f"SET statement_timeout = '{STATEMENT_TIMEOUT_SECONDS}s'")
    connection.commit()
    return connection


def create_engine(database_url: str) -> Engine:
    """Create an engine without deadlines, for migrations and other commands."""
    return sqlalchemy.create_engine(parse_database_url(database_url), hide_parameters=True)


def create_worker_engine(database_url: str, pool_size: int) -> Engine:
    return sqlalchemy.create_engine(
        parse_database_url(database_url),
        creator=lambda: connect_with_deadlines(database_url),
        pool_size=pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        hide_parameters=True,
    )


def report_database_error(error: Exception) -> ApiError:
    """Log one of DATABASE_ERRORS and return its 503 error."""
    # The later lines can quote a row.
    logger.warning("Database unavailable: %s", str(error).partition("\n")[0])
    return ApiError(503, "database_unavailable", "PostgreSQL is unavailable")


@contextmanager
def translate_database_errors() -> Iterator[None]:
    try:
        yield
    except DATABASE_ERRORS as error:
        raise report_database_error(error) from error


def acquire_advisory_lock(db: Session, name: str) -> None:
    """Wait for the lock called `name` and hold it until the transaction ends."""
    db.exec(select(func.pg_advisory_xact_lock(func.hashtextextended(name, 0))))


def try_advisory_lock(db: Session, name: str) -> bool:
    """Take the lock called `name` until the transaction ends, or return False if it is held."""
    statement = select(func.pg_try_advisory_xact_lock(func.hashtextextended(name, 0)))
    return bool(db.exec(statement).one())
