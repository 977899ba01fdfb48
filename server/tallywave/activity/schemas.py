from typing import Literal
from uuid import UUID

from pydantic import Field

from tallywave import limits
from tallywave.lists.schemas import Amount, AmountUnits, TagEncoding, UnitCount
from tallywave.scan_sessions.schemas import CategoryCounts, Gtin, ResultSummary, Total
from tallywave.schemas import ApiModel
from tallywave.sync.schemas import (
    MAX_SAFE_JAVASCRIPT_INTEGER,
    CellText,
    Count,
    CountedBy,
    EpochMilliseconds,
    Filter,
    ListName,
    ReadEpc,
)
from tallywave.tag_notes.schemas import NoteReason, NoteText

ActivityType = Literal[
    "checkFinished",
    "checkDiscarded",
    "checkDeleted",
    "itemFound",
    "findUndone",
    "notesSet",
    "notesRemoved",
    "listImported",
    "listRefreshed",
    "listCorrected",
    "listDeleted",
]

PAGE_SIZE = 25


class ActivityItem(ApiModel):
    epc: ReadEpc
    gtin: Gtin | None
    stock_code: CellText | None
    name: CellText | None
    location: CellText | None
    qty: UnitCount | None
    value: Amount | None
    weight: Amount | None
    note_reason: NoteReason | None


class ActivitySession(ApiModel):
    id: UUID
    filter: Filter
    counted_by: CountedBy | None
    counts: CategoryCounts
    summary: ResultSummary | None


class ListChange(ApiModel):
    """`isCompared` is false if the phone lacked the results that tell which items were missing."""

    row_count: Count
    added_count: Count
    removed_count: Count
    changed_count: Count
    is_compared: bool


class ActivityNote(ApiModel):
    reason: NoteReason
    text: NoteText | None


class ActivityFields(ApiModel):
    """`unexplainedCount` counts the unexplained losses that the change took out of sight."""

    type: ActivityType
    occurred_at: EpochMilliseconds
    operator_name: CountedBy | None
    list_id: UUID
    list_name: ListName
    tag_encoding: TagEncoding
    amount_units: AmountUnits
    session: ActivitySession | None
    list_change: ListChange | None
    note: ActivityNote | None
    was_read: bool | None
    unexplained_count: UnitCount
    total: Total
    item_code: CellText | None
    items: list[ActivityItem] = Field(max_length=limits.MAX_ACTIVITY_ITEM_COUNT)


class ActivitySaveBody(ActivityFields):
    """`loggedAt` is the record's, when a phone uploads an event again after a restore."""

    logged_at: EpochMilliseconds | None


class ActivityTimes(ApiModel):
    """In server time. The log is in the order of `loggedAt`, which no phone's clock decides."""

    occurred_at: EpochMilliseconds
    logged_at: EpochMilliseconds


class ActivityRecord(ActivityFields, ActivityTimes):
    id: UUID


class ActivityQuery(ApiModel):
    """The `loggedAt` and the `id` of the last event that the phone has."""

    before_time: EpochMilliseconds = MAX_SAFE_JAVASCRIPT_INTEGER
    before_id: UUID = UUID(int=0)


class ActivityPage(ApiModel):
    events: list[ActivityRecord]
    has_more: bool
