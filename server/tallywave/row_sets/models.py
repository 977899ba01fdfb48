from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tallywave.database import Base
from tallywave.sync.models import AccountIdColumn, EpcColumn


class RowSet(Base):
    """The items of one snapshot or the results of one scan session, under that one's ID."""

    __tablename__ = "row_sets"
    __table_args__ = (CheckConstraint("received_row_count BETWEEN 0 AND row_count", "row_count"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    account_id: Mapped[AccountIdColumn] = mapped_column(index=True)
    # The list or session, which does not exist before its first upload is complete.
    record_id: Mapped[UUID]
    table_name: Mapped[str]
    row_count: Mapped[int]
    received_row_count: Mapped[int] = mapped_column(default=0)
    received_chunk_count: Mapped[int] = mapped_column(default=0)
    # None once a record uses the rows.
    expires_at: Mapped[datetime | None] = mapped_column(index=True)


class TagRow(Base):
    __abstract__ = True

    row_set_id: Mapped[UUID] = mapped_column(
        ForeignKey("row_sets.id", ondelete="CASCADE"), primary_key=True
    )
    row_index: Mapped[int] = mapped_column(primary_key=True)
    epc: Mapped[EpcColumn]
    name: Mapped[str | None]
    group: Mapped[str | None]
    location: Mapped[str | None]
