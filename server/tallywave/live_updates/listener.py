import asyncio
import logging
from collections import defaultdict
from collections.abc import AsyncIterator, Iterable, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from uuid import UUID

import psycopg
from psycopg.sql import SQL, Identifier
from sqlalchemy import make_url

from tallywave.accounts.tokens import TOKEN_REVOCATION_CHANNEL
from tallywave.sync.dependencies import RECORD_CHANGE_CHANNEL

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 1
# The connection only receives, so nothing but TCP keepalives can reveal that it is broken.
KEEPALIVE_SECONDS = 15


class NotificationListener:
    """Passes the PostgreSQL notifications of every worker to the sockets of this worker."""

    def __init__(self, database_url: str) -> None:
        self._database_url = make_url(database_url).set(drivername="postgresql")
        self._events_by_account_id: defaultdict[str, set[asyncio.Event]] = defaultdict(set)

    @contextmanager
    def watch_account(self, account_id: UUID) -> Iterator[asyncio.Event]:
        """Yield an event that is set whenever the account's records or tokens may have changed."""
        event = asyncio.Event()
        events = self._events_by_account_id[str(account_id)]
        events.add(event)
        try:
            yield event
        finally:
            events.remove(event)
            if not events:
                del self._events_by_account_id[str(account_id)]

    @asynccontextmanager
    async def run_in_background(self) -> AsyncIterator[None]:
        task = asyncio.create_task(self._listen_with_reconnects())
        try:
            yield
        finally:
            task.cancel()
            with suppress(asyncio.CancelledError):
                await task

    async def _listen_with_reconnects(self) -> None:
        while True:
            try:
                await self._receive_notifications()
            except psycopg.Error as error:
                logger.warning("The notification connection failed: %s", error)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _receive_notifications(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self._database_url.render_as_string(hide_password=False),
            autocommit=True,
            connect_timeout=5,
            keepalives_idle=KEEPALIVE_SECONDS,
            keepalives_interval=KEEPALIVE_SECONDS,
        ) as connection:
            for channel in (RECORD_CHANGE_CHANNEL, TOKEN_REVOCATION_CHANNEL):
                await connection.execute(SQL("LISTEN {}").format(Identifier(channel)))
            # PostgreSQL does not keep notifications for a listener that was disconnected.
            self._notify_accounts(self._events_by_account_id)
            async for notification in connection.notifies():
                self._notify_accounts([notification.payload])

    def _notify_accounts(self, account_ids: Iterable[str]) -> None:
        for account_id in account_ids:
            for event in self._events_by_account_id.get(account_id, ()):
                event.set()
