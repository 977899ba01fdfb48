"""A fake of the App Store Server API, below Apple's own client library."""

import re
from collections.abc import Callable
from functools import partial
from http import HTTPStatus
from io import BytesIO

import jwt
import requests
from appstoreserverlibrary.api_client import AppStoreServerAPIClient
from appstoreserverlibrary.models.Environment import Environment
from cryptography.hazmat.primitives.asymmetric import ec

from dev.stores.api import FakeResponse, ResponseOverride, apply_override, serialize_private_key
from dev.stores.apple_signer import AppleSigner
from dev.stores.ledger import GRACE_PERIOD, FakePurchase, FakeState, PurchaseLedger
from tallywave.subscriptions.stores.apple import AppStoreClient
from tallywave.subscriptions.stores.base import APPLICATION_ID, PRODUCT_ID_BY_PLAN
from tallywave.sync.device_clock import convert_to_milliseconds

APP_APPLE_ID = 1234567890
API_KEY = ec.generate_private_key(ec.SECP256R1())
STATUS_URL_PATTERN = re.compile(
    r"https://api\.storekit(?P<sandbox>-sandbox)?\.apple\.com/inApps/v1/subscriptions/(?P<id>\d+)"
)

# A pending purchase has no transaction, so the API does not know it. Apple has no pause.
STATUS_BY_FAKE_STATE = {
    FakeState.ACTIVE: 1,
    FakeState.CANCELLED: 1,
    FakeState.EXPIRED: 2,
    FakeState.ON_HOLD: 3,
    FakeState.GRACE_PERIOD: 4,
    FakeState.REVOKED: 5,
}


def build_apple_error(error_code: int) -> FakeResponse:
    """The first three digits of an `error_code` are its HTTP status."""
    return FakeResponse(error_code // 10_000, {"errorCode": error_code, "errorMessage": "Failed."})


def get_environment(purchase: FakePurchase) -> str:
    return "Sandbox" if purchase.is_sandbox else "Production"


def build_transaction_payload(purchase: FakePurchase) -> dict[str, object]:
    paid_until = purchase.expires_at
    if paid_until and purchase.state is FakeState.GRACE_PERIOD:
        paid_until -= GRACE_PERIOD
    revoked_at = purchase.expires_at if purchase.state is FakeState.REVOKED else None
    return {
        "transactionId": purchase.id,
        "originalTransactionId": purchase.id,
        "bundleId": APPLICATION_ID,
        "productId": PRODUCT_ID_BY_PLAN[purchase.plan_id],
        "type": "Auto-Renewable Subscription",
        "environment": get_environment(purchase),
        "appAccountToken": str(purchase.account_id) if purchase.account_id else None,
        "expiresDate": paid_until and convert_to_milliseconds(paid_until),
        "revocationDate": revoked_at and convert_to_milliseconds(revoked_at),
    }


def build_renewal_payload(purchase: FakePurchase) -> dict[str, object]:
    grace_period_end = purchase.expires_at if purchase.state is FakeState.GRACE_PERIOD else None
    return {
        "originalTransactionId": purchase.id,
        "environment": get_environment(purchase),
        "autoRenewStatus": int(purchase.is_renewing),
        "autoRenewProductId": PRODUCT_ID_BY_PLAN[purchase.next_plan_id or purchase.plan_id],
        "gracePeriodExpiresDate": grace_period_end and convert_to_milliseconds(grace_period_end),
    }


class InProcessApiClient(AppStoreServerAPIClient):
    """Apple's client has no transport parameter, so this overrides the method that sends."""

    def __init__(
        self, environment: Environment, handle_request: Callable[[str, str], FakeResponse]
    ) -> None:
        signing_key = serialize_private_key(API_KEY)
        super().__init__(signing_key, "FAKEKEY", "fake-issuer", APPLICATION_ID, environment)
        self._handle_request = handle_request

    def _execute_request(
        self,
        method: str,
        url: str,
        params: object,
        headers: dict[str, str],
        json: object,
        data: object,
    ) -> requests.Response:
        fake_response = self._handle_request(url, headers["Authorization"])
        response = requests.Response()
        response.status_code = fake_response.status_code
        response.headers["Content-Type"] = "application/json"
        response.raw = BytesIO(fake_response.encode_body())
        return response


class FakeAppleApi:
    def __init__(self, ledger: PurchaseLedger) -> None:
        self._ledger = ledger
        self.signer = AppleSigner()
        self.verify_override: ResponseOverride | None = None

    def create_client(self) -> AppStoreClient:
        return AppStoreClient(
            app_apple_id=APP_APPLE_ID,
            root_certificate=self.signer.root_certificate,
            create_api_client=partial(InProcessApiClient, handle_request=self._handle_request),
        )

    def sign_transaction(self, purchase: FakePurchase) -> str:
        return self.signer.sign_payload(build_transaction_payload(purchase))

    def build_status_body(self, purchase: FakePurchase, **item_fields: object) -> dict[str, object]:
        item = {
            "status": STATUS_BY_FAKE_STATE[purchase.state],
            "originalTransactionId": purchase.id,
            "signedTransactionInfo": self.sign_transaction(purchase),
            "signedRenewalInfo": self.signer.sign_payload(build_renewal_payload(purchase)),
            **item_fields,
        }
        return {
            "environment": get_environment(purchase),
            "bundleId": APPLICATION_ID,
            "appAppleId": APP_APPLE_ID,
            "data": [{"subscriptionGroupIdentifier": "1", "lastTransactions": [item]}],
        }

    def _handle_request(self, url: str, authorization: str) -> FakeResponse:
        if self.verify_override:
            return apply_override(self.verify_override)
        claims = jwt.decode(
            authorization.removeprefix("Bearer "),
            jwt.Key.load(API_KEY.public_key(), "ES256"),
            algorithms=["ES256"],
            audience="appstoreconnect-v1",
        )
        if claims["bid"] != APPLICATION_ID:
            return FakeResponse(HTTPStatus.UNAUTHORIZED)
        match = STATUS_URL_PATTERN.fullmatch(url)
        if match is None:
            return build_apple_error(4000006)
        purchase = self._ledger.find_purchase(match["id"])
        if (
            purchase is None
            or purchase.state not in STATUS_BY_FAKE_STATE
            or purchase.is_sandbox != bool(match["sandbox"])
        ):
            return build_apple_error(4040010)
        return FakeResponse(HTTPStatus.OK, self.build_status_body(purchase))
