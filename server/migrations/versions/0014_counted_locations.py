"""Keep the locations that a session counted."""

import sqlalchemy as sa
from alembic import op

revision = "0014"
down_revision = "0013"


def upgrade() -> None:
    column = sa.Column("counted_locations", sa.JSON(), nullable=False, server_default="[]")
    op.add_column("scan_sessions", column)
    op.alter_column("scan_sessions", "counted_locations", server_default=None)


def downgrade() -> None:
    op.drop_column("scan_sessions", "counted_locations")
