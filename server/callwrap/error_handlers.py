from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from callwrap.body_limits import get_body_limit
from callwrap.database import DATABASE_ERRORS, report_database_error
from callwrap.errors import ApiError, ValidationErrorBody


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> JSONResponse:
        return error.build_response()

    @app.exception_handler(HTTPException)
    async def handle_framework_error(request: Request, error: HTTPException) -> JSONResponse:
        if error.status_code == HTTPStatus.REQUEST_ENTITY_TOO_LARGE:
            return get_body_limit(request.scope).build_error_response()
        code = HTTPStatus(error.status_code).name.lower()
        return ApiError(error.status_code, code, error.detail, error.headers).build_response()

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_request(
        request: Request, error: RequestValidationError
    ) -> JSONResponse:
        body = ValidationErrorBody(code="validation_failed", detail=error.errors())
        return JSONResponse(body.model_dump(), 422)

    @app.exception_handler(ClientDisconnect)
    async def handle_disconnect(request: Request, error: ClientDisconnect) -> JSONResponse:
        return ApiError(400, "request_interrupted", "The client disconnected").build_response()

    async def handle_database_error(request: Request, error: Exception) -> JSONResponse:
        return report_database_error(error).build_response()

    for error_class in DATABASE_ERRORS:
        app.add_exception_handler(error_class, handle_database_error)
