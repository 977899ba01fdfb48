from datetime import timedelta

import pytest
from sqlalchemy import func, select

from tallywave import limits
from tallywave.row_sets import service
from tallywave.row_sets.chunks import append_rows
from tallywave.row_sets.models import RowChunk
from tallywave.row_sets.service import UPLOAD_TTL, delete_abandoned_uploads
from tests.sync.builders import (
    build_item_row,
    build_item_rows,
    build_list,
    build_result_row,
    decode_rows,
    encode_rows,
)
from tests.sync.connections import terminate_connections
from tests.sync.sync_client import SyncClient

ROWS = build_item_rows(4)


@pytest.fixture
def partial_list(phone):
    """A list of four items, of which the first chunk with two has been uploaded."""
    stock_list = build_list(rowCount=len(ROWS))
    phone.put_list(stock_list).raise_for_status()
    phone.put_items(stock_list, 0, ROWS[:2]).raise_for_status()
    return stock_list


def complete_upload(phone, stock_list):
    offset = phone.put_list(stock_list).json()["nextOffset"]
    phone.put_items(stock_list, offset, ROWS[2:]).raise_for_status()
    phone.put_list(stock_list).raise_for_status()


def count_items(session_factory):
    with session_factory() as database:
        return database.scalar(select(func.coalesce(func.sum(RowChunk.row_count), 0)))


def test_partial_list_is_not_in_change_feed(phone, partial_list):
    phone.put_list(partial_list)

    assert phone.get_changes()["stockLists"] == []


def test_partial_items_cannot_be_downloaded(phone, partial_list):
    assert phone.get_items(partial_list).status_code == 404


def test_repeated_chunk_is_stored_once(phone, partial_list):
    phone.put_items(partial_list, 0, ROWS[:2]).raise_for_status()
    complete_upload(phone, partial_list)

    assert phone.download_items(partial_list) == ROWS


@pytest.mark.parametrize("offset", [1, 3])
def test_chunk_at_another_offset_is_answered_with_the_next_offset(phone, partial_list, offset):
    assert phone.put_items(partial_list, offset, ROWS[offset:]).json() == {"nextOffset": 2}


def test_refuses_more_rows_than_declared(phone, partial_list):
    assert phone.put_items(partial_list, 2, ROWS[1:]).json()["code"] == "upload_conflict"


def test_download_has_at_most_the_requested_rows(phone):
    stock_list = phone.upload_list(build_list(rowCount=len(ROWS)))

    assert decode_rows(phone.get_items(stock_list, offset=1, limit=2)) == ROWS[1:3]


def test_deletion_removes_an_unfinished_upload(phone, partial_list, session_factory):
    phone.delete_record("lists", partial_list)

    assert count_items(session_factory) == 0


def test_refuses_snapshot_of_another_list(phone):
    stock_list = phone.upload_list()

    response = phone.put_list(build_list(snapshotId=stock_list["snapshotId"]))

    assert response.json()["code"] == "upload_conflict"


def test_refuses_snapshot_of_another_account(phone, client, other_account, clock):
    stock_list = SyncClient(client, other_account, clock).upload_list()

    response = phone.put_list(build_list(snapshotId=stock_list["snapshotId"]))

    assert response.json()["code"] == "record_not_found"


def test_refuses_results_for_item_upload(phone, partial_list):
    path = f"/sessions/{partial_list['snapshotId']}/chunks/2?revision=1"

    response = phone.send_request("PUT", path, {"columns": encode_rows([build_result_row()])})

    assert response.json()["code"] == "record_not_found"


def test_upload_resumes_on_new_server_instance(partial_list, other_worker_client, account, clock):
    phone = SyncClient(other_worker_client, account, clock)

    complete_upload(phone, partial_list)

    assert phone.download_items(partial_list) == ROWS


def test_upload_resumes_after_database_disconnects(phone, partial_list, engine, monkeypatch):
    def append_rows_without_connection(*arguments):
        terminate_connections(engine)
        append_rows(*arguments)

    with monkeypatch.context() as patch:
        patch.setattr(service, "append_rows", append_rows_without_connection)
        failed_response = phone.put_items(partial_list, 2, ROWS[2:])
    complete_upload(phone, partial_list)

    assert failed_response.json()["code"] == "database_unavailable"
    assert phone.download_items(partial_list) == ROWS


def test_download_is_split_by_bytes(phone):
    rows = [build_item_row(index, name="က" * limits.MAX_TEXT_LENGTH) for index in range(500)]
    stock_list = phone.upload_list(build_list(rowCount=len(rows)), rows=rows)

    first_response = phone.get_items(stock_list)
    first_rows = decode_rows(first_response)
    second_rows = decode_rows(phone.get_items(stock_list, len(first_rows)))

    assert len(first_response.content) <= limits.MAX_CHUNK_BYTES
    assert first_rows + second_rows == rows


@pytest.mark.parametrize(
    ("upload_age", "expected_item_count"), [(UPLOAD_TTL - timedelta(seconds=1), 2), (UPLOAD_TTL, 0)]
)
def test_cleanup_deletes_upload_after_its_ttl(
    partial_list, session_factory, clock, upload_age, expected_item_count
):
    delete_abandoned_uploads(session_factory, clock.get_time() + upload_age)

    assert count_items(session_factory) == expected_item_count


def test_cleanup_keeps_completed_upload(phone, partial_list, session_factory, clock):
    complete_upload(phone, partial_list)

    delete_abandoned_uploads(session_factory, clock.get_time() + UPLOAD_TTL)

    assert phone.download_items(partial_list) == ROWS
