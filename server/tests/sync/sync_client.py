from urllib.parse import urlencode

from tallywave.limits import MAX_CHUNK_ROW_COUNT
from tallywave.reminders.service import FIELD_NAMES_BY_PART
from tallywave.sync.device_clock import convert_to_milliseconds
from tests.activity.builders import build_activity_event
from tests.sync.builders import (
    build_change,
    build_item_rows,
    build_list,
    build_session,
    decode_rows,
    encode_rows,
    omit_edit_times,
)


def download_rows(get_chunk, record):
    rows = []
    while len(rows) < record["rowCount"]:
        rows += decode_rows(get_chunk(record, len(rows)).raise_for_status())
    return rows


class SyncClient:
    """Sends the requests of one phone, whose clock is `clock_error_ms` ahead of the server's."""

    def __init__(self, client, account, clock, clock_error_ms=0):
        self._client = client
        self._account = account
        self._clock = clock
        self._clock_error_ms = clock_error_ms

    def get_time(self):
        return convert_to_milliseconds(self._clock.get_time()) + self._clock_error_ms

    def send_request(self, method, path, body=None, checkpoint=None):
        headers = self._account.headers | ({"X-Checkpoint": checkpoint} if checkpoint else {})
        return self._client.request(method, path, json=body, headers=headers)

    def send_change(self, method, path, change, fields):
        body = (change or build_change()) | {"deviceTime": self.get_time()} | fields
        return self.send_request(method, path, body)

    def get_json(self, path):
        return self.send_request("GET", path).raise_for_status().json()

    def get_changes(self, cursor=0, **parameters):
        return self.get_json("/changes?" + urlencode({"cursor": cursor, **parameters}))

    def put_list(self, stock_list, base_list=None, change=None):
        is_unchanged = base_list and base_list["snapshotId"] == stock_list["snapshotId"]
        parts = ["source"] if is_unchanged else ["items", "source"]
        fields = {
            "stockList": omit_edit_times(stock_list),
            "editTimes": dict.fromkeys(parts, stock_list["lastRefreshedAt"]),
        }
        return self.send_change("PUT", f"/lists/{stock_list['id']}", change, fields)

    def put_items(self, stock_list, offset, rows):
        path = f"/snapshots/{stock_list['snapshotId']}/chunks/{offset}"
        return self.send_request("PUT", path, {"columns": encode_rows(rows)})

    def get_items(self, stock_list, offset=0, limit=MAX_CHUNK_ROW_COUNT):
        path = f"/snapshots/{stock_list['snapshotId']}/items?offset={offset}&limit={limit}"
        return self.send_request("GET", path)

    def download_items(self, stock_list):
        return download_rows(self.get_items, stock_list)

    def upload_list(self, stock_list=None, base_list=None, change=None, rows=None):
        stock_list = stock_list or build_list()
        response = self.put_list(stock_list, base_list, change).raise_for_status()
        if response.json()["nextOffset"] is not None:
            rows = rows or build_item_rows(stock_list["rowCount"])
            self.put_items(stock_list, 0, rows).raise_for_status()
            self.put_list(stock_list, base_list, change).raise_for_status()
        return stock_list

    def rename_list(self, stock_list, name, change=None, edited_at=1000):
        fields = {"name": name, "editTimes": {"name": edited_at}}
        return self.send_change("PUT", f"/lists/{stock_list['id']}/name", change, fields)

    def delete_record(self, collection, record):
        return self.send_request("DELETE", f"/{collection}/{record['id']}").raise_for_status()

    def put_session(self, scan_session):
        body = {
            "scanSession": scan_session,
            "deviceClock": scan_session.get("deviceClock"),
            "deviceTime": self.get_time(),
        }
        return self.send_request("PUT", f"/sessions/{scan_session['id']}", body)

    def put_results(self, scan_session, offset, rows):
        path = f"/sessions/{scan_session['id']}/chunks/{offset}?revision={scan_session['revision']}"
        return self.send_request("PUT", path, {"columns": encode_rows(rows)})

    def upload_session(self, rows, chunk_row_count=MAX_CHUNK_ROW_COUNT, **overrides):
        scan_session = build_session(rows, **overrides)
        self.put_session(scan_session).raise_for_status()
        for offset in range(0, len(rows), chunk_row_count):
            chunk_rows = rows[offset : offset + chunk_row_count]
            self.put_results(scan_session, offset, chunk_rows).raise_for_status()
        self.put_session(scan_session).raise_for_status()
        return scan_session

    def update_results(self, scan_session, rows_by_index):
        body = {
            "scanSession": scan_session,
            "rowIndexes": list(rows_by_index),
            "columns": encode_rows(rows_by_index.values()),
            "deviceTime": self.get_time(),
        }
        return self.send_request("PATCH", f"/sessions/{scan_session['id']}/results", body)

    def get_results(self, scan_session, offset=0):
        query = f"revision={scan_session['revision']}&offset={offset}"
        return self.send_request("GET", f"/sessions/{scan_session['id']}/results?{query}")

    def download_results(self, scan_session):
        return download_rows(self.get_results, scan_session)

    def put_reminder(self, reminder, change=None, edit_times=None):
        fields = {
            "reminder": omit_edit_times(reminder),
            "editTimes": edit_times or dict.fromkeys(FIELD_NAMES_BY_PART, 1000),
        }
        return self.send_change("PUT", f"/reminders/{reminder['id']}", change, fields)

    def save_notes(self, stock_list, rows, changed_at, change=None):
        fields = {"columns": encode_rows(rows), "changedAt": changed_at}
        return self.send_change("PATCH", f"/lists/{stock_list['id']}/notes", change, fields)

    def put_activity(self, event):
        return self.send_request("PUT", f"/activity/{event['id']}", event)

    def append_activity(self, **overrides):
        event = build_activity_event(**overrides)
        return event | self.put_activity(event).raise_for_status().json()
