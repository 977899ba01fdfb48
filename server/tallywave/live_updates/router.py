"""The phone sends its token as the first message, which keeps the token out of access logs."""

import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from sqlalchemy.exc import OperationalError

from tallywave.accounts.dependencies import TokenServiceDep
from tallywave.accounts.errors import TokenInvalidError
from tallywave.accounts.tokens import TokenService
from tallywave.live_updates.listener import NotificationListener

TOKEN_TIMEOUT_SECONDS = 15
CHANGE_MESSAGE = "changed"

router = APIRouter()


async def send_change_messages(websocket: WebSocket, tokens: TokenService) -> None:
    """Run until the phone disconnects or sends a second message, or its token becomes invalid."""
    message = await asyncio.wait_for(websocket.receive(), TOKEN_TIMEOUT_SECONDS)
    token = message.get("text") or ""
    verified_token = await run_in_threadpool(tokens.verify_token, token)

    listener: NotificationListener = websocket.app.state.notification_listener
    with listener.watch_account(verified_token.account.id) as change_event:
        next_message = asyncio.ensure_future(websocket.receive())
        next_message.add_done_callback(lambda _: change_event.set())
        try:
            # The first message covers whatever changed before the subscription.
            while not next_message.done():
                change_event.clear()
                await run_in_threadpool(tokens.verify_token, token)
                await websocket.send_text(CHANGE_MESSAGE)
                await change_event.wait()
        finally:
            next_message.cancel()


@router.websocket("/live")
async def serve_live_updates(websocket: WebSocket, tokens: TokenServiceDep) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            await send_change_messages(websocket, tokens)
        except (TokenInvalidError, TimeoutError):
            await websocket.close(status.WS_1008_POLICY_VIOLATION)
        except OperationalError:
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)
