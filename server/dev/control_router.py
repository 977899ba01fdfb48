"""Routes through which the dev panel and the browser tests drive the stand-ins."""

from datetime import timedelta

from fastapi import APIRouter
from pydantic import AwareDatetime
from sqlalchemy import delete

from dev.faults import Fault
from dev.stand_ins import StandInsDep
from tallywave.dependencies import DatabaseDep
from tallywave.jobs.models import JobRun
from tallywave.mail import Mail
from tallywave.rate_limits.models import RateLimitCounter
from tallywave.schemas import ApiModel

router = APIRouter(prefix="/dev")


class ClockChange(ApiModel):
    # ISO 8601, or milliseconds since the epoch.
    fixed_time: AwareDatetime | None = None
    advance_ms: int = 0


class ClockState(ApiModel):
    # Milliseconds since the epoch.
    time: int
    offset_ms: int


@router.get("/clock")
def get_clock_state(stand_ins: StandInsDep) -> ClockState:
    return ClockState(
        time=round(stand_ins.clock.get_time().timestamp() * 1000),
        offset_ms=round(stand_ins.clock.get_offset().total_seconds() * 1000),
    )


@router.post("/clock")
def change_clock(change: ClockChange, stand_ins: StandInsDep) -> ClockState:
    if change.fixed_time is not None:
        stand_ins.clock.fix_time(change.fixed_time)
    stand_ins.clock.advance_time(timedelta(milliseconds=change.advance_ms))
    return get_clock_state(stand_ins)


@router.get("/mailbox")
def list_mails(stand_ins: StandInsDep) -> list[Mail]:
    return stand_ins.mailbox.mails


@router.put("/faults")
def replace_faults(faults: list[Fault], stand_ins: StandInsDep) -> list[Fault]:
    stand_ins.faults[:] = faults
    return faults


@router.post("/reset", status_code=204)
def reset_stand_ins(stand_ins: StandInsDep, database: DatabaseDep) -> None:
    stand_ins.clock.reset_time()
    stand_ins.faults.clear()
    stand_ins.mailbox.mails.clear()
    database.execute(delete(RateLimitCounter))
    database.execute(delete(JobRun))
