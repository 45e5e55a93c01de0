"""Applies a batch with a number of SQL statements that does not depend on its size."""

from collections.abc import Container, Mapping, Sequence
from datetime import datetime
from operator import attrgetter
from typing import Any
from uuid import UUID

import sqlalchemy as sa
from fastapi.exceptions import RequestValidationError
from pydantic.alias_generators import to_camel
from pydantic_core import to_json
from sqlmodel import Session

from callwrap.errors import Violation
from callwrap.notifications import Notification, NotificationType
from callwrap.sync.file_cleanup import add_cleanup_candidates
from callwrap.sync.push_statements import (
    PUBLISH_REVISION_STATEMENT,
    build_record_query,
    build_upsert_statement,
    build_version_query,
)
from callwrap.sync.records.base import Record
from callwrap.sync.schemas import MAX_ACCOUNT_RECORDS, PushConflict, PushRequest, PushResult
from callwrap.sync.tables import RECORD_TABLES
from callwrap.users import User


def remove_duplicates(records: Sequence[Record]) -> list[Record]:
    """Keep the newest version of each id: one upsert cannot write a row twice."""
    oldest_first = sorted(records, key=attrgetter("updated_at"))
    return list({record.id: record for record in oldest_first}.values())


def read_versions(
    db: Session, table: sa.Table, user_id: UUID, records: Sequence[Record]
) -> dict[UUID | str, datetime]:
    """Return the stored `updated_at` of each of `records` that exists."""
    parameters = {"owner_id": user_id, "record_ids": [record.id for record in records]}
    return dict(db.connection().execute(build_version_query(table), parameters).tuples().all())


def partition_by_base(
    records: Sequence[Record],
    stored_instants: Mapping[UUID | str, datetime],
    base_instants: Mapping[str, datetime | None],
) -> tuple[list[Record], list[Record]]:
    """Return the records that are new or succeed their stored versions, and the others."""
    accepted_records, stale_records = [], []
    for record in records:
        stored_instant = stored_instants.get(record.id)
        is_base_stored = base_instants.get(str(record.id)) == stored_instant
        if stored_instant is None or (is_base_stored and record.updated_at > stored_instant):
            accepted_records.append(record)
        else:
            stale_records.append(record)
    return accepted_records, stale_records


def upsert_records(
    db: Session, table: sa.Table, user_id: UUID, records: Sequence[Record], last_revision: int
) -> None:
    if records:
        parameters = {
            "owner_id": user_id,
            "last_revision": last_revision,
            "records_json": to_json(records, by_alias=False).decode(),
        }
        db.connection().execute(build_upsert_statement(table), parameters)


def find_conflicts(
    db: Session, table: sa.Table, user_id: UUID, stale_records: Sequence[Record]
) -> list[Record]:
    """Return the stored versions that differ from `stale_records`. An identical one is a resend."""
    if not stale_records:
        return []
    parameters = {"owner_id": user_id, "record_ids": [record.id for record in stale_records]}
    rows = db.connection().execute(build_record_query(table), parameters)
    rows_by_id = {row.id: row for row in rows}
    conflicts = []
    for record in stale_records:
        stored_record = record.model_validate(rows_by_id[record.id]._asdict())
        if stored_record != record:
            conflicts.append(stored_record)
    return conflicts


def build_quota_error(
    push: PushRequest, table: sa.Table, stored_ids: Container[UUID | str]
) -> RequestValidationError:
    """Name each new record, so that the device can set those aside and still push its edits."""
    return RequestValidationError(
        [
            Violation(
                loc=["body", "records", to_camel(table.name), index],
                msg=f"An account stores at most {MAX_ACCOUNT_RECORDS} records",
                type="record_quota_exceeded",
            )
            for index, record in enumerate(getattr(push.records, table.name))
            if record.id not in stored_ids
        ]
    )


def publish_revision(db: Session, user_id: UUID, revision: int, record_count: int) -> None:
    notification = Notification(
        user_id=user_id, type=NotificationType.REVISION_CHANGED, revision=revision
    )
    parameters = {
        "owner_id": user_id,
        "new_revision": revision,
        "new_record_count": record_count,
        "notification": notification.model_dump_json(),
    }
    db.connection().execute(PUBLISH_REVISION_STATEMENT, parameters).close()


def apply_push(
    db: Session, user: User | sa.Row[Any], push: PushRequest
) -> PushResult | PushConflict:
    """Store each record that is based on its stored version. A conflict blocks no other.

    `user` must come from `lock_user` or PUSH_USER_QUERY, and is stale afterward.
    """
    revision, record_count = user.revision, user.record_count
    add_cleanup_candidates(db, user.id, push.records)
    conflicts: dict[str, list[Record]] = {}
    for table in RECORD_TABLES:
        records = remove_duplicates(getattr(push.records, table.name))
        if not records:
            continue
        stored_instants = read_versions(db, table, user.id, records)
        new_record_count = len(records) - len(stored_instants)
        record_count += new_record_count
        if new_record_count > 0 and record_count > MAX_ACCOUNT_RECORDS:
            raise build_quota_error(push, table, stored_instants)
        base_instants = push.base_updated_at.get(to_camel(table.name), {})
        accepted_records, stale_records = partition_by_base(records, stored_instants, base_instants)
        upsert_records(db, table, user.id, accepted_records, revision)
        revision += len(accepted_records)
        conflicts[table.name] = find_conflicts(db, table, user.id, stale_records)
    if revision > user.revision:
        publish_revision(db, user.id, revision, record_count)
    if any(conflicts.values()):
        return PushConflict(revision=revision, server_records=conflicts)
    return PushResult(revision=revision)
