"""Resumable uploads and paged downloads of items and results."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from tallywave.database import SessionFactory
from tallywave.jobs.service import Job
from tallywave.row_sets.chunks import append_rows, read_rows
from tallywave.row_sets.models import RowSet, RowType
from tallywave.row_sets.schemas import UPLOAD_DONE, Columns, UploadState, ValuesByName
from tallywave.sync.errors import RecordNotFoundError, UploadConflictError
from tallywave.sync.quota import require_free_space
from tallywave.sync.scope import AccountScope

UPLOAD_TTL = timedelta(days=3)


def get_row_set(
    scope: AccountScope, row_type: RowType, row_set_id: UUID, *, should_lock: bool
) -> RowSet:
    query = select(RowSet).filter_by(id=row_set_id, account_id=scope.account_id, row_type=row_type)
    row_set = scope.database.scalar(query.with_for_update(key_share=True) if should_lock else query)
    if row_set is None:
        raise RecordNotFoundError
    return row_set


def get_upload_state(row_set: RowSet) -> UploadState:
    is_complete = row_set.received_row_count == row_set.row_count
    return UPLOAD_DONE if is_complete else UploadState(next_offset=row_set.received_row_count)


def advance_upload(
    scope: AccountScope, row_type: RowType, row_set_id: UUID, record_id: UUID, row_count: int
) -> UploadState:
    """Start or resume an upload. Once every row is there, keep the rows for `record_id`."""
    scope.database.execute(
        insert(RowSet)
        .values(
            id=row_set_id,
            account_id=scope.account_id,
            record_id=record_id,
            row_type=row_type,
            row_count=row_count,
        )
        .on_conflict_do_nothing()
    )
    row_set = get_row_set(scope, row_type, row_set_id, should_lock=True)
    if (row_set.record_id, row_set.row_count) != (record_id, row_count):
        raise UploadConflictError(f"Upload {row_set_id} has another record ID or row count.")

    upload_state = get_upload_state(row_set)
    # The request that commits an upload is not refused for the space that its rows take.
    if upload_state != UPLOAD_DONE or row_count == 0:
        require_free_space(scope)
    row_set.expires_at = None if upload_state == UPLOAD_DONE else scope.now + UPLOAD_TTL
    return upload_state


def append_chunk(
    scope: AccountScope, row_type: RowType, row_set_id: UUID, offset: int, columns: Columns
) -> UploadState:
    """Store the next rows of an upload. A chunk at any other `offset` is ignored."""
    row_set = get_row_set(scope, row_type, row_set_id, should_lock=True)
    if offset == row_set.received_row_count:
        if offset + columns.row_count > row_set.row_count:
            raise UploadConflictError(f"The chunks exceed the declared {row_set.row_count} rows.")
        require_free_space(scope)
        append_rows(scope.database, row_set, columns.values_by_name)
    return get_upload_state(row_set)


def read_chunk(
    scope: AccountScope, row_type: RowType, row_set_id: UUID, offset: int, limit: int
) -> ValuesByName:
    """Return rows of a complete row set, starting at row index `offset`."""
    row_set = get_row_set(scope, row_type, row_set_id, should_lock=False)
    if row_set.expires_at is not None or offset >= row_set.row_count:
        raise RecordNotFoundError(f"Row set {row_set_id} has no row at offset {offset}.")
    return read_rows(scope.database, row_set, offset, limit)


def delete_row_sets(scope: AccountScope, **column_values: UUID) -> None:
    scope.database.execute(delete(RowSet).filter_by(account_id=scope.account_id, **column_values))


def delete_abandoned_uploads(session_factory: SessionFactory, now: datetime) -> None:
    with session_factory.begin() as database:
        database.execute(delete(RowSet).where(RowSet.expires_at <= now))


UPLOAD_CLEANUP_JOB = Job("delete_abandoned_uploads", timedelta(hours=1), delete_abandoned_uploads)
