"""A valid request for every route. A test fails when a route has none."""

import json
from dataclasses import dataclass, field
from uuid import uuid4

from dev.accounts import DEV_PASSWORD
from tests.accounts.requests import EMAIL, PASSWORD
from tests.routes import records
from tests.sync.builders import build_change, encode_rows, omit_edit_times


@dataclass(frozen=True)
class RouteCase:
    route: str
    path_values: dict = field(default_factory=dict)
    body: dict | None = None
    query: dict = field(default_factory=dict)

    def __str__(self):
        return self.route

    def send_request(self, client, headers):
        method, path_template = self.route.split()
        return client.request(
            method,
            path_template.format(**self.path_values),
            params=self.query,
            # Unlike the client's own encoder, this one can write lone surrogates and NaN.
            content=json.dumps(self.body),
            headers={**headers, "Content-Type": "application/json"},
        )


LIST_ID = {"list_id": records.STOCK_LIST["id"]}
SESSION_ID = {"session_id": records.SCAN_SESSION["id"]}
REMINDER_ID = {"reminder_id": records.REMINDER["id"]}
EVENT_ID = {"event_id": records.ACTIVITY_EVENT["id"]}
DEVICE_TIME = {"deviceTime": 1_800_000_000_000, "clockOffsetMs": 0}
RESET = {"requestId": str(uuid4()), "code": "12345678"}

PUBLIC_CASES = [
    RouteCase("GET /health"),
    RouteCase("GET /delete-account", query={"language": "my"}),
    RouteCase("POST /delete-account", query={"language": "my"}),
    RouteCase("POST /auth/signup", body={"email": EMAIL, "password": PASSWORD}),
    RouteCase("POST /auth/signin", body={"email": EMAIL, "password": PASSWORD}),
    RouteCase("GET /accounts/{account_id}/deletion", {"account_id": str(uuid4())}),
    RouteCase("POST /auth/reset", body={"email": EMAIL, "language": "my"}),
    RouteCase("POST /auth/reset/verify", body=RESET),
    RouteCase("POST /auth/reset/confirm", body={**RESET, "password": PASSWORD}),
]

# These name no record, and act on whichever account sends them.
ACCOUNT_CASES = [
    RouteCase("DELETE /account", body={"password": DEV_PASSWORD}),
    RouteCase("GET /changes", query={"cursor": 0, "limit": 1, **DEVICE_TIME}),
    RouteCase("GET /lists"),
    RouteCase("GET /sessions"),
    RouteCase("GET /reminders"),
    RouteCase("GET /activity", query={"beforeTime": 2**52, "beforeId": str(uuid4())}),
    RouteCase("GET /subscription"),
    RouteCase("POST /subscription/pending-purchase", body={"planId": "monthly"}),
    RouteCase("POST /subscription/verification"),
]

# These name a record of the owner.
RECORD_CASES = [
    RouteCase(
        "PUT /lists/{list_id}",
        LIST_ID,
        {
            **build_change(),
            **DEVICE_TIME,
            "stockList": omit_edit_times(records.UPLOADED_REFRESH),
            "editTimes": {"items": 2000, "source": 2000},
        },
    ),
    RouteCase(
        "PUT /lists/{list_id}/name",
        LIST_ID,
        {**build_change(), **DEVICE_TIME, "name": "Silver", "editTimes": {"name": 2000}},
    ),
    RouteCase(
        "PATCH /lists/{list_id}/notes",
        LIST_ID,
        {
            **build_change(),
            **DEVICE_TIME,
            "columns": encode_rows(records.NOTE_ROWS),
            "changedAt": 1_800_000_000_000,
        },
    ),
    RouteCase("DELETE /lists/{list_id}", LIST_ID),
    RouteCase(
        "PUT /snapshots/{snapshot_id}/chunks/{offset}",
        {"snapshot_id": records.STARTED_LIST["snapshotId"], "offset": 0},
        {"columns": encode_rows(records.ITEM_ROWS)},
    ),
    RouteCase(
        "GET /snapshots/{snapshot_id}/items",
        {"snapshot_id": records.STOCK_LIST["snapshotId"]},
        query={"offset": 0, "limit": 1},
    ),
    RouteCase(
        "PUT /sessions/{session_id}",
        SESSION_ID,
        {**DEVICE_TIME, "scanSession": records.SCAN_SESSION},
    ),
    RouteCase(
        "PUT /sessions/{session_id}",
        {"session_id": records.UPLOADED_SESSION["id"]},
        {
            **DEVICE_TIME,
            "scanSession": records.UPLOADED_SESSION,
            "deviceClock": {"offsetMs": 0, "latestTime": 2000},
        },
    ),
    RouteCase(
        "PUT /sessions/{session_id}/chunks/{offset}",
        {"session_id": records.STARTED_SESSION["id"], "offset": 0},
        {"columns": encode_rows(records.RESULT_ROWS)},
        {"revision": 1},
    ),
    RouteCase(
        "PATCH /sessions/{session_id}/results",
        SESSION_ID,
        {
            **DEVICE_TIME,
            "scanSession": records.SCAN_SESSION | {"revision": 2},
            "rowIndexes": [0],
            "columns": encode_rows(records.RESULT_ROWS),
        },
    ),
    RouteCase(
        "GET /sessions/{session_id}/results",
        SESSION_ID,
        query={"revision": 1, "offset": 0, "limit": 1},
    ),
    RouteCase("DELETE /sessions/{session_id}", SESSION_ID),
    RouteCase(
        "PUT /reminders/{reminder_id}",
        REMINDER_ID,
        {
            **build_change(),
            **DEVICE_TIME,
            "reminder": omit_edit_times(records.REMINDER),
            "editTimes": {"list": 2000, "scheduledAt": 2000},
        },
    ),
    RouteCase("DELETE /reminders/{reminder_id}", REMINDER_ID),
    RouteCase("PUT /activity/{event_id}", EVENT_ID, records.ACTIVITY_EVENT),
]


def build_purchase_case(purchase_token="unknown-token"):
    return RouteCase(
        "POST /subscription/purchases", body={"store": "google", "token": purchase_token}
    )


# A stored event is never written again, so only a new one reaches the table.
NEW_EVENT_CASE = RouteCase(
    "PUT /activity/{event_id}", {"event_id": str(uuid4())}, records.ACTIVITY_EVENT
)

AUTHENTICATED_CASES = [*ACCOUNT_CASES, *RECORD_CASES, NEW_EVENT_CASE, build_purchase_case()]
ALL_CASES = [*PUBLIC_CASES, *AUTHENTICATED_CASES]
