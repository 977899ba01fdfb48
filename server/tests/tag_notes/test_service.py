from datetime import timedelta
from functools import partial
from itertools import permutations

import pytest

from tests.sync.builders import DAY_MS, build_change, build_epc, build_result_row
from tests.sync.sync_client import SyncClient

EPC = build_epc(0)


@pytest.fixture
def stock_list(phone):
    return phone.upload_list()


def save_note(phone, stock_list, reason, noted_at, change=None):
    rows = [[EPC, reason, None, noted_at]]
    phone.save_notes(stock_list, rows, noted_at, change).raise_for_status()


def upload_read(phone, stock_list, read_at):
    return phone.upload_session([build_result_row(0, read_at)], listId=stock_list["id"])


def get_reasons(phone, cursor=0):
    return [note["reason"] for note in phone.get_changes(cursor)["tagNotes"]]


def test_note_reaches_change_feed(phone, stock_list):
    phone.save_notes(stock_list, [[EPC, "other", "ပြခန်း", 2000]], 2000)

    assert phone.get_changes()["tagNotes"] == [
        {
            "listId": stock_list["id"],
            "epc": EPC,
            "reason": "other",
            "text": "ပြခန်း",
            "notedAt": 2000,
        }
    ]


@pytest.mark.parametrize("arrival_order", [(0, 1), (1, 0)])
@pytest.mark.parametrize(
    ("reason", "read_at", "expected_reason"),
    [("repair", 2001, None), ("repair", 2000, "repair"), ("notStock", 2001, "notStock")],
)
def test_only_later_read_ends_note(
    phone, stock_list, arrival_order, reason, read_at, expected_reason
):
    uploads = [
        partial(save_note, phone, stock_list, reason, 2000),
        partial(upload_read, phone, stock_list, read_at),
    ]

    for index in arrival_order:
        uploads[index]()

    assert get_reasons(phone) == [expected_reason]


@pytest.mark.parametrize("arrival_order", list(permutations(range(3))))
def test_newest_note_survives_older_note_and_read(phone, stock_list, arrival_order):
    uploads = [
        partial(save_note, phone, stock_list, "repair", 1000),
        partial(upload_read, phone, stock_list, 2000),
        partial(save_note, phone, stock_list, "sold", 3000),
    ]

    for index in arrival_order:
        uploads[index]()

    assert get_reasons(phone) == ["sold"]


def test_read_in_another_list_keeps_note(phone, stock_list):
    save_note(phone, stock_list, "loan", 1000)

    upload_read(phone, phone.upload_list(), 2000)

    assert get_reasons(phone) == ["loan"]


def test_read_by_another_account_keeps_note(phone, stock_list, client, other_account, clock):
    save_note(phone, stock_list, "loan", 1000)

    upload_read(SyncClient(client, other_account, clock), stock_list, 2000)

    assert get_reasons(phone) == ["loan"]


def test_manual_find_after_finish_ends_note(phone, stock_list):
    scan_session = upload_read(phone, stock_list, None)
    save_note(phone, stock_list, "loan", 1000)

    phone.update_results(scan_session, 2, [build_result_row(0, read_at=2000)])

    assert get_reasons(phone) == [None]


@pytest.mark.parametrize("clock_error_ms", [DAY_MS, -DAY_MS])
def test_later_read_ends_note_of_wrong_clock(
    phone, stock_list, client, account, clock, clock_error_ms
):
    skewed_phone = SyncClient(client, account, clock, clock_error_ms)
    noted_at = skewed_phone.get_time()
    clock.advance_time(timedelta(minutes=5))

    upload_read(phone, stock_list, phone.get_time())
    save_note(skewed_phone, stock_list, "repair", noted_at)

    assert get_reasons(phone) == [None]


@pytest.mark.parametrize("clock_error_ms", [DAY_MS, -DAY_MS])
def test_earlier_read_of_wrong_clock_keeps_note(
    phone, stock_list, client, account, clock, clock_error_ms
):
    skewed_phone = SyncClient(client, account, clock, clock_error_ms)
    read_at = skewed_phone.get_time()
    clock.advance_time(timedelta(minutes=5))

    save_note(phone, stock_list, "repair", phone.get_time())
    upload_read(skewed_phone, stock_list, read_at)

    assert get_reasons(phone) == ["repair"]


def test_retry_does_not_restore_removed_note(phone, stock_list):
    change = build_change()
    save_note(phone, stock_list, "sold", 1000, change)
    phone.save_notes(stock_list, [[EPC, None, None, None]], 1000)

    save_note(phone, stock_list, "sold", 1000, change)

    assert get_reasons(phone) == [None]


def test_request_without_time_only_publishes_note_again(phone, stock_list):
    save_note(phone, stock_list, "sold", 1000)
    cursor = phone.get_changes()["cursor"]

    phone.save_notes(stock_list, [[EPC, None, None, None]], None)

    assert get_reasons(phone, cursor) == ["sold"]


def test_deleting_list_deletes_its_notes(phone, stock_list):
    save_note(phone, stock_list, "sold", 1000)

    phone.delete_record("lists", stock_list)

    assert get_reasons(phone) == []
