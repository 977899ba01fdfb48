"""Attempts on one account that are spread over many networks."""

import pytest
from fastapi.testclient import TestClient

from tallywave.accounts.service import PASSWORD_ATTEMPTS_PER_EMAIL
from tallywave.password_reset.service import RESETS_PER_EMAIL
from tests.accounts.requests import sign_in
from tests.password_reset.requests import confirm_reset, request_reset, start_reset

PASSWORD_SLOWDOWN = PASSWORD_ATTEMPTS_PER_EMAIL.slowdown
RESET_SLOWDOWN = RESETS_PER_EMAIL.slowdown


@pytest.fixture
def trigger_slowdown(app, account):
    def trigger_slowdown(slowdown, send_request):
        for index in range(slowdown.trigger_count):
            send_request(TestClient(app, client=(f"203.0.113.{index}", 50000)), account.email)

    return trigger_slowdown


@pytest.mark.parametrize(
    ("slowdown", "send_request"), [(PASSWORD_SLOWDOWN, sign_in), (RESET_SLOWDOWN, request_reset)]
)
def test_each_network_gets_fewer_attempts(
    client, account, trigger_slowdown, slowdown, send_request
):
    trigger_slowdown(slowdown, send_request)
    expected_count = slowdown.limit.max_attempt_count

    responses = [send_request(client, account.email) for _ in range(expected_count + 1)]

    assert [response.status_code for response in responses].index(429) == expected_count


def test_owner_signs_in_on_any_number_of_phones(client, account, trigger_slowdown):
    trigger_slowdown(PASSWORD_SLOWDOWN, sign_in)
    phone_count = PASSWORD_SLOWDOWN.limit.max_attempt_count + 1

    responses = [sign_in(client, account.email, account.password) for _ in range(phone_count)]

    assert {response.status_code for response in responses} == {200}


def test_owner_resets_the_password(client, mailbox, account, trigger_slowdown):
    trigger_slowdown(RESET_SLOWDOWN, request_reset)

    assert confirm_reset(client, start_reset(client, mailbox, account.email)).status_code == 200
