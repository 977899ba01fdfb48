"""Stores the rows of a row set as compressed chunks of columns."""

import zlib
from bisect import bisect_left
from typing import Any, cast

from pydantic_core import from_json, to_json
from sqlalchemy import select
from sqlalchemy.orm import Session, undefer

from tallywave.limits import MAX_CHUNK_BYTES
from tallywave.row_sets.models import RowChunk, RowSet
from tallywave.row_sets.schemas import ValuesByName

# Higher levels take several times as long, and save about a tenth.
COMPRESSION_LEVEL = 3


def load_columns(chunk: RowChunk) -> ValuesByName:
    return cast(ValuesByName, from_json(zlib.decompress(chunk.data)))


def count_rows(columns: ValuesByName) -> int:
    return len(next(iter(columns.values())))


def slice_columns(columns: ValuesByName, start_index: int, row_count: int) -> ValuesByName:
    return {name: values[start_index : start_index + row_count] for name, values in columns.items()}


def store_columns(row_set: RowSet, chunk: RowChunk, columns: ValuesByName) -> None:
    row_set.byte_count -= len(chunk.data)
    chunk.data = zlib.compress(to_json(columns), COMPRESSION_LEVEL)
    chunk.row_count = count_rows(columns)
    row_set.byte_count += len(chunk.data)


def append_rows(database: Session, row_set: RowSet, columns: ValuesByName) -> None:
    chunk = RowChunk(row_set_id=row_set.id, row_offset=row_set.received_row_count, data=b"")
    store_columns(row_set, chunk, columns)
    database.add(chunk)
    row_set.received_row_count += chunk.row_count


def read_rows(database: Session, row_set: RowSet, offset: int, limit: int) -> ValuesByName:
    """Return 1 to `limit` rows from `offset` on, all of one chunk and within `MAX_CHUNK_BYTES`."""
    chunk = database.scalars(
        select(RowChunk)
        .options(undefer(RowChunk.data))
        .where(RowChunk.row_set_id == row_set.id, RowChunk.row_offset <= offset)
        .order_by(RowChunk.row_offset.desc())
        .limit(1)
    ).one()
    columns = slice_columns(load_columns(chunk), offset - chunk.row_offset, limit)
    while count_rows(columns) > 1 and len(to_json(columns)) > MAX_CHUNK_BYTES:
        columns = slice_columns(columns, 0, count_rows(columns) // 2)
    return columns


def overwrite_rows(
    columns: ValuesByName, row_indexes: list[int], new_columns: ValuesByName
) -> ValuesByName:
    empty_values: list[Any] = [None] * count_rows(columns)
    merged_columns = {name: list(columns.get(name, empty_values)) for name in columns | new_columns}
    for name, values in merged_columns.items():
        for index, value in zip(row_indexes, new_columns.get(name, empty_values), strict=False):
            values[index] = value
    return merged_columns


def replace_rows(
    database: Session,
    row_set: RowSet,
    row_indexes: list[int],
    columns: ValuesByName,
    row_count: int,
) -> None:
    """Store `columns` at the ascending `row_indexes`, and cut or extend the set to `row_count`.

    `row_indexes` must be below `row_count`, and include every index that the set gains.
    """
    for chunk in database.scalars(select(RowChunk).filter_by(row_set_id=row_set.id)).all():
        kept_row_count = min(chunk.row_count, row_count - chunk.row_offset)
        start = bisect_left(row_indexes, chunk.row_offset)
        end = bisect_left(row_indexes, chunk.row_offset + chunk.row_count)
        if kept_row_count <= 0:
            row_set.byte_count -= len(chunk.data)
            database.delete(chunk)
        elif start < end or kept_row_count < chunk.row_count:
            new_columns = overwrite_rows(
                slice_columns(load_columns(chunk), 0, kept_row_count),
                [index - chunk.row_offset for index in row_indexes[start:end]],
                slice_columns(columns, start, end - start),
            )
            store_columns(row_set, chunk, new_columns)

    added_row_count = row_count - row_set.row_count
    if added_row_count > 0:
        start = len(row_indexes) - added_row_count
        append_rows(database, row_set, slice_columns(columns, start, added_row_count))
    row_set.row_count = row_set.received_row_count = row_count
