from typing import Annotated
from uuid import UUID

from fastapi import UploadFile
from pydantic import Field

from callwrap.schemas import ApiModel

MAX_FILE_BYTES = 25_000_000
MAX_ACCOUNT_BYTES = 5_000_000_000
MAX_ACCOUNT_FILES = 50_000
FILE_URL_PREFIX = "/files/"
UUID_PATTERN = "[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}"

FileUrl = Annotated[str, Field(pattern=f"^{FILE_URL_PREFIX}{UUID_PATTERN}$")]


def format_file_url(file_id: UUID) -> str:
    return f"{FILE_URL_PREFIX}{file_id}"


def parse_file_url(file_url: str) -> UUID:
    return UUID(file_url.removeprefix(FILE_URL_PREFIX))


class UploadFields(ApiModel):
    id: UUID


class UploadForm(UploadFields):
    file: UploadFile


class StoredFile(ApiModel):
    remote_url: FileUrl
    mime_type: str
    size_bytes: int
