from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tallywave.sync.models import (
    EpcColumn,
    MillisecondsColumn,
    SyncedRow,
    create_change_feed_index,
)


class TagNote(SyncedRow):
    """A row without a reason is the tombstone of a note. Times are in server time."""

    __tablename__ = "tag_notes"
    __table_args__ = (
        create_change_feed_index(),
        CheckConstraint("reason IN ('sold', 'repair', 'loan', 'other', 'notStock')", "reason"),
        CheckConstraint("(reason IS NULL) = (noted_at IS NULL)", "noted_at"),
    )

    list_id: Mapped[UUID] = mapped_column(
        ForeignKey("stock_lists.id", ondelete="CASCADE"), primary_key=True
    )
    epc: Mapped[EpcColumn] = mapped_column(primary_key=True)
    reason: Mapped[str | None]
    text: Mapped[str | None]
    noted_at: Mapped[MillisecondsColumn | None]
    changed_at: Mapped[MillisecondsColumn]
