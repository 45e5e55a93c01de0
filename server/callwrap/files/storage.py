import os
import shutil
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from datetime import timedelta
from pathlib import Path
from uuid import UUID, uuid4

import aiofiles
import aiofiles.os
from fastapi import UploadFile
from fastapi.concurrency import run_in_threadpool

from callwrap.clock import get_now

CHUNK_BYTES = 256 * 1024
ABANDONED_UPLOAD_AGE = timedelta(days=1)
OWNER_ONLY_MODE = 0o700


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

    def measure_used_bytes(self, user_id: UUID) -> int:
        used_bytes = 0
        for path in self._get_user_directory(user_id).glob("*"):
            with suppress(FileNotFoundError):
                used_bytes += path.stat().st_size
        return used_bytes

    @asynccontextmanager
    async def stage_upload(self, upload: UploadFile) -> AsyncIterator[Path]:
        """Write `upload` to a temporary path, which is deleted on exit unless it was committed."""
        await aiofiles.os.makedirs(self._staging_directory, OWNER_ONLY_MODE, exist_ok=True)
        staged_path = self._staging_directory / str(uuid4())
        try:
            async with aiofiles.open(staged_path, "wb") as staged_file:
                while chunk := await upload.read(CHUNK_BYTES):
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
        if user_directory.exists():
            shutil.rmtree(user_directory)

    def delete_abandoned_uploads(self) -> None:
        """Delete the staged files that a crashed worker left."""
        cutoff_timestamp = (get_now() - ABANDONED_UPLOAD_AGE).timestamp()
        for path in self._staging_directory.glob("*"):
            with suppress(FileNotFoundError):
                if path.stat().st_mtime < cutoff_timestamp:
                    path.unlink()
