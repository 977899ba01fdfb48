from uuid import UUID, uuid4

import pytest
from fastapi import Response

from tallywave.accounts.errors import TokenInvalidError
from tallywave.accounts.models import DeletedAccount
from tallywave.sync.dependencies import begin_write
from tallywave.sync.scope import AccountScope
from tests.routes.cases import RECORD_CASES, RouteCase
from tests.sync.sync_client import SyncClient


@pytest.mark.parametrize("case", [RouteCase("GET /changes"), *RECORD_CASES], ids=str)
@pytest.mark.parametrize("version_header", [{}, {"X-Protocol-Version": "3"}], ids=["none", "3"])
def test_refuses_another_protocol_version(client, account, case, version_header):
    headers = {"Authorization": account.headers["Authorization"], **version_header}

    assert case.send_request(client, headers).json()["code"] == "protocol_unsupported"


def test_pull_returns_the_checkpoint_of_the_last_write(phone):
    write_response = phone.rename_list(phone.upload_list(), "Safe")

    read_response = phone.send_request("GET", "/changes")

    assert read_response.headers["X-Checkpoint"] == write_response.headers["X-Checkpoint"]


def test_accepts_an_earlier_checkpoint(phone):
    checkpoint = phone.rename_list(phone.upload_list(), "Safe").headers["X-Checkpoint"]
    phone.upload_list()

    assert phone.send_request("GET", "/changes", checkpoint=checkpoint).is_success


@pytest.mark.parametrize(
    ("method", "path"), [("GET", "/changes"), ("DELETE", f"/lists/{UUID(int=1)}")]
)
def test_refuses_an_unknown_checkpoint(phone, method, path):
    phone.upload_list()

    response = phone.send_request(method, path, checkpoint=str(uuid4()))

    assert response.json()["code"] == "checkpoint_unknown"


def test_refuses_a_checkpoint_of_another_account(phone, client, other_account, clock):
    checkpoint = phone.rename_list(phone.upload_list(), "Safe").headers["X-Checkpoint"]
    other_phone = SyncClient(client, other_account, clock)

    response = other_phone.send_request("GET", "/changes", checkpoint=checkpoint)

    assert response.json()["code"] == "checkpoint_unknown"


@pytest.mark.parametrize(
    ("is_deleted", "expected_code"), [(True, "account_deleted"), (False, "token_invalid")]
)
def test_write_reports_a_missing_account_as_deleted_only_if_it_was(
    session_factory, settings, clock, is_deleted, expected_code
):
    with session_factory() as database:
        scope = AccountScope(database, uuid4(), clock.get_time(), settings)
        if is_deleted:
            database.add(DeletedAccount(id=scope.account_id))

        with pytest.raises(TokenInvalidError) as error:
            begin_write(scope, Response())

    assert error.value.code == expected_code
