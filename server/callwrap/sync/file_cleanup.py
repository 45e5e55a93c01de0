"""Deletes the files of deleted attachments and replaced profile photos.

Only a pushed record makes a file a candidate, so an upload whose record has yet to sync is kept.
"""

from datetime import timedelta
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, delete, select

from callwrap.clock import get_now
from callwrap.files.models import FileCleanupCandidate
from callwrap.files.schemas import format_file_url, parse_file_url
from callwrap.files.storage import FileStorage
from callwrap.sync.records.attachments import AttachmentRow
from callwrap.sync.records.profiles import ProfileRow
from callwrap.sync.schemas import RecordBatch

# A device that was offline can still upload the file, or merge its photo into the profile.
CLEANUP_GRACE_PERIOD = timedelta(days=7)


def get_photo_url(db: Session, user_id: UUID) -> str | None:
    return db.exec(select(ProfileRow.photo_url).where(ProfileRow.user_id == user_id)).first()


def add_cleanup_candidates(db: Session, user_id: UUID, batch: RecordBatch) -> None:
    """Call this before `batch` is written, while the previous photo is still stored."""
    file_ids = {attachment.id for attachment in batch.attachments if attachment.deleted_at}
    if batch.profiles:
        # Either the stored or the pushed photo loses, depending on the device's merge.
        photo_urls = {
            get_photo_url(db, user_id),
            *(profile.photo_url for profile in batch.profiles),
        }
        file_ids.update(parse_file_url(url) for url in photo_urls if url)
    if not file_ids:
        return
    due_at = get_now() + CLEANUP_GRACE_PERIOD
    rows = [{"user_id": user_id, "file_id": file_id, "due_at": due_at} for file_id in file_ids]
    db.exec(
        insert(FileCleanupCandidate)
        .values(rows)
        .on_conflict_do_update(index_elements=["user_id", "file_id"], set_={"due_at": due_at})
    )


def is_file_referenced(db: Session, user_id: UUID, file_id: UUID) -> bool:
    attachment = db.get(AttachmentRow, (user_id, file_id))
    if attachment and attachment.deleted_at is None:
        return True
    return get_photo_url(db, user_id) == format_file_url(file_id)


def delete_unreferenced_files(db: Session, file_storage: FileStorage) -> None:
    statement = (
        delete(FileCleanupCandidate)
        .where(col(FileCleanupCandidate.due_at) <= get_now())
        .returning(col(FileCleanupCandidate.user_id), col(FileCleanupCandidate.file_id))
    )
    for user_id, file_id in db.exec(statement).all():
        if not is_file_referenced(db, user_id, file_id):
            file_storage.get_path(user_id, file_id).unlink(missing_ok=True)
