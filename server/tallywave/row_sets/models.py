from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column

from tallywave.database import Base
from tallywave.sync.models import AccountIdColumn

RowType = Literal["item", "result"]


class RowSet(Base):
    """The items of one snapshot, or the results of one scan session."""

    __tablename__ = "row_sets"
    __table_args__ = (CheckConstraint("received_row_count BETWEEN 0 AND row_count", "row_count"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    account_id: Mapped[AccountIdColumn] = mapped_column(index=True)
    # The list or session, which does not exist before its first upload is complete.
    record_id: Mapped[UUID]
    row_type: Mapped[RowType] = mapped_column(Text)
    row_count: Mapped[int]
    received_row_count: Mapped[int] = mapped_column(default=0)
    # The size of its chunks.
    byte_count: Mapped[int] = mapped_column(BigInteger, default=0)
    # None once a record uses the rows.
    expires_at: Mapped[datetime | None] = mapped_column(index=True)


class RowChunk(Base):
    """Consecutive rows of a row set. `data` is the zlib-compressed JSON of their columns."""

    __tablename__ = "row_chunks"

    row_set_id: Mapped[UUID] = mapped_column(
        ForeignKey("row_sets.id", ondelete="CASCADE"), primary_key=True
    )
    row_offset: Mapped[int] = mapped_column(primary_key=True)
    row_count: Mapped[int]
    data: Mapped[bytes] = mapped_column(deferred=True)
