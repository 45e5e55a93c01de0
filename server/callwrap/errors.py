import logging
from collections.abc import Mapping
from http import HTTPStatus

import sqlalchemy.exc
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from callwrap.schemas import ApiModel

MAX_REPORTED_VIOLATIONS = 1000

logger = logging.getLogger(__name__)


class ErrorBody(ApiModel):
    code: str
    detail: str


class Violation(ApiModel):
    """A validation error without its input, which may be a password."""

    loc: list[str | int]
    msg: str
    type: str


class ValidationErrorBody(ApiModel):
    code: str
    detail: list[Violation]


class ApiError(HTTPException):
    """A refusal with a `code` that the app maps to a message."""

    def __init__(
        self, status_code: int, code: str, detail: str, headers: Mapping[str, str] | None = None
    ) -> None:
        super().__init__(status_code, detail, headers)
        self.code = code

    def build_response(self) -> JSONResponse:
        body = ErrorBody(code=self.code, detail=self.detail)
        return JSONResponse(body.model_dump(), self.status_code, self.headers)


def build_unauthorized_error(detail: str) -> ApiError:
    return ApiError(401, "invalid_token", detail, {"WWW-Authenticate": "Bearer"})


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> JSONResponse:
        return error.build_response()

    @app.exception_handler(HTTPException)
    async def handle_framework_error(request: Request, error: HTTPException) -> JSONResponse:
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
