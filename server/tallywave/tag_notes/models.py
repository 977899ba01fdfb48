from typing import Any
from uuid import UUID

from sqlalchemy import JSON, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tallywave.sync.models import (
    EpcColumn,
    MillisecondsColumn,
    SyncedRow,
    create_change_feed_index,
)


class TagNote(SyncedRow):
    """A row without a note is a tombstone. Times are in server time."""

    __tablename__ = "tag_notes"
    __table_args__ = (create_change_feed_index(),)

    list_id: Mapped[UUID] = mapped_column(
        ForeignKey("stock_lists.id", ondelete="CASCADE"), primary_key=True
    )
    epc: Mapped[EpcColumn] = mapped_column(primary_key=True)
    note: Mapped[dict[str, Any] | None] = mapped_column(JSON(none_as_null=True))
    changed_at: Mapped[MillisecondsColumn]
