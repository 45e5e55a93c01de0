from collections.abc import Sequence
from uuid import UUID

import sqlalchemy as sa
from sqlmodel import Session, select

from callwrap.account.models import User
from callwrap.errors import ApiError, build_unauthorized_error
from callwrap.sync.models import SyncState
from callwrap.sync.schemas import PullPage
from callwrap.sync.tables import RECORD_TABLES

MAX_PAGE_RECORDS = 1000


def get_revision_and_epoch(db: Session, user_id: UUID) -> tuple[int, UUID]:
    epoch = select(SyncState.epoch).scalar_subquery()
    row = db.exec(select(User.revision, epoch).where(User.id == user_id)).first()
    if row is None:
        raise build_unauthorized_error("The account is deleted")
    return row


def list_changes(db: Session, user_id: UUID, since: int) -> Sequence[sa.Row[tuple[int, str]]]:
    """Return the revision and table name of each record of the page, in revision order."""
    selects = [
        sa.select(table.c.revision, sa.literal(table.name).label("table_name")).where(
            table.c.user_id == user_id, table.c.revision > since
        )
        for table in RECORD_TABLES
    ]
    statement = sa.union_all(*selects).order_by("revision").limit(MAX_PAGE_RECORDS)
    return db.connection().execute(statement).all()


def read_rows(
    db: Session, table: sa.Table, user_id: UUID, since: int, cursor: int
) -> list[dict[str, object]]:
    statement = (
        sa.select(*(column for column in table.c if column.name not in {"user_id", "revision"}))
        .where(table.c.user_id == user_id, table.c.revision > since, table.c.revision <= cursor)
        .order_by(table.c.revision)
    )
    return [row._asdict() for row in db.connection().execute(statement)]


def read_page(db: Session, user_id: UUID, since: int, client_epoch: UUID | None) -> PullPage:
    """Read the next records after revision `since`. This must start the transaction of `db`."""
    # All queries share one snapshot, so no record lies above the revision that is read first.
    db.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    revision, epoch = get_revision_and_epoch(db, user_id)
    if client_epoch not in (None, epoch) or since > revision:
        detail = f"since={since} and syncEpoch={client_epoch} predate a database restore"
        raise ApiError(410, "sync_epoch_changed", detail)

    changes = list_changes(db, user_id, since) if since < revision else []
    cursor = changes[-1].revision if len(changes) == MAX_PAGE_RECORDS else revision
    changed_table_names = {change.table_name for change in changes}
    records = {
        table.name: read_rows(db, table, user_id, since, cursor)
        for table in RECORD_TABLES
        if table.name in changed_table_names
    }
    return PullPage(
        records=records,
        cursor=cursor,
        has_more=cursor < revision,
        revision=revision,
        sync_epoch=epoch,
    )
