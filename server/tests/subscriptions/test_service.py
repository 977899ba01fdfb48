from datetime import timedelta

import pytest

from dev.stores.api import FakeResponse
from dev.stores.google import build_google_error
from dev.stores.ledger import FakeState
from tallywave.jobs.service import run_job_if_due
from tallywave.subscriptions.enums import RenewalState, Store, SubscriptionStatus
from tallywave.subscriptions.purchases import RETRY_INTERVAL
from tallywave.subscriptions.service import SubscriptionService, create_verification_job

PERIOD = timedelta(days=30)
UNEXPECTED_REQUEST = AssertionError("The job sent a request for a purchase that is not due")


@pytest.fixture
def run_job_after(account, clock, session_factory, stores):
    """Advances the clock, runs the job, and returns the entitlement that is stored afterwards."""

    def run_job_after(delay):
        clock.advance_time(delay)
        run_job_if_due(create_verification_job(stores.clients, clock), session_factory, clock)
        service = SubscriptionService(session_factory, stores.clients, clock)
        return service.get_entitlement(account.account_id)

    return run_job_after


@pytest.mark.parametrize(("is_pending", "is_acknowledged"), [(False, True), (True, False)])
def test_only_paid_purchase_is_acknowledged(
    account, subscribe_account, is_pending, is_acknowledged
):
    assert subscribe_account(account, is_pending=is_pending).is_finished is is_acknowledged


def test_failed_acknowledgement_does_not_withhold_access(account, stores, submit_purchase):
    stores.google.acknowledge_override = FakeResponse(503)

    response = submit_purchase(account, stores.create_purchase(account.account_id))

    assert response.json()["status"] == "active"


def test_job_repeats_failed_acknowledgement(account, stores, subscribe_account, run_job_after):
    stores.google.acknowledge_override = FakeResponse(503)
    purchase = subscribe_account(account)
    stores.google.acknowledge_override = None

    run_job_after(RETRY_INTERVAL)

    assert purchase.is_finished


def test_job_acknowledges_payment_that_cleared(account, stores, subscribe_account, run_job_after):
    purchase = subscribe_account(account, is_pending=True)
    stores.ledger.change_state(purchase, FakeState.ACTIVE)

    run_job_after(RETRY_INTERVAL)

    assert purchase.is_finished


def test_job_stores_renewal_at_period_end(account, clock, store, subscribe_account, run_job_after):
    subscribe_account(account, store=store)
    run_job_after(PERIOD - timedelta(hours=1))

    entitlement = run_job_after(timedelta(hours=1))

    assert entitlement.period_end == clock.get_time() + PERIOD


def test_job_finds_refund_within_a_day(account, stores, store, subscribe_account, run_job_after):
    stores.ledger.change_state(subscribe_account(account, store=store), FakeState.REVOKED)

    assert run_job_after(timedelta(days=1)).status is SubscriptionStatus.EXPIRED


def test_job_finds_recovery_from_hold(account, stores, store, subscribe_account, run_job_after):
    purchase = subscribe_account(account, store=store)
    stores.ledger.change_state(purchase, FakeState.ON_HOLD)
    run_job_after(timedelta(days=1))
    stores.ledger.change_state(purchase, FakeState.ACTIVE)

    assert run_job_after(timedelta(days=1)).status is SubscriptionStatus.ACTIVE


def test_job_asks_sandbox_about_sandbox_purchase(account, stores, submit_purchase, run_job_after):
    purchase = stores.create_purchase(account.account_id, store=Store.APPLE)
    purchase.is_sandbox = True
    submit_purchase(account, purchase)

    assert run_job_after(PERIOD).renewal_state is RenewalState.RENEWING


def test_job_continues_after_failure_of_one_store(
    account, other_account, clock, stores, subscribe_account, run_job_after
):
    subscribe_account(other_account, store=Store.GOOGLE)
    subscribe_account(account, store=Store.APPLE)
    stores.google.verify_override = FakeResponse(503)

    assert run_job_after(PERIOD).period_end == clock.get_time() + PERIOD


def test_job_retries_after_store_failure(account, stores, subscribe_account, run_job_after):
    stores.ledger.change_state(subscribe_account(account), FakeState.REVOKED)
    stores.override_verification(FakeResponse(503))
    run_job_after(timedelta(days=1))
    stores.override_verification(None)

    assert run_job_after(RETRY_INTERVAL).status is SubscriptionStatus.EXPIRED


def test_job_stops_asking_about_ended_purchase(account, stores, subscribe_account, run_job_after):
    stores.ledger.change_state(subscribe_account(account), FakeState.EXPIRED)
    run_job_after(PERIOD)
    stores.override_verification(UNEXPECTED_REQUEST)

    assert run_job_after(PERIOD).status is SubscriptionStatus.EXPIRED


@pytest.mark.parametrize(
    ("delay", "expected_status"),
    [(PERIOD / 2, SubscriptionStatus.ACTIVE), (PERIOD, SubscriptionStatus.EXPIRED)],
)
def test_purchase_unknown_to_store_ends_with_its_paid_period(
    account, stores, subscribe_account, run_job_after, delay, expected_status
):
    subscribe_account(account)
    stores.override_verification(build_google_error(410, "purchaseTokenNoLongerValid"))

    assert run_job_after(delay).status is expected_status
