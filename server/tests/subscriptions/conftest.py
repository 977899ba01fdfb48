import pytest

from tallywave.subscriptions.enums import Store
from tests.subscriptions.requests import submit_token


@pytest.fixture
def stores(stand_ins):
    return stand_ins.stores


@pytest.fixture(params=list(Store))
def store(request):
    """Runs a test once for each store."""
    return request.param


@pytest.fixture
def submit_purchase(client, stores):
    def submit_purchase(account, purchase):
        return submit_token(client, account, purchase.store, stores.get_token(purchase))

    return submit_purchase


@pytest.fixture
def subscribe_account(stores, submit_purchase):
    """Buys in a fake store and submits the purchase, as the app does. Returns the purchase."""

    def subscribe_account(account, **purchase_options):
        purchase = stores.create_purchase(account.account_id, **purchase_options)
        submit_purchase(account, purchase).raise_for_status()
        return purchase

    return subscribe_account
