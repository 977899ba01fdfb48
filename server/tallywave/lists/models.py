from typing import Any
from uuid import UUID

from sqlalchemy import JSON, CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tallywave.sync.models import EditedRow, MillisecondsColumn, create_change_feed_index


class StockList(EditedRow):
    __tablename__ = "stock_lists"
    __table_args__ = (
        create_change_feed_index(),
        CheckConstraint("source_type IN ('file', 'sheet')", "source_type"),
        CheckConstraint("row_count > 0", "row_count"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    name: Mapped[str]
    source_type: Mapped[str]
    source_ref: Mapped[str]
    mapping: Mapped[dict[str, str | None]] = mapped_column(JSON)
    import_options: Mapped[dict[str, Any]] = mapped_column(JSON)
    amount_units: Mapped[dict[str, str]] = mapped_column(JSON)
    snapshot_id: Mapped[UUID] = mapped_column(
        ForeignKey("row_sets.id", ondelete="CASCADE"), unique=True
    )
    version: Mapped[int]
    row_count: Mapped[int]
    product_totals: Mapped[dict[str, int] | None] = mapped_column(JSON(none_as_null=True))
    skipped_row_count: Mapped[int]
    skipped_rows: Mapped[list[dict[str, Any]]] = mapped_column(JSON)
    last_refreshed_at: Mapped[MillisecondsColumn]
    created_at: Mapped[MillisecondsColumn]
