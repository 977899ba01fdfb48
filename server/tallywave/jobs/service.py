"""Periodic jobs. Every worker polls, and a database row decides which of them runs a job."""

from collections.abc import Callable, Iterable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from apscheduler.schedulers.background import BackgroundScheduler
from sqlalchemy.dialects.postgresql import insert

from tallywave.clock import Clock
from tallywave.database import SessionFactory
from tallywave.jobs.models import JobRun

POLL_INTERVAL_SECONDS = 60


@dataclass(frozen=True)
class Job:
    name: str
    interval: timedelta
    run: Callable[[SessionFactory, datetime], None]


def run_job_if_due(job: Job, session_factory: SessionFactory, clock: Clock) -> None:
    """Run `job` unless a worker has started it within the last `job.interval`."""
    now = clock.get_time()
    with session_factory.begin() as database:
        claimed_name = database.scalar(
            insert(JobRun)
            .values(name=job.name, started_at=now)
            .on_conflict_do_update(
                index_elements=[JobRun.name],
                set_={"started_at": now},
                where=JobRun.started_at <= now - job.interval,
            )
            .returning(JobRun.name)
        )
    if claimed_name is not None:
        job.run(session_factory, now)


@contextmanager
def run_scheduler(
    jobs: Iterable[Job], session_factory: SessionFactory, clock: Clock
) -> Iterator[None]:
    scheduler = BackgroundScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    for job in jobs:
        scheduler.add_job(
            run_job_if_due,
            "interval",
            args=(job, session_factory, clock),
            name=job.name,
            seconds=POLL_INTERVAL_SECONDS,
        )
    scheduler.start()
    try:
        yield
    finally:
        scheduler.shutdown()
