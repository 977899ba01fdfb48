"""Record which change last imported or refreshed each list."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.add_column("stock_lists", sa.Column("refresh_change_id", sa.Uuid()))


def downgrade() -> None:
    op.drop_column("stock_lists", "refresh_change_id")
