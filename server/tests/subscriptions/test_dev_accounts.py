from datetime import timedelta

import pytest
from fastapi.testclient import TestClient

from dev.accounts import DevAccount
from dev.app import create_dev_app
from dev.stand_ins import StandIns
from dev.stores.seeding import restore_ledger
from tests.subscriptions.requests import get_entitlement


@pytest.mark.parametrize(("is_subscribed", "expected_status"), [(True, "active"), (False, "none")])
def test_dev_account_has_requested_subscription(dev_client, is_subscribed, expected_status):
    response = dev_client.post("/dev/accounts", json={"isSubscribed": is_subscribed})

    assert get_entitlement(dev_client, DevAccount(**response.json()))["status"] == expected_status


def test_demo_account_stays_subscribed_after_restart(dev_client, settings, clock, session_factory):
    demo_account = DevAccount(**dev_client.get("/dev/demo-account").json())
    restarted_stand_ins = StandIns(clock=clock)
    restore_ledger(restarted_stand_ins.stores, session_factory)
    clock.advance_time(timedelta(days=2))

    with TestClient(create_dev_app(settings, restarted_stand_ins)) as restarted_client:
        entitlement = get_entitlement(restarted_client, demo_account)

    assert (entitlement["status"], entitlement["renewalState"]) == ("active", "renewing")
