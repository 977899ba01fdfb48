from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from tallywave import limits
from tallywave.lists.schemas import Qty
from tallywave.row_sets.schemas import ChunkRows
from tallywave.schemas import ApiModel
from tallywave.sync.schemas import CellText, Count, EpochMilliseconds, Filter, ListName, ReadEpc
from tallywave.tag_notes.schemas import NoteReason, NoteText

MAX_SOURCE_SESSION_COUNT = 1000

Category = Literal["matched", "missing", "extra", "unknown"]
Rssi = Annotated[int, Field(ge=-32768, le=32767)]
ResultRow = tuple[
    ReadEpc,
    CellText | None,
    CellText | None,
    CellText | None,
    CellText | None,
    Qty | None,
    Category,
    Count,
    Rssi | None,
    EpochMilliseconds | None,
    bool,
    NoteReason | None,
    NoteText | None,
    EpochMilliseconds | None,
]


class ResultChunk(ApiModel):
    """A row is [epc, stockCode, name, group, location, qty, category, readCount, lastRssi,
    lastReadAt, foundManually, noteReason, noteText, notedAt].
    """

    rows: ChunkRows[ResultRow]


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


class ScanSessionRecord(ScanSessionFields):
    id: UUID


class SessionSaveBody(ApiModel):
    scan_session: ScanSessionFields
    device_time: EpochMilliseconds
