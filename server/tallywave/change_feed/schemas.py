from uuid import UUID

from pydantic import Field

from tallywave.activity.schemas import ActivityRecord
from tallywave.limits import MAX_CHUNK_ROW_COUNT
from tallywave.lists.schemas import StockListRecord
from tallywave.reminders.schemas import ReminderRecord
from tallywave.row_sets.schemas import RowLimit
from tallywave.scan_sessions.schemas import ScanSessionRecord
from tallywave.schemas import ApiModel
from tallywave.sync.schemas import (
    MAX_SAFE_JAVASCRIPT_INTEGER,
    EpochMilliseconds,
    OffsetMilliseconds,
    RecordType,
)
from tallywave.tag_notes.schemas import Note


class ChangeQuery(ApiModel):
    """A phone that holds no notes sets `skipRemovedNotes`."""

    cursor: int = Field(default=0, ge=0, le=MAX_SAFE_JAVASCRIPT_INTEGER)
    limit: RowLimit = MAX_CHUNK_ROW_COUNT
    skip_removed_notes: bool = False
    device_time: EpochMilliseconds | None = None
    clock_offset_ms: OffsetMilliseconds = 0


class TagNoteChange(ApiModel):
    """A `note` of `null` means that the tag has no note any more."""

    list_id: UUID
    epc: str
    note: Note | None
    changed_at: int


class Deletion(ApiModel):
    record_type: RecordType
    record_id: UUID


class ChangePage(ApiModel):
    """Pass `cursor` to the next request once the whole page is stored.

    `clockOffsetMs` converts the `deviceTime` of the request to server time. `activityEvents` has
    only recent events, and `GET /activity` the others.
    """

    stock_lists: list[StockListRecord]
    scan_sessions: list[ScanSessionRecord]
    reminders: list[ReminderRecord]
    tag_notes: list[TagNoteChange]
    activity_events: list[ActivityRecord]
    deletions: list[Deletion]
    cursor: int
    has_more: bool
    server_time: int
    clock_offset_ms: int
