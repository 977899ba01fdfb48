from datetime import timedelta

import pytest

from tallywave import limits
from tests.sync.builders import (
    DAY_MS,
    build_change,
    build_epc,
    build_item_row,
    build_list,
    build_refresh,
    build_reminder,
    build_result_row,
    decode_rows,
)
from tests.sync.sync_client import SyncClient


def test_uploaded_list_is_returned_unchanged(phone):
    stock_list = phone.upload_list()

    assert phone.get_json("/lists") == [stock_list]


SKIPPED_ROW = {
    "rowNumber": 3,
    "reason": "epc_duplicate",
    "value": "A1B2",
    "stockCode": "RG-1",
    "firstRowNumber": 2,
}


def test_refresh_replaces_skipped_rows(phone):
    stock_list = phone.upload_list()

    phone.upload_list(build_refresh(stock_list, skippedRows=[SKIPPED_ROW]), stock_list)

    assert phone.get_json("/lists")[0]["skippedRows"] == [SKIPPED_ROW]


def test_refuses_too_many_skipped_rows(phone):
    stock_list = build_list(skippedRows=[SKIPPED_ROW] * (limits.MAX_SKIPPED_ROW_COUNT + 1))

    assert phone.put_list(stock_list).json()["code"] == "request_invalid"


def test_accepts_values_at_every_shared_limit(phone):
    text = "က\n" * (limits.MAX_TEXT_LENGTH // 2)
    stock_list = build_list(
        name="က" * limits.MAX_LIST_NAME_LENGTH,
        sourceRef="က" * limits.MAX_SOURCE_REF_LENGTH,
        rowCount=2,
        amountUnits={"value": "က" * limits.MAX_UNIT_LENGTH, "weight": "g"},
    )
    stock_list["importOptions"]["headers"] = [text] * limits.MAX_COLUMN_COUNT
    rows = [
        build_item_row(
            epc="A" * limits.MAX_EPC_LENGTH,
            stockCode=text,
            name=text,
            group=text,
            location=text,
            qty=limits.MAX_QTY,
            value="9" * limits.MAX_AMOUNT_WHOLE_LENGTH,
            weight="0." + "9" * limits.MAX_AMOUNT_FRACTION_LENGTH,
        ),
        build_item_row(
            epc="A" * limits.MIN_EPC_LENGTH,
            stockCode="\\N",
            name="\\.",
            group="'; --",
            location="💍",
            qty=0,
        ),
    ]

    phone.upload_list(stock_list, rows=rows)

    assert decode_rows(phone.get_items(stock_list)) == rows


@pytest.mark.parametrize(
    "row",
    [
        build_item_row(epc="NOT-HEX-00"),
        build_item_row(epc=build_epc(0) + "A"),
        build_item_row(name="x" * (limits.MAX_TEXT_LENGTH + 1)),
        build_item_row(name="nul\x00"),
        build_item_row(qty=limits.MAX_QTY + 1),
        build_item_row(qty=None),
        build_item_row(value=12.5),
        build_item_row(value="-1"),
        build_item_row(weight="၁"),
        build_item_row(colour="red"),
    ],
)
def test_refuses_invalid_item(phone, row):
    stock_list = build_list()
    phone.put_list(stock_list)

    assert phone.put_items(stock_list, 0, [row]).json()["code"] == "request_invalid"


def test_refuses_columns_of_different_lengths(phone):
    stock_list = build_list(rowCount=2)
    phone.put_list(stock_list)
    columns = {"epc": [build_epc(0), build_epc(1)], "stockCode": ["RG-0"], "qty": [1, 1]}

    path = f"/snapshots/{stock_list['snapshotId']}/chunks/0"
    response = phone.send_request("PUT", path, {"columns": columns})

    assert response.json()["code"] == "request_invalid"


def test_refuses_too_many_items_before_any_upload(phone):
    response = phone.put_list(build_list(rowCount=limits.MAX_ITEM_COUNT + 1))

    assert response.json()["code"] == "request_invalid"


def test_refresh_deletes_previous_items(phone):
    stock_list = phone.upload_list()

    phone.upload_list(build_refresh(stock_list), stock_list)

    assert phone.get_items(stock_list).status_code == 404


def test_refresh_keeps_concurrent_rename(phone):
    stock_list = phone.upload_list()
    phone.rename_list(stock_list, "Safe")

    refresh = phone.upload_list(build_refresh(stock_list), stock_list)

    assert phone.get_json("/lists") == [refresh | {"name": "Safe"}]


@pytest.mark.parametrize("arrival_order", [(0, 1), (1, 0)])
def test_later_read_wins_conflicting_refreshes(phone, arrival_order):
    stock_list = phone.upload_list()
    refreshes = [
        build_refresh(stock_list, lastRefreshedAt=2000),
        build_refresh(stock_list, lastRefreshedAt=3000, mapping={"epc": "Tag", "stockCode": "No"}),
    ]

    for index in arrival_order:
        phone.upload_list(refreshes[index], stock_list)

    assert phone.get_json("/lists") == [refreshes[1]]


def test_refresh_without_changes_needs_no_upload(phone):
    stock_list = phone.upload_list()
    confirmed_list = stock_list | {"lastRefreshedAt": 3000}

    phone.put_list(confirmed_list, stock_list)

    assert phone.get_json("/lists") == [confirmed_list]


@pytest.mark.parametrize("arrival_order", [(0, 1), (1, 0)])
def test_later_refresh_without_changes_never_replaces_items(phone, arrival_order):
    stock_list = phone.upload_list()
    refreshes = [
        build_refresh(stock_list, lastRefreshedAt=2000),
        stock_list | {"lastRefreshedAt": 3000},
    ]

    for index in arrival_order:
        phone.upload_list(refreshes[index], stock_list)

    assert phone.get_json("/lists") == [refreshes[0]]


@pytest.mark.parametrize("arrival_order", [(0, 1), (1, 0)])
def test_later_rename_wins(phone, arrival_order):
    stock_list = phone.upload_list()
    renames = [("Earlier", 2000), ("Later", 3000)]

    for name, edited_at in (renames[index] for index in arrival_order):
        phone.rename_list(stock_list, name, edited_at=edited_at)

    assert phone.get_json("/lists")[0]["name"] == "Later"


@pytest.mark.parametrize("clock_errors_ms", [(DAY_MS, 0), (0, -DAY_MS)])
def test_wrong_clock_does_not_decide_refresh_conflict(client, account, clock, clock_errors_ms):
    earlier, later = (SyncClient(client, account, clock, error) for error in clock_errors_ms)
    stock_list = earlier.upload_list()
    earlier_refresh = build_refresh(stock_list, lastRefreshedAt=earlier.get_time())
    clock.advance_time(timedelta(minutes=5))
    later_refresh = build_refresh(stock_list, lastRefreshedAt=later.get_time())

    later.upload_list(later_refresh, stock_list)
    earlier.upload_list(earlier_refresh, stock_list)

    assert later.get_json("/lists") == [later_refresh]


def test_retried_import_does_not_undo_later_refresh(phone):
    change = build_change()
    stock_list = phone.upload_list(change=change)
    refresh = phone.upload_list(build_refresh(stock_list), stock_list)

    phone.upload_list(stock_list, change=change)

    assert phone.get_json("/lists") == [refresh]


def test_retried_rename_does_not_undo_later_rename(phone):
    stock_list = phone.upload_list()
    change = build_change()
    phone.rename_list(stock_list, "First", change)
    phone.rename_list(stock_list, "Second")

    phone.rename_list(stock_list, "First", change)

    assert phone.get_json("/lists")[0]["name"] == "Second"


def test_delayed_rename_does_not_undo_its_replacement(phone):
    stock_list = phone.upload_list()
    change = build_change()
    phone.rename_list(stock_list, "Second", change | {"changeVersion": 2})

    phone.rename_list(stock_list, "First", change)

    assert phone.get_json("/lists")[0]["name"] == "Second"


def test_deletion_wins_over_later_refresh(phone):
    stock_list = phone.upload_list()
    phone.delete_record("lists", stock_list)

    phone.upload_list(build_refresh(stock_list), stock_list)

    assert phone.get_json("/lists") == []


def test_rename_of_deleted_list_is_not_refused(phone):
    stock_list = phone.upload_list()
    phone.delete_record("lists", stock_list)

    assert phone.rename_list(stock_list, "Safe").status_code == 204


def test_deletion_removes_reminders(phone):
    stock_list = phone.upload_list()
    phone.put_reminder(build_reminder(stock_list)).raise_for_status()

    phone.delete_record("lists", stock_list)

    assert phone.get_json("/reminders") == []


def test_deletion_keeps_sessions(phone):
    stock_list = phone.upload_list()
    scan_session = phone.upload_session([build_result_row()], listId=stock_list["id"])

    phone.delete_record("lists", stock_list)

    assert [record["id"] for record in phone.get_json("/sessions")] == [scan_session["id"]]
