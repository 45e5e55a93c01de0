from pathlib import Path
from uuid import UUID

from sqlmodel import Session

from callwrap.errors import ApiError
from callwrap.files.mime_types import detect_mime_type
from callwrap.files.schemas import (
    MAX_ACCOUNT_BYTES,
    MAX_ACCOUNT_FILES,
    MAX_FILE_BYTES,
    StoredFile,
    format_file_url,
)
from callwrap.files.storage import FileStorage
from callwrap.users import lock_user


def describe_file(path: Path, file_id: UUID) -> StoredFile:
    return StoredFile(
        remote_url=format_file_url(file_id),
        mime_type=detect_mime_type(path),
        size_bytes=path.stat().st_size,
    )


def check_limits(size_bytes: int, stored_sizes: list[int]) -> None:
    used_bytes = sum(stored_sizes)
    if size_bytes > MAX_FILE_BYTES:
        detail = f"file must be at most {MAX_FILE_BYTES} bytes, received {size_bytes}"
        raise ApiError(413, "file_too_large", detail)
    if used_bytes + size_bytes > MAX_ACCOUNT_BYTES:
        detail = f"An account stores at most {MAX_ACCOUNT_BYTES} bytes, and {used_bytes} are used"
        raise ApiError(413, "storage_quota_exceeded", detail)
    if len(stored_sizes) >= MAX_ACCOUNT_FILES:
        detail = f"An account stores at most {MAX_ACCOUNT_FILES} files"
        raise ApiError(413, "storage_quota_exceeded", detail)


def store_upload(
    db: Session, storage: FileStorage, staged_path: Path, user_id: UUID, file_id: UUID
) -> StoredFile:
    """Keep the staged file, unless `file_id` is already stored: the first upload wins."""
    # Concurrent uploads cannot pass the quota together, or outlive the account's deletion.
    lock_user(db, user_id)
    existing_path = storage.get_path(user_id, file_id)
    if existing_path.exists():
        return describe_file(existing_path, file_id)
    stored_file = describe_file(staged_path, file_id)
    check_limits(stored_file.size_bytes, storage.list_file_sizes(user_id))
    storage.commit_upload(staged_path, user_id, file_id)
    return stored_file
