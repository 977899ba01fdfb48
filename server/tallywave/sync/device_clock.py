"""Converts phones' timestamps to server time, so that a wrong clock decides no conflict."""

from dataclasses import dataclass
from datetime import datetime

# A smaller difference can be transit time, which the app's request timeout limits to this.
CLOCK_TOLERANCE_MS = 15_000


@dataclass(frozen=True)
class DeviceClock:
    offset_ms: int
    # Nothing that a request reports has happened after this server time.
    latest_time: int

    def convert_time(self, device_time: int) -> int:
        return max(0, min(device_time + self.offset_ms, self.latest_time))


def convert_to_milliseconds(time: datetime) -> int:
    return round(time.timestamp() * 1000)


def measure_device_clock(device_time: int, now: datetime) -> DeviceClock:
    """Describe the clock that showed `device_time` when its phone sent the current request."""
    server_time = convert_to_milliseconds(now)
    offset_ms = server_time - device_time
    return DeviceClock(
        offset_ms=offset_ms if abs(offset_ms) > CLOCK_TOLERANCE_MS else 0,
        latest_time=server_time + CLOCK_TOLERANCE_MS,
    )
