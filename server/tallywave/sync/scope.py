from dataclasses import dataclass
from datetime import datetime
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from tallywave.settings import Settings
from tallywave.sync.device_clock import measure_device_clock
from tallywave.sync.errors import RecordNotFoundError
from tallywave.sync.models import CHANGE_NUMBERS, ChangeReceipt, Checkpoint, SyncedRow, Tombstone
from tallywave.sync.schemas import ChangeBody, EditBody, RecordType

RowT = TypeVar("RowT", bound=SyncedRow)


@dataclass(frozen=True)
class AccountScope:
    """A transaction's access to the synced rows of one account."""

    database: Session
    account_id: UUID
    now: datetime
    settings: Settings

    def select_rows(self, model: type[RowT]) -> Select[RowT]:
        return (
            select(model).where(model.account_id == self.account_id).order_by(model.change_number)
        )

    def list_records(self, model: type[RowT]) -> list[RowT]:
        return list(self.database.scalars(self.select_rows(model)))

    def find_record(self, model: type[RowT], record_id: UUID) -> RowT | None:
        """Return None if `record_id` is unused, and raise if another account uses it."""
        record = self.database.get(model, record_id)
        if record is not None and record.account_id != self.account_id:
            raise RecordNotFoundError
        return record

    def get_record(self, model: type[RowT], record_id: UUID) -> RowT:
        record = self.find_record(model, record_id)
        if record is None:
            raise RecordNotFoundError
        return record

    def publish_row(self, row: SyncedRow) -> None:
        """Store `row` at the end of the change feed.

        A write that changes nothing publishes its record too, because the phone has ignored the
        server's copy while that write was waiting.
        """
        row.account_id = self.account_id
        row.change_number = CHANGE_NUMBERS.next_value()
        self.database.add(row)
        self.database.flush()

    def publish_deletion(self, record_type: RecordType, record_id: UUID) -> None:
        if not self.republish_deletion(record_type, record_id):
            self.publish_row(Tombstone(record_type=record_type, record_id=record_id))

    def republish_deletion(self, record_type: RecordType, record_id: UUID) -> bool:
        """Publish the record's tombstone again, and return whether it has one."""
        tombstone = self.database.get(Tombstone, (self.account_id, record_type, record_id))
        if tombstone is not None:
            self.publish_row(tombstone)
        return tombstone is not None

    def find_latest_checkpoint(self) -> Checkpoint | None:
        query = self.select_rows(Checkpoint).order_by(None)
        return self.database.scalar(query.order_by(Checkpoint.change_number.desc()).limit(1))

    def convert_edit_times(self, body: EditBody[Any]) -> dict[str, int]:
        device_clock = measure_device_clock(body, self.now)
        return {part: device_clock.convert_time(time) for part, time in body.edit_times.items()}

    def has_receipt(self, change: ChangeBody) -> bool:
        receipt = self.database.get(ChangeReceipt, (self.account_id, change.change_id))
        return receipt is not None and receipt.change_version >= change.change_version

    def claim_change(self, change: ChangeBody) -> bool:
        """Store a receipt for `change`, and return whether it had none."""
        if self.has_receipt(change):
            return False
        self.database.merge(
            ChangeReceipt(
                account_id=self.account_id,
                change_id=change.change_id,
                change_version=change.change_version,
            )
        )
        return True
