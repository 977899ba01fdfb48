"""Keep who counted a session, the summary of its results, and the units of its amounts."""

import sqlalchemy as sa
from alembic import op

revision = "0013"
down_revision = "0012"


def upgrade() -> None:
    column = sa.Column("amount_units", sa.JSON(), nullable=False, server_default="{}")
    op.add_column("scan_sessions", column)
    op.alter_column("scan_sessions", "amount_units", server_default=None)
    op.add_column("scan_sessions", sa.Column("counted_by", sa.Text()))
    op.add_column("scan_sessions", sa.Column("summary", sa.JSON()))


def downgrade() -> None:
    op.drop_column("scan_sessions", "summary")
    op.drop_column("scan_sessions", "counted_by")
    op.drop_column("scan_sessions", "amount_units")
