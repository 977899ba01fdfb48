"""Resumable uploads and paged downloads of items and results."""

from datetime import datetime, timedelta
from typing import TypeVar, cast
from uuid import UUID

import psycopg
from psycopg.sql import SQL, Identifier
from psycopg.types.json import JsonDumper
from pydantic_core import to_json
from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from tallywave.database import SessionFactory
from tallywave.errors import DatabaseUnavailableError, RequestInvalidError
from tallywave.jobs.service import Job
from tallywave.limits import MAX_CHUNK_BYTES, MAX_CHUNK_ROW_COUNT
from tallywave.row_sets.models import RowSet, TagRow
from tallywave.row_sets.schemas import (
    UPLOAD_DONE,
    Columns,
    UploadState,
)
from tallywave.sync.errors import RecordNotFoundError, UploadConflictError
from tallywave.sync.scope import AccountScope

UPLOAD_TTL = timedelta(days=3)

ColumnsT = TypeVar("ColumnsT", bound=Columns)
ElementT = TypeVar("ElementT")


def lock_row_set(scope: AccountScope, model: type[TagRow], row_set_id: UUID) -> RowSet:
    query = select(RowSet).filter_by(
        id=row_set_id, account_id=scope.account_id, table_name=model.__tablename__
    )
    row_set = scope.database.scalar(query.with_for_update(key_share=True))
    if row_set is None:
        raise RecordNotFoundError
    return row_set


def advance_upload(
    scope: AccountScope, model: type[TagRow], row_set_id: UUID, record_id: UUID, row_count: int
) -> UploadState:
    """Start or resume an upload. Once every row is there, keep the rows for `record_id`."""
    scope.database.execute(
        insert(RowSet)
        .values(
            id=row_set_id,
            account_id=scope.account_id,
            record_id=record_id,
            table_name=model.__tablename__,
            row_count=row_count,
        )
        .on_conflict_do_nothing()
    )
    row_set = lock_row_set(scope, model, row_set_id)
    if (row_set.record_id, row_set.row_count) != (record_id, row_count):
        raise UploadConflictError(f"Upload {row_set_id} has another record ID or row count.")

    if row_set.received_row_count < row_count:
        row_set.expires_at = scope.now + UPLOAD_TTL
        return UploadState(next_chunk_index=row_set.received_chunk_count)
    row_set.expires_at = None
    return UPLOAD_DONE


def append_chunk(
    scope: AccountScope,
    model: type[TagRow],
    row_set_id: UUID,
    chunk_index: int,
    columns: Columns,
) -> None:
    """Store the next chunk of an upload. A chunk that is already stored is ignored."""
    row_set = lock_row_set(scope, model, row_set_id)
    if chunk_index < row_set.received_chunk_count:
        return
    if chunk_index > row_set.received_chunk_count:
        raise UploadConflictError(
            f"chunk_index must be {row_set.received_chunk_count}, received {chunk_index}."
        )
    if row_set.received_row_count + columns.row_count > row_set.row_count:
        raise UploadConflictError(f"The chunks exceed the declared {row_set.row_count} rows.")

    copy_rows(scope, model, row_set, columns)
    row_set.received_chunk_count += 1
    row_set.received_row_count += columns.row_count


def copy_rows(scope: AccountScope, model: type[TagRow], row_set: RowSet, columns: Columns) -> None:
    names = SQL(", ").join(map(Identifier, ("row_set_id", "row_index", *columns.values_by_name)))
    rows = zip(*columns.values_by_name.values(), strict=True)
    statement = SQL("COPY {} ({}) FROM STDIN").format(Identifier(model.__tablename__), names)
    connection = cast(psycopg.Connection, scope.database.connection().connection.driver_connection)
    row_set_id = str(row_set.id)
    # COPY bypasses SQLAlchemy, so the driver's own exceptions arrive here.
    try:
        with connection.cursor() as cursor:
            cursor.adapters.register_dumper(dict, JsonDumper)
            with cursor.copy(statement) as copy:
                for row_index, row in enumerate(rows, row_set.received_row_count):
                    copy.write_row((row_set_id, row_index, *row))
    except psycopg.IntegrityError as error:
        raise RequestInvalidError(f"columns: violates {error.diag.constraint_name}") from error
    except psycopg.OperationalError as error:
        raise DatabaseUnavailableError from error


def truncate_to_chunk_size(elements: list[ElementT]) -> list[ElementT]:
    """Return the leading elements, one at least, whose JSON fits in `MAX_CHUNK_BYTES`."""
    while len(elements) > 1 and (byte_count := len(to_json(elements))) > MAX_CHUNK_BYTES:
        elements = elements[: max(1, len(elements) * MAX_CHUNK_BYTES // byte_count)]
    return elements


def read_columns(
    scope: AccountScope, model: type[TagRow], schema: type[ColumnsT], row_set_id: UUID, offset: int
) -> ColumnsT:
    """Return one chunk of a complete row set, starting at row index `offset`."""
    rows = scope.database.execute(
        select(*(model.__table__.columns[name] for name in schema.model_fields))
        .join(RowSet)
        .where(
            RowSet.id == row_set_id,
            RowSet.account_id == scope.account_id,
            RowSet.expires_at.is_(None),
            model.row_index.between(offset, offset + MAX_CHUNK_ROW_COUNT - 1),
        )
        .order_by(model.row_index)
    ).all()
    if not rows:
        raise RecordNotFoundError(f"Row set {row_set_id} has no row at offset {offset}.")
    return schema.from_rows(truncate_to_chunk_size([tuple(row) for row in rows]))


def delete_row_set(scope: AccountScope, row_set_id: UUID) -> None:
    scope.database.execute(delete(RowSet).filter_by(id=row_set_id, account_id=scope.account_id))


def delete_abandoned_uploads(session_factory: SessionFactory, now: datetime) -> None:
    with session_factory.begin() as database:
        database.execute(delete(RowSet).where(RowSet.expires_at <= now))


UPLOAD_CLEANUP_JOB = Job("delete_abandoned_uploads", timedelta(hours=1), delete_abandoned_uploads)
