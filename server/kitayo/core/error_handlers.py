"""Converts exceptions to the API's error response."""

import logging

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from psycopg.errors import ForeignKeyViolation, UniqueViolation
from pydantic import Field
from sqlalchemy.exc import IntegrityError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from kitayo.core import errors
from kitayo.core.errors import ErrorCode
from kitayo.core.schemas import ApiModel

logger = logging.getLogger(__name__)

STATUS_BY_ERROR_TYPE: dict[type[errors.DomainError], int] = {
    errors.AuthenticationError: 401,
    errors.ForbiddenError: 403,
    errors.NotFoundError: 404,
    errors.ConflictError: 409,
    errors.InvalidInputError: 422,
    errors.RateLimitError: 429,
    errors.UnavailableError: 503,
}

CODE_BY_VALIDATION_TYPE = {
    "missing": ErrorCode.REQUIRED,
    "string_too_short": ErrorCode.REQUIRED,
    "too_short": ErrorCode.REQUIRED,
    "string_too_long": ErrorCode.TOO_LONG,
    "greater_than": ErrorCode.OUT_OF_RANGE,
    "greater_than_equal": ErrorCode.OUT_OF_RANGE,
    "less_than": ErrorCode.OUT_OF_RANGE,
    "less_than_equal": ErrorCode.OUT_OF_RANGE,
} | {code.value: code for code in ErrorCode}


class ErrorResponse(ApiModel):
    code: ErrorCode
    field: str | None = Field(description="Path of the input at fault, such as guardians.0.email.")
    message: str = Field(description="Technical English, not for display.")


def create_error_response(
    status_code: int, code: ErrorCode, message: str, field: str | None = None
) -> JSONResponse:
    body = ErrorResponse(code=code, field=field, message=message)
    return JSONResponse(body.model_dump(), status_code)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(errors.DomainError)
    async def handle_domain_error(_: Request, error: errors.DomainError) -> JSONResponse:
        status_code = next(
            status for type_, status in STATUS_BY_ERROR_TYPE.items() if isinstance(error, type_)
        )
        return create_error_response(status_code, error.code, error.message, error.field)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        first_error = error.errors()[0]
        code = CODE_BY_VALIDATION_TYPE.get(first_error["type"], ErrorCode.INVALID_VALUE)
        # loc starts with "body", "query" or "path". For malformed JSON the rest is a character offset.
        path = () if first_error["type"] == "json_invalid" else first_error["loc"][1:]
        # A message can quote the input, which may hold a lone surrogate.
        message = first_error["msg"].encode(errors="replace").decode()
        return create_error_response(422, code, message, ".".join(map(str, path)) or None)

    @app.exception_handler(HTTPException)
    async def handle_http_exception(_: Request, error: HTTPException) -> JSONResponse:
        code = ErrorCode.NOT_FOUND if error.status_code == 404 else ErrorCode.INVALID_VALUE
        response = create_error_response(error.status_code, code, error.detail)
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(IntegrityError)
    async def handle_integrity_error(_: Request, error: IntegrityError) -> JSONResponse:
        # Causes: a client-generated id that is in use, or a race with a concurrent write.
        if not isinstance(error.orig, UniqueViolation | ForeignKeyViolation):
            raise error
        message = f"The write violates constraint {error.orig.diag.constraint_name}."
        return create_error_response(409, ErrorCode.CONFLICT, message)

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_error(_: Request, error: Exception) -> JSONResponse:
        logger.warning("Database operation failed", exc_info=error)
        return create_error_response(503, ErrorCode.SERVICE_UNAVAILABLE, "The database is unavailable.")

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, __: Exception) -> JSONResponse:
        return create_error_response(500, ErrorCode.INTERNAL_ERROR, "Unexpected server error.")
