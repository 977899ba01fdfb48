from dataclasses import dataclass, field
from functools import cached_property
from typing import Annotated, cast

from fastapi import Depends, Request

from dev.clock import AdjustableClock
from dev.faults import Fault
from dev.mailbox import Mailbox
from dev.stores.stores import FakeStores


@dataclass(frozen=True)
class StandIns:
    """The in-memory replacements for everything around the server but PostgreSQL."""

    clock: AdjustableClock = field(default_factory=AdjustableClock)
    mailbox: Mailbox = field(default_factory=Mailbox)
    faults: list[Fault] = field(default_factory=list)

    @cached_property
    def stores(self) -> FakeStores:
        return FakeStores(self.clock)


async def get_stand_ins(request: Request) -> StandIns:
    return cast(StandIns, request.app.state.stand_ins)


StandInsDep = Annotated[StandIns, Depends(get_stand_ins)]
