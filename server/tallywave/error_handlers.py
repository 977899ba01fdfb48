import logging
from collections.abc import Mapping
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from tallywave.errors import ApiError, DatabaseUnavailableError, RequestInvalidError

logger = logging.getLogger(__name__)


def build_error_response(
    status_code: int, code: str, message: str, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    # A message can quote input, and a lone surrogate cannot be encoded.
    encodable_message = message.encode(errors="replace").decode()
    return JSONResponse({"code": code, "message": encodable_message}, status_code, headers)


def render_api_error(error: ApiError) -> JSONResponse:
    return build_error_response(error.status_code, error.code, str(error), error.headers)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return render_api_error(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        # The rejected value is left out, because it can be a password.
        first_error = error.errors()[0]
        location = ".".join(str(part) for part in first_error["loc"])
        return render_api_error(RequestInvalidError(f"{location}: {first_error['msg']}"))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        if error.status_code == HTTPStatus.BAD_REQUEST:  # FastAPI could not decode the body.
            return render_api_error(RequestInvalidError(error.detail))
        code = HTTPStatus(error.status_code).name.lower()
        return build_error_response(error.status_code, code, error.detail, error.headers)

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_error(_: Request, error: Exception) -> JSONResponse:
        logger.error("Database operation failed: %s", error)
        return render_api_error(DatabaseUnavailableError())

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, error: Exception) -> JSONResponse:
        return build_error_response(500, "server_error", "The server failed unexpectedly.")
