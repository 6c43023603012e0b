"""Typed API errors. Each is rendered as `{code, message}`; the app translates `code`."""

from collections.abc import Iterable, Mapping
from itertools import islice
from typing import Any, ClassVar

from fastapi.responses import JSONResponse

from weighpoint.schemas import ApiModel

MAX_REPORTED_FIELD_COUNT = 5


class ErrorBody(ApiModel):
    code: str
    message: str


class ApiError(Exception):
    status_code: ClassVar[int]
    code: ClassVar[str]
    message: str
    headers: Mapping[str, str] | None = None

    def __init__(
        self, message: str | None = None, *, headers: Mapping[str, str] | None = None
    ) -> None:
        self.message = message or self.message
        self.headers = headers or self.headers
        super().__init__(self.message)

    def build_body(self) -> ErrorBody:
        return ErrorBody(code=self.code, message=self.message)

    def build_response(self) -> JSONResponse:
        return JSONResponse(self.build_body().model_dump(), self.status_code, self.headers)


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"
    message = "No route matches the request path."


class MethodNotAllowedError(ApiError):
    status_code = 405
    code = "method_not_allowed"
    message = "The route does not accept the request method."


class PayloadTooLargeError(ApiError):
    status_code = 413
    code = "payload_too_large"
    message = "The request body exceeds 256 KB."


class InvalidInputError(ApiError):
    status_code = 422
    code = "validation_error"
    message = "The request does not match its schema."


class InternalError(ApiError):
    status_code = 500
    code = "internal_error"
    message = "The server failed. Its log has details under the X-Request-ID of this response."


class ServiceUnavailableError(ApiError):
    status_code = 503
    code = "service_unavailable"
    message = "The database is unavailable. Retry later."


def describe_field_errors(field_errors: Iterable[Mapping[str, Any]]) -> str:
    """Name the invalid fields of a pydantic validation without echoing their values."""
    return "; ".join(
        f"{'.'.join(map(str, error['loc'])) or 'input'}: {error['msg']}"
        for error in islice(field_errors, MAX_REPORTED_FIELD_COUNT)
    )


def document_errors(*error_types: type[ApiError]) -> dict[int | str, dict[str, Any]]:
    """Build the OpenAPI `responses` of a route from the errors that it raises."""
    return {
        status_code: {
            "model": ErrorBody,
            "description": "\n\n".join(
                f"`{error_type.code}`: {error_type.message}"
                for error_type in error_types
                if error_type.status_code == status_code
            ),
        }
        for status_code in sorted({error_type.status_code for error_type in error_types})
    }
