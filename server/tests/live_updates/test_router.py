import time
from contextlib import contextmanager

import pytest
from sqlalchemy import text, update
from starlette.status import WS_1008_POLICY_VIOLATION

from tallywave.accounts.models import Account
from tallywave.accounts.tokens import publish_token_revocation
from tallywave.live_updates.router import CHANGE_MESSAGE
from tests.sync.connections import terminate_connections
from tests.sync.sync_client import SyncClient

LISTENER_COUNT_QUERY = text(
    "SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() "
    "AND state = 'idle' AND query = 'LISTEN \"token_revocations\"'"
)


def wait_for_listeners(engine, listener_count):
    """A listener notifies every socket when it connects, which a test must not count."""
    for _ in range(500):
        with engine.connect() as connection:
            if connection.scalar(LISTENER_COUNT_QUERY) == listener_count:
                return
        time.sleep(0.02)
    pytest.fail(f"Expected {listener_count} LISTEN connections")


@contextmanager
def open_socket(client, account):
    with client.websocket_connect("/live") as socket:
        socket.send_text(account.token)
        assert socket.receive_text() == CHANGE_MESSAGE
        yield socket


def delete_account(phone, account):
    phone.send_request("DELETE", "/account", {"password": account.password}).raise_for_status()


def test_change_reaches_socket_on_another_worker(phone, other_worker_client, account, engine):
    stock_list = phone.upload_list()
    wait_for_listeners(engine, 2)

    with open_socket(other_worker_client, account) as socket:
        phone.rename_list(stock_list, "Safe")

        assert socket.receive_text() == CHANGE_MESSAGE


def test_change_of_another_account_sends_nothing(
    phone, client, account, other_account, clock, engine
):
    wait_for_listeners(engine, 1)

    with open_socket(client, account) as socket:
        SyncClient(client, other_account, clock).upload_list()
        delete_account(phone, account)

        assert socket.receive()["type"] == "websocket.close"


@pytest.mark.parametrize("message", [{"text": "not a token"}, {"bytes": b"\x00"}])
def test_invalid_first_message_closes_socket(client, message):
    with client.websocket_connect("/live") as socket:
        socket.send({"type": "websocket.receive"} | message)

        assert socket.receive()["code"] == WS_1008_POLICY_VIOLATION


def test_account_deletion_closes_socket_on_another_worker(
    phone, other_worker_client, account, engine
):
    wait_for_listeners(engine, 2)

    with open_socket(other_worker_client, account) as socket:
        delete_account(phone, account)

        assert socket.receive()["code"] == WS_1008_POLICY_VIOLATION


def test_token_revocation_closes_socket(client, account, session_factory, engine):
    wait_for_listeners(engine, 1)

    with open_socket(client, account) as socket:
        with session_factory.begin() as database:
            database.execute(update(Account).values(token_version=Account.token_version + 1))
            publish_token_revocation(database, account.account_id)

        assert socket.receive()["code"] == WS_1008_POLICY_VIOLATION


def test_socket_is_notified_after_database_reconnect(client, account, engine):
    wait_for_listeners(engine, 1)

    with open_socket(client, account) as socket:
        terminate_connections(engine)

        assert socket.receive_text() == CHANGE_MESSAGE
