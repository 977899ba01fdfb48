"""Add checkpoints and edit times, and store a tag note as one value."""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"

# A reminder's time is that of a phone, whose clock can be ahead.
REMINDER_TIME = "least(scheduled_at, (extract(epoch FROM now()) * 1000)::bigint)"
EDIT_TIMES_BY_TABLE_NAME = {
    "stock_lists": dict.fromkeys(("items", "source"), "source_read_at"),
    "reminders": dict.fromkeys(("list", "repeat", "time", "enabled", "scheduledAt"), REMINDER_TIME),
}


def create_checkpoints() -> None:
    op.create_table(
        "checkpoints",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "account_id",
            sa.Uuid(),
            sa.ForeignKey("accounts.id", ondelete="CASCADE"),
            nullable=False,
        ),
        sa.Column("change_number", sa.BigInteger(), nullable=False),
    )
    op.create_index(None, "checkpoints", ["account_id", "change_number"])
    op.execute("""
        INSERT INTO checkpoints
        SELECT gen_random_uuid(), id, nextval('change_numbers') FROM accounts
    """)


def upgrade() -> None:
    create_checkpoints()

    for table_name, times_by_part in EDIT_TIMES_BY_TABLE_NAME.items():
        arguments = ", ".join(f"'{part}', {time}" for part, time in times_by_part.items())
        op.add_column(table_name, sa.Column("edit_times", sa.JSON()))
        op.execute(f"UPDATE {table_name} SET edit_times = json_build_object({arguments})")
        op.alter_column(table_name, "edit_times", nullable=False)
    op.drop_column("stock_lists", "source_read_at")
    op.drop_column("stock_lists", "refresh_change_id")

    op.add_column("tag_notes", sa.Column("note", sa.JSON()))
    op.execute("""
        UPDATE tag_notes
        SET note = json_build_object('reason', reason, 'text', text, 'notedAt', noted_at)
        WHERE reason IS NOT NULL
    """)
    for column_name in ("reason", "text", "noted_at"):
        op.drop_column("tag_notes", column_name)


def downgrade() -> None:
    op.add_column("tag_notes", sa.Column("reason", sa.Text()))
    op.add_column("tag_notes", sa.Column("text", sa.Text()))
    op.add_column("tag_notes", sa.Column("noted_at", sa.BigInteger()))
    op.execute("""
        UPDATE tag_notes
        SET reason = note->>'reason', text = note->>'text', noted_at = (note->>'notedAt')::bigint
    """)
    op.drop_column("tag_notes", "note")

    op.add_column("stock_lists", sa.Column("refresh_change_id", sa.Uuid()))
    op.add_column("stock_lists", sa.Column("source_read_at", sa.BigInteger()))
    op.execute("UPDATE stock_lists SET source_read_at = (edit_times->>'source')::bigint")
    for table_name in EDIT_TIMES_BY_TABLE_NAME:
        op.drop_column(table_name, "edit_times")
    op.drop_table("checkpoints")
