"""Keep the locations that a session left out."""

import sqlalchemy as sa
from alembic import op

revision = "0016"
down_revision = "0015"


def upgrade() -> None:
    column = sa.Column("uncounted_locations", sa.JSON(), nullable=False, server_default="[]")
    op.add_column("scan_sessions", column)
    op.alter_column("scan_sessions", "uncounted_locations", server_default=None)


def downgrade() -> None:
    op.drop_column("scan_sessions", "uncounted_locations")
