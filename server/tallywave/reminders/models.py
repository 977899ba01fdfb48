import datetime
from uuid import UUID

from sqlalchemy import ARRAY, CheckConstraint, ForeignKey, SmallInteger
from sqlalchemy.orm import Mapped, mapped_column

from tallywave.sync.models import (
    EditedRow,
    FilterColumns,
    MillisecondsColumn,
    create_change_feed_index,
)


class Reminder(FilterColumns, EditedRow):
    __tablename__ = "reminders"
    __table_args__ = (
        create_change_feed_index(),
        CheckConstraint("repeat IN ('once', 'daily', 'weekly')", "repeat"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    list_id: Mapped[UUID] = mapped_column(
        ForeignKey("stock_lists.id", ondelete="CASCADE"), index=True
    )
    repeat: Mapped[str]
    date: Mapped[datetime.date | None]
    weekdays: Mapped[list[int]] = mapped_column(ARRAY(SmallInteger))
    time: Mapped[str]
    enabled: Mapped[bool]
    scheduled_at: Mapped[MillisecondsColumn]
