"""Create the table of compressed chunks. The next revision moves the rows into it."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"

ROW_TYPES_BY_TABLE_NAME = {"stock_items": "item", "session_results": "result"}


def reference_row_sets(column_name: str) -> None:
    op.create_foreign_key(
        None, "scan_sessions", "row_sets", [column_name], ["id"], ondelete="CASCADE"
    )


def upgrade() -> None:
    op.alter_column("row_sets", "table_name", new_column_name="row_type")
    # A phone starts an unfinished upload again.
    op.execute("DELETE FROM row_sets WHERE expires_at IS NOT NULL")
    for table_name, row_type in ROW_TYPES_BY_TABLE_NAME.items():
        op.execute(f"UPDATE row_sets SET row_type = '{row_type}' WHERE row_type = '{table_name}'")
    op.drop_column("row_sets", "received_chunk_count")
    op.add_column(
        "row_sets", sa.Column("byte_count", sa.BigInteger(), nullable=False, server_default="0")
    )
    op.alter_column("row_sets", "byte_count", server_default=None)

    op.create_table(
        "row_chunks",
        sa.Column(
            "row_set_id",
            sa.Uuid(),
            sa.ForeignKey("row_sets.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("row_offset", sa.Integer(), primary_key=True),
        sa.Column("row_count", sa.Integer(), nullable=False),
        sa.Column("data", sa.LargeBinary(), nullable=False),
    )
    # A worker of the previous release must not change a row that has been converted.
    for table_name in ROW_TYPES_BY_TABLE_NAME:
        op.rename_table(table_name, f"unconverted_{table_name}")

    op.drop_constraint(op.f("fk_scan_sessions_id"), "scan_sessions")
    op.add_column("scan_sessions", sa.Column("row_set_id", sa.Uuid(), unique=True))
    op.add_column("scan_sessions", sa.Column("row_count", sa.Integer()))
    op.execute(
        "UPDATE scan_sessions SET row_set_id = row_sets.id, row_count = row_sets.row_count "
        "FROM row_sets WHERE row_sets.id = scan_sessions.id"
    )
    op.alter_column("scan_sessions", "row_set_id", nullable=False)
    op.alter_column("scan_sessions", "row_count", nullable=False)
    reference_row_sets("row_set_id")


def downgrade() -> None:
    op.drop_column("scan_sessions", "row_count")
    op.drop_column("scan_sessions", "row_set_id")
    reference_row_sets("id")
    op.drop_table("row_chunks")
    for table_name, row_type in ROW_TYPES_BY_TABLE_NAME.items():
        op.rename_table(f"unconverted_{table_name}", table_name)
        op.execute(f"UPDATE row_sets SET row_type = '{table_name}' WHERE row_type = '{row_type}'")
    op.drop_column("row_sets", "byte_count")
    op.add_column(
        "row_sets",
        sa.Column("received_chunk_count", sa.Integer(), nullable=False, server_default="0"),
    )
    op.alter_column("row_sets", "row_type", new_column_name="table_name")
