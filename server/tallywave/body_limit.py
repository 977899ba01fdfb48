from starlette.datastructures import Headers
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import Receive, Scope, Send

from tallywave.error_handlers import render_api_error
from tallywave.errors import BodyTooLargeError


class BodyLimitMiddleware(RequestBodyLimitMiddleware):
    """Refuses an excessive Content-Length with a coded error, where Starlette sends plain text."""

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http":
            content_length = Headers(scope=scope).get("content-length", "")
            if content_length.isdecimal() and int(content_length) > self.max_body_size:
                await render_api_error(BodyTooLargeError())(scope, receive, send)
                return
        await super().__call__(scope, receive, send)
