"""Applies a batch with a number of SQL statements that does not depend on its size."""

from collections.abc import Mapping, Sequence
from datetime import datetime
from operator import attrgetter
from uuid import UUID

import sqlalchemy as sa
from pydantic.alias_generators import to_camel
from pydantic_core import to_json
from sqlalchemy.dialects.postgresql import JSONB, insert
from sqlmodel import Session

from callwrap.account.locks import lock_user
from callwrap.account.models import User
from callwrap.notifications import NotificationType, notify_user
from callwrap.sync.file_cleanup import add_cleanup_candidates
from callwrap.sync.records.base import Record
from callwrap.sync.schemas import PushConflict, PushRequest, PushResult
from callwrap.sync.tables import RECORD_TABLES


def remove_duplicates(records: Sequence[Record]) -> list[Record]:
    """Keep the newest version of each id: one upsert cannot write a row twice."""
    oldest_first = sorted(records, key=attrgetter("updated_at"))
    return list({record.id: record for record in oldest_first}.values())


def build_id_filter(
    table: sa.Table, user: User, records: Sequence[Record]
) -> sa.ColumnElement[bool]:
    record_ids = sa.literal([record.id for record in records], sa.ARRAY(table.c.id.type))
    return (table.c.user_id == user.id) & (table.c.id == sa.any_(record_ids))


def partition_by_base(
    db: Session,
    table: sa.Table,
    user: User,
    records: Sequence[Record],
    base_instants: Mapping[str, datetime | None],
) -> tuple[list[Record], list[Record]]:
    """Return the records that are new or succeed their stored versions, and the others."""
    statement = sa.select(table.c.id, table.c.updated_at).where(
        build_id_filter(table, user, records)
    )
    stored_instants = dict(db.connection().execute(statement).tuples().all())
    accepted_records, stale_records = [], []
    for record in records:
        stored_instant = stored_instants.get(record.id)
        is_base_stored = base_instants.get(str(record.id)) == stored_instant
        if stored_instant is None or (is_base_stored and record.updated_at > stored_instant):
            accepted_records.append(record)
        else:
            stale_records.append(record)
    return accepted_records, stale_records


def upsert_records(db: Session, table: sa.Table, user: User, records: Sequence[Record]) -> None:
    """Write `records` under the user's next revisions, as one statement with one JSON parameter."""
    if not records:
        return
    field_names = list(type(records[0]).model_fields)
    records_json = sa.literal(to_json(records, by_alias=False).decode()).cast(JSONB)
    source = sa.func.jsonb_populate_recordset(
        sa.literal_column(f"NULL::{table.name}"), records_json
    ).table_valued(*field_names, with_ordinality="ordinality")
    rows = sa.select(
        sa.literal(user.id),
        source.c.ordinality + user.revision,
        *(source.c[name] for name in field_names),
    )
    statement = insert(table).from_select(["user_id", "revision", *field_names], rows)
    new_values = {name: statement.excluded[name] for name in ["revision", *field_names]}
    upsert = statement.on_conflict_do_update(constraint=table.primary_key, set_=new_values)
    db.connection().execute(upsert)
    user.revision += len(records)


def find_conflicts(
    db: Session, table: sa.Table, user: User, stale_records: Sequence[Record]
) -> list[Record]:
    """Return the stored versions that differ from `stale_records`. An identical one is a resend."""
    if not stale_records:
        return []
    statement = sa.select(table).where(build_id_filter(table, user, stale_records))
    rows_by_id = {row.id: row for row in db.connection().execute(statement)}
    conflicts = []
    for record in stale_records:
        stored_record = record.model_validate(rows_by_id[record.id]._asdict())
        if stored_record != record:
            conflicts.append(stored_record)
    return conflicts


def apply_push(db: Session, user_id: UUID, push: PushRequest) -> PushResult | PushConflict:
    """Store each record that is based on its stored version. A conflict blocks no other."""
    user = lock_user(db, user_id)
    previous_revision = user.revision
    add_cleanup_candidates(db, user_id, push.records)
    conflicts: dict[str, list[Record]] = {}
    for table in RECORD_TABLES:
        if records := remove_duplicates(getattr(push.records, table.name)):
            base_instants = push.base_updated_at.get(to_camel(table.name), {})
            accepted_records, stale_records = partition_by_base(
                db, table, user, records, base_instants
            )
            upsert_records(db, table, user, accepted_records)
            conflicts[table.name] = find_conflicts(db, table, user, stale_records)
    if user.revision > previous_revision:
        notify_user(db, user_id, NotificationType.REVISION_CHANGED, user.revision)
    if any(conflicts.values()):
        return PushConflict(revision=user.revision, server_records=conflicts)
    return PushResult(revision=user.revision)
