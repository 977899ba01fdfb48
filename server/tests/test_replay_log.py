import logging
import os
import subprocess
import sys

import pytest
from sqlalchemy import delete, insert, select

from tallywave.accounts.models import Account, DeletedAccount
from tallywave.main import LOG_FORMAT
from tallywave.replay_log import replay_log
from tests.accounts.requests import delete_account, sign_in
from tests.password_reset.requests import confirm_reset, start_reset


@pytest.fixture
def restore_accounts(session_factory, account, other_account):
    """Returns a function that undoes every later change of `account` and `other_account`."""
    with session_factory() as database:
        rows = [dict(row) for row in database.execute(select(Account.__table__)).mappings()]

    def restore_accounts():
        with session_factory.begin() as database:
            database.execute(delete(DeletedAccount))
            database.execute(delete(Account))
            database.execute(insert(Account), rows)

    return restore_accounts


@pytest.fixture
def read_log(caplog):
    caplog.set_level(logging.INFO, "tallywave")
    return lambda: [logging.Formatter(LOG_FORMAT).format(record) for record in caplog.records]


@pytest.fixture
def restore_and_replay(session_factory, restore_accounts, read_log):
    def restore_and_replay():
        restore_accounts()
        with session_factory.begin() as database:
            replay_log(database, read_log())

    return restore_and_replay


def get_error_code(client, account):
    return client.get("/changes", headers=account.headers).json().get("code")


def test_deleted_account_is_deleted_again(client, account, restore_and_replay):
    delete_account(client, account)

    restore_and_replay()

    assert get_error_code(client, account) == "account_deleted"


def test_deletion_of_an_account_newer_than_the_dump_is_recorded(
    client, restore_and_replay, create_account
):
    new_account = create_account()
    delete_account(client, new_account)

    restore_and_replay()

    assert get_error_code(client, new_account) == "account_deleted"


def test_token_that_a_reset_revoked_stays_invalid(client, mailbox, account, restore_and_replay):
    confirm_reset(client, start_reset(client, mailbox, account.email))

    restore_and_replay()

    assert get_error_code(client, account) == "token_invalid"


def test_password_that_a_reset_replaced_stays_invalid(client, mailbox, account, restore_and_replay):
    confirm_reset(client, start_reset(client, mailbox, account.email))

    restore_and_replay()

    assert sign_in(client, account.email, account.password).status_code == 403


def test_other_account_is_unchanged(client, account, other_account, restore_and_replay):
    delete_account(client, account)

    restore_and_replay()

    assert sign_in(client, other_account.email, other_account.password).status_code == 200


def test_command_reads_a_log_file(client, account, settings, restore_accounts, read_log, tmp_path):
    delete_account(client, account)
    restore_accounts()
    log_path = tmp_path / "server.log"
    log_path.write_text("\n".join(read_log()))

    subprocess.run(
        [sys.executable, "-m", "tallywave.replay_log", log_path],
        env={**os.environ, "DATABASE_URL": settings.database_url},
        check=True,
    )

    assert get_error_code(client, account) == "account_deleted"
