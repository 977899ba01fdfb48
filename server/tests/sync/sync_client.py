from tallywave.sync.device_clock import convert_to_milliseconds
from tests.sync.builders import (
    build_change,
    build_item_rows,
    build_list,
    build_session,
    encode_rows,
)


class SyncClient:
    """Sends the requests of one phone, whose clock is `clock_error_ms` ahead of the server's."""

    def __init__(self, client, account, clock, clock_error_ms=0):
        self._client = client
        self._account = account
        self._clock = clock
        self._clock_error_ms = clock_error_ms

    def get_time(self):
        return convert_to_milliseconds(self._clock.get_time()) + self._clock_error_ms

    def send_request(self, method, path, body=None):
        return self._client.request(method, path, json=body, headers=self._account.headers)

    def get_json(self, path):
        return self.send_request("GET", path).raise_for_status().json()

    def get_changes(self, cursor=0):
        return self.get_json(f"/changes?cursor={cursor}")

    def put_list(self, stock_list, base_list=None, change=None):
        body = (change or build_change()) | {
            "stockList": stock_list,
            "baseSnapshotId": base_list and base_list["snapshotId"],
            "baseRefreshedAt": base_list and base_list["lastRefreshedAt"],
            "deviceTime": self.get_time(),
        }
        return self.send_request("PUT", f"/lists/{stock_list['id']}", body)

    def put_items(self, stock_list, chunk_index, rows):
        path = f"/snapshots/{stock_list['snapshotId']}/chunks/{chunk_index}"
        return self.send_request("PUT", path, {"columns": encode_rows(rows)})

    def get_items(self, stock_list, offset=0):
        path = f"/snapshots/{stock_list['snapshotId']}/items?offset={offset}"
        return self.send_request("GET", path)

    def upload_list(self, stock_list=None, base_list=None, change=None, rows=None):
        stock_list = stock_list or build_list()
        response = self.put_list(stock_list, base_list, change).raise_for_status()
        if response.json()["nextChunkIndex"] is not None:
            rows = rows or build_item_rows(stock_list["rowCount"])
            self.put_items(stock_list, 0, rows).raise_for_status()
            self.put_list(stock_list, base_list, change).raise_for_status()
        return stock_list

    def rename_list(self, stock_list, name, change=None):
        body = (change or build_change()) | {"name": name}
        return self.send_request("PUT", f"/lists/{stock_list['id']}/name", body)

    def delete_record(self, collection, record):
        return self.send_request("DELETE", f"/{collection}/{record['id']}").raise_for_status()

    def put_session(self, scan_session):
        body = {"scanSession": scan_session, "deviceTime": self.get_time()}
        return self.send_request("PUT", f"/sessions/{scan_session['id']}", body)

    def upload_session(self, rows, **overrides):
        scan_session = build_session(rows, **overrides)
        self.put_session(scan_session).raise_for_status()
        path = f"/sessions/{scan_session['id']}/chunks/0"
        self.send_request("PUT", path, {"columns": encode_rows(rows)}).raise_for_status()
        self.put_session(scan_session).raise_for_status()
        return scan_session

    def update_results(self, scan_session, revision, rows):
        body = {"revision": revision, "columns": encode_rows(rows), "deviceTime": self.get_time()}
        return self.send_request("PATCH", f"/sessions/{scan_session['id']}/results", body)

    def get_results(self, scan_session, revision):
        path = f"/sessions/{scan_session['id']}/results?revision={revision}"
        return self.send_request("GET", path)

    def put_reminder(self, reminder, change=None):
        body = (change or build_change()) | {"reminder": reminder}
        return self.send_request("PUT", f"/reminders/{reminder['id']}", body)

    def save_notes(self, stock_list, rows, changed_at, change=None):
        body = {
            "columns": encode_rows(rows),
            "changedAt": changed_at,
            "deviceTime": self.get_time(),
        }
        path = f"/lists/{stock_list['id']}/notes"
        return self.send_request("PATCH", path, (change or build_change()) | body)
