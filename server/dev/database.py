"""Creates and migrates, or drops, the database in DATABASE_URL."""

import argparse
import sys
from collections.abc import Iterator
from contextlib import contextmanager

import sqlalchemy as sa
from alembic import command

from callwrap.database import parse_database_url
from callwrap.migrations import build_alembic_config
from dev.settings import DevDatabaseSettings

MAINTENANCE_DATABASE = "postgres"


@contextmanager
def connect_to_server(url: sa.URL) -> Iterator[sa.Connection]:
    engine = sa.create_engine(
        url.set(database=MAINTENANCE_DATABASE), isolation_level="AUTOCOMMIT", poolclass=sa.NullPool
    )
    with engine.connect() as connection:
        yield connection


def quote_database_name(connection: sa.Connection, url: sa.URL) -> str:
    return connection.dialect.identifier_preparer.quote_identifier(url.database or "")


def create_empty_database(database_url: str) -> None:
    """Create the database if it is missing."""
    url = parse_database_url(database_url)
    with connect_to_server(url) as connection:
        query = sa.text("SELECT true FROM pg_database WHERE datname = :name")
        if not connection.scalar(query, {"name": url.database}):
            name = quote_database_name(connection, url)
            connection.exec_driver_sql(f"CREATE DATABASE {name} ENCODING 'UTF8' TEMPLATE template0")


def create_database(database_url: str) -> None:
    create_empty_database(database_url)
    command.upgrade(build_alembic_config(database_url), "head")


def drop_database(database_url: str) -> None:
    url = parse_database_url(database_url)
    with connect_to_server(url) as connection:
        # WITH (FORCE) would fail during an autovacuum, which only a superuser may terminate.
        terminate_connections = sa.text(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
            " WHERE datname = :name AND usename = current_user"
        )
        connection.execute(terminate_connections, {"name": url.database})
        name = quote_database_name(connection, url)
        connection.exec_driver_sql(f"DROP DATABASE IF EXISTS {name}")


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("action", choices=["create", "drop"])
    action = parser.parse_args().action
    run_action = create_database if action == "create" else drop_database
    try:
        run_action(DevDatabaseSettings().database_url)
    except (sa.exc.DBAPIError, sa.exc.ArgumentError, ValueError) as error:
        reason = str(error).splitlines()[0]
        sys.exit(f"Cannot {action} the PostgreSQL database in DATABASE_URL: {reason}")


if __name__ == "__main__":
    main()
