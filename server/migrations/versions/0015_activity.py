"""Add the activity log."""

import sqlalchemy as sa
from alembic import op

revision = "0015"
down_revision = "0014"


def upgrade() -> None:
    op.create_table(
        "activity_events",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "account_id",
            sa.Uuid(),
            sa.ForeignKey("accounts.id", ondelete="CASCADE"),
            nullable=False,
        ),
        sa.Column("change_number", sa.BigInteger(), nullable=False),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("occurred_at", sa.BigInteger(), nullable=False),
        sa.Column("logged_at", sa.BigInteger(), nullable=False),
        sa.Column("operator_name", sa.Text()),
        sa.Column("list_id", sa.Uuid(), nullable=False),
        sa.Column("list_name", sa.Text(), nullable=False),
        sa.Column("tag_encoding", sa.Text(), nullable=False),
        sa.Column("amount_units", sa.JSON(), nullable=False),
        sa.Column("session", sa.JSON()),
        sa.Column("list_change", sa.JSON()),
        sa.Column("note", sa.JSON()),
        sa.Column("was_read", sa.Boolean()),
        sa.Column("unexplained_count", sa.BigInteger(), nullable=False),
        sa.Column("total", sa.JSON(), nullable=False),
        sa.Column("item_code", sa.Text()),
        sa.Column("items", sa.JSON(), nullable=False),
        sa.Column("byte_count", sa.Integer(), nullable=False),
    )
    op.create_index(None, "activity_events", ["account_id", "change_number"])
    op.create_index(None, "activity_events", ["account_id", "logged_at", "id"])
    op.create_index(
        None,
        "activity_events",
        ["account_id", "list_id"],
        postgresql_where=sa.text("unexplained_count > 0"),
    )


def downgrade() -> None:
    op.drop_table("activity_events")
