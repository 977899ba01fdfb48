from uuid import UUID

from tallywave.lists.schemas import StockListRecord
from tallywave.reminders.schemas import ReminderRecord
from tallywave.scan_sessions.schemas import ScanSessionRecord
from tallywave.schemas import ApiModel
from tallywave.sync.schemas import RecordType
from tallywave.tag_notes.schemas import NoteReason


class TagNoteChange(ApiModel):
    """A `reason` of `null` means that the tag has no note any more."""

    list_id: UUID
    epc: str
    reason: NoteReason | None
    text: str | None
    noted_at: int | None


class Deletion(ApiModel):
    record_type: RecordType
    record_id: UUID


class ChangePage(ApiModel):
    """Pass `cursor` to the next request once the whole page is stored.

    `clockOffsetMs` converts the `deviceTime` of the request to server time.
    """

    stock_lists: list[StockListRecord]
    scan_sessions: list[ScanSessionRecord]
    reminders: list[ReminderRecord]
    tag_notes: list[TagNoteChange]
    deletions: list[Deletion]
    cursor: int
    has_more: bool
    server_time: int
    clock_offset_ms: int
