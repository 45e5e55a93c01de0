from collections.abc import Mapping

from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import ValidationError
from starlette.exceptions import HTTPException

from callwrap.schemas import ApiModel

UNAUTHORIZED_HEADERS = {"WWW-Authenticate": "Bearer"}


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
    """An error response with a `code` that the app maps to a message."""

    def __init__(
        self, status_code: int, code: str, detail: str, headers: Mapping[str, str] | None = None
    ) -> None:
        super().__init__(status_code, detail, headers)
        self.code = code

    def build_body(self) -> ErrorBody:
        return ErrorBody(code=self.code, detail=self.detail)

    def build_response(self) -> JSONResponse:
        return JSONResponse(self.build_body().model_dump(), self.status_code, self.headers)


def build_unauthorized_error(detail: str) -> ApiError:
    return ApiError(401, "invalid_token", detail, UNAUTHORIZED_HEADERS)


def build_body_error(error: ValidationError) -> RequestValidationError:
    """Return the 422 error for a body that a route validates itself."""
    violations = error.errors(include_url=False, include_input=False)
    return RequestValidationError([{**item, "loc": ("body", *item["loc"])} for item in violations])
