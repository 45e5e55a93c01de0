from collections import defaultdict
from typing import Any
from uuid import UUID

import sqlalchemy as sa
from pydantic_core import from_json
from sqlmodel import Session

from callwrap.errors import ApiError
from callwrap.sync.schemas import PullPage
from callwrap.sync.tables import RECORD_TABLES

MAX_PAGE_RECORDS = 1000
# At 200 kbit/s this takes 20 seconds even without compression, and the app waits for 30.
MAX_PAGE_BYTES = 500_000


def build_page_query() -> sa.Select[Any]:
    """Select the records after revision `since` as JSON, until they reach `max_bytes`."""
    # With a bound limit, PostgreSQL would plan the prepared statement again on each execution.
    limit = sa.literal_column(str(MAX_PAGE_RECORDS), sa.Integer)
    branches = []
    for table in RECORD_TABLES:
        rows = (
            sa.select(table)
            .where(table.c.user_id == sa.bindparam("user_id"))
            .where(table.c.revision > sa.bindparam("since"))
            .order_by(table.c.revision)
            .limit(limit)
            .subquery()
        )
        table_name = sa.literal(table.name).label("table_name")
        record = sa.func.row_to_json(rows.table_valued()).cast(sa.Text).label("record")
        branches.append(sa.select(rows.c.revision, table_name, record).order_by(rows.c.revision))
    changes = sa.union_all(*branches).order_by("revision").limit(limit).subquery()
    size = sa.func.octet_length(changes.c.record)
    end_offset = sa.func.sum(size).over(order_by=changes.c.revision, rows=(None, 0))
    page = sa.select(changes, size.label("size"), end_offset.label("end_offset")).subquery()
    is_in_page = page.c.end_offset - page.c.size < sa.bindparam("max_bytes")
    return sa.select(page).where(is_in_page).order_by(page.c.revision)


# One statement reads one snapshot, so a concurrent push cannot leave a gap below the cursor.
PAGE_QUERY = build_page_query()


def read_page(db: Session, user: sa.Row[Any], since: int, client_epoch: UUID | None) -> PullPage:
    """Read the next records after revision `since`. `user` has `id`, `revision` and `epoch`."""
    if client_epoch not in (None, user.epoch) or since > user.revision:
        detail = f"since={since} and syncEpoch={client_epoch} predate a database restore"
        raise ApiError(410, "sync_epoch_changed", detail)

    parameters = {"user_id": user.id, "since": since, "max_bytes": MAX_PAGE_BYTES}
    rows = db.connection().execute(PAGE_QUERY, parameters).all() if since < user.revision else []
    records = defaultdict(list)
    for row in rows:
        records[row.table_name].append(from_json(row.record))
    last_revision, page_bytes = (rows[-1].revision, rows[-1].end_offset) if rows else (since, 0)
    is_full = len(rows) == MAX_PAGE_RECORDS or page_bytes >= MAX_PAGE_BYTES
    # A push may have committed since `user` was read.
    revision = max(user.revision, last_revision)
    return PullPage(
        records=records,
        cursor=last_revision if is_full else revision,
        has_more=is_full,
        revision=revision,
        sync_epoch=user.epoch,
    )
