from secrets import token_hex

import pytest

from dev.app import create_app_with_stand_ins
from tallywave.limits import MAX_TEXT_LENGTH
from tests.activity.builders import build_activity_event
from tests.subscriptions.requests import submit_token
from tests.sync.builders import (
    build_epc,
    build_list,
    build_note,
    build_reminder,
    build_result_row,
    build_session,
)

# They compress to about 1.1 MB.
RANDOM_ROWS = [
    build_result_row(index, name=token_hex(MAX_TEXT_LENGTH // 2)) for index in range(4000)
]


@pytest.fixture
def app(settings, stand_ins, session_factory):
    quotas = {"unpaid_quota_mb": 1, "paid_quota_mb": 2}
    return create_app_with_stand_ins(settings.model_copy(update=quotas), stand_ins)


@pytest.fixture
def stock_list(phone):
    return phone.upload_list()


@pytest.fixture
def large_session(phone, stock_list):
    """Its last chunk fills the quota of an account that never paid."""
    return phone.upload_session(RANDOM_ROWS, chunk_row_count=2000)


def test_refuses_every_write_that_adds_data(phone, stock_list, large_session):
    responses = [
        phone.put_list(build_list()),
        phone.put_session(build_session([])),
        phone.update_results(large_session | {"revision": 2}, {0: RANDOM_ROWS[1]}),
        phone.save_notes(stock_list, [{"epc": build_epc(0), "note": build_note()}], 1000),
        phone.put_reminder(build_reminder(stock_list)),
    ]

    assert [response.json()["code"] for response in responses] == ["quota_exceeded"] * 5


def test_counts_the_chunks_of_an_unfinished_upload(phone):
    scan_session = build_session(RANDOM_ROWS * 2)
    phone.put_session(scan_session)

    responses = [
        phone.put_results(scan_session, offset, RANDOM_ROWS[:2000]) for offset in (0, 2000, 4000)
    ]

    assert [response.status_code for response in responses] == [200, 200, 403]


def test_counts_notes(phone, stock_list):
    note = build_note("other", text="x" * 200)
    rows = [{"epc": build_epc(index), "note": note} for index in range(4000)]

    phone.save_notes(stock_list, rows, 1000).raise_for_status()

    assert phone.put_list(build_list()).status_code == 403


def test_full_account_keeps_its_data(phone, large_session):
    phone.put_list(build_list())

    assert phone.download_results(large_session) == RANDOM_ROWS


def test_full_account_still_logs_activity(phone, large_session):
    assert phone.put_activity(build_activity_event()).is_success


def test_activity_has_a_quota_of_its_own(phone):
    item = build_activity_event()["items"][0] | {"name": "x" * MAX_TEXT_LENGTH}

    responses = [phone.put_activity(build_activity_event(items=[item] * 200)) for _ in range(10)]

    assert responses[-1].json()["code"] == "quota_exceeded"
    assert phone.put_list(build_list()).is_success


def test_deletion_makes_room(phone, large_session):
    phone.delete_record("sessions", large_session)

    assert phone.put_list(build_list()).is_success


@pytest.mark.parametrize(("is_sandbox", "expected_status"), [(False, 200), (True, 403)])
def test_only_a_real_payment_raises_the_quota(
    client, account, stand_ins, phone, large_session, is_sandbox, expected_status
):
    purchase = stand_ins.stores.create_purchase(account.account_id)
    purchase.is_sandbox = is_sandbox
    submit_token(client, account, "google", purchase.id).raise_for_status()

    assert phone.put_list(build_list()).status_code == expected_status
