"""Maps every exception to an ApiError response."""

import asyncpg
import structlog
from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from weighpoint.auth.errors import UnauthorizedError
from weighpoint.errors import (
    ApiError,
    InternalError,
    InvalidInputError,
    MethodNotAllowedError,
    NotFoundError,
    PayloadTooLargeError,
    ServiceUnavailableError,
    describe_field_errors,
)

# Connection exception, transaction rollback, insufficient resources, and operator intervention,
# which includes statement_timeout.
TRANSIENT_SQLSTATE_CLASSES = ("08", "40", "53", "57")
ERROR_TYPE_BY_STATUS_CODE = {
    error_type.status_code: error_type
    for error_type in (
        UnauthorizedError,
        NotFoundError,
        MethodNotAllowedError,
        PayloadTooLargeError,
    )
}

logger = structlog.get_logger()


def is_database_unavailable(error: Exception) -> bool:
    if isinstance(error, DBAPIError):
        sqlstate = getattr(error.orig, "sqlstate", None) or ""
        return error.connection_invalidated or sqlstate.startswith(TRANSIENT_SQLSTATE_CLASSES)
    # SQLAlchemy does not wrap the errors of opening a connection.
    return isinstance(error, OSError | PoolTimeoutError | asyncpg.PostgresError)


def convert_exception(error: Exception) -> ApiError:
    if isinstance(error, ApiError):
        return error
    if isinstance(error, RequestValidationError):
        return InvalidInputError(describe_field_errors(error.errors()))
    if isinstance(error, HTTPException):
        # FastAPI raises 400 for a body that it cannot decode.
        error_type = ERROR_TYPE_BY_STATUS_CODE.get(error.status_code, InvalidInputError)
        return error_type(headers=error.headers)
    if is_database_unavailable(error):
        logger.warning("database_unavailable", error_type=type(error).__name__)
        return ServiceUnavailableError()
    logger.error("unhandled_exception", exc_info=error)
    return InternalError()


def render_exception(error: Exception) -> Response:
    api_error = convert_exception(error)
    structlog.contextvars.bind_contextvars(error_code=api_error.code)
    return api_error.build_response()


def add_error_handlers(app: FastAPI) -> None:
    """Replace FastAPI's default handlers. RequestMiddleware renders all other exceptions."""

    async def handle_exception(_request: Request, error: Exception) -> Response:
        return render_exception(error)

    for exception_type in (HTTPException, RequestValidationError):
        app.add_exception_handler(exception_type, handle_exception)
