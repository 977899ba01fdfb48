from typing import Any
from uuid import UUID

from sqlalchemy import JSON, CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tallywave.sync.device_clock import DeviceClock
from tallywave.sync.models import (
    FilterColumns,
    MillisecondsColumn,
    SyncedRow,
    create_change_feed_index,
)


class ScanSession(FilterColumns, SyncedRow):
    """A finished session. It outlives its list and snapshot, so those IDs are not foreign keys."""

    __tablename__ = "scan_sessions"
    __table_args__ = (create_change_feed_index(), CheckConstraint("status = 'finished'", "status"))

    id: Mapped[UUID] = mapped_column(primary_key=True)
    row_set_id: Mapped[UUID] = mapped_column(
        ForeignKey("row_sets.id", ondelete="CASCADE"), unique=True
    )
    row_count: Mapped[int]
    list_id: Mapped[UUID] = mapped_column(index=True)
    list_name: Mapped[str]
    list_version: Mapped[int]
    snapshot_id: Mapped[UUID]
    tag_encoding: Mapped[str]
    skipped_row_count: Mapped[int]
    amount_units: Mapped[dict[str, str]] = mapped_column(JSON)
    counted_by: Mapped[str | None]
    status: Mapped[str]
    started_at: Mapped[MillisecondsColumn]
    finished_at: Mapped[MillisecondsColumn]
    counts: Mapped[dict[str, int]] = mapped_column(JSON)
    summary: Mapped[dict[str, Any] | None] = mapped_column(JSON(none_as_null=True))
    read_period: Mapped[dict[str, int] | None] = mapped_column(JSON(none_as_null=True))
    source_sessions: Mapped[list[dict[str, Any]]] = mapped_column(JSON)
    counted_locations: Mapped[list[str]] = mapped_column(JSON)
    uncounted_locations: Mapped[list[str]] = mapped_column(JSON)
    revision: Mapped[int]
    clock_offset_ms: Mapped[MillisecondsColumn]
    clock_latest_time: Mapped[MillisecondsColumn]

    @property
    def device_clock(self) -> DeviceClock:
        return DeviceClock(self.clock_offset_ms, self.clock_latest_time)

    @device_clock.setter
    def device_clock(self, value: DeviceClock) -> None:
        self.clock_offset_ms = value.offset_ms
        self.clock_latest_time = value.latest_time
