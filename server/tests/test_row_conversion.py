"""Revision 0006, on the dump of format 1 with more results added to its session."""

import zlib

import psycopg
import pytest
from pydantic_core import from_json

from dev.database import create_temporary_database, migrate_database
from tests.database_dumps import read_dump

DUMP = read_dump(1)
SESSION_ID = "13fcf8a7-4107-44ea-8714-320bdf8ea49d"


@pytest.fixture
def database_url(settings):
    with create_temporary_database(settings.database_url) as database_url:
        yield database_url


def load_dump(database_url, row_count):
    """Store `row_count` results in all, whose `read_count` is their index."""
    with psycopg.connect(database_url) as connection:
        connection.execute(DUMP)
        connection.execute(f"""
            DELETE FROM public.session_results;
            ALTER TABLE public.session_results DROP CONSTRAINT fk_session_results_row_set_id;
            INSERT INTO public.session_results
                (row_set_id, row_index, epc, category, read_count, found_manually)
            SELECT '{SESSION_ID}', index, lpad(index::text, 24, '0'), 'unknown', index, false
            FROM generate_series(0, {row_count} - 1) AS index;
            UPDATE public.row_sets SET row_count = {row_count}, received_row_count = {row_count}
            WHERE id = '{SESSION_ID}'
        """)


def list_read_counts(database_url):
    query = "SELECT data FROM row_chunks WHERE row_set_id = %s ORDER BY row_offset"
    with psycopg.connect(database_url) as connection:
        chunks = [
            from_json(zlib.decompress(data)) for (data,) in connection.execute(query, [SESSION_ID])
        ]
    return [read_count for chunk in chunks for read_count in chunk["read_count"]]


@pytest.fixture
def interrupted_database_url(database_url, monkeypatch):
    """A database of 5,000 results, whose conversion failed at their second chunk."""
    compress = zlib.compress

    def compress_until_second_chunk(data):
        if b'"read_count":[2000,' in data:
            raise InterruptedError
        return compress(data)

    load_dump(database_url, 5000)
    with monkeypatch.context() as patch:
        patch.setattr(zlib, "compress", compress_until_second_chunk)
        with pytest.raises(InterruptedError):
            migrate_database(database_url)
    return database_url


def test_converts_a_million_rows_in_order(database_url):
    load_dump(database_url, 1_000_000)

    migrate_database(database_url)

    assert list_read_counts(database_url) == list(range(1_000_000))


def test_interrupted_conversion_keeps_its_chunks(interrupted_database_url):
    assert list_read_counts(interrupted_database_url) == list(range(2000))


def test_interrupted_conversion_resumes(interrupted_database_url):
    migrate_database(interrupted_database_url)

    assert list_read_counts(interrupted_database_url) == list(range(5000))
