"""Coded errors. Every failure reaches the client as `{code, message}`."""

from collections import defaultdict
from typing import Any, ClassVar

from tallywave.schemas import ApiModel


class ErrorBody(ApiModel):
    code: str
    message: str


class ApiError(Exception):
    """An expected failure. The docstring of a subclass is its default message."""

    status_code: ClassVar[int]
    code: ClassVar[str]

    def __init__(self, message: str | None = None, headers: dict[str, str] | None = None) -> None:
        super().__init__(message or self.__doc__)
        self.headers = headers


class RequestInvalidError(ApiError):
    """A parameter or the body does not match its schema."""

    status_code = 422
    code = "request_invalid"


class BodyTooLargeError(ApiError):
    """The request body exceeds 2 MiB, before or after gzip decompression."""

    status_code = 413
    code = "body_too_large"


class BodyTimeoutError(ApiError):
    """The request body did not arrive within BODY_TIMEOUT_SECONDS."""

    status_code = 408
    code = "request_timeout"


class DatabaseUnavailableError(ApiError):
    """The database did not complete the request. It is safe to retry."""

    status_code = 503
    code = "database_unavailable"


def describe_errors(*error_types: type[ApiError]) -> dict[int | str, dict[str, Any]]:
    """Return the `responses` argument that declares `error_types` in the OpenAPI file."""
    lines_by_status = defaultdict(list)
    for error_type in error_types:
        lines_by_status[error_type.status_code].append(f"`{error_type.code}`: {error_type.__doc__}")
    return {
        status_code: {"model": ErrorBody, "description": "\n\n".join(lines)}
        for status_code, lines in lines_by_status.items()
    }
