"""The statements of a push. Each is built once, because building costs more than executing."""

from functools import cache
from typing import Any

import sqlalchemy as sa
from sqlmodel import col

from callwrap.notifications import CHANNEL
from callwrap.users import User

PUBLISH_REVISION_STATEMENT = (
    sa.update(User)
    .where(col(User.id) == sa.bindparam("owner_id"))
    .values(revision=sa.bindparam("new_revision"), record_count=sa.bindparam("new_record_count"))
    .returning(sa.func.pg_notify(CHANNEL, sa.bindparam("notification")))
)


@cache
def build_record_query(table: sa.Table) -> sa.Select[Any]:
    record_ids = sa.bindparam("record_ids", type_=sa.ARRAY(table.c.id.type))
    return sa.select(table).where(
        table.c.user_id == sa.bindparam("owner_id"), table.c.id == sa.any_(record_ids)
    )


@cache
def build_version_query(table: sa.Table) -> sa.Select[Any]:
    return build_record_query(table).with_only_columns(table.c.id, table.c.updated_at)


@cache
def build_upsert_statement(table: sa.Table) -> sa.TextClause:
    """Write the array `records_json` under the revisions that follow `last_revision`.

    This is text, because SQLAlchemy compiles its ON CONFLICT construct on every execution.
    """
    names = [f'"{column.name}"' for column in table.c if column.name not in {"user_id", "revision"}]
    columns = ", ".join(names)
    assignments = ", ".join(f"{name} = excluded.{name}" for name in ["revision", *names])
    return sa.text(f"""
        INSERT INTO {table.name} (user_id, revision, {columns})
        SELECT :owner_id, :last_revision + ordinality, {columns}
        FROM jsonb_populate_recordset(NULL::{table.name}, :records_json) WITH ORDINALITY
        ON CONFLICT (user_id, id) DO UPDATE SET {assignments}
    """)
