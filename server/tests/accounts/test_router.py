from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import select

from tallywave.accounts.models import Account
from tallywave.limits import MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH
from tests.accounts.requests import EMAIL, delete_account, sign_in, sign_up


def test_sign_up_returns_a_token_of_the_new_account(client, tokens):
    credentials = sign_up(client).json()

    account = tokens.verify_token(credentials["token"]).account

    assert (str(account.id), account.email) == (credentials["accountId"], EMAIL)


def test_sign_up_stores_an_argon2_hash(client, session_factory):
    sign_up(client)

    with session_factory() as database:
        assert database.scalar(select(Account.password_hash)).startswith("$argon2id$")


def test_sign_up_rejects_an_email_that_differs_only_in_case_and_spaces(client):
    sign_up(client)

    response = sign_up(client, email=f" {EMAIL.upper()} ")

    assert (response.status_code, response.json()["code"]) == (409, "email_taken")


def test_simultaneous_sign_ups_create_one_account(client):
    with ThreadPoolExecutor() as executor:
        status_codes = executor.map(lambda _: sign_up(client).status_code, range(4))

    assert sorted(status_codes) == [201, 409, 409, 409]


@pytest.mark.parametrize(
    ("password_length", "expected_status"),
    [
        (MIN_PASSWORD_LENGTH - 1, 422),
        (MIN_PASSWORD_LENGTH, 201),
        (MAX_PASSWORD_LENGTH, 201),
        (MAX_PASSWORD_LENGTH + 1, 422),
    ],
)
def test_sign_up_limits_the_password_length(client, password_length, expected_status):
    assert sign_up(client, password="က" * password_length).status_code == expected_status


@pytest.mark.parametrize(
    "email", ["", "owner", "owner@shop", "a@shop.example\nBcc: b@shop.example"]
)
def test_sign_up_rejects_a_malformed_email(client, email):
    assert sign_up(client, email=email).json()["code"] == "email_invalid"


def test_sign_in_ignores_case_and_surrounding_spaces_in_the_email(client):
    account_id = sign_up(client).json()["accountId"]

    response = sign_in(client, email=f"  {EMAIL.upper()} ")

    assert response.json()["accountId"] == account_id


def test_sign_in_accepts_a_canonically_equivalent_password(client):
    sign_up(client, password="password\u1026")

    assert sign_in(client, password="password\u1025\u102e").status_code == 200


def test_sign_in_rejects_a_wrong_password(client, account):
    response = sign_in(client, account.email, "wrong password")

    assert (response.status_code, response.json()["code"]) == (403, "credentials_invalid")


def test_sign_in_answers_an_unknown_email_like_a_wrong_password(client, account):
    expected_body = sign_in(client, account.email, "wrong password").json()

    assert sign_in(client, "unknown@shop.example").json() == expected_body


def test_delete_account_frees_the_email(client, account):
    delete_account(client, account)

    assert sign_up(client, account.email).status_code == 201


def test_delete_account_invalidates_the_token(client, account):
    delete_account(client, account)

    assert delete_account(client, account).status_code == 401


def test_delete_account_with_a_wrong_password_keeps_the_account(client, account):
    response = delete_account(client, account, "wrong password")

    assert response.status_code == 403
    assert sign_in(client, account.email, account.password).status_code == 200
