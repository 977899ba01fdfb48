import asyncio
import zlib

from starlette.requests import ClientDisconnect, Request
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from tallywave.error_handlers import render_api_error
from tallywave.errors import ApiError, BodyTimeoutError, BodyTooLargeError, RequestInvalidError
from tallywave.limits import MAX_BODY_BYTES

GZIP_WINDOW_BITS = 16 + zlib.MAX_WBITS


async def receive_body(request: Request, timeout_seconds: float) -> bytes:
    content_length = request.headers.get("content-length", "")
    if content_length.isdecimal() and int(content_length) > MAX_BODY_BYTES:
        raise BodyTooLargeError
    body = bytearray()
    try:
        async with asyncio.timeout(timeout_seconds):
            async for part in request.stream():
                body += part
                if len(body) > MAX_BODY_BYTES:
                    raise BodyTooLargeError
    except TimeoutError:
        raise BodyTimeoutError(headers={"Connection": "close"}) from None
    return bytes(body)


def expand_body(body: bytes) -> bytes:
    decompressor = zlib.decompressobj(GZIP_WINDOW_BITS)
    try:
        expanded_body = decompressor.decompress(body, MAX_BODY_BYTES + 1)
    except zlib.error as error:
        raise RequestInvalidError(f"body: {error}") from error
    if len(expanded_body) > MAX_BODY_BYTES:
        raise BodyTooLargeError
    if not decompressor.eof:
        raise RequestInvalidError("body: the gzip stream is incomplete")
    return expanded_body


class RequestBodyMiddleware:
    """Receives a whole body within its size and time limits, and expands it if it is gzipped."""

    def __init__(self, app: ASGIApp, timeout_seconds: float) -> None:
        self._app = app
        self._timeout_seconds = timeout_seconds

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        request = Request(scope, receive)
        try:
            body = await receive_body(request, self._timeout_seconds)
            if request.headers.get("content-encoding") == "gzip":
                body = expand_body(body)
        except ClientDisconnect:
            return
        except ApiError as error:
            await render_api_error(error)(scope, receive, send)
            return

        messages: list[Message] = [{"type": "http.request", "body": body}]

        async def receive_again() -> Message:
            return messages.pop() if messages else await receive()

        await self._app(scope, receive_again, send)
