from pathlib import Path
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Request
from fastapi.concurrency import run_in_threadpool
from fastapi.responses import FileResponse

from callwrap.context import Context
from callwrap.errors import ApiError
from callwrap.files.mime_types import detect_mime_type
from callwrap.files.multipart import UploadReader
from callwrap.files.schemas import StoredFile, UploadForm
from callwrap.files.service import store_upload
from callwrap.files.storage import translate_storage_errors
from callwrap.routes.dependencies import VerifiedPrincipal

DOWNLOAD_HEADERS = {"X-Content-Type-Options": "nosniff", "Cache-Control": "private, no-store"}
UPLOAD_REQUEST_BODY = {
    "required": True,
    "content": {"multipart/form-data": {"schema": UploadForm.model_json_schema()}},
}

router = APIRouter(prefix="/files", tags=["files"])


def get_owned_path(file_id: UUID, principal: VerifiedPrincipal, context: Context) -> Path:
    path = context.file_storage.get_path(principal.user_id, file_id)
    with translate_storage_errors():
        if path.exists():
            return path
    raise ApiError(404, "file_not_found", f"The account has no file with id {file_id}")


OwnedPath = Annotated[Path, Depends(get_owned_path)]


@router.post("", openapi_extra={"requestBody": UPLOAD_REQUEST_BODY})
async def upload_file(
    request: Request, principal: VerifiedPrincipal, context: Context
) -> StoredFile:
    def run_transaction(staged_path: Path, file_id: UUID) -> StoredFile:
        with context.database.begin() as db:
            return store_upload(db, context.file_storage, staged_path, principal.user_id, file_id)

    upload = UploadReader(request)
    with context.limiters.uploads.acquire_slot(principal.user_id), translate_storage_errors():
        async with context.file_storage.stage_upload(upload.stream_file()) as staged_path:
            return await run_in_threadpool(run_transaction, staged_path, upload.get_file_id())


@router.get("/{file_id}", response_class=FileResponse)
def download_file(path: OwnedPath) -> FileResponse:
    with translate_storage_errors():
        return FileResponse(path, media_type=detect_mime_type(path), headers=DOWNLOAD_HEADERS)


@router.delete("/{file_id}", status_code=204)
def delete_file(path: OwnedPath) -> None:
    with translate_storage_errors():
        path.unlink(missing_ok=True)
