"""Stores the note of a result as one value, and gives the read columns their empty values."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.add_column("session_results", sa.Column("note", sa.JSON()))
    op.execute(
        "UPDATE session_results SET note = json_build_object("
        "'reason', note_reason, 'text', note_text, 'notedAt', noted_at"
        ") WHERE note_reason IS NOT NULL"
    )
    for name in ("note_reason", "note_text", "noted_at"):
        op.drop_column("session_results", name)
    op.alter_column("session_results", "read_count", server_default="0")
    op.alter_column("session_results", "found_manually", server_default="false")


def downgrade() -> None:
    op.add_column("session_results", sa.Column("note_reason", sa.Text()))
    op.add_column("session_results", sa.Column("note_text", sa.Text()))
    op.add_column("session_results", sa.Column("noted_at", sa.BigInteger()))
    op.execute(
        "UPDATE session_results SET note_reason = note->>'reason', note_text = note->>'text', "
        "noted_at = (note->>'notedAt')::bigint WHERE note IS NOT NULL"
    )
    op.drop_column("session_results", "note")
    op.create_check_constraint(
        "note", "session_results", "(note_reason IS NULL) = (noted_at IS NULL)"
    )
    op.alter_column("session_results", "read_count", server_default=None)
    op.alter_column("session_results", "found_manually", server_default=None)
