"""Keep the units of a list's values and weights."""

import sqlalchemy as sa
from alembic import op

revision = "0011"
down_revision = "0010"


def upgrade() -> None:
    column = sa.Column("amount_units", sa.JSON(), nullable=False, server_default="{}")
    op.add_column("stock_lists", column)
    op.alter_column("stock_lists", "amount_units", server_default=None)


def downgrade() -> None:
    op.drop_column("stock_lists", "amount_units")
