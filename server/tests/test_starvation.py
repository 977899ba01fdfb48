"""Requests that wait for something slow leave threads and connections for sync."""

from concurrent.futures import ThreadPoolExecutor
from threading import Event, Semaphore

import pytest
from fastapi.testclient import TestClient

from tallywave.accounts.passwords import password_context
from tallywave.subscriptions.enums import Store
from tallywave.subscriptions.errors import StoreUnavailableError
from tallywave.subscriptions.stores import bounded
from tests.accounts.requests import sign_in
from tests.subscriptions.requests import submit_token

# More than the server has threads.
REQUEST_COUNT = 50
RESPONSE_TIMEOUT_SECONDS = 20


@pytest.fixture
def release_event():
    event = Event()
    yield event
    event.set()


@pytest.fixture
def stalled_store(stand_ins, release_event, monkeypatch):
    def verify_token(_token):
        release_event.wait()
        raise StoreUnavailableError

    monkeypatch.setattr(stand_ins.stores.clients[Store.APPLE], "verify_token", verify_token)
    return Store.APPLE


@pytest.fixture
def pull_during_requests(app, account, release_event):
    """Starts `send_request(client, index)` many times, and returns the statuses of later pulls."""
    arrivals = Semaphore(0)

    async def count_arrival(scope, receive, send):
        if scope["type"] == "http":
            arrivals.release()
        await app(scope, receive, send)

    def pull_changes(client):
        # Several, because the first can overtake requests that have not blocked yet.
        return {client.get("/changes", headers=account.headers).status_code for _ in range(5)}

    def pull_during_requests(send_request):
        with TestClient(count_arrival) as client, ThreadPoolExecutor(REQUEST_COUNT + 1) as executor:
            for index in range(REQUEST_COUNT):
                executor.submit(send_request, client, index)
                arrivals.acquire()
            try:
                return executor.submit(pull_changes, client).result(RESPONSE_TIMEOUT_SECONDS)
            finally:
                release_event.set()

    return pull_during_requests


def test_sync_continues_while_sign_ins_wait_for_hashes(
    pull_during_requests, release_event, monkeypatch
):
    monkeypatch.setattr(password_context, "verify", lambda *_: release_event.wait())

    statuses = pull_during_requests(lambda client, index: sign_in(client, f"{index}@shop.example"))

    assert statuses == {200}


def test_sync_continues_while_a_store_stalls(
    pull_during_requests, account, stalled_store, monkeypatch
):
    monkeypatch.setattr(bounded, "CALL_TIMEOUT_SECONDS", None)

    statuses = pull_during_requests(
        lambda client, _: submit_token(client, account, stalled_store, "token")
    )

    assert statuses == {200}


def test_stalled_store_call_times_out(client, account, stalled_store, monkeypatch):
    monkeypatch.setattr(bounded, "CALL_TIMEOUT_SECONDS", 0.01)

    assert submit_token(client, account, stalled_store, "token").json()["code"] == "store_failed"
