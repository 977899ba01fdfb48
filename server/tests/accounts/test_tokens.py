from datetime import timedelta

import jwt
import psycopg
import pytest
from sqlalchemy import delete

from tallywave.accounts.dependencies import RENEWED_TOKEN_HEADER, CurrentAccount
from tallywave.accounts.models import Account
from tallywave.accounts.tokens import TOKEN_RENEWAL_AGE, TOKEN_REVOCATION_CHANNEL, TOKEN_TTL
from tests.accounts.requests import delete_account
from tests.password_reset.requests import confirm_reset, start_reset


@pytest.fixture
def send_token(app, client):
    @app.get("/current-email")
    def get_current_email(account: CurrentAccount):
        return account.email

    return lambda token: client.get("/current-email", headers={"Authorization": f"Bearer {token}"})


@pytest.fixture
def read_revocation(settings):
    with psycopg.connect(settings.database_url, autocommit=True) as connection:
        connection.execute(f"LISTEN {TOKEN_REVOCATION_CHANNEL}")
        yield lambda: [
            notification.payload for notification in connection.notifies(timeout=5, stop_after=1)
        ]


@pytest.mark.parametrize(
    ("age", "expected_status"), [(TOKEN_TTL - timedelta(seconds=1), 200), (TOKEN_TTL, 401)]
)
def test_token_expires_after_its_ttl(send_token, clock, account, age, expected_status):
    clock.advance_time(age)

    assert send_token(account.token).status_code == expected_status


def test_token_signed_with_another_secret_is_refused(send_token, account):
    claims = jwt.decode(account.token, options={"verify_signature": False})
    token = jwt.encode(claims, jwt.Key.load("another secret " * 3, "HS256"), "HS256")

    assert send_token(token).status_code == 401


@pytest.mark.parametrize("token", ["x", "a.b.c", "e30.e30."])
def test_malformed_token_is_refused(send_token, token):
    assert send_token(token).json()["code"] == "token_invalid"


@pytest.mark.parametrize("age", [timedelta(), TOKEN_TTL])
def test_token_of_a_deleted_account_reports_the_deletion(client, send_token, clock, account, age):
    delete_account(client, account)
    clock.advance_time(age)

    assert send_token(account.token).json()["code"] == "account_deleted"


def test_account_lost_in_a_restore_is_not_reported_as_deleted(send_token, session_factory, account):
    with session_factory.begin() as database:
        database.execute(delete(Account))

    assert send_token(account.token).json()["code"] == "token_invalid"


def test_recent_token_is_not_renewed(send_token, clock, account):
    clock.advance_time(TOKEN_RENEWAL_AGE - timedelta(seconds=1))

    assert RENEWED_TOKEN_HEADER not in send_token(account.token).headers


def test_renewed_token_outlives_the_original(send_token, clock, account):
    clock.advance_time(TOKEN_TTL - timedelta(days=1))
    renewed_token = send_token(account.token).headers[RENEWED_TOKEN_HEADER]

    clock.advance_time(TOKEN_TTL - timedelta(days=1))

    assert send_token(renewed_token).json() == account.email


def test_deletion_publishes_a_revocation(client, account, read_revocation):
    delete_account(client, account)

    assert read_revocation() == [str(account.account_id)]


def test_password_reset_publishes_a_revocation(client, mailbox, account, read_revocation):
    confirm_reset(client, start_reset(client, mailbox, account.email))

    assert read_revocation() == [str(account.account_id)]
