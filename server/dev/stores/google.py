"""A fake of Google's OAuth and Play Developer HTTP APIs, below Google's own client library."""

import re
from functools import cache
from http import HTTPStatus
from typing import cast
from urllib.parse import parse_qs

import httplib2
import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from google.oauth2.service_account import Credentials

from dev.stores.api import FakeResponse, ResponseOverride, apply_override, serialize_private_key
from dev.stores.ledger import FakePurchase, FakeState, PurchaseLedger
from tallywave.subscriptions.enums import Store
from tallywave.subscriptions.stores.base import APPLICATION_ID, PRODUCT_ID_BY_PLAN
from tallywave.subscriptions.stores.google import GooglePlayClient

OAUTH_URL = "https://oauth2.googleapis.com/token"
PURCHASES_URL = re.escape(
    "https://androidpublisher.googleapis.com/androidpublisher/v3/applications/"
    f"{APPLICATION_ID}/purchases"
)
VERIFY_PATTERN = re.compile(rf"GET {PURCHASES_URL}/subscriptionsv2/tokens/([^/]+)\?")
ACKNOWLEDGE_PATTERN = re.compile(
    rf"POST {PURCHASES_URL}/subscriptions/tallywave_\w+/tokens/([^/]+):acknowledge\?"
)
BEARER_VALUE = "issued-by-the-fake"

GOOGLE_STATE_BY_FAKE_STATE = {
    FakeState.PENDING: "PENDING",
    FakeState.PENDING_CANCELLED: "PENDING_PURCHASE_CANCELED",
    FakeState.ACTIVE: "ACTIVE",
    FakeState.CANCELLED: "CANCELED",
    FakeState.GRACE_PERIOD: "IN_GRACE_PERIOD",
    FakeState.ON_HOLD: "ON_HOLD",
    FakeState.PAUSED: "PAUSED",
    FakeState.EXPIRED: "EXPIRED",
    FakeState.REVOKED: "EXPIRED",
}


@cache
def get_service_account_key() -> rsa.RSAPrivateKey:
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


def build_service_account_info() -> dict[str, str]:
    return {
        "client_email": "billing@tallywave.example",
        "private_key": serialize_private_key(get_service_account_key()).decode(),
        "token_uri": OAUTH_URL,
    }


@cache
def get_credentials() -> Credentials:
    return cast(Credentials, Credentials.from_service_account_info(build_service_account_info()))


def build_google_error(status_code: int, reason: str) -> FakeResponse:
    error = {"code": status_code, "message": reason, "errors": [{"reason": reason}]}
    return FakeResponse(status_code, {"error": error})


def build_purchase_body(purchase: FakePurchase) -> dict[str, object]:
    line_item: dict[str, object] = {
        "productId": PRODUCT_ID_BY_PLAN[purchase.plan_id],
        # Google's JSON omits a field whose value is false.
        "autoRenewingPlan": {"autoRenewEnabled": True} if purchase.is_renewing else {},
    }
    acknowledgement_state = "ACKNOWLEDGED" if purchase.is_finished else "PENDING"
    body: dict[str, object] = {
        "kind": "androidpublisher#subscriptionPurchaseV2",
        "subscriptionState": f"SUBSCRIPTION_STATE_{GOOGLE_STATE_BY_FAKE_STATE[purchase.state]}",
        "acknowledgementState": f"ACKNOWLEDGEMENT_STATE_{acknowledgement_state}",
        "lineItems": [line_item],
    }
    if purchase.expires_at:
        line_item["expiryTime"] = f"{purchase.expires_at:%Y-%m-%dT%H:%M:%S.%f}Z"
    if purchase.account_id:
        identifiers = {"obfuscatedExternalAccountId": str(purchase.account_id)}
        body["externalAccountIdentifiers"] = identifiers
    if purchase.replaced_id:
        body["linkedPurchaseToken"] = purchase.replaced_id
    if purchase.is_sandbox:
        body["testPurchase"] = {}
    return body


class FakeGoogleApi:
    """Has the interface of `httplib2.Http`, so no request leaves the process."""

    def __init__(self, ledger: PurchaseLedger) -> None:
        self._ledger = ledger
        self.oauth_override: ResponseOverride | None = None
        self.verify_override: ResponseOverride | None = None
        self.acknowledge_override: ResponseOverride | None = None

    def create_client(self) -> GooglePlayClient:
        return GooglePlayClient(get_credentials(), create_http=lambda **_options: self)

    def request(
        self, uri: str, method: str, *, body: bytes, headers: dict[str, str], **_options: object
    ) -> tuple[httplib2.Response, bytes]:
        if uri == OAUTH_URL:
            response = self._issue_access_token(body)
        elif headers.get("authorization") != f"Bearer {BEARER_VALUE}":
            response = build_google_error(HTTPStatus.UNAUTHORIZED, "permissionDenied")
        elif match := VERIFY_PATTERN.match(f"{method} {uri}"):
            response = self._describe_purchase(match[1])
        elif match := ACKNOWLEDGE_PATTERN.match(f"{method} {uri}"):
            response = self._acknowledge_purchase(match[1])
        else:
            response = build_google_error(HTTPStatus.NOT_FOUND, "notFound")
        return httplib2.Response({"status": response.status_code}), response.encode_body()

    def close(self) -> None:
        """There is no connection to close."""

    def _issue_access_token(self, form_body: bytes) -> FakeResponse:
        if self.oauth_override:
            return apply_override(self.oauth_override)
        [assertion] = parse_qs(form_body.decode())["assertion"]
        public_key = jwt.Key.load(get_service_account_key().public_key(), "RS256")
        claims = jwt.decode(assertion, public_key, algorithms=["RS256"], audience=OAUTH_URL)
        if claims["scope"] != "https://www.googleapis.com/auth/androidpublisher":
            return FakeResponse(HTTPStatus.BAD_REQUEST, {"error": "invalid_scope"})
        return FakeResponse(HTTPStatus.OK, {"access_token": BEARER_VALUE, "expires_in": 3600})

    def _describe_purchase(self, token: str) -> FakeResponse:
        if self.verify_override:
            return apply_override(self.verify_override)
        purchase = self._ledger.find_purchase(token)
        if purchase is None or purchase.store is not Store.GOOGLE:
            return build_google_error(HTTPStatus.BAD_REQUEST, "invalid")
        return FakeResponse(HTTPStatus.OK, build_purchase_body(purchase))

    def _acknowledge_purchase(self, token: str) -> FakeResponse:
        if self.acknowledge_override:
            return apply_override(self.acknowledge_override)
        purchase = self._ledger.find_purchase(token)
        if purchase is None or not purchase.is_entitled:
            raise AssertionError(f"Acknowledged token {token}, which is not a paid purchase")
        purchase.is_finished = True
        return FakeResponse(HTTPStatus.NO_CONTENT)
