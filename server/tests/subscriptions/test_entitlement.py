from datetime import timedelta

import pytest

from dev.stores.api import FakeResponse
from dev.stores.ledger import GRACE_PERIOD, FakeState
from tallywave.subscriptions.enums import Plan
from tests.subscriptions.requests import get_entitlement, request_verification

PERIOD = timedelta(days=30)
ONE_SECOND = timedelta(seconds=1)


@pytest.mark.parametrize(
    ("fake_state", "expected_status", "expected_renewal_state"),
    [
        (FakeState.CANCELLED, "active", "cancelled"),
        (FakeState.GRACE_PERIOD, "active", "grace_period"),
        (FakeState.ON_HOLD, "expired", "suspended"),
        (FakeState.EXPIRED, "expired", None),
        (FakeState.REVOKED, "expired", None),
    ],
)
def test_status_follows_store_state(
    client,
    account,
    stores,
    store,
    subscribe_account,
    fake_state,
    expected_status,
    expected_renewal_state,
):
    stores.ledger.change_state(subscribe_account(account, store=store), fake_state)

    entitlement = request_verification(client, account).json()

    assert entitlement["status"] == expected_status
    assert entitlement["renewalState"] == expected_renewal_state


@pytest.mark.parametrize(
    ("fake_state", "access_duration"),
    [
        (FakeState.ACTIVE, PERIOD + timedelta(hours=72)),
        (FakeState.CANCELLED, PERIOD),
        (FakeState.GRACE_PERIOD, GRACE_PERIOD),
    ],
)
def test_access_ends_on_time_while_store_is_unreachable(
    client, account, clock, stores, subscribe_account, fake_state, access_duration
):
    stores.ledger.change_state(subscribe_account(account), fake_state)
    request_verification(client, account)
    stores.override_verification(FakeResponse(503))

    clock.advance_time(access_duration - ONE_SECOND)
    status_before_end = get_entitlement(client, account)["status"]
    clock.advance_time(ONE_SECOND)

    assert (status_before_end, get_entitlement(client, account)["status"]) == ("active", "expired")


def test_read_after_period_end_finds_renewal(client, account, clock, store, subscribe_account):
    subscribe_account(account, store=store)
    clock.advance_time(PERIOD)

    entitlement = get_entitlement(client, account)

    assert entitlement["periodEnd"] == (clock.get_time() + PERIOD).timestamp() * 1000


def test_refused_renewal_gets_no_leeway(client, account, clock, stores, subscribe_account):
    purchase = subscribe_account(account)
    clock.advance_time(PERIOD)
    stores.ledger.change_state(purchase, FakeState.ON_HOLD)

    assert get_entitlement(client, account)["accessUntil"] is None


def test_purchase_with_latest_period_end_is_reported(client, account, subscribe_account):
    subscribe_account(account, plan_id=Plan.YEARLY)
    subscribe_account(account, plan_id=Plan.MONTHLY)

    assert get_entitlement(client, account)["planId"] == "yearly"
