from functools import partial
from itertools import permutations

import pytest

from tests.sync.builders import DAY_MS, build_change, build_epc, build_note
from tests.sync.sync_client import SyncClient

EPC = build_epc(0)


@pytest.fixture
def stock_list(phone):
    return phone.upload_list()


def save_note(phone, stock_list, reason, noted_at, change=None):
    rows = [{"epc": EPC, "note": build_note(reason, noted_at)}]
    phone.save_notes(stock_list, rows, noted_at, change).raise_for_status()


def end_note(phone, stock_list, noted_at):
    rows = [{"epc": EPC, "changedAt": noted_at}]
    phone.save_notes(stock_list, rows, None).raise_for_status()


def get_reasons(phone, cursor=0):
    return [row["note"] and row["note"]["reason"] for row in phone.get_changes(cursor)["tagNotes"]]


def test_note_reaches_change_feed(phone, stock_list):
    phone.save_notes(stock_list, [{"epc": EPC, "note": build_note("other", 2000, "ပြခန်း")}], 2000)

    assert phone.get_changes()["tagNotes"] == [
        {
            "listId": stock_list["id"],
            "epc": EPC,
            "note": build_note("other", 2000, "ပြခန်း"),
            "changedAt": 2000,
        }
    ]


@pytest.mark.parametrize("arrival_order", list(permutations(range(3))))
def test_newest_note_survives_older_note_and_its_end(phone, stock_list, arrival_order):
    uploads = [
        partial(save_note, phone, stock_list, "repair", 1000),
        partial(end_note, phone, stock_list, 1000),
        partial(save_note, phone, stock_list, "sold", 3000),
    ]

    for index in arrival_order:
        uploads[index]()

    assert get_reasons(phone) == ["sold"]


def test_ended_note_is_removed(phone, stock_list):
    save_note(phone, stock_list, "loan", 1000)

    end_note(phone, stock_list, 1000)

    assert get_reasons(phone) == [None]


def test_note_that_is_uploaded_again_stays_ended(phone, stock_list):
    end_note(phone, stock_list, 1000)

    phone.save_notes(stock_list, [{"epc": EPC, "note": build_note(), "changedAt": 1000}], None)

    assert get_reasons(phone) == [None]


def test_note_that_is_uploaded_again_keeps_its_times(phone, stock_list, client, account, clock):
    row = {"epc": EPC, "note": build_note(noted_at=1000), "changedAt": 2000}

    SyncClient(client, account, clock, -DAY_MS).save_notes(stock_list, [row], None)

    assert phone.get_changes()["tagNotes"] == [row | {"listId": stock_list["id"]}]


def test_phone_without_notes_never_receives_a_removed_note(phone, stock_list):
    end_note(phone, stock_list, 1000)
    phone.rename_list(phone.upload_list(), "Safe")

    page = phone.get_changes(skipRemovedNotes=True)

    assert page["tagNotes"] + phone.get_changes(page["cursor"])["tagNotes"] == []


def test_end_in_another_list_keeps_note(phone, stock_list):
    save_note(phone, stock_list, "loan", 1000)

    end_note(phone, phone.upload_list(), 1000)

    assert get_reasons(phone) == ["loan", None]


@pytest.mark.parametrize("clock_error_ms", [DAY_MS, -DAY_MS])
def test_note_of_wrong_clock_gets_server_time(
    phone, stock_list, client, account, clock, clock_error_ms
):
    skewed_phone = SyncClient(client, account, clock, clock_error_ms)

    save_note(skewed_phone, stock_list, "repair", skewed_phone.get_time())

    assert phone.get_changes()["tagNotes"][0]["note"]["notedAt"] == phone.get_time()


def test_retry_does_not_restore_removed_note(phone, stock_list):
    change = build_change()
    save_note(phone, stock_list, "sold", 1000, change)
    phone.save_notes(stock_list, [{"epc": EPC}], 1000)

    save_note(phone, stock_list, "sold", 1000, change)

    assert get_reasons(phone) == [None]


def test_end_of_replaced_note_publishes_current_note_again(phone, stock_list):
    save_note(phone, stock_list, "sold", 1000)
    cursor = phone.get_changes()["cursor"]

    end_note(phone, stock_list, 500)

    assert get_reasons(phone, cursor) == ["sold"]


def test_deleting_list_deletes_its_notes(phone, stock_list):
    save_note(phone, stock_list, "sold", 1000)

    phone.delete_record("lists", stock_list)

    assert get_reasons(phone) == []
