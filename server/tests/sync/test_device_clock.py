from datetime import UTC, datetime

import pytest

from tallywave.sync.device_clock import convert_to_milliseconds, measure_device_clock
from tallywave.sync.schemas import ClockReading

NOW = datetime(2027, 1, 4, tzinfo=UTC)


@pytest.mark.parametrize(
    ("known_offset_ms", "measured_offset_ms", "expected_offset_ms"),
    [
        pytest.param(0, 15_000, 0, id="transit time"),
        pytest.param(0, 60_000, 60_000, id="wrong clock"),
        pytest.param(60_000, 63_000, 60_000, id="known wrong clock"),
        pytest.param(60_000, 3000, 0, id="corrected clock"),
    ],
)
def test_offset(known_offset_ms, measured_offset_ms, expected_offset_ms):
    device_time = convert_to_milliseconds(NOW) - measured_offset_ms
    reading = ClockReading(device_time=device_time, clock_offset_ms=known_offset_ms)

    assert measure_device_clock(reading, NOW).offset_ms == expected_offset_ms
