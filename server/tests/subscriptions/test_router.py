from datetime import timedelta

import pytest

from dev.stores.api import FakeResponse
from tallywave.accounts.service import delete_account
from tallywave.subscriptions.dependencies import STORE_REQUESTS_PER_ACCOUNT
from tests.subscriptions.requests import get_entitlement, request_verification, submit_token


def test_new_account_has_no_access(client, account):
    entitlement = get_entitlement(client, account)

    assert (entitlement["status"], entitlement["accessUntil"]) == ("none", None)


def test_submit_purchase_returns_verified_entitlement(
    account, clock, stores, store, submit_purchase
):
    purchase = stores.create_purchase(account.account_id, store=store)

    response = submit_purchase(account, purchase)

    assert response.json() == {
        "status": "active",
        "serverTime": clock.get_time().timestamp() * 1000,
        "store": store,
        "planId": "monthly",
        "nextPlanId": None,
        "periodEnd": purchase.expires_at.timestamp() * 1000,
        "accessUntil": (purchase.expires_at + timedelta(hours=72)).timestamp() * 1000,
        "renewalState": "renewing",
        "hasPendingPayment": False,
    }


def test_submit_purchase_is_idempotent(account, stores, store, submit_purchase):
    purchase = stores.create_purchase(account.account_id, store=store)
    first_response = submit_purchase(account, purchase)

    assert submit_purchase(account, purchase).json() == first_response.json()


def test_submit_purchase_rejects_unknown_token(client, account, store):
    response = submit_token(client, account, store, "unknown")

    assert (response.status_code, response.json()["code"]) == (400, "purchase_invalid")


@pytest.mark.parametrize("token", ["", "a\x00", "တဂ်", pytest.param("a" * 16_385, id="too long")])
def test_submit_purchase_rejects_malformed_token(client, account, token):
    assert submit_token(client, account, "google", token).json()["code"] == "request_invalid"


def test_store_401_is_not_relayed(account, stores, store, submit_purchase):
    purchase = stores.create_purchase(account.account_id, store=store)
    stores.override_verification(FakeResponse(401))

    response = submit_purchase(account, purchase)

    assert (response.status_code, response.json()["code"]) == (502, "store_failed")


def test_store_failure_is_logged_without_token(account, stores, submit_purchase, caplog):
    purchase = stores.create_purchase(account.account_id)
    stores.override_verification(FakeResponse(401))

    submit_purchase(account, purchase)

    assert "status 401" in caplog.text
    assert purchase.id not in caplog.text


def test_store_requests_are_rate_limited(client, account):
    for _ in range(STORE_REQUESTS_PER_ACCOUNT.max_attempt_count):
        request_verification(client, account).raise_for_status()

    assert submit_token(client, account, "google", "token").status_code == 429


def test_account_deletion_during_verification_is_reported(
    account, stores, submit_purchase, session_factory, monkeypatch
):
    purchase = stores.create_purchase(account.account_id)
    store_client = stores.clients[purchase.store]
    verified = store_client.verify_token(purchase.id)

    def verify_after_deletion(_token):
        with session_factory.begin() as database:
            delete_account(database, account.account_id)
        return verified

    monkeypatch.setattr(store_client, "verify_token", verify_after_deletion)

    assert submit_purchase(account, purchase).json()["code"] == "account_deleted"
