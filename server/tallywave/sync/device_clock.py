"""Converts phones' timestamps to server time, so that a wrong clock decides no conflict."""

from dataclasses import dataclass
from datetime import datetime

from tallywave.sync.schemas import ClockReading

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


def measure_device_clock(reading: ClockReading, now: datetime) -> DeviceClock:
    """Keep the offset that the phone knows while it is plausible, so its edits stay in order."""
    server_time = convert_to_milliseconds(now)
    measured_offset_ms = server_time - reading.device_time
    offset_ms = next(
        candidate
        for candidate in (reading.clock_offset_ms, 0, measured_offset_ms)
        if abs(candidate - measured_offset_ms) <= CLOCK_TOLERANCE_MS
    )
    return DeviceClock(offset_ms, latest_time=server_time + CLOCK_TOLERANCE_MS)
