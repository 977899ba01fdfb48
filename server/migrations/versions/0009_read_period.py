"""Add the period of a session's reads, estimated from its times, and the filters of its sources."""

import sqlalchemy as sa
from alembic import op

revision = "0009"
down_revision = "0008"

SET_READ_PERIODS = """
    UPDATE scan_sessions SET read_period = json_build_object(
        'first_read_at', least(started_at, (
            SELECT min((source ->> 'finishedAt')::bigint)
            FROM json_array_elements(source_sessions) AS source
        )),
        'last_read_at', finished_at
    )
    WHERE row_count > (counts ->> 'missing')::integer
"""

SET_SOURCE_FILTERS = """
    UPDATE scan_sessions AS target SET source_sessions = (
        SELECT json_agg(
            source::jsonb || jsonb_build_object('filter', (
                SELECT jsonb_build_object('group', filter_group, 'location', filter_location)
                FROM scan_sessions
                WHERE id = (source ->> 'id')::uuid AND account_id = target.account_id
            ))
            ORDER BY source_index
        )
        FROM json_array_elements(target.source_sessions)
            WITH ORDINALITY AS sources (source, source_index)
    )
    WHERE json_array_length(source_sessions) > 0
"""


def upgrade() -> None:
    op.add_column("scan_sessions", sa.Column("read_period", sa.JSON()))
    op.execute(SET_READ_PERIODS)
    op.execute(SET_SOURCE_FILTERS)


def downgrade() -> None:
    op.drop_column("scan_sessions", "read_period")
