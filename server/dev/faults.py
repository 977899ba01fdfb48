"""Delays or fails API routes on request. Routes under /dev are never affected."""

import asyncio

from pydantic import Field
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from tallywave.error_handlers import build_error_response
from tallywave.schemas import ApiModel


class Fault(ApiModel):
    path_prefix: str = "/"
    method: str | None = None
    delay_ms: int = Field(default=0, ge=0)
    # Answers with this status instead of running the route.
    status: int | None = Field(default=None, ge=400, le=599)
    # Runs the route, then answers 504 as a proxy does when the response is lost.
    is_response_lost: bool = False
    # How many more requests are affected. None affects all.
    remaining_count: int | None = Field(default=None, ge=0)

    def matches_request(self, method: str, path: str) -> bool:
        return (
            self.remaining_count != 0
            and self.method in (None, method)
            and path.startswith(self.path_prefix)
        )


async def discard_message(_: Message) -> None:
    pass


class FaultMiddleware:
    def __init__(self, app: ASGIApp, faults: list[Fault]) -> None:
        self._app = app
        self._faults = faults

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        fault = self._consume_fault(scope)
        if fault is None:
            await self._app(scope, receive, send)
            return

        await asyncio.sleep(fault.delay_ms / 1000)
        respond = self._app
        if fault.is_response_lost:
            await self._app(scope, receive, discard_message)
            respond = build_error_response(504, "server_error", "Injected loss of the response.")
        elif fault.status is not None:
            code = "server_error" if fault.status >= 500 else "request_invalid"
            respond = build_error_response(fault.status, code, "Injected failure.")
        await respond(scope, receive, send)

    def _consume_fault(self, scope: Scope) -> Fault | None:
        if scope["type"] != "http" or scope["path"].startswith("/dev/"):
            return None
        for fault in self._faults:
            if fault.matches_request(scope["method"], scope["path"]):
                if fault.remaining_count is not None:
                    fault.remaining_count -= 1
                return fault
        return None
