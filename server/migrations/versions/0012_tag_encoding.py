"""Keep what the tag column of a session's list held, and the totals of a barcode list."""

import sqlalchemy as sa
from alembic import op

revision = "0012"
down_revision = "0011"


def upgrade() -> None:
    column = sa.Column("tag_encoding", sa.Text(), nullable=False, server_default="hex")
    op.add_column("scan_sessions", column)
    op.alter_column("scan_sessions", "tag_encoding", server_default=None)
    op.add_column("stock_lists", sa.Column("product_totals", sa.JSON()))


def downgrade() -> None:
    op.drop_column("stock_lists", "product_totals")
    op.drop_column("scan_sessions", "tag_encoding")
