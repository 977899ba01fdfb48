import pytest

from tests.sync.builders import build_change, build_list, build_reminder
from tests.sync.sync_client import SyncClient

WEEKLY_FIELDS = {"repeat": "weekly", "weekdays": [0, 6], "date": None}


@pytest.fixture
def reminder(phone):
    return build_reminder(phone.upload_list())


@pytest.mark.parametrize("arrival_order", [(0, 1), (1, 0)])
@pytest.mark.parametrize(
    ("part", "fields", "expected_fields"),
    [
        ("enabled", {"enabled": False}, {"time": "18:00", "enabled": False}),
        ("repeat", WEEKLY_FIELDS, {"time": "18:00", **WEEKLY_FIELDS}),
        ("time", {"time": "07:00"}, {"time": "07:00"}),
    ],
)
def test_later_edit_wins_only_its_part(
    phone, reminder, arrival_order, part, fields, expected_fields
):
    phone.put_reminder(reminder)
    edits = [(reminder | {"time": "18:00"}, {"time": 2000}), (reminder | fields, {part: 3000})]

    for edited_reminder, edit_times in (edits[index] for index in arrival_order):
        phone.put_reminder(edited_reminder, edit_times=edit_times)

    assert phone.get_json("/reminders") == [reminder | expected_fields]


def test_edit_keeps_reminder_that_left_a_deleted_list(phone, reminder):
    moved_reminder = reminder | {"listId": phone.upload_list()["id"]}
    phone.put_reminder(moved_reminder)
    phone.delete_record("lists", {"id": reminder["listId"]})

    phone.put_reminder(reminder | {"time": "18:00"}, edit_times={"time": 2000})

    assert phone.get_json("/reminders") == [moved_reminder | {"time": "18:00"}]


def test_retry_does_not_undo_later_edit(phone, reminder):
    change = build_change()
    phone.put_reminder(reminder, change)
    phone.put_reminder(reminder | {"time": "18:00"})

    phone.put_reminder(reminder, change)

    assert phone.get_json("/reminders") == [reminder | {"time": "18:00"}]


def test_deletion_wins_over_delayed_creation(phone, reminder):
    phone.delete_record("reminders", reminder)

    phone.put_reminder(reminder).raise_for_status()

    assert phone.get_json("/reminders") == []


def test_moving_reminder_to_deleted_list_deletes_it(phone, reminder):
    phone.put_reminder(reminder)
    deleted_list = phone.upload_list()
    phone.delete_record("lists", deleted_list)

    phone.put_reminder(reminder | {"listId": deleted_list["id"]}).raise_for_status()

    assert phone.get_json("/reminders") == []


def test_refuses_list_of_another_account(phone, client, other_account, clock):
    stock_list = SyncClient(client, other_account, clock).upload_list()

    assert phone.put_reminder(build_reminder(stock_list)).json()["code"] == "record_not_found"


@pytest.mark.parametrize(
    "overrides",
    [
        {"time": "24:00"},
        {"time": "၀၉:၃၀"},
        {"date": "2027-02-30"},
        {"date": None},
        {"repeat": "weekly", "weekdays": []},
        {"weekdays": [7]},
    ],
)
def test_refuses_invalid_schedule(phone, overrides):
    response = phone.put_reminder(build_reminder(build_list(), **overrides))

    assert response.json()["code"] == "request_invalid"
