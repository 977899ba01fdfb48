from dataclasses import replace
from typing import Any
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.dialects.postgresql import insert

from tallywave.lists.models import StockList
from tallywave.sync.device_clock import measure_device_clock
from tallywave.sync.models import CHANGE_NUMBERS
from tallywave.sync.quota import require_free_space
from tallywave.sync.scope import AccountScope
from tallywave.tag_notes.models import TagNote
from tallywave.tag_notes.schemas import NoteSaveBody


def convert_rows(scope: AccountScope, body: NoteSaveBody) -> list[dict[str, Any]]:
    """Return the rows of `body` in server time."""
    clock = measure_device_clock(body, scope.now)
    if body.changed_at is None:
        clock = replace(clock, offset_ms=0)

    def convert_row(row: dict[str, Any]) -> dict[str, Any]:
        note = row.get("note")
        changed_at = row.get("changed_at") if body.changed_at is None else body.changed_at
        return {
            "epc": row["epc"],
            "note": note and note | {"notedAt": clock.convert_time(note["notedAt"])},
            "changed_at": clock.convert_time(changed_at or 0),
        }

    return [convert_row(row) for row in body.columns.list_rows()]


def merge_notes(scope: AccountScope, list_id: UUID, body: NoteSaveBody) -> None:
    statement = insert(TagNote).values(
        account_id=scope.account_id, list_id=list_id, change_number=CHANGE_NUMBERS.next_value()
    )
    new_row = statement.excluded
    is_later = TagNote.changed_at <= new_row.changed_at
    if body.changed_at is None:
        is_later &= (TagNote.changed_at < new_row.changed_at) | new_row.note.is_(None)
    scope.database.connection().execute(
        statement.on_conflict_do_update(
            index_elements=[TagNote.list_id, TagNote.epc],
            set_={"note": new_row.note, "changed_at": new_row.changed_at},
            where=is_later,
        ),
        convert_rows(scope, body),
    )


def publish_notes(scope: AccountScope, list_id: UUID, epcs: list[str]) -> None:
    scope.database.execute(
        update(TagNote)
        .filter_by(account_id=scope.account_id, list_id=list_id)
        .where(TagNote.epc.in_(epcs))
        .values(change_number=CHANGE_NUMBERS.next_value())
        .execution_options(synchronize_session=False)
    )


def save_notes(scope: AccountScope, list_id: UUID, body: NoteSaveBody) -> None:
    if scope.republish_deletion("stockList", list_id):
        return
    scope.get_record(StockList, list_id)
    if scope.claim_change(body):
        require_free_space(scope)
        merge_notes(scope, list_id, body)
    publish_notes(scope, list_id, body.columns.epc)
