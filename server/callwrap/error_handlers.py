import logging
from http import HTTPStatus

import sqlalchemy.exc
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from callwrap.body_limits import get_body_limit
from callwrap.errors import ApiError, ValidationErrorBody

MAX_REPORTED_VIOLATIONS = 1000

logger = logging.getLogger(__name__)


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
        body = ValidationErrorBody(
            code="validation_failed", detail=error.errors()[:MAX_REPORTED_VIOLATIONS]
        )
        return JSONResponse(body.model_dump(), 422)

    @app.exception_handler(sqlalchemy.exc.OperationalError)
    @app.exception_handler(sqlalchemy.exc.TimeoutError)
    async def handle_database_error(request: Request, error: Exception) -> JSONResponse:
        logger.warning("Database unavailable for %s: %s", request.url.path, error)
        return ApiError(503, "database_unavailable", "PostgreSQL is unavailable").build_response()
