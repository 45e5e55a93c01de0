from uuid import UUID

from fastapi import UploadFile

from callwrap.schemas import ApiModel

MAX_FILE_BYTES = 25_000_000


class UploadForm(ApiModel):
    id: UUID
    file: UploadFile


class StoredFile(ApiModel):
    remote_url: str
    mime_type: str
    size_bytes: int
