from sqlalchemy import delete

from tallywave.accounts.models import Account
from tests.accounts.requests import delete_account, sign_up


def get_deletion_status(client, account):
    return client.get(f"/accounts/{account.account_id}/deletion").json()


def test_deleted_account_is_reported_without_a_token(client, account):
    delete_account(client, account)

    assert get_deletion_status(client, account) == {"isDeleted": True, "isLost": False}


def test_live_account_is_not_reported_as_deleted(client, account):
    assert get_deletion_status(client, account) == {"isDeleted": False, "isLost": False}


def test_account_lost_in_a_restore_is_reported_as_lost(client, session_factory, account):
    with session_factory.begin() as database:
        database.execute(delete(Account))

    assert get_deletion_status(client, account) == {"isDeleted": False, "isLost": True}


def test_sign_up_does_not_reuse_the_id_of_a_lost_account(client, session_factory, account):
    with session_factory.begin() as database:
        database.execute(delete(Account))

    response = sign_up(client, account.email)

    assert response.json()["accountId"] != str(account.account_id)
