from concurrent.futures import ThreadPoolExecutor

import pytest
from fastapi import Response

from tallywave.sync.dependencies import begin_write
from tallywave.sync.scope import AccountScope
from tests.sync.builders import build_change, build_epc, build_note, build_refresh, build_reminder


def test_cursor_skips_delivered_changes(phone):
    phone.upload_list()
    cursor = phone.get_changes()["cursor"]

    new_list = phone.upload_list()

    assert phone.get_changes(cursor)["stockLists"] == [new_list]


def test_deletion_travels_as_tombstone(phone):
    stock_list = phone.upload_list()

    phone.delete_record("lists", stock_list)

    expected_deletion = {"recordType": "stockList", "recordId": stock_list["id"]}
    assert phone.get_changes()["deletions"] == [expected_deletion]


def test_pages_deliver_every_change_once(phone):
    epcs = [build_epc(index) for index in range(5)]
    phone.save_notes(
        phone.upload_list(), [{"epc": epc, "note": build_note()} for epc in epcs], 1000
    )

    pages = [phone.get_changes(limit=2)]
    while pages[-1]["hasMore"]:
        pages.append(phone.get_changes(pages[-1]["cursor"], limit=2))

    assert len(pages) == 3
    assert sorted(note["epc"] for page in pages for note in page["tagNotes"]) == epcs


def test_renamed_list_still_precedes_its_reminder(phone):
    stock_list = phone.upload_list()
    phone.put_reminder(build_reminder(stock_list))

    phone.rename_list(stock_list, "Safe")

    assert phone.get_changes(limit=1)["stockLists"] == [stock_list | {"name": "Safe"}]


def test_retry_delivers_current_record_again(phone):
    stock_list = phone.upload_list()
    change = build_change()
    phone.rename_list(stock_list, "First", change)
    phone.rename_list(stock_list, "Second")
    cursor = phone.get_changes()["cursor"]

    phone.rename_list(stock_list, "First", change)

    assert phone.get_changes(cursor)["stockLists"] == [stock_list | {"name": "Second"}]


def test_losing_refresh_delivers_winning_refresh_again(phone):
    stock_list = phone.upload_list()
    winning_refresh = phone.upload_list(build_refresh(stock_list, lastRefreshedAt=3000), stock_list)
    cursor = phone.get_changes()["cursor"]

    phone.upload_list(build_refresh(stock_list, lastRefreshedAt=2000), stock_list)

    assert phone.get_changes(cursor)["stockLists"] == [winning_refresh]


def test_write_cannot_commit_before_earlier_write(phone, session_factory, account, clock, settings):
    stock_list = phone.upload_list()

    with ThreadPoolExecutor() as executor, session_factory.begin() as database:
        begin_write(
            AccountScope(database, account.account_id, clock.get_time(), settings), Response()
        )
        later_write = executor.submit(phone.rename_list, stock_list, "Safe")
        with pytest.raises(TimeoutError):
            later_write.result(timeout=0.3)

    assert later_write.result().status_code == 204
