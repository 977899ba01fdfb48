from sqlalchemy import delete

from tallywave.accounts.models import Account
from tests.accounts.requests import delete_account


def get_deletion_status(client, account):
    return client.get(f"/accounts/{account.account_id}/deletion").json()


def test_deleted_account_is_reported_without_a_token(client, account):
    delete_account(client, account)

    assert get_deletion_status(client, account) == {"isDeleted": True}


def test_live_account_is_not_reported_as_deleted(client, account):
    assert get_deletion_status(client, account) == {"isDeleted": False}


def test_account_lost_in_a_restore_is_not_reported_as_deleted(client, session_factory, account):
    with session_factory.begin() as database:
        database.execute(delete(Account))

    assert get_deletion_status(client, account) == {"isDeleted": False}
