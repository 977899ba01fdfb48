"""Create store purchases and pending grants."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "store_purchases",
        sa.Column("store", sa.String(32), primary_key=True),
        sa.Column("external_id", sa.Text(), primary_key=True),
        sa.Column("account_id", sa.Uuid(), nullable=False, index=True),
        sa.Column("state", sa.String(32), nullable=False),
        sa.Column("plan_id", sa.String(32), nullable=False),
        sa.Column("next_plan_id", sa.String(32)),
        sa.Column("period_end", sa.DateTime(timezone=True)),
        sa.Column("is_renewing", sa.Boolean(), nullable=False),
        sa.Column("is_sandbox", sa.Boolean(), nullable=False),
        sa.Column("verified_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("next_verification_at", sa.DateTime(timezone=True), index=True),
        sa.CheckConstraint("store IN ('google', 'apple')", name="store"),
        sa.CheckConstraint(
            "state IN ('pending', 'active', 'grace_period', 'suspended', 'ended', 'replaced')",
            name="state",
        ),
        sa.CheckConstraint("plan_id IN ('monthly', 'yearly')", name="plan_id"),
        sa.CheckConstraint("next_plan_id IN ('monthly', 'yearly')", name="next_plan_id"),
        sa.ForeignKeyConstraint(["account_id"], ["accounts.id"], ondelete="CASCADE"),
    )
    op.create_table(
        "pending_grants",
        sa.Column("account_id", sa.Uuid(), primary_key=True),
        sa.Column("store", sa.String(32), nullable=False),
        sa.Column("plan_id", sa.String(32), nullable=False),
        sa.Column("access_until", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("store IN ('google', 'apple')", name="store"),
        sa.CheckConstraint("plan_id IN ('monthly', 'yearly')", name="plan_id"),
        sa.ForeignKeyConstraint(["account_id"], ["accounts.id"], ondelete="CASCADE"),
    )


def downgrade() -> None:
    op.drop_table("pending_grants")
    op.drop_table("store_purchases")
