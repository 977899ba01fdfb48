from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from threading import Event
from unittest.mock import Mock

import pytest

from tallywave.jobs import service
from tallywave.jobs.service import Job, run_job_if_due, run_scheduler

INTERVAL = timedelta(hours=1)


@pytest.fixture
def job():
    return Job("example", INTERVAL, Mock())


def test_job_runs_once_when_workers_poll_simultaneously(job, session_factory, clock):
    with ThreadPoolExecutor() as executor:
        list(executor.map(lambda _: run_job_if_due(job, session_factory, clock), range(4)))

    job.run.assert_called_once_with(session_factory, clock.get_time())


@pytest.mark.parametrize(
    ("elapsed", "expected_run_count"), [(INTERVAL - timedelta(seconds=1), 1), (INTERVAL, 2)]
)
def test_job_runs_again_after_its_interval(
    job, session_factory, clock, elapsed, expected_run_count
):
    run_job_if_due(job, session_factory, clock)
    clock.advance_time(elapsed)

    run_job_if_due(job, session_factory, clock)

    assert job.run.call_count == expected_run_count


def test_scheduler_runs_a_due_job(monkeypatch, session_factory, clock):
    monkeypatch.setattr(service, "POLL_INTERVAL_SECONDS", 0.05)
    has_run = Event()
    job = Job("example", INTERVAL, lambda *_: has_run.set())

    with run_scheduler([job], session_factory, clock):
        assert has_run.wait(timeout=10)
