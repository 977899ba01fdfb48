"""Create lists, sessions, reminders and tag notes, with their uploads and change feed."""

from typing import Any

import sqlalchemy as sa
from alembic import op
from sqlalchemy.schema import CreateSequence, DropSequence, SchemaItem

revision = "0003"
down_revision = "0002"

CHANGE_NUMBERS = sa.Sequence("change_numbers")


def define_reference(name: str, table_name: str, **options: Any) -> sa.Column[Any]:
    foreign_key = sa.ForeignKey(f"{table_name}.id", ondelete="CASCADE")
    return sa.Column(name, sa.Uuid(), foreign_key, nullable=False, **options)


def create_synced_table(table_name: str, *schema_items: SchemaItem) -> None:
    op.create_table(
        table_name,
        define_reference("account_id", "accounts"),
        sa.Column("change_number", sa.BigInteger(), nullable=False),
        *schema_items,
    )
    op.create_index(None, table_name, ["account_id", "change_number"])


def create_tag_row_table(table_name: str, *schema_items: SchemaItem) -> None:
    op.create_table(
        table_name,
        define_reference("row_set_id", "row_sets", primary_key=True),
        sa.Column("row_index", sa.Integer(), primary_key=True),
        sa.Column("epc", sa.Text(collation="C"), nullable=False),
        sa.Column("name", sa.Text()),
        sa.Column("group", sa.Text()),
        sa.Column("location", sa.Text()),
        sa.UniqueConstraint("row_set_id", "epc"),
        *schema_items,
    )


def create_protocol_tables() -> None:
    create_synced_table(
        "tombstones",
        sa.Column("record_type", sa.Text()),
        sa.Column("record_id", sa.Uuid()),
        sa.PrimaryKeyConstraint("account_id", "record_type", "record_id"),
        sa.CheckConstraint(
            "record_type IN ('stockList', 'scanSession', 'reminder')", "record_type"
        ),
    )
    op.create_table(
        "change_receipts",
        define_reference("account_id", "accounts", primary_key=True),
        sa.Column("change_id", sa.Uuid(), primary_key=True),
        sa.Column("change_version", sa.Integer(), nullable=False),
    )
    op.create_table(
        "row_sets",
        sa.Column("id", sa.Uuid(), primary_key=True),
        define_reference("account_id", "accounts", index=True),
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.Column("table_name", sa.Text(), nullable=False),
        sa.Column("row_count", sa.Integer(), nullable=False),
        sa.Column("received_row_count", sa.Integer(), nullable=False),
        sa.Column("received_chunk_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), index=True),
        sa.CheckConstraint("received_row_count BETWEEN 0 AND row_count", "row_count"),
    )


def create_list_tables() -> None:
    create_synced_table(
        "stock_lists",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("source_type", sa.Text(), nullable=False),
        sa.Column("source_ref", sa.Text(), nullable=False),
        sa.Column("mapping", sa.JSON(), nullable=False),
        sa.Column("import_options", sa.JSON(), nullable=False),
        define_reference("snapshot_id", "row_sets", unique=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("row_count", sa.Integer(), nullable=False),
        sa.Column("skipped_row_count", sa.Integer(), nullable=False),
        sa.Column("last_refreshed_at", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.BigInteger(), nullable=False),
        sa.Column("source_read_at", sa.BigInteger(), nullable=False),
        sa.CheckConstraint("source_type IN ('file', 'sheet')", "source_type"),
        sa.CheckConstraint("row_count > 0", "row_count"),
    )
    create_tag_row_table(
        "stock_items",
        sa.Column("stock_code", sa.Text(), nullable=False),
        sa.Column("qty", sa.Integer(), nullable=False),
        sa.CheckConstraint("qty >= 0", "qty"),
    )
    create_synced_table(
        "reminders",
        sa.Column("id", sa.Uuid(), primary_key=True),
        define_reference("list_id", "stock_lists", index=True),
        sa.Column("filter_group", sa.Text()),
        sa.Column("filter_location", sa.Text()),
        sa.Column("repeat", sa.Text(), nullable=False),
        sa.Column("date", sa.Date()),
        sa.Column("weekdays", sa.ARRAY(sa.SmallInteger()), nullable=False),
        sa.Column("time", sa.Text(), nullable=False),
        sa.Column("enabled", sa.Boolean(), nullable=False),
        sa.Column("scheduled_at", sa.BigInteger(), nullable=False),
        sa.CheckConstraint("repeat IN ('once', 'daily', 'weekly')", "repeat"),
    )
    create_synced_table(
        "tag_notes",
        define_reference("list_id", "stock_lists", primary_key=True),
        sa.Column("epc", sa.Text(collation="C"), primary_key=True),
        sa.Column("reason", sa.Text()),
        sa.Column("text", sa.Text()),
        sa.Column("noted_at", sa.BigInteger()),
        sa.Column("changed_at", sa.BigInteger(), nullable=False),
        sa.CheckConstraint("reason IN ('sold', 'repair', 'loan', 'other', 'notStock')", "reason"),
        sa.CheckConstraint("(reason IS NULL) = (noted_at IS NULL)", "noted_at"),
    )


def create_session_tables() -> None:
    create_synced_table(
        "scan_sessions",
        define_reference("id", "row_sets", primary_key=True),
        sa.Column("list_id", sa.Uuid(), nullable=False, index=True),
        sa.Column("list_name", sa.Text(), nullable=False),
        sa.Column("list_version", sa.Integer(), nullable=False),
        sa.Column("snapshot_id", sa.Uuid(), nullable=False),
        sa.Column("skipped_row_count", sa.Integer(), nullable=False),
        sa.Column("filter_group", sa.Text()),
        sa.Column("filter_location", sa.Text()),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("started_at", sa.BigInteger(), nullable=False),
        sa.Column("finished_at", sa.BigInteger(), nullable=False),
        sa.Column("counts", sa.JSON(), nullable=False),
        sa.Column("source_sessions", sa.JSON(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("clock_offset_ms", sa.BigInteger(), nullable=False),
        sa.Column("clock_latest_time", sa.BigInteger(), nullable=False),
        sa.CheckConstraint("status = 'finished'", "status"),
    )
    create_tag_row_table(
        "session_results",
        sa.Column("stock_code", sa.Text()),
        sa.Column("qty", sa.Integer()),
        sa.Column("category", sa.Text(), nullable=False),
        sa.Column("read_count", sa.Integer(), nullable=False),
        sa.Column("last_rssi", sa.SmallInteger()),
        sa.Column("last_read_at", sa.BigInteger()),
        sa.Column("found_manually", sa.Boolean(), nullable=False),
        sa.Column("note_reason", sa.Text()),
        sa.Column("note_text", sa.Text()),
        sa.Column("noted_at", sa.BigInteger()),
        sa.CheckConstraint("category IN ('matched', 'missing', 'extra', 'unknown')", "category"),
        sa.CheckConstraint("(note_reason IS NULL) = (noted_at IS NULL)", "note"),
    )


def upgrade() -> None:
    op.execute(CreateSequence(CHANGE_NUMBERS))
    create_protocol_tables()
    create_list_tables()
    create_session_tables()


def downgrade() -> None:
    for table_name in (
        "session_results",
        "scan_sessions",
        "tag_notes",
        "reminders",
        "stock_items",
        "stock_lists",
        "row_sets",
        "change_receipts",
        "tombstones",
    ):
        op.drop_table(table_name)
    op.execute(DropSequence(CHANGE_NUMBERS))
