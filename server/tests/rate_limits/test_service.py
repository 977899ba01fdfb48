from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from sqlalchemy import func, select

from tallywave.accounts.service import (
    PASSWORD_ATTEMPTS_PER_EMAIL,
    PASSWORD_ATTEMPTS_PER_NETWORK,
    SIGN_UPS_PER_NETWORK,
)
from tallywave.password_reset.service import RESETS_PER_EMAIL, RESETS_PER_NETWORK
from tallywave.rate_limits.dependencies import get_client_network
from tallywave.rate_limits.models import RateLimitCounter
from tallywave.rate_limits.service import delete_expired_counters
from tests.accounts.requests import EMAIL, delete_account, sign_in, sign_up
from tests.password_reset.requests import NEW_PASSWORD, confirm_reset, request_reset, start_reset

MAX_PASSWORD_ATTEMPT_COUNT = PASSWORD_ATTEMPTS_PER_EMAIL.max_attempt_count


def send_wrong_passwords(client, account, attempt_count=MAX_PASSWORD_ATTEMPT_COUNT):
    for _ in range(attempt_count):
        sign_in(client, account.email, "wrong password")


@pytest.mark.parametrize(
    ("limit", "send_request", "email_pattern"),
    [
        (PASSWORD_ATTEMPTS_PER_EMAIL, sign_in, EMAIL),
        (PASSWORD_ATTEMPTS_PER_NETWORK, sign_in, "user{}@shop.example"),
        (SIGN_UPS_PER_NETWORK, sign_up, "user{}@shop.example"),
        (RESETS_PER_EMAIL, request_reset, EMAIL),
        (RESETS_PER_NETWORK, request_reset, "user{}@shop.example"),
    ],
)
def test_first_attempt_past_the_limit_is_refused(client, limit, send_request, email_pattern):
    emails = [email_pattern.format(index) for index in range(limit.max_attempt_count + 1)]

    status_codes = [send_request(client, email).status_code for email in emails]

    assert status_codes.index(429) == limit.max_attempt_count


def test_simultaneous_attempts_are_all_counted(client):
    # More requests than the server has threads and connections together.
    with ThreadPoolExecutor(80) as executor:
        status_codes = list(executor.map(lambda _: sign_in(client).status_code, range(80)))

    assert sorted(status_codes) == [403] * 10 + [429] * 70


def test_limit_holds_across_workers(client, other_worker_client, account):
    send_wrong_passwords(client, account)

    response = sign_in(other_worker_client, account.email, account.password)

    assert response.json()["code"] == "rate_limited"


def test_refusal_states_the_remaining_delay(client, clock, account):
    send_wrong_passwords(client, account)
    clock.advance_time(PASSWORD_ATTEMPTS_PER_EMAIL.window - timedelta(seconds=90))

    assert sign_in(client, account.email).headers["Retry-After"] == "90"


def test_limit_ends_with_its_window(client, clock, account):
    send_wrong_passwords(client, account)

    clock.advance_time(PASSWORD_ATTEMPTS_PER_EMAIL.window)

    assert sign_in(client, account.email, account.password).status_code == 200


def test_correct_password_clears_the_count(client, account):
    send_wrong_passwords(client, account, MAX_PASSWORD_ATTEMPT_COUNT - 1)

    sign_in(client, account.email, account.password)

    assert sign_in(client, account.email, account.password).status_code == 200


def test_password_reset_clears_the_count(client, mailbox, account):
    send_wrong_passwords(client, account)

    confirm_reset(client, start_reset(client, mailbox, account.email))

    assert sign_in(client, account.email, NEW_PASSWORD).status_code == 200


def test_account_deletion_shares_the_password_limit(client, account):
    send_wrong_passwords(client, account)

    assert delete_account(client, account).status_code == 429


def test_another_network_cannot_block_sign_in(client, other_network_client, account):
    send_wrong_passwords(other_network_client, account)

    assert sign_in(client, account.email, account.password).status_code == 200


def test_another_network_cannot_block_a_reset(client, other_network_client, account):
    for _ in range(RESETS_PER_EMAIL.max_attempt_count):
        request_reset(other_network_client, account.email)

    assert request_reset(client, account.email).status_code == 202


@pytest.mark.parametrize(
    ("host", "expected_network"),
    [
        ("203.0.113.7", "203.0.113.7"),
        ("::ffff:203.0.113.7", "203.0.113.7"),
        ("2001:db8:1:2:3:4:5:6", "2001:db8:1:2::/64"),
        ("unknown", "unknown"),
    ],
)
def test_client_network_groups_the_addresses_of_one_subscriber(host, expected_network):
    assert get_client_network(host) == expected_network


def test_cleanup_deletes_only_expired_counters(
    client, other_network_client, clock, session_factory
):
    sign_up(client)
    clock.advance_time(SIGN_UPS_PER_NETWORK.window)
    sign_up(other_network_client)

    delete_expired_counters(session_factory, clock.get_time())

    with session_factory() as database:
        assert database.scalar(select(func.count(RateLimitCounter.key))) == 1
