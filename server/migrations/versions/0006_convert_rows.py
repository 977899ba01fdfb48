"""Move items and results into compressed chunks. An interrupted run resumes at its last chunk."""

import zlib
from uuid import UUID

import sqlalchemy as sa
from alembic import op
from pydantic_core import to_json

revision = "0006"
down_revision = "0005"

CHUNK_ROW_COUNT = 2000

ITEM_COLUMNS = 'epc, stock_code, name, "group", location, qty'
RESULT_COLUMNS = f"""
    {ITEM_COLUMNS}, category, read_count, last_rssi, last_read_at, found_manually,
    CASE WHEN note_reason IS NOT NULL
        THEN json_build_object('reason', note_reason, 'text', note_text, 'notedAt', noted_at)
    END AS note
"""
SOURCES_BY_ROW_TYPE = {
    "item": ("unconverted_stock_items", ITEM_COLUMNS),
    "result": ("unconverted_session_results", RESULT_COLUMNS),
}

PROGRESS_QUERY = sa.text("""
    SELECT id, row_type, row_count, (
        SELECT coalesce(sum(row_count), 0) FROM row_chunks WHERE row_set_id = row_sets.id
    ) FROM row_sets
""")
CHUNK_INSERT = sa.text("INSERT INTO row_chunks VALUES (:id, :offset, :row_count, :data)")


def convert_chunk(connection: sa.Connection, row_set_id: UUID, row_type: str, offset: int) -> None:
    table_name, column_list = SOURCES_BY_ROW_TYPE[row_type]
    query = sa.text(f"""
        SELECT {column_list} FROM {table_name}
        WHERE row_set_id = :id AND row_index >= :offset AND row_index < :offset + {CHUNK_ROW_COUNT}
        ORDER BY row_index
    """)
    position = {"id": row_set_id, "offset": offset}
    result = connection.execute(query, position)
    rows = result.all()
    columns = {
        name: values
        for name, values in zip(result.keys(), zip(*rows, strict=True), strict=True)
        if any(value is not None for value in values)
    }
    data = zlib.compress(to_json(columns))
    connection.execute(CHUNK_INSERT, {**position, "row_count": len(rows), "data": data})


def upgrade() -> None:
    # Each chunk is committed by itself.
    with op.get_context().autocommit_block():
        connection = op.get_bind()
        for row_set_id, row_type, row_count, converted_count in connection.execute(
            PROGRESS_QUERY
        ).all():
            for offset in range(converted_count, row_count, CHUNK_ROW_COUNT):
                convert_chunk(connection, row_set_id, row_type, offset)

    op.execute("""
        UPDATE row_sets SET byte_count = (
            SELECT coalesce(sum(length(data)), 0) FROM row_chunks WHERE row_set_id = row_sets.id
        )
    """)
    for table_name, _ in SOURCES_BY_ROW_TYPE.values():
        op.drop_table(table_name)


def downgrade() -> None:
    raise NotImplementedError("Revision 0006 is irreversible. Restore a backup instead.")
