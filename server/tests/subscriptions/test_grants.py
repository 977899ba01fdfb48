from datetime import timedelta

import pytest

from dev.stores.api import FakeResponse
from dev.stores.ledger import FakeState
from tallywave.subscriptions.enums import Store
from tests.subscriptions.requests import (
    get_entitlement,
    report_pending_purchase,
    request_verification,
)

GRANT_DURATION = timedelta(hours=72)


@pytest.fixture
def start_pending_payment(client, account, store, subscribe_account):
    def start_pending_payment():
        if store is Store.APPLE:
            report_pending_purchase(client, account).raise_for_status()
        else:
            subscribe_account(account, is_pending=True)

    return start_pending_payment


def test_pending_payment_gives_access_for_72_hours(client, account, clock, start_pending_payment):
    start_pending_payment()

    entitlement = get_entitlement(client, account)

    assert entitlement["status"] == "pending"
    assert entitlement["accessUntil"] == (clock.get_time() + GRANT_DURATION).timestamp() * 1000


def test_pending_payment_expires_after_72_hours(client, account, clock, start_pending_payment):
    start_pending_payment()
    clock.advance_time(GRANT_DURATION)

    entitlement = get_entitlement(client, account)

    assert (entitlement["status"], entitlement["accessUntil"]) == ("expired", None)


def test_second_pending_payment_does_not_extend_grant(
    client, account, clock, start_pending_payment
):
    start_pending_payment()
    expected_access_until = get_entitlement(client, account)["accessUntil"]
    clock.advance_time(timedelta(hours=71))

    start_pending_payment()

    assert get_entitlement(client, account)["accessUntil"] == expected_access_until


def test_grant_is_not_repeated_without_payment(client, account, clock, start_pending_payment):
    start_pending_payment()
    clock.advance_time(timedelta(days=60))

    start_pending_payment()

    assert get_entitlement(client, account)["status"] == "expired"


def test_grant_is_repeated_after_verified_payment(
    client, account, clock, stores, start_pending_payment, subscribe_account
):
    report_pending_purchase(client, account)
    stores.ledger.change_state(subscribe_account(account), FakeState.CANCELLED)
    clock.advance_time(timedelta(days=60))

    start_pending_payment()

    assert get_entitlement(client, account)["status"] == "pending"


def test_resubmitting_expired_purchase_does_not_renew_grant(
    client, account, clock, stores, submit_purchase, subscribe_account
):
    purchase = subscribe_account(account)
    stores.ledger.change_state(purchase, FakeState.EXPIRED)
    report_pending_purchase(client, account)
    clock.advance_time(GRANT_DURATION)
    submit_purchase(account, purchase)

    assert report_pending_purchase(client, account).json()["status"] == "expired"


@pytest.mark.parametrize(
    ("fake_state", "expected_status"),
    [(FakeState.ACTIVE, "active"), (FakeState.PENDING_CANCELLED, "expired")],
)
def test_outcome_of_payment_ends_pending_status(
    client, account, stores, subscribe_account, fake_state, expected_status
):
    stores.ledger.change_state(subscribe_account(account, is_pending=True), fake_state)

    assert request_verification(client, account).json()["status"] == expected_status


def test_payment_after_cancelled_one_gets_unused_hours(
    client, account, clock, stores, start_pending_payment, subscribe_account
):
    purchase = subscribe_account(account, is_pending=True)
    clock.advance_time(timedelta(hours=10))
    stores.ledger.change_state(purchase, FakeState.PENDING_CANCELLED)
    request_verification(client, account)
    clock.advance_time(timedelta(days=5))

    start_pending_payment()
    expected_access_until = (clock.get_time() + timedelta(hours=62)).timestamp() * 1000
    clock.advance_time(timedelta(hours=1))

    assert request_verification(client, account).json()["accessUntil"] == expected_access_until


def test_payment_is_reported_as_pending_after_grant_is_used_up(
    client, account, clock, start_pending_payment
):
    report_pending_purchase(client, account)
    clock.advance_time(GRANT_DURATION)

    start_pending_payment()

    entitlement = get_entitlement(client, account)
    assert (entitlement["status"], entitlement["hasPendingPayment"]) == ("expired", True)


@pytest.mark.parametrize("fake_state", [FakeState.ACTIVE, FakeState.PENDING_CANCELLED])
def test_settled_payment_is_not_reported_as_pending(
    client, account, stores, subscribe_account, fake_state
):
    stores.ledger.change_state(subscribe_account(account, is_pending=True), fake_state)

    assert not request_verification(client, account).json()["hasPendingPayment"]


def test_unanswered_app_store_payment_stops_being_pending(client, account, clock):
    report_pending_purchase(client, account)

    clock.advance_time(GRANT_DURATION)

    assert not get_entitlement(client, account)["hasPendingPayment"]


def test_grant_continues_while_another_payment_is_pending(
    client, account, stores, subscribe_account
):
    subscribe_account(account, is_pending=True)
    second_purchase = subscribe_account(account, is_pending=True)
    stores.ledger.change_state(second_purchase, FakeState.PENDING_CANCELLED)

    assert request_verification(client, account).json()["status"] == "pending"


def test_unreachable_store_leaves_payment_pending(
    client, account, clock, stores, subscribe_account
):
    subscribe_account(account, is_pending=True)
    stores.override_verification(FakeResponse(503))
    clock.advance_time(timedelta(hours=1))

    assert get_entitlement(client, account)["status"] == "pending"


def test_pending_payment_leaves_active_subscription_active(
    client, account, start_pending_payment, subscribe_account
):
    subscribe_account(account)

    start_pending_payment()

    entitlement = get_entitlement(client, account)
    assert (entitlement["status"], entitlement["hasPendingPayment"]) == ("active", True)
