"""Keep the first rows that a list's import left out."""

import sqlalchemy as sa
from alembic import op

revision = "0010"
down_revision = "0009"


def upgrade() -> None:
    column = sa.Column("skipped_rows", sa.JSON(), nullable=False, server_default="[]")
    op.add_column("stock_lists", column)
    op.alter_column("stock_lists", "skipped_rows", server_default=None)


def downgrade() -> None:
    op.drop_column("stock_lists", "skipped_rows")
