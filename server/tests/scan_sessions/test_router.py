from unittest.mock import ANY

import pytest

from tallywave import limits
from tests.sync.builders import DAY_MS, build_note, build_result_row, build_session
from tests.sync.sync_client import SyncClient

ROWS = [build_result_row(index) for index in range(5)]
FOUND_ROW = build_result_row(9, read_at=5000)


@pytest.fixture
def scan_session(phone):
    return phone.upload_session(ROWS)


def test_uploaded_session_is_returned_unchanged(phone, scan_session):
    assert phone.get_json("/sessions") == [scan_session | {"deviceClock": ANY}]


def test_session_has_the_offset_of_its_clock(client, account, clock):
    phone = SyncClient(client, account, clock, clock_error_ms=DAY_MS)

    phone.upload_session(ROWS)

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
    earlier_read = {"readAt": 400, "missedAt": None, "foundManually": True}
    rows = [build_result_row(8, earlierRead=earlier_read), unknown_row, FOUND_ROW]

    scan_session = phone.upload_session(rows)

    assert phone.download_results(scan_session) == rows


def test_results_keep_the_rows_of_products(phone):
    product = {"epc": "09521234000006", "gtin": "09521234000006", "stockCode": "TS-1"}
    note = build_note() | {"unitCount": 2}
    rows = [
        product | {"category": "missing", "qty": 3 * limits.MAX_QTY, "note": note},
        product | {"qty": 0},
    ]

    scan_session = phone.upload_session(rows, tagEncoding="barcode")

    assert phone.download_results(scan_session) == rows


def test_session_without_results_needs_no_chunk(phone):
    assert phone.put_session(build_session([])).json() == {"nextOffset": None}


def test_refuses_too_many_results_before_any_upload(phone):
    response = phone.put_session(build_session([], rowCount=limits.MAX_RESULT_COUNT + 1))

    assert response.json()["code"] == "request_invalid"


@pytest.mark.parametrize(
    "overrides", [{"category": "lost"}, {"lastRssi": 0.5}, {"note": build_note(reason=None)}]
)
def test_refuses_invalid_result(phone, overrides):
    scan_session = build_session([FOUND_ROW])
    phone.put_session(scan_session)

    response = phone.put_results(scan_session, 0, [FOUND_ROW | overrides])

    assert response.json()["code"] == "request_invalid"


@pytest.mark.parametrize(
    ("rows_by_index", "expected_rows"),
    [
        pytest.param({1: FOUND_ROW}, [ROWS[0], FOUND_ROW, *ROWS[2:]], id="replaces a row"),
        pytest.param(
            {1: FOUND_ROW, 2: ROWS[0]}, [ROWS[0], FOUND_ROW, ROWS[0], *ROWS[3:]], id="spans chunks"
        ),
        pytest.param({4: FOUND_ROW, 5: ROWS[4]}, [*ROWS[:4], FOUND_ROW, ROWS[4]], id="adds a row"),
        pytest.param({0: FOUND_ROW}, [FOUND_ROW, *ROWS[1:3]], id="removes the last rows"),
    ],
)
def test_update(phone, rows_by_index, expected_rows):
    scan_session = phone.upload_session(ROWS, chunk_row_count=2)
    next_session = scan_session | {"revision": 2, "rowCount": len(expected_rows)}

    phone.update_results(next_session, rows_by_index).raise_for_status()

    assert phone.download_results(next_session) == expected_rows


def test_update_empties_a_field_that_its_row_lacks(phone):
    next_session = phone.upload_session([FOUND_ROW, FOUND_ROW]) | {"revision": 2}

    phone.update_results(next_session, {0: ROWS[0]})

    assert phone.download_results(next_session) == [ROWS[0], FOUND_ROW]


def test_update_publishes_its_session(phone, scan_session):
    cursor = phone.get_changes()["cursor"]
    counts = {"matched": 40, "missing": 7, "extra": 0, "unknown": 0}
    next_session = scan_session | {"counts": counts, "revision": 2}

    phone.update_results(next_session, {0: FOUND_ROW})

    assert phone.get_changes(cursor)["scanSessions"] == [next_session | {"deviceClock": ANY}]


def test_previous_revision_cannot_be_downloaded(phone, scan_session):
    phone.update_results(scan_session | {"revision": 2}, {0: FOUND_ROW})

    assert phone.get_results(scan_session).status_code == 404


def test_retried_update_does_not_undo_later_update(phone, scan_session):
    phone.update_results(scan_session | {"revision": 2}, {0: FOUND_ROW})
    phone.update_results(scan_session | {"revision": 3}, {0: ROWS[0]})

    phone.update_results(scan_session | {"revision": 2}, {0: FOUND_ROW}).raise_for_status()

    assert phone.download_results(scan_session | {"revision": 3}) == ROWS


def test_retried_upload_does_not_undo_update(phone, scan_session):
    phone.update_results(scan_session | {"revision": 2}, {0: FOUND_ROW})

    phone.put_session(scan_session).raise_for_status()

    assert phone.get_json("/sessions")[0]["revision"] == 2


def test_upload_of_later_revision_replaces_results(phone, scan_session):
    later_session = phone.upload_session([FOUND_ROW], id=scan_session["id"], revision=5)

    assert phone.download_results(later_session) == [FOUND_ROW]


def test_unfinished_upload_of_later_revision_leaves_results(phone, scan_session):
    later_session = scan_session | {"revision": 5}
    phone.put_session(later_session)

    phone.put_results(later_session, 0, [FOUND_ROW]).raise_for_status()

    assert phone.download_results(scan_session) == ROWS


def test_session_that_is_uploaded_again_keeps_its_clock(phone):
    device_clock = {"offsetMs": -DAY_MS, "latestTime": 3000}

    phone.upload_session(ROWS, deviceClock=device_clock)

    assert phone.get_json("/sessions")[0]["deviceClock"] == device_clock


@pytest.mark.parametrize(
    ("overrides", "row_indexes", "expected_code"),
    [
        pytest.param({"revision": 3}, [0], "upload_conflict", id="skipped revision"),
        pytest.param({"rowCount": 7}, [6], "upload_conflict", id="skipped row"),
        pytest.param({}, [5], "request_invalid", id="index beyond the rows"),
        pytest.param({}, [1, 0], "request_invalid", id="descending indexes"),
    ],
)
def test_refuses_inconsistent_update(phone, scan_session, overrides, row_indexes, expected_code):
    next_session = scan_session | {"revision": 2} | overrides

    response = phone.update_results(next_session, dict.fromkeys(row_indexes, FOUND_ROW))

    assert response.json()["code"] == expected_code


def test_deletion_wins_over_later_writes(phone, scan_session):
    phone.delete_record("sessions", scan_session)

    phone.put_session(scan_session).raise_for_status()
    phone.update_results(scan_session | {"revision": 2}, {0: FOUND_ROW}).raise_for_status()

    assert phone.get_json("/sessions") == []
