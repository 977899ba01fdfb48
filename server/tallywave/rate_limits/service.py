"""Fixed-window rate limits, counted in PostgreSQL so that they hold across workers.

Only a client network's own count refuses its request. Attempts from other networks can reduce its
allowance, but never to zero, so they cannot lock the owner of an account out.
"""

import math
from dataclasses import dataclass
from datetime import datetime, timedelta

from pydantic import SecretStr
from sqlalchemy import case, delete
from sqlalchemy.dialects.postgresql import insert

from tallywave.database import SessionFactory
from tallywave.errors import ApiError
from tallywave.hashing import compute_keyed_hash
from tallywave.jobs.service import Job
from tallywave.rate_limits.models import RateLimitCounter

ALL_NETWORKS = "all networks"


class RateLimitedError(ApiError):
    """Too many attempts. The Retry-After header gives the delay in seconds."""

    status_code = 429
    code = "rate_limited"


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_attempt_count: int
    window: timedelta
    slowdown: "Slowdown | None" = None


@dataclass(frozen=True)
class Slowdown:
    """`limit` applies to each network once all together pass `trigger_count` in its window."""

    trigger_count: int
    limit: RateLimit


@dataclass(frozen=True)
class RateLimiter:
    """Counts the attempts of the client that sent the current request."""

    session_factory: SessionFactory
    secret: SecretStr
    client_network: str
    now: datetime

    def record_attempt(self, limit: RateLimit, subject: str = "") -> None:
        """Count one attempt on `subject`, and raise `RateLimitedError` if it exceeds `limit`."""
        counter = self._increment_counter(limit, self.client_network, subject)
        if counter.attempt_count > limit.max_attempt_count:
            delay_seconds = math.ceil((counter.expires_at - self.now).total_seconds())
            raise RateLimitedError(headers={"Retry-After": str(delay_seconds)})

        if slowdown := limit.slowdown:
            shared_counter = self._increment_counter(slowdown.limit, ALL_NETWORKS, subject)
            if shared_counter.attempt_count > slowdown.trigger_count:
                self.record_attempt(slowdown.limit, subject)

    def clear_attempts(self, limit: RateLimit, subject: str) -> None:
        key = self._build_key(limit, self.client_network, subject)
        with self.session_factory.begin() as database:
            database.execute(delete(RateLimitCounter).where(RateLimitCounter.key == key))
        if limit.slowdown:
            self.clear_attempts(limit.slowdown.limit, subject)

    def _increment_counter(self, limit: RateLimit, network: str, subject: str) -> RateLimitCounter:
        key = self._build_key(limit, network, subject)
        window_end = self.now + limit.window
        is_expired = RateLimitCounter.expires_at <= self.now
        statement = (
            insert(RateLimitCounter)
            .values(key=key, attempt_count=1, expires_at=window_end)
            .on_conflict_do_update(
                index_elements=[RateLimitCounter.key],
                set_={
                    "attempt_count": case(
                        (is_expired, 1), else_=RateLimitCounter.attempt_count + 1
                    ),
                    "expires_at": case((is_expired, window_end), else_=RateLimitCounter.expires_at),
                },
            )
            .returning(RateLimitCounter)
        )
        # A separate transaction keeps the count when the request's own is rolled back.
        with self.session_factory.begin() as database:
            return database.scalars(statement).one()

    def _build_key(self, limit: RateLimit, network: str, subject: str) -> str:
        return compute_keyed_hash(self.secret, limit.name, network, subject)


def delete_expired_counters(session_factory: SessionFactory, now: datetime) -> None:
    with session_factory.begin() as database:
        database.execute(delete(RateLimitCounter).where(RateLimitCounter.expires_at <= now))


RATE_LIMIT_CLEANUP_JOB = Job("rate_limit_cleanup", timedelta(hours=1), delete_expired_counters)
