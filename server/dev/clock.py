from datetime import UTC, datetime, timedelta


class AdjustableClock:
    """Follows the system time until it is fixed. It can be advanced in either state."""

    def __init__(self, fixed_time: datetime | None = None) -> None:
        self._fixed_time = fixed_time
        self._offset = timedelta()

    def get_time(self) -> datetime:
        return (self._fixed_time or datetime.now(UTC)) + self._offset

    def get_offset(self) -> timedelta:
        """Return how far this clock is ahead of the system time."""
        return self.get_time() - datetime.now(UTC) if self._fixed_time else self._offset

    def advance_time(self, duration: timedelta) -> None:
        self._offset += duration

    def fix_time(self, fixed_time: datetime) -> None:
        self._fixed_time = fixed_time.astimezone(UTC)
        self._offset = timedelta()

    def reset_time(self) -> None:
        self._fixed_time = None
        self._offset = timedelta()
