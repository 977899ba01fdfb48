from unittest.mock import ANY

import pytest

from tallywave import limits
from tests.sync.builders import DAY_MS, build_note, build_result_row, build_session, decode_rows
from tests.sync.sync_client import SyncClient

MISSING_ROWS = [build_result_row(0), build_result_row(1)]
FOUND_ROW = build_result_row(0, read_at=5000)


@pytest.fixture
def scan_session(phone):
    return phone.upload_session(MISSING_ROWS)


def test_uploaded_session_is_returned_unchanged(phone, scan_session):
    assert phone.get_json("/sessions") == [scan_session | {"deviceClock": ANY}]


def test_session_has_the_offset_of_its_clock(client, account, clock):
    phone = SyncClient(client, account, clock, clock_error_ms=DAY_MS)

    phone.upload_session(MISSING_ROWS)

    assert phone.get_json("/sessions")[0]["deviceClock"]["offsetMs"] == -DAY_MS


def test_results_keep_their_values_and_order(phone):
    unknown_row = {
        "epc": "E2",
        "category": "unknown",
        "readCount": 2,
        "lastRssi": -61,
        "lastReadAt": 7000,
        "note": build_note("notStock", 8000, "ဗန်း"),
    }
    rows = [build_result_row(9), unknown_row, FOUND_ROW]

    scan_session = phone.upload_session(rows)

    assert decode_rows(phone.get_results(scan_session, 1)) == rows


def test_session_without_results_needs_no_chunk(phone):
    assert phone.put_session(build_session([])).json() == {"nextChunkIndex": None}


def test_refuses_too_many_results_before_any_upload(phone):
    counts = {"matched": limits.MAX_RESULT_COUNT, "missing": 1, "extra": 0, "unknown": 0}

    assert phone.put_session(build_session([], counts=counts)).json()["code"] == "request_invalid"


def test_update_replaces_row_at_its_index(phone, scan_session):
    phone.update_results(scan_session, 2, [FOUND_ROW])

    assert decode_rows(phone.get_results(scan_session, 2)) == [FOUND_ROW, MISSING_ROWS[1]]


def test_update_publishes_new_counts_and_revision(phone, scan_session):
    cursor = phone.get_changes()["cursor"]

    phone.update_results(scan_session, 2, [FOUND_ROW])

    counts = {"matched": 1, "missing": 1, "extra": 0, "unknown": 0}
    expected_session = scan_session | {"counts": counts, "revision": 2, "deviceClock": ANY}
    assert phone.get_changes(cursor)["scanSessions"] == [expected_session]


def test_previous_revision_cannot_be_downloaded(phone, scan_session):
    phone.update_results(scan_session, 2, [FOUND_ROW])

    assert phone.get_results(scan_session, 1).status_code == 404


def test_retried_update_does_not_undo_later_update(phone, scan_session):
    phone.update_results(scan_session, 2, [FOUND_ROW])
    phone.update_results(scan_session, 3, [MISSING_ROWS[0]])

    phone.update_results(scan_session, 2, [FOUND_ROW]).raise_for_status()

    assert decode_rows(phone.get_results(scan_session, 3)) == MISSING_ROWS


def test_retried_upload_does_not_undo_update(phone, scan_session):
    phone.update_results(scan_session, 2, [FOUND_ROW])

    phone.put_session(scan_session).raise_for_status()

    assert phone.get_json("/sessions")[0]["revision"] == 2


@pytest.mark.parametrize(
    ("revision", "rows", "expected_code"),
    [
        pytest.param(3, [FOUND_ROW], "upload_conflict", id="skipped revision"),
        pytest.param(2, [build_result_row(7)], "upload_conflict", id="unknown EPC"),
        pytest.param(
            2,
            [FOUND_ROW | {"note": build_note(reason=None)}],
            "request_invalid",
            id="note without reason",
        ),
    ],
)
def test_refuses_inconsistent_update(phone, scan_session, revision, rows, expected_code):
    assert phone.update_results(scan_session, revision, rows).json()["code"] == expected_code


def test_deletion_wins_over_later_writes(phone, scan_session):
    phone.delete_record("sessions", scan_session)

    phone.put_session(scan_session).raise_for_status()
    phone.update_results(scan_session, 2, [FOUND_ROW]).raise_for_status()

    assert phone.get_json("/sessions") == []
