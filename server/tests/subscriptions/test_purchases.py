from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from dev.stores.ledger import FakeState
from tallywave.accounts.service import delete_account
from tallywave.subscriptions.enums import Plan, Store
from tallywave.subscriptions.purchases import save_purchase
from tests.subscriptions.requests import get_entitlement, request_verification


def test_purchase_of_other_account_is_refused(
    client, account, other_account, store, submit_purchase, subscribe_account
):
    purchase = subscribe_account(account, store=store)

    response = submit_purchase(other_account, purchase)

    assert response.json()["code"] == "purchase_bound_to_other_account"
    assert get_entitlement(client, other_account)["status"] == "none"


def test_purchase_first_submitted_by_other_account_goes_to_buyer(
    client, account, other_account, stores, store, submit_purchase
):
    submit_purchase(other_account, stores.create_purchase(account.account_id, store=store))

    assert get_entitlement(client, account)["status"] == "active"


def test_purchase_without_buyer_is_bound_to_one_of_concurrent_claimants(
    create_account, stores, submit_purchase
):
    purchase = stores.create_purchase(account_id=None)
    claimants = [create_account() for _ in range(4)]

    with ThreadPoolExecutor() as executor:
        responses = executor.map(lambda claimant: submit_purchase(claimant, purchase), claimants)

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


@pytest.fixture
def orphaned_purchase(create_account, session_factory, store, subscribe_account):
    buyer = create_account()
    purchase = subscribe_account(buyer, store=store)
    with session_factory.begin() as database:
        delete_account(database, buyer.account_id)
    return purchase


def test_purchase_of_deleted_account_is_rebound(account, orphaned_purchase, submit_purchase):
    assert submit_purchase(account, orphaned_purchase).json()["status"] == "active"


def test_rebound_purchase_is_refused_to_third_account(
    account, other_account, orphaned_purchase, submit_purchase
):
    submit_purchase(account, orphaned_purchase)

    assert submit_purchase(other_account, orphaned_purchase).status_code == 409


def test_apple_resubscription_goes_to_account_that_paid(
    client, account, other_account, submit_purchase, subscribe_account
):
    # Apple keeps the original transaction ID when the same customer subscribes again.
    purchase = subscribe_account(account, store=Store.APPLE)
    purchase.account_id = other_account.account_id

    assert submit_purchase(other_account, purchase).json()["status"] == "active"
    assert get_entitlement(client, account)["status"] == "none"


def test_replacement_without_buyer_stays_with_account_of_linked_token(
    account, other_account, stores, submit_purchase, subscribe_account
):
    replacement = stores.create_purchase(account_id=None, replaced_id=subscribe_account(account).id)

    assert submit_purchase(other_account, replacement).status_code == 409


def test_paid_replacement_retires_linked_token(client, account, subscribe_account):
    yearly_purchase = subscribe_account(account, plan_id=Plan.YEARLY)

    subscribe_account(account, plan_id=Plan.MONTHLY, replaced_id=yearly_purchase.id)

    assert get_entitlement(client, account)["planId"] == "monthly"


def test_retired_token_stays_retired_while_google_reports_it_active(
    account, stores, submit_purchase, subscribe_account
):
    yearly_purchase = subscribe_account(account, plan_id=Plan.YEARLY)
    subscribe_account(account, plan_id=Plan.MONTHLY, replaced_id=yearly_purchase.id)
    stores.ledger.change_state(yearly_purchase, FakeState.ACTIVE)

    assert submit_purchase(account, yearly_purchase).json()["planId"] == "monthly"


@pytest.mark.parametrize("fake_state", [FakeState.PENDING, FakeState.PENDING_CANCELLED])
def test_unpaid_replacement_keeps_linked_token(
    client, account, stores, subscribe_account, fake_state
):
    yearly_purchase = subscribe_account(account, plan_id=Plan.YEARLY)
    replacement = subscribe_account(account, replaced_id=yearly_purchase.id, is_pending=True)
    stores.ledger.change_state(replacement, fake_state)

    entitlement = request_verification(client, account).json()

    assert (entitlement["status"], entitlement["planId"]) == ("active", "yearly")


def test_apple_plan_change_is_reported_as_next_plan(client, account, subscribe_account):
    purchase = subscribe_account(account, store=Store.APPLE)

    subscribe_account(account, store=Store.APPLE, plan_id=Plan.YEARLY, replaced_id=purchase.id)

    entitlement = get_entitlement(client, account)
    assert (entitlement["planId"], entitlement["nextPlanId"]) == ("monthly", "yearly")


def test_delayed_response_does_not_overwrite_newer_one(
    client, account, clock, session_factory, stores, submit_purchase
):
    purchase = stores.create_purchase(account.account_id, is_pending=True)
    requested_at = clock.get_time()
    delayed_response = stores.clients[Store.GOOGLE].verify_token(purchase.id)
    clock.advance_time(timedelta(seconds=1))
    stores.ledger.change_state(purchase, FakeState.ACTIVE)
    submit_purchase(account, purchase)

    with session_factory.begin() as database:
        save_purchase(
            database,
            delayed_response,
            account.account_id,
            requested_at=requested_at,
            now=clock.get_time(),
        )

    assert get_entitlement(client, account)["status"] == "active"
