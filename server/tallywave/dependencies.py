"""Aliases through which routes receive what `create_app` was given."""

from collections.abc import AsyncIterator, Iterator
from datetime import datetime
from typing import Annotated, cast

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.orm import Session

from tallywave.clock import Clock
from tallywave.database import SessionFactory
from tallywave.mail import Mailer
from tallywave.settings import Settings


async def get_settings(connection: HTTPConnection) -> Settings:
    return cast(Settings, connection.app.state.settings)


async def get_clock(connection: HTTPConnection) -> Clock:
    return cast(Clock, connection.app.state.clock)


async def get_mailer(connection: HTTPConnection) -> Mailer:
    return cast(Mailer, connection.app.state.mailer)


async def get_session_factory(connection: HTTPConnection) -> SessionFactory:
    return cast(SessionFactory, connection.app.state.session_factory)


SettingsDep = Annotated[Settings, Depends(get_settings)]
ClockDep = Annotated[Clock, Depends(get_clock)]
MailerDep = Annotated[Mailer, Depends(get_mailer)]
SessionFactoryDep = Annotated[SessionFactory, Depends(get_session_factory)]


async def get_current_time(clock: ClockDep) -> datetime:
    return clock.get_time()


async def acquire_transaction_slot(connection: HTTPConnection) -> AsyncIterator[None]:
    """Queue requests on the event loop rather than in the connection pool.

    Otherwise waiting requests can occupy every worker thread while the requests that hold the
    connections wait for a thread, which is a deadlock.
    """
    async with connection.app.state.transaction_semaphore:
        yield


def open_transaction(
    session_factory: SessionFactoryDep,
    _slot: Annotated[None, Depends(acquire_transaction_slot, scope="function")],
) -> Iterator[Session]:
    with session_factory() as database:
        yield database
        database.commit()


CurrentTime = Annotated[datetime, Depends(get_current_time)]
# The "function" scope commits before the response is sent. An exception rolls back.
DatabaseDep = Annotated[Session, Depends(open_transaction, scope="function")]
