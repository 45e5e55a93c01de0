import errno
import logging
import os
import shutil
import tempfile
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from datetime import timedelta
from pathlib import Path
from uuid import UUID, uuid4

import aiofiles
import aiofiles.os
from fastapi.concurrency import run_in_threadpool

from callwrap.clock import get_now
from callwrap.errors import ApiError

ABANDONED_UPLOAD_AGE = timedelta(days=1)
OWNER_ONLY_MODE = 0o700

logger = logging.getLogger(__name__)


@contextmanager
def translate_storage_errors() -> Iterator[None]:
    """Raise a 5xx error for a failure of the disk, so that a client retries later."""
    try:
        yield
    except OSError as error:
        logger.error("FILES_DIRECTORY is unavailable: %s", error.strerror)
        if error.errno in (errno.ENOSPC, errno.EDQUOT):
            raise ApiError(507, "storage_full", "The file storage is full") from error
        raise ApiError(503, "storage_unavailable", "The file storage is unavailable") from error


class FileStorage:
    """Stores each file at `<root_directory>/<user id>/<file id>`.

    No table lists the files, so restoring an older database dump hides none of them.
    """

    def __init__(self, root_directory: Path) -> None:
        self._root_directory = root_directory
        self._staging_directory = root_directory / "staging"

    def _get_user_directory(self, user_id: UUID) -> Path:
        return self._root_directory / str(user_id)

    def get_path(self, user_id: UUID, file_id: UUID) -> Path:
        return self._get_user_directory(user_id) / str(file_id)

    def list_file_sizes(self, user_id: UUID) -> list[int]:
        sizes = []
        for path in self._get_user_directory(user_id).glob("*"):
            with suppress(FileNotFoundError):
                sizes.append(path.stat().st_size)
        return sizes

    def create_staging_path(self) -> Path:
        """Return an unused path on the same file system as the stored files."""
        self._staging_directory.mkdir(OWNER_ONLY_MODE, parents=True, exist_ok=True)
        return self._staging_directory / str(uuid4())

    def check_writable(self) -> None:
        for directory in (self.create_staging_path().parent, self._root_directory):
            with tempfile.TemporaryFile(dir=directory, buffering=0) as file:
                file.write(b"\0")

    @asynccontextmanager
    async def stage_upload(self, chunks: AsyncIterator[bytes]) -> AsyncIterator[Path]:
        """Write `chunks` to a temporary path, which is deleted on exit unless it was committed."""
        staged_path = await run_in_threadpool(self.create_staging_path)
        try:
            async with aiofiles.open(staged_path, "wb") as staged_file:
                async for chunk in chunks:
                    await staged_file.write(chunk)
                await staged_file.flush()
                await run_in_threadpool(os.fsync, staged_file.fileno())
            yield staged_path
        finally:
            with suppress(FileNotFoundError):
                await aiofiles.os.remove(staged_path)

    def commit_upload(self, staged_path: Path, user_id: UUID, file_id: UUID) -> None:
        """Rename atomically, so that no reader sees a partial file."""
        self._get_user_directory(user_id).mkdir(OWNER_ONLY_MODE, exist_ok=True)
        staged_path.replace(self.get_path(user_id, file_id))

    def delete_user_files(self, user_id: UUID) -> None:
        user_directory = self._get_user_directory(user_id)
        with translate_storage_errors():
            if user_directory.exists():
                shutil.rmtree(user_directory)

    def delete_abandoned_uploads(self) -> None:
        """Delete the staged files that a crashed worker left."""
        cutoff_timestamp = (get_now() - ABANDONED_UPLOAD_AGE).timestamp()
        for path in self._staging_directory.glob("*"):
            with suppress(FileNotFoundError):
                if path.stat().st_mtime < cutoff_timestamp:
                    path.unlink()
