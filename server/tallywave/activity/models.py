from typing import Annotated, Any
from uuid import UUID

from sqlalchemy import JSON, BigInteger, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from tallywave.sync.models import MillisecondsColumn, SyncedRow, create_change_feed_index

OptionalJsonColumn = Annotated[dict[str, Any] | None, mapped_column(JSON(none_as_null=True))]


class ActivityEvent(SyncedRow):
    """A row is never updated. It outlives its list, so `list_id` is not a foreign key."""

    __tablename__ = "activity_events"
    __table_args__ = (
        create_change_feed_index(),
        Index(None, "account_id", "logged_at", "id"),
        Index(None, "account_id", "list_id", postgresql_where=text("unexplained_count > 0")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    type: Mapped[str]
    occurred_at: Mapped[MillisecondsColumn]
    logged_at: Mapped[MillisecondsColumn]
    operator_name: Mapped[str | None]
    list_id: Mapped[UUID]
    list_name: Mapped[str]
    tag_encoding: Mapped[str]
    amount_units: Mapped[dict[str, str]] = mapped_column(JSON)
    session: Mapped[OptionalJsonColumn]
    list_change: Mapped[OptionalJsonColumn]
    note: Mapped[OptionalJsonColumn]
    was_read: Mapped[bool | None]
    unexplained_count: Mapped[int] = mapped_column(BigInteger)
    total: Mapped[dict[str, Any]] = mapped_column(JSON)
    item_code: Mapped[str | None]
    items: Mapped[list[dict[str, Any]]] = mapped_column(JSON)
    byte_count: Mapped[int]
