import pytest
from fastapi.routing import iter_route_contexts

from tests.accounts.requests import delete_account
from tests.routes.cases import (
    ACCOUNT_CASES,
    ALL_CASES,
    AUTHENTICATED_CASES,
    RECORD_CASES,
    build_purchase_case,
)
from tests.routes.records import ACCOUNT_TABLE_NAMES, read_account_rows

# tests/live_updates has the same proofs for this route.
WEBSOCKET_ROUTE = "WEBSOCKET /live"


def test_every_route_has_a_case(app):
    routes = {
        f"{method} {route.path}"
        for route in iter_route_contexts(app.routes)
        for method in route.methods or ["WEBSOCKET"]
    }

    assert routes == {case.route for case in ALL_CASES} | {WEBSOCKET_ROUTE}


def test_owner_has_a_row_in_every_table(engine, owner):
    assert {table_name for table_name, _ in read_account_rows(engine)} == ACCOUNT_TABLE_NAMES


@pytest.mark.parametrize("case", AUTHENTICATED_CASES, ids=str)
def test_route_requires_a_valid_token(client, account, case):
    invalid_headers = [{}, {"Authorization": f"Bearer {account.token[:-4]}"}]

    responses = [case.send_request(client, headers) for headers in invalid_headers]

    assert [response.status_code for response in responses] == [401, 401]


@pytest.mark.parametrize("case", RECORD_CASES, ids=str)
def test_record_exists_only_for_its_owner(client, engine, owner, other_account, case):
    expected_rows = read_account_rows(engine)

    assert case.send_request(client, other_account.headers).status_code == 404
    assert read_account_rows(engine) == expected_rows
    assert case.send_request(client, owner.headers).is_success


@pytest.mark.parametrize("case", ACCOUNT_CASES, ids=str)
def test_response_does_not_depend_on_another_account(client, create_account, create_owner, case):
    expected = case.send_request(client, create_account().headers).raise_for_status()
    create_owner()

    assert case.send_request(client, create_account().headers).text == expected.text


@pytest.mark.parametrize("case", ACCOUNT_CASES, ids=str)
def test_request_keeps_the_rows_of_another_account(client, engine, owner, create_account, case):
    owner_rows = read_account_rows(engine)

    case.send_request(client, create_account().headers).raise_for_status()

    assert read_account_rows(engine) >= owner_rows


def test_purchase_is_accepted_only_from_its_buyer(client, stand_ins, account, other_account):
    case = build_purchase_case(stand_ins.stores.create_purchase(account.account_id).id)

    assert case.send_request(client, other_account.headers).status_code == 409
    assert case.send_request(client, account.headers).is_success


def test_account_deletion_leaves_no_row(client, engine, owner):
    delete_account(client, owner)

    assert read_account_rows(engine) == set()
