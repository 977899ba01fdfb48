"""A note ends at a later read of its tag, whether the note or the read arrives first."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Text, and_, any_, literal, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import InstrumentedAttribute

from tallywave.lists.models import StockList
from tallywave.scan_sessions.models import ScanSession, SessionResult
from tallywave.sync.device_clock import DeviceClock, measure_device_clock
from tallywave.sync.models import CHANGE_NUMBERS
from tallywave.sync.scope import AccountScope
from tallywave.tag_notes.models import TagNote
from tallywave.tag_notes.schemas import NoteSaveBody

# A read does not contradict "not stock". The comparison also excludes tombstones.
CAN_EXPIRE = TagNote.reason != "notStock"


def match_epcs(column: InstrumentedAttribute[str], epcs: Iterable[str]) -> ColumnElement[bool]:
    """Bind `epcs` as one array, because a statement takes at most 65,535 parameters."""
    return column == any_(literal(list(epcs), ARRAY(Text)))


def match_notes(list_id: UUID, epcs: Iterable[str]) -> ColumnElement[bool]:
    return and_(TagNote.list_id == list_id, match_epcs(TagNote.epc, epcs))


def publish_notes(scope: AccountScope, condition: ColumnElement[bool], **values: None) -> None:
    scope.database.execute(
        update(TagNote)
        .where(TagNote.account_id == scope.account_id, condition)
        .values(change_number=CHANGE_NUMBERS.next_value(), **values)
        .execution_options(synchronize_session=False)
    )


def read_note_times(scope: AccountScope, condition: ColumnElement[bool]) -> dict[str, int]:
    """Return `noted_at` by EPC for the notes that match `condition` and that a read can end."""
    notes = scope.database.execute(
        select(TagNote.epc, TagNote.noted_at).where(
            TagNote.account_id == scope.account_id, CAN_EXPIRE, condition
        )
    )
    return {note.epc: note.noted_at for note in notes}


def expire_notes(
    scope: AccountScope, scan_session: ScanSession, note_times: dict[str, int]
) -> None:
    device_clock = DeviceClock(scan_session.clock_offset_ms, scan_session.clock_latest_time)
    reads = scope.database.execute(
        select(SessionResult.epc, SessionResult.last_read_at).where(
            SessionResult.row_set_id == scan_session.id,
            SessionResult.last_read_at.is_not(None),
            match_epcs(SessionResult.epc, note_times),
        )
    )
    expired_epcs = [
        read.epc
        for read in reads
        if device_clock.convert_time(read.last_read_at) > note_times[read.epc]
    ]
    expired_notes = match_notes(scan_session.list_id, expired_epcs)
    publish_notes(scope, expired_notes, reason=None, text=None, noted_at=None)


def expire_notes_read_in_session(scope: AccountScope, scan_session: ScanSession) -> None:
    note_times = read_note_times(scope, TagNote.list_id == scan_session.list_id)
    if note_times:
        expire_notes(scope, scan_session, note_times)


def expire_notes_read_before_arrival(scope: AccountScope, list_id: UUID, epcs: list[str]) -> None:
    note_times = read_note_times(scope, match_notes(list_id, epcs))
    if not note_times:
        return
    later_sessions = scope.select_rows(ScanSession).where(
        ScanSession.list_id == list_id, ScanSession.clock_latest_time > min(note_times.values())
    )
    for scan_session in scope.database.scalars(later_sessions).all():
        expire_notes(scope, scan_session, note_times)


def upsert_notes(scope: AccountScope, list_id: UUID, body: NoteSaveBody, changed_at: int) -> None:
    device_clock = measure_device_clock(body.device_time, scope.now)
    statement = insert(TagNote).values(
        account_id=scope.account_id,
        list_id=list_id,
        changed_at=device_clock.convert_time(changed_at),
        change_number=CHANGE_NUMBERS.next_value(),
    )
    updated_columns = ("reason", "text", "noted_at", "changed_at")
    scope.database.connection().execute(
        statement.on_conflict_do_update(
            index_elements=[TagNote.list_id, TagNote.epc],
            set_={name: statement.excluded[name] for name in updated_columns},
            where=TagNote.changed_at <= statement.excluded.changed_at,
        ),
        [
            {
                "epc": epc,
                "reason": reason,
                "text": text,
                "noted_at": None if noted_at is None else device_clock.convert_time(noted_at),
            }
            for epc, reason, text, noted_at in body.rows
        ],
    )


def save_notes(scope: AccountScope, list_id: UUID, body: NoteSaveBody) -> None:
    if scope.republish_deletion("stockList", list_id):
        return
    scope.get_record(StockList, list_id)
    epcs = [row[0] for row in body.rows]
    if body.changed_at is not None and scope.claim_change(body):
        upsert_notes(scope, list_id, body, body.changed_at)
        expire_notes_read_before_arrival(scope, list_id, epcs)
    publish_notes(scope, match_notes(list_id, epcs))
