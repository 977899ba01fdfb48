from collections import defaultdict
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, update
from sqlalchemy.dialects.postgresql import insert

from tallywave.lists.models import StockList
from tallywave.sync.device_clock import DeviceClock, measure_device_clock
from tallywave.sync.models import CHANGE_NUMBERS
from tallywave.sync.quota import require_free_space
from tallywave.sync.scope import AccountScope
from tallywave.tag_notes.models import TagNote
from tallywave.tag_notes.schemas import Note, NoteSaveBody

NO_NOTE = {"reason": None, "text": None, "noted_at": None}


def publish_notes(
    scope: AccountScope, list_id: UUID, condition: ColumnElement[bool], **values: None
) -> None:
    scope.database.execute(
        update(TagNote)
        .where(TagNote.account_id == scope.account_id, TagNote.list_id == list_id, condition)
        .values(change_number=CHANGE_NUMBERS.next_value(), **values)
        .execution_options(synchronize_session=False)
    )


def convert_note(note: Note | None, device_clock: DeviceClock) -> dict[str, Any]:
    if note is None:
        return NO_NOTE
    noted_at = device_clock.convert_time(note["notedAt"])
    return {"reason": note["reason"], "text": note["text"], "noted_at": noted_at}


def upsert_notes(scope: AccountScope, list_id: UUID, body: NoteSaveBody, changed_at: int) -> None:
    device_clock = measure_device_clock(body.device_time, scope.now)
    statement = insert(TagNote).values(
        account_id=scope.account_id,
        list_id=list_id,
        changed_at=device_clock.convert_time(changed_at),
        change_number=CHANGE_NUMBERS.next_value(),
    )
    scope.database.connection().execute(
        statement.on_conflict_do_update(
            index_elements=[TagNote.list_id, TagNote.epc],
            set_={name: statement.excluded[name] for name in (*NO_NOTE, "changed_at")},
            where=TagNote.changed_at <= statement.excluded.changed_at,
        ),
        [
            {"epc": row["epc"], **convert_note(row.get("note"), device_clock)}
            for row in body.columns.list_rows()
        ],
    )


def remove_ended_notes(scope: AccountScope, list_id: UUID, body: NoteSaveBody) -> None:
    epcs_by_time = defaultdict(list)
    for row in body.columns.list_rows():
        if row.get("note"):
            epcs_by_time[row["note"]["notedAt"]].append(row["epc"])
    for noted_at, epcs in epcs_by_time.items():
        is_current = TagNote.epc.in_(epcs) & (TagNote.noted_at == noted_at)
        publish_notes(scope, list_id, is_current, **NO_NOTE)


def save_notes(scope: AccountScope, list_id: UUID, body: NoteSaveBody) -> None:
    if scope.republish_deletion("stockList", list_id):
        return
    scope.get_record(StockList, list_id)
    if scope.claim_change(body):
        require_free_space(scope)
        if body.changed_at is None:
            remove_ended_notes(scope, list_id, body)
        else:
            upsert_notes(scope, list_id, body, body.changed_at)
    publish_notes(scope, list_id, TagNote.epc.in_(body.columns.epc))
