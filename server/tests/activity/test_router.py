from uuid import uuid4

import pytest
from fastapi.routing import iter_route_contexts

from tallywave.activity.schemas import PAGE_SIZE
from tallywave.limits import MAX_ACTIVITY_ITEM_COUNT, RECENT_ACTIVITY_COUNT
from tallywave.sync.device_clock import CLOCK_TOLERANCE_MS
from tests.activity.builders import build_activity_event
from tests.sync.builders import DAY_MS, build_result_row
from tests.sync.sync_client import SyncClient


def list_ids(events):
    return [event["id"] for event in events]


def read_log(phone):
    page = phone.get_json("/activity")
    events = page["events"]
    while page["hasMore"]:
        last = events[-1]
        page = phone.get_json(f"/activity?beforeTime={last['loggedAt']}&beforeId={last['id']}")
        events += page["events"]
    return events


def test_returns_an_event_as_it_was_sent(phone):
    event = phone.append_activity(operatorName="=1+1 <b>ညနေ</b>")

    assert read_log(phone) == phone.get_changes()["activityEvents"] == [event]


def test_second_request_changes_nothing(phone):
    event = phone.append_activity()

    phone.put_activity(event | {"operatorName": "Other", "items": [], "loggedAt": 1})

    assert read_log(phone) == [event]


def test_has_no_route_that_edits_or_deletes(app):
    routes = {
        f"{method} {route.path}"
        for route in iter_route_contexts(app.routes)
        if route.path.startswith("/activity")
        for method in route.methods
    }

    assert routes == {"GET /activity", "PUT /activity/{event_id}"}


def test_event_outlives_its_list_and_session(phone):
    stock_list = phone.upload_list()
    scan_session = phone.upload_session([build_result_row()], listId=stock_list["id"])
    session = build_activity_event()["session"] | {"id": scan_session["id"]}
    event = phone.append_activity(listId=stock_list["id"], session=session)

    phone.delete_record("sessions", scan_session)
    phone.delete_record("lists", stock_list)

    assert read_log(phone) == [event]


def test_log_is_invisible_to_another_account(phone, client, other_account, clock):
    phone.append_activity()
    other_phone = SyncClient(client, other_account, clock)

    assert read_log(other_phone) == other_phone.get_changes()["activityEvents"] == []


def test_backdated_event_is_still_the_newest(phone):
    phone.append_activity(occurredAt=phone.get_time())

    event = phone.append_activity(occurredAt=phone.get_time() - 365 * DAY_MS)

    assert read_log(phone)[0] == event


def test_event_cannot_be_dated_after_its_arrival(phone):
    future_time = phone.get_time() + DAY_MS

    event = phone.append_activity(occurredAt=future_time, loggedAt=future_time)

    assert event["loggedAt"] <= phone.get_time()
    assert event["occurredAt"] == event["loggedAt"] + CLOCK_TOLERANCE_MS


def test_restored_event_keeps_its_position(phone):
    newer_event = phone.append_activity()

    restored_event = phone.append_activity(loggedAt=5000)

    assert read_log(phone) == [newer_event, restored_event | {"loggedAt": 5000}]


def test_pages_skip_no_event_with_an_equal_time(phone):
    events = [phone.append_activity(loggedAt=5000) for _ in range(PAGE_SIZE + 2)]

    assert list_ids(read_log(phone)) == sorted(list_ids(events), reverse=True)


def test_change_feed_has_the_recent_events_and_the_last_hidden_loss_of_each_list(phone):
    list_id = str(uuid4())
    hidden_losses = [phone.append_activity(listId=list_id) for _ in range(2)]
    events = [phone.append_activity(unexplainedCount=0) for _ in range(RECENT_ACTIVITY_COUNT + 1)]

    feed_events = phone.get_changes()["activityEvents"]

    assert list_ids(feed_events) == list_ids([hidden_losses[1], *events[1:]])


@pytest.mark.parametrize(("extra_count", "expected_status"), [(0, 200), (1, 422)])
def test_limits_the_items_of_an_event(phone, extra_count, expected_status):
    event = build_activity_event()
    event["items"] *= MAX_ACTIVITY_ITEM_COUNT + extra_count

    assert phone.put_activity(event).status_code == expected_status
