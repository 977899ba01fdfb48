from datetime import timedelta
from uuid import uuid4

import jwt
import pytest
import requests

from dev.stores.api import FakeResponse
from dev.stores.apple import build_apple_error, build_transaction_payload
from dev.stores.apple_signer import AppleSigner
from dev.stores.ledger import GRACE_PERIOD, FakeState
from tallywave.subscriptions.enums import Plan, PurchaseState, Store
from tallywave.subscriptions.errors import PurchaseInvalidError, StoreUnavailableError
from tallywave.subscriptions.stores.base import VerifiedPurchase

ACCOUNT_ID = uuid4()


@pytest.fixture
def apple_client(stores):
    return stores.clients[Store.APPLE]


@pytest.fixture
def purchase(stores):
    return stores.create_purchase(ACCOUNT_ID, store=Store.APPLE)


@pytest.fixture
def token(stores, purchase):
    """The transaction as it was signed at the time of purchase."""
    return stores.get_token(purchase)


def override_status_item(stores, purchase, **item_fields):
    body = stores.apple.build_status_body(purchase, **item_fields)
    stores.apple.verify_override = FakeResponse(200, body)


def test_verify_token_describes_active_purchase(apple_client, purchase, token):
    assert apple_client.verify_token(token) == VerifiedPurchase(
        store=Store.APPLE,
        external_id=purchase.id,
        state=PurchaseState.ACTIVE,
        plan_id=Plan.MONTHLY,
        period_end=purchase.expires_at,
        is_renewing=True,
        is_sandbox=False,
        buyer_account_id=ACCOUNT_ID,
    )


@pytest.mark.parametrize(
    ("fake_state", "expected_state"),
    [
        (FakeState.CANCELLED, PurchaseState.ACTIVE),
        (FakeState.EXPIRED, PurchaseState.ENDED),
        (FakeState.ON_HOLD, PurchaseState.SUSPENDED),
        (FakeState.GRACE_PERIOD, PurchaseState.GRACE_PERIOD),
        (FakeState.REVOKED, PurchaseState.ENDED),
    ],
)
def test_state_comes_from_api_and_not_from_token(
    stores, apple_client, purchase, token, fake_state, expected_state
):
    stores.ledger.change_state(purchase, fake_state)

    assert apple_client.verify_token(token).state is expected_state


def test_cancelled_purchase_is_not_renewing(stores, apple_client, purchase, token):
    stores.ledger.change_state(purchase, FakeState.CANCELLED)

    assert not apple_client.verify_token(token).is_renewing


def test_grace_period_extends_period_end(stores, apple_client, clock, purchase, token):
    stores.ledger.change_state(purchase, FakeState.GRACE_PERIOD)

    assert apple_client.verify_token(token).period_end == clock.get_time() + GRACE_PERIOD


def test_revocation_date_ends_period(stores, apple_client, clock, purchase, token):
    revoked_at = clock.get_time() + timedelta(days=1)
    payload = build_transaction_payload(purchase) | {
        "revocationDate": revoked_at.timestamp() * 1000
    }
    signed_transaction = stores.apple.signer.sign_payload(payload)
    override_status_item(stores, purchase, status=5, signedTransactionInfo=signed_transaction)

    assert apple_client.verify_token(token).period_end == revoked_at


def test_sandbox_transaction_is_verified_in_sandbox(stores, apple_client, purchase):
    purchase.is_sandbox = True

    assert apple_client.verify_token(stores.get_token(purchase)).is_sandbox


@pytest.mark.parametrize(
    "fields",
    [
        {"bundleId": "com.example.other"},
        {"environment": "Xcode"},
        {"environment": "LocalTesting"},
        {"originalTransactionId": None},
    ],
)
def test_signed_transaction_with_foreign_field_is_invalid(stores, apple_client, purchase, fields):
    token = stores.apple.signer.sign_payload(build_transaction_payload(purchase) | fields)

    with pytest.raises(PurchaseInvalidError):
        apple_client.verify_token(token)


@pytest.mark.parametrize(
    "encode_payload",
    [
        pytest.param(lambda payload: AppleSigner().sign_payload(payload), id="other root"),
        pytest.param(lambda payload: jwt.encode(payload, None, "none"), id="unsigned"),
        pytest.param(str, id="not a JWS"),
    ],
)
def test_transaction_without_apple_signature_is_invalid(apple_client, purchase, encode_payload):
    with pytest.raises(PurchaseInvalidError):
        apple_client.verify_token(encode_payload(build_transaction_payload(purchase)))


def test_other_product_is_invalid(stores, apple_client, purchase, token):
    payload = build_transaction_payload(purchase) | {"productId": "coins"}
    signed_transaction = stores.apple.signer.sign_payload(payload)
    override_status_item(stores, purchase, signedTransactionInfo=signed_transaction)

    with pytest.raises(PurchaseInvalidError):
        apple_client.verify_token(token)


def test_other_subscription_of_customer_is_ignored(stores, apple_client, purchase, token):
    override_status_item(stores, purchase, originalTransactionId="1")

    with pytest.raises(PurchaseInvalidError):
        apple_client.verify_token(token)


@pytest.mark.parametrize(
    "item_fields",
    [{"status": 99}, {"status": "x"}, {"signedRenewalInfo": None}, {"signedTransactionInfo": "x"}],
)
def test_unusable_response_is_unavailable(stores, apple_client, purchase, token, item_fields):
    override_status_item(stores, purchase, **item_fields)

    with pytest.raises(StoreUnavailableError):
        apple_client.verify_token(token)


@pytest.mark.parametrize("error_code", [4000006, 4040001, 4040005, 4040010])
def test_unknown_transaction_is_invalid(stores, apple_client, token, error_code):
    stores.apple.verify_override = build_apple_error(error_code)

    with pytest.raises(PurchaseInvalidError):
        apple_client.verify_token(token)


@pytest.mark.parametrize(
    "override",
    [
        *map(build_apple_error, [4000000, 4000002, 4040003, 4290000, 5000000]),
        *map(build_apple_error, [4040002, 4040004, 4040006, 5000001]),
        FakeResponse(401),
        FakeResponse(200),
        requests.ConnectionError(),
        requests.Timeout(),
    ],
)
def test_other_failure_is_unavailable(stores, apple_client, token, override):
    stores.apple.verify_override = override

    with pytest.raises(StoreUnavailableError):
        apple_client.verify_token(token)
