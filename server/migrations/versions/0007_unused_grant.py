"""Keep the unused part of a pending payment's grant, and the time of its last report."""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.add_column("pending_grants", sa.Column("unused_duration", sa.Interval()))
    op.add_column("pending_grants", sa.Column("reported_at", sa.DateTime(timezone=True)))
    op.execute("UPDATE pending_grants SET reported_at = access_until - interval '72 hours'")
    op.alter_column("pending_grants", "reported_at", nullable=False)


def downgrade() -> None:
    op.drop_column("pending_grants", "reported_at")
    op.drop_column("pending_grants", "unused_duration")
