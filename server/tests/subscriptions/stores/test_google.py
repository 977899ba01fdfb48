from datetime import UTC, datetime
from uuid import uuid4

import pytest
from httplib2 import ServerNotFoundError

from dev.stores.api import FakeResponse
from dev.stores.google import build_google_error, build_purchase_body
from dev.stores.ledger import FakeState
from tallywave.subscriptions.enums import Plan, PurchaseState, Store
from tallywave.subscriptions.errors import PurchaseInvalidError, StoreUnavailableError
from tallywave.subscriptions.stores.base import VerifiedPurchase

ACCOUNT_ID = uuid4()


@pytest.fixture
def google_client(stores):
    return stores.clients[Store.GOOGLE]


@pytest.fixture
def purchase(stores):
    return stores.create_purchase(ACCOUNT_ID)


@pytest.fixture
def verify_body(stores, google_client, purchase):
    """Verifies a response in which `fields` replace those of an active purchase."""

    def verify_body(**fields):
        stores.google.verify_override = FakeResponse(200, build_purchase_body(purchase) | fields)
        return google_client.verify_token(purchase.id)

    return verify_body


def test_verify_token_describes_active_purchase(google_client, purchase):
    assert google_client.verify_token(purchase.id) == VerifiedPurchase(
        store=Store.GOOGLE,
        external_id=purchase.id,
        state=PurchaseState.ACTIVE,
        plan_id=Plan.MONTHLY,
        period_end=purchase.expires_at,
        is_renewing=True,
        is_sandbox=False,
        buyer_account_id=ACCOUNT_ID,
        needs_acknowledgement=True,
    )


@pytest.mark.parametrize(
    ("google_state", "expected_state"),
    [
        ("ACTIVE", PurchaseState.ACTIVE),
        ("IN_GRACE_PERIOD", PurchaseState.GRACE_PERIOD),
        ("CANCELED", PurchaseState.ACTIVE),
        ("PENDING", PurchaseState.PENDING),
        ("ON_HOLD", PurchaseState.SUSPENDED),
        ("PAUSED", PurchaseState.SUSPENDED),
        ("EXPIRED", PurchaseState.ENDED),
        ("PENDING_PURCHASE_CANCELED", PurchaseState.ENDED),
    ],
)
def test_verify_token_maps_subscription_state(verify_body, google_state, expected_state):
    verified = verify_body(subscriptionState=f"SUBSCRIPTION_STATE_{google_state}")

    assert verified.state is expected_state


def test_cancelled_purchase_is_not_renewing(stores, google_client, purchase):
    stores.ledger.change_state(purchase, FakeState.CANCELLED)

    assert not google_client.verify_token(purchase.id).is_renewing


def test_prepaid_plan_is_not_renewing(verify_body):
    line_item = {"productId": "tallywave_yearly", "expiryTime": "2028-01-01T00:00:00Z"}

    assert not verify_body(lineItems=[line_item | {"prepaidPlan": {}}]).is_renewing


def test_line_item_with_latest_expiry_gives_plan_and_period(verify_body):
    verified = verify_body(
        lineItems=[
            {"productId": "tallywave_monthly", "expiryTime": "2027-01-01T00:00:00Z"},
            {"productId": "tallywave_yearly", "expiryTime": "2028-01-01T00:00:00.000000001Z"},
            {"productId": "tallywave_monthly"},
        ]
    )

    assert (verified.plan_id, verified.period_end) == (
        Plan.YEARLY,
        datetime(2028, 1, 1, tzinfo=UTC),
    )


def test_empty_test_purchase_object_marks_sandbox(verify_body):
    assert verify_body(testPurchase={}).is_sandbox


def test_resubscription_in_play_store_names_expired_account_and_token(verify_body):
    verified = verify_body(
        externalAccountIdentifiers={},
        outOfAppPurchaseContext={
            "expiredPurchaseToken": "expired-token",
            "expiredExternalAccountIdentifiers": {"obfuscatedExternalAccountId": str(ACCOUNT_ID)},
        },
    )

    assert verified.buyer_account_id == ACCOUNT_ID
    assert verified.replaced_external_id == "expired-token"


def test_other_product_is_invalid(verify_body):
    with pytest.raises(PurchaseInvalidError):
        verify_body(lineItems=[{"productId": "coins", "expiryTime": "2028-01-01T00:00:00Z"}])


@pytest.mark.parametrize(
    "fields",
    [
        {"subscriptionState": "SUBSCRIPTION_STATE_UNSPECIFIED"},
        {"lineItems": [{"productId": "tallywave_monthly"}]},
        {"lineItems": [{"productId": "tallywave_monthly", "expiryTime": "soon"}]},
    ],
)
def test_unusable_response_is_unavailable(verify_body, fields):
    with pytest.raises(StoreUnavailableError):
        verify_body(**fields)


@pytest.mark.parametrize(
    ("override", "expected_error"),
    [
        (build_google_error(400, "invalid"), PurchaseInvalidError),
        (build_google_error(400, "purchaseTokenMismatch"), PurchaseInvalidError),
        (build_google_error(400, "purchaseTokenDoesNotMatchPackageName"), PurchaseInvalidError),
        (build_google_error(404, "notFound"), PurchaseInvalidError),
        (build_google_error(404, "purchaseTokenNotFound"), PurchaseInvalidError),
        (build_google_error(410, "subscriptionNoLongerAvailable"), PurchaseInvalidError),
        (build_google_error(410, "purchaseTokenNoLongerValid"), PurchaseInvalidError),
        (build_google_error(401, "permissionDenied"), StoreUnavailableError),
        (build_google_error(403, "forbidden"), StoreUnavailableError),
        (build_google_error(404, "applicationNotFound"), StoreUnavailableError),
        (build_google_error(409, "concurrentUpdate"), StoreUnavailableError),
        (build_google_error(429, "rateLimitExceeded"), StoreUnavailableError),
        (FakeResponse(503), StoreUnavailableError),
        (FakeResponse(200), StoreUnavailableError),
        (TimeoutError(), StoreUnavailableError),
        (ServerNotFoundError(), StoreUnavailableError),
    ],
)
def test_verify_token_classifies_failure(stores, google_client, override, expected_error):
    stores.google.verify_override = override

    with pytest.raises(expected_error):
        google_client.verify_token("token")


def test_refused_service_account_is_unavailable(stores, google_client, purchase):
    stores.google.oauth_override = FakeResponse(400, {"error": "invalid_grant"})

    with pytest.raises(StoreUnavailableError):
        google_client.verify_token(purchase.id)


@pytest.mark.parametrize("token_format", ["{}?", "{}#", "x/../{}"])
def test_token_cannot_change_request_url(google_client, purchase, token_format):
    with pytest.raises(PurchaseInvalidError, match="status 400"):
        google_client.verify_token(token_format.format(purchase.id))


def test_oversized_token_is_invalid_without_a_request(stores, google_client):
    stores.google.oauth_override = TimeoutError()

    with pytest.raises(PurchaseInvalidError):
        google_client.verify_token("a" * 5000)
