import sqlalchemy
from sqlalchemy import URL, Engine, func, make_url
from sqlmodel import Session, select

POOL_TIMEOUT_SECONDS = 10
# Without these libpq waits for many minutes on a server that stopped answering.
CONNECTION_TIMEOUTS = {
    "connect_timeout": "5",
    "keepalives_idle": "30",
    "keepalives_interval": "10",
    "tcp_user_timeout": "30000",
}


def parse_database_url(database_url: str) -> URL:
    """Select the psycopg driver and add the timeouts that `database_url` does not set."""
    url = make_url(database_url)
    return url.set(drivername="postgresql+psycopg", query={**CONNECTION_TIMEOUTS, **url.query})


def create_engine(database_url: str, pool_size: int = 1) -> Engine:
    return sqlalchemy.create_engine(
        parse_database_url(database_url),
        pool_size=pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        hide_parameters=True,
    )


def acquire_advisory_lock(db: Session, name: str) -> None:
    """Wait for the lock called `name` and hold it until the transaction ends."""
    db.exec(select(func.pg_advisory_xact_lock(func.hashtextextended(name, 0))))


def try_advisory_lock(db: Session, name: str) -> bool:
    """Take the lock called `name` until the transaction ends, or return False if it is held."""
    statement = select(func.pg_try_advisory_xact_lock(func.hashtextextended(name, 0)))
    return bool(db.exec(statement).one())
