from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from tallywave import limits
from tallywave.lists.schemas import OptionalItemColumns, Qty
from tallywave.row_sets.schemas import Column
from tallywave.schemas import ApiModel
from tallywave.sync.schemas import CellText, Count, EpochMilliseconds, Filter, ListName, ReadEpc
from tallywave.tag_notes.schemas import Note

MAX_SOURCE_SESSION_COUNT = 1000

Category = Literal["matched", "missing", "extra", "unknown"]
Rssi = Annotated[int, Field(ge=-32768, le=32767)]


class ResultColumns(OptionalItemColumns):
    epc: Column[ReadEpc]
    stock_code: Column[CellText | None] | None = None
    qty: Column[Qty | None] | None = None
    category: Column[Category]
    read_count: Column[Count] | None = None
    last_rssi: Column[Rssi | None] | None = None
    last_read_at: Column[EpochMilliseconds | None] | None = None
    found_manually: Column[bool] | None = None
    note: Column[Note | None] | None = None


class ResultChunk(ApiModel):
    columns: ResultColumns


class ResultUpdateBody(ResultChunk):
    """Replaces the rows with the same EPCs. `revision` is the session's revision afterwards."""

    revision: Count
    device_time: EpochMilliseconds


class CategoryCounts(ApiModel):
    matched: Count
    missing: Count
    extra: Count
    unknown: Count

    @property
    def row_count(self) -> int:
        return self.matched + self.missing + self.extra + self.unknown

    @model_validator(mode="after")
    def validate_row_count(self) -> Self:
        if self.row_count > limits.MAX_RESULT_COUNT:
            raise ValueError(f"counts must add up to at most {limits.MAX_RESULT_COUNT}")
        return self


class SourceSession(ApiModel):
    id: UUID
    finished_at: EpochMilliseconds


class ScanSessionFields(ApiModel):
    list_id: UUID
    list_name: ListName
    list_version: Count
    snapshot_id: UUID
    skipped_row_count: Count
    filter: Filter
    status: Literal["finished"]
    started_at: EpochMilliseconds
    finished_at: EpochMilliseconds
    counts: CategoryCounts
    source_sessions: list[SourceSession] = Field(max_length=MAX_SOURCE_SESSION_COUNT)
    revision: Count


class SessionClock(ApiModel):
    """Converts the session's times to server time, which is never after `latestTime`."""

    offset_ms: int
    latest_time: int


class ScanSessionRecord(ScanSessionFields):
    id: UUID
    device_clock: SessionClock


class SessionSaveBody(ApiModel):
    scan_session: ScanSessionFields
    device_time: EpochMilliseconds
