from typing import NamedTuple

from pydantic_core import to_json
from sqlalchemy import Select

from tallywave.activity.models import ActivityEvent
from tallywave.activity.schemas import ActivityRecord
from tallywave.activity.service import build_recent_condition
from tallywave.change_feed.schemas import ChangePage, ChangeQuery, Deletion, TagNoteChange
from tallywave.limits import MAX_CHUNK_BYTES
from tallywave.lists.models import StockList
from tallywave.lists.schemas import StockListRecord
from tallywave.reminders.models import Reminder
from tallywave.reminders.schemas import ReminderRecord
from tallywave.scan_sessions.models import ScanSession
from tallywave.scan_sessions.schemas import ScanSessionRecord
from tallywave.schemas import ApiModel
from tallywave.sync.device_clock import convert_to_milliseconds, measure_device_clock
from tallywave.sync.models import Checkpoint, SyncedRow, Tombstone
from tallywave.sync.schemas import ClockReading
from tallywave.sync.scope import AccountScope
from tallywave.tag_notes.models import TagNote

SOURCES_BY_PAGE_FIELD: dict[str, tuple[type[SyncedRow], type[ApiModel]]] = {
    "stock_lists": (StockList, StockListRecord),
    "scan_sessions": (ScanSession, ScanSessionRecord),
    "reminders": (Reminder, ReminderRecord),
    "tag_notes": (TagNote, TagNoteChange),
    "activity_events": (ActivityEvent, ActivityRecord),
    "deletions": (Tombstone, Deletion),
}


class Change(NamedTuple):
    number: int
    page_field: str
    record: ApiModel


def select_changed_rows(
    scope: AccountScope, model: type[SyncedRow], query: ChangeQuery
) -> Select[SyncedRow]:
    rows = scope.select_rows(model).where(model.change_number > query.cursor)
    if model is TagNote and query.skip_removed_notes:
        return rows.where(TagNote.note.is_not(None))
    if model is ActivityEvent:
        return rows.where(build_recent_condition(scope))
    return rows


def read_changes(scope: AccountScope, query: ChangeQuery) -> list[Change]:
    """Return the first changes after the cursor in commit order, one more than a page holds."""
    limit = query.limit + 1
    changes = [
        Change(row.change_number, page_field, schema.model_validate(row))
        for page_field, (model, schema) in SOURCES_BY_PAGE_FIELD.items()
        for row in scope.database.scalars(select_changed_rows(scope, model, query).limit(limit))
    ]
    return sorted(changes, key=lambda change: change.number)[:limit]


def truncate_to_chunk_size(changes: list[Change]) -> list[Change]:
    """Return the leading changes, one at least, whose JSON fits in `MAX_CHUNK_BYTES`."""
    while len(changes) > 1 and (byte_count := len(to_json(changes))) > MAX_CHUNK_BYTES:
        changes = changes[: max(1, len(changes) * MAX_CHUNK_BYTES // byte_count)]
    return changes


def read_change_page(
    scope: AccountScope, query: ChangeQuery, checkpoint: Checkpoint | None
) -> ChangePage:
    changes = read_changes(scope, query)
    page_changes = truncate_to_chunk_size(changes[: query.limit])
    has_more = len(page_changes) < len(changes)
    cursor = page_changes[-1].number if page_changes else query.cursor
    if checkpoint is not None and not has_more:
        # This passes the removed notes and the old events that were skipped.
        cursor = max(cursor, checkpoint.change_number)

    server_time = convert_to_milliseconds(scope.now)
    clock_reading = ClockReading(
        device_time=query.device_time or server_time, clock_offset_ms=query.clock_offset_ms
    )
    records_by_page_field = {
        page_field: [change.record for change in page_changes if change.page_field == page_field]
        for page_field in SOURCES_BY_PAGE_FIELD
    }
    return ChangePage(
        **records_by_page_field,
        cursor=cursor,
        has_more=has_more,
        server_time=server_time,
        clock_offset_ms=measure_device_clock(clock_reading, scope.now).offset_ms,
    )
