from collections.abc import AsyncIterator
from pathlib import Path
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Request
from fastapi.concurrency import run_in_threadpool
from fastapi.exceptions import RequestValidationError
from fastapi.responses import FileResponse
from pydantic import ValidationError
from starlette.requests import ClientDisconnect

from callwrap.auth.dependencies import VerifiedPrincipal
from callwrap.context import Context
from callwrap.errors import ApiError
from callwrap.files.mime_types import detect_mime_type
from callwrap.files.schemas import StoredFile, UploadForm
from callwrap.files.service import store_upload

MAX_TEXT_FIELD_BYTES = 1000
DOWNLOAD_HEADERS = {"X-Content-Type-Options": "nosniff", "Cache-Control": "private, no-store"}
UPLOAD_REQUEST_BODY = {
    "required": True,
    "content": {"multipart/form-data": {"schema": UploadForm.model_json_schema()}},
}

router = APIRouter(prefix="/files", tags=["files"])


async def read_upload_form(
    request: Request, _principal: VerifiedPrincipal
) -> AsyncIterator[UploadForm]:
    """Read the body after authentication. FastAPI would read declared form fields before it."""
    try:
        form_data = await request.form(max_files=1, max_part_size=MAX_TEXT_FIELD_BYTES)
    except ClientDisconnect as error:
        raise ApiError(400, "upload_interrupted", "The client disconnected") from error
    try:
        yield UploadForm.model_validate(dict(form_data))
    except ValidationError as error:
        violations = [{**item, "loc": ("body", *item["loc"])} for item in error.errors()]
        raise RequestValidationError(violations) from error
    finally:
        await form_data.close()


def get_owned_path(file_id: UUID, principal: VerifiedPrincipal, context: Context) -> Path:
    path = context.file_storage.get_path(principal.user_id, file_id)
    if not path.exists():
        raise ApiError(404, "file_not_found", f"The account has no file with id {file_id}")
    return path


OwnedPath = Annotated[Path, Depends(get_owned_path)]


@router.post("", openapi_extra={"requestBody": UPLOAD_REQUEST_BODY})
async def upload_file(
    form: Annotated[UploadForm, Depends(read_upload_form)],
    principal: VerifiedPrincipal,
    context: Context,
) -> StoredFile:
    async with context.file_storage.stage_upload(form.file) as staged_path:
        return await run_in_threadpool(
            store_upload, context, staged_path, principal.user_id, form.id
        )


@router.get("/{file_id}", response_class=FileResponse)
def download_file(path: OwnedPath) -> FileResponse:
    return FileResponse(path, media_type=detect_mime_type(path), headers=DOWNLOAD_HEADERS)


@router.delete("/{file_id}", status_code=204)
def delete_file(path: OwnedPath) -> None:
    path.unlink(missing_ok=True)
