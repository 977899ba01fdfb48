from itertools import pairwise
from typing import Annotated, Literal, NotRequired, Self
from uuid import UUID

from pydantic import Field, StringConstraints, model_validator
from typing_extensions import TypedDict

from tallywave import limits
from tallywave.lists.schemas import AmountUnits, OptionalItemColumns, TagEncoding, UnitCount
from tallywave.row_sets.schemas import Column, OptionalColumn, RowOffset
from tallywave.schemas import ApiModel
from tallywave.sync.schemas import (
    CellText,
    ClockReading,
    Count,
    CountedBy,
    EpochMilliseconds,
    Filter,
    ListName,
    OffsetMilliseconds,
    ReadEpc,
)
from tallywave.tag_notes.schemas import Note, NoteReason

Category = Literal["matched", "missing", "extra", "unknown"]
Gtin = Annotated[str, StringConstraints(pattern=r"^[0-9]{14}$")]
Rssi = Annotated[int, Field(ge=-32768, le=32767)]
# One or two pairs of an index in the session's `countedLocations` and a signal in dB.
LocationPeaks = Annotated[
    list[Annotated[int, Field(ge=-32768, le=limits.MAX_ITEM_COUNT)]],
    Field(min_length=2, max_length=4),
]
TotalAmount = Annotated[str, StringConstraints(pattern=r"^[0-9]{1,40}(?:\.[0-9]{1,40})?$")]


class EarlierRead(TypedDict):
    """A source's find that a later miss or a newer note has overruled."""

    readAt: EpochMilliseconds
    missedAt: EpochMilliseconds | None
    foundManually: bool


class ResultNote(Note, TypedDict):
    """A note on a product explains a number of its missing units."""

    unitCount: NotRequired[UnitCount]


class ResultColumns(OptionalItemColumns):
    epc: Column[ReadEpc]
    stock_code: OptionalColumn[CellText] = None
    qty: OptionalColumn[UnitCount] = None
    gtin: OptionalColumn[Gtin] = None
    category: OptionalColumn[Category] = None
    read_count: OptionalColumn[Count] = None
    last_rssi: OptionalColumn[Rssi] = None
    last_read_at: OptionalColumn[EpochMilliseconds] = None
    found_manually: OptionalColumn[bool] = None
    found_by: OptionalColumn[CountedBy] = None
    note: OptionalColumn[ResultNote] = None
    earlier_read: OptionalColumn[EarlierRead] = None
    found_location: OptionalColumn[CellText] = None
    is_misplaced: OptionalColumn[bool] = None
    location_peaks: OptionalColumn[LocationPeaks] = None


class ResultChunk(ApiModel):
    columns: ResultColumns


class CategoryCounts(ApiModel):
    matched: UnitCount
    missing: UnitCount
    extra: Count
    unknown: Count


class AmountTotal(ApiModel):
    amount: TotalAmount | None
    absent_count: Count


class Total(ApiModel):
    """An amount field that the list lacks is `null`."""

    count: UnitCount
    value: AmountTotal | None
    weight: AmountTotal | None


class ResultSummary(ApiModel):
    missing: Total
    unexplained: Total
    noted_counts: dict[NoteReason, UnitCount]
    surplus_count: Count
    misplaced_count: Count
    manual_find_count: Count


class ReadPeriod(ApiModel):
    first_read_at: EpochMilliseconds
    last_read_at: EpochMilliseconds


class SourceSession(ApiModel):
    id: UUID
    finished_at: EpochMilliseconds
    filter: Filter | None


class ScanSessionFields(ApiModel):
    list_id: UUID
    list_name: ListName
    list_version: Count
    snapshot_id: UUID
    tag_encoding: TagEncoding
    skipped_row_count: Count
    amount_units: AmountUnits
    counted_by: CountedBy | None
    filter: Filter
    status: Literal["finished"]
    started_at: EpochMilliseconds
    finished_at: EpochMilliseconds
    counts: CategoryCounts
    row_count: int = Field(ge=0, le=limits.MAX_RESULT_COUNT)
    summary: ResultSummary | None
    read_period: ReadPeriod | None
    source_sessions: list[SourceSession] = Field(max_length=limits.MAX_SOURCE_SESSION_COUNT)
    counted_locations: list[CellText] = Field(max_length=limits.MAX_ITEM_COUNT)
    uncounted_locations: list[CellText] = Field(max_length=limits.MAX_ITEM_COUNT)
    revision: Count


class SessionClock(ApiModel):
    """Converts the session's times to server time, which is never after `latestTime`."""

    offset_ms: OffsetMilliseconds
    latest_time: EpochMilliseconds


class ScanSessionRecord(ScanSessionFields):
    id: UUID
    device_clock: SessionClock


class SessionSaveBody(ClockReading):
    """`deviceClock` is the record's, when a phone uploads a revision again after a restore."""

    scan_session: ScanSessionFields
    device_clock: SessionClock | None = None


class ResultUpdateBody(SessionSaveBody, ResultChunk):
    """Makes the next revision: stores each row at its index, and keeps `rowCount` rows."""

    row_indexes: Column[RowOffset]

    @model_validator(mode="after")
    def validate_row_indexes(self) -> Self:
        if len(self.row_indexes) != self.columns.row_count:
            raise ValueError("rowIndexes must have one element for each row")
        bounds = [*self.row_indexes, self.scan_session.row_count]
        if any(index >= next_index for index, next_index in pairwise(bounds)):
            raise ValueError("rowIndexes must be ascending and less than rowCount")
        return self
