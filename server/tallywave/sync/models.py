from typing import Annotated, Any
from uuid import UUID

from sqlalchemy import JSON, BigInteger, CheckConstraint, ForeignKey, Index, Sequence, Text
from sqlalchemy.orm import Mapped, mapped_column

from tallywave.database import Base
from tallywave.sync.schemas import RecordType

# Numbers are drawn only under the account's lock, so within an account they follow commit order.
CHANGE_NUMBERS = Sequence("change_numbers", metadata=Base.metadata)

AccountIdColumn = Annotated[UUID, mapped_column(ForeignKey("accounts.id", ondelete="CASCADE"))]
MillisecondsColumn = Annotated[int, mapped_column(BigInteger)]
# The "C" collation compares bytes, which is the fastest order for an index.
EpcColumn = Annotated[str, mapped_column(Text(collation="C"))]


class SyncedRow(Base):
    """A row that the change feed delivers again whenever its `change_number` is renewed."""

    __abstract__ = True

    account_id: Mapped[AccountIdColumn]
    change_number: Mapped[int] = mapped_column(BigInteger)

    def set_fields(self, fields: dict[str, Any]) -> None:
        for name, value in fields.items():
            setattr(self, name, value)


class EditedRow(SyncedRow):
    """A record whose parts are merged separately."""

    __abstract__ = True

    # The server time of each part's last edit. A part that is absent has time 0.
    edit_times: Mapped[dict[str, int]] = mapped_column(JSON)

    def select_later_edits(self, edit_times: dict[str, int]) -> dict[str, int]:
        return {
            part: time for part, time in edit_times.items() if time >= self.edit_times.get(part, 0)
        }


class FilterColumns:
    filter_group: Mapped[str | None]
    filter_location: Mapped[str | None]

    @property
    def filter(self) -> dict[str, str | None]:
        return {"group": self.filter_group, "location": self.filter_location}

    @filter.setter
    def filter(self, value: dict[str, str | None]) -> None:
        self.filter_group = value["group"]
        self.filter_location = value["location"]


def create_change_feed_index() -> Index:
    return Index(None, "account_id", "change_number")


class Tombstone(SyncedRow):
    __tablename__ = "tombstones"
    __table_args__ = (
        create_change_feed_index(),
        CheckConstraint("record_type IN ('stockList', 'scanSession', 'reminder')", "record_type"),
    )

    account_id: Mapped[AccountIdColumn] = mapped_column(primary_key=True)
    record_type: Mapped[RecordType] = mapped_column(Text, primary_key=True)
    record_id: Mapped[UUID] = mapped_column(primary_key=True)


class Checkpoint(SyncedRow):
    """Identifies the account's history up to one write. A restore loses the later ones."""

    __tablename__ = "checkpoints"
    __table_args__ = (create_change_feed_index(),)

    id: Mapped[UUID] = mapped_column(primary_key=True)


class ChangeReceipt(Base):
    """The highest version of a phone's change that the server has processed."""

    __tablename__ = "change_receipts"

    account_id: Mapped[AccountIdColumn] = mapped_column(primary_key=True)
    change_id: Mapped[UUID] = mapped_column(primary_key=True)
    change_version: Mapped[int]
