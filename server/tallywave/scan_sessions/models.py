from typing import Any
from uuid import UUID

from sqlalchemy import JSON, CheckConstraint, ForeignKey, SmallInteger, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from tallywave.row_sets.models import TagRow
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

    id: Mapped[UUID] = mapped_column(
        ForeignKey("row_sets.id", ondelete="CASCADE"), primary_key=True
    )
    list_id: Mapped[UUID] = mapped_column(index=True)
    list_name: Mapped[str]
    list_version: Mapped[int]
    snapshot_id: Mapped[UUID]
    skipped_row_count: Mapped[int]
    status: Mapped[str]
    started_at: Mapped[MillisecondsColumn]
    finished_at: Mapped[MillisecondsColumn]
    counts: Mapped[dict[str, int]] = mapped_column(JSON)
    source_sessions: Mapped[list[dict[str, Any]]] = mapped_column(JSON)
    revision: Mapped[int]
    clock_offset_ms: Mapped[MillisecondsColumn]
    clock_latest_time: Mapped[MillisecondsColumn]

    @property
    def device_clock(self) -> DeviceClock:
        return DeviceClock(self.clock_offset_ms, self.clock_latest_time)


class SessionResult(TagRow):
    __tablename__ = "session_results"
    __table_args__ = (
        UniqueConstraint("row_set_id", "epc"),
        CheckConstraint("category IN ('matched', 'missing', 'extra', 'unknown')", "category"),
    )

    stock_code: Mapped[str | None]
    qty: Mapped[int | None]
    category: Mapped[str]
    read_count: Mapped[int] = mapped_column(server_default="0")
    last_rssi: Mapped[int | None] = mapped_column(SmallInteger)
    last_read_at: Mapped[MillisecondsColumn | None]
    found_manually: Mapped[bool] = mapped_column(server_default="false")
    note: Mapped[dict[str, Any] | None] = mapped_column(JSON(none_as_null=True))
