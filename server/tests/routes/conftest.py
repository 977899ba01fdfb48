import pytest

from tests.password_reset.requests import request_reset
from tests.routes.records import upload_records
from tests.subscriptions.requests import report_pending_purchase, submit_token
from tests.sync.sync_client import SyncClient


@pytest.fixture
def create_owner(client, clock, stand_ins, create_account):
    """Creates an account that has a row in every table of account data."""

    def create_owner():
        owner = create_account()
        upload_records(SyncClient(client, owner, clock))
        purchase = stand_ins.stores.create_purchase(owner.account_id)
        submit_token(client, owner, "google", purchase.id)
        report_pending_purchase(client, owner)
        request_reset(client, owner.email)
        return owner

    return create_owner


@pytest.fixture
def owner(create_owner):
    return create_owner()
