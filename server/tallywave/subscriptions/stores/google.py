"""Client of the Google Play Developer API."""

from collections.abc import Callable
from contextlib import closing
from datetime import UTC, datetime
from functools import cached_property, partial
from http import HTTPStatus
from http.client import HTTPException
from typing import Any

from google.auth.exceptions import GoogleAuthError
from google.oauth2.service_account import Credentials
from google_auth_httplib2 import AuthorizedHttp
from googleapiclient.discovery import Resource, build
from googleapiclient.errors import HttpError
from googleapiclient.http import HttpRequest
from httplib2 import Http, HttpLib2Error
from pydantic import ValidationError

from tallywave.subscriptions.enums import ENTITLED_STATES, PurchaseState, Store
from tallywave.subscriptions.errors import PurchaseInvalidError, StoreUnavailableError
from tallywave.subscriptions.stores.base import (
    APPLICATION_ID,
    PLAN_BY_PRODUCT_ID,
    PRODUCT_ID_BY_PLAN,
    VerifiedPurchase,
    parse_account_id,
)
from tallywave.subscriptions.stores.bounded import CALL_TIMEOUT_SECONDS
from tallywave.subscriptions.stores.google_schemas import SubscriptionPurchase

OAUTH_SCOPE = "https://www.googleapis.com/auth/androidpublisher"

# Real tokens have a few hundred characters. A PostgreSQL index entry holds about 2,700 bytes.
MAX_PURCHASE_TOKEN_LENGTH = 1500

EARLIEST_TIME = datetime.min.replace(tzinfo=UTC)

INVALID_TOKEN_STATUSES = {HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND, HTTPStatus.GONE}

STATE_BY_GOOGLE_STATE = {
    "SUBSCRIPTION_STATE_PENDING": PurchaseState.PENDING,
    "SUBSCRIPTION_STATE_ACTIVE": PurchaseState.ACTIVE,
    "SUBSCRIPTION_STATE_CANCELED": PurchaseState.ACTIVE,
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD": PurchaseState.GRACE_PERIOD,
    "SUBSCRIPTION_STATE_ON_HOLD": PurchaseState.SUSPENDED,
    "SUBSCRIPTION_STATE_PAUSED": PurchaseState.SUSPENDED,
    "SUBSCRIPTION_STATE_EXPIRED": PurchaseState.ENDED,
    "SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED": PurchaseState.ENDED,
}


class GooglePlayClient:
    def __init__(self, credentials: Credentials, create_http: Callable[..., Http] = Http) -> None:
        self._credentials = credentials.with_scopes([OAUTH_SCOPE])
        self._create_http = partial(create_http, timeout=CALL_TIMEOUT_SECONDS)

    @cached_property
    def _purchases(self) -> Resource:
        api = build(
            "androidpublisher",
            "v3",
            credentials=self._credentials,
            static_discovery=True,
            cache_discovery=False,
        )
        return api.purchases()

    def verify_token(self, token: str) -> VerifiedPurchase:
        if len(token) > MAX_PURCHASE_TOKEN_LENGTH:
            raise PurchaseInvalidError(f"token exceeds {MAX_PURCHASE_TOKEN_LENGTH} characters")
        body = self._execute_request(
            self._purchases.subscriptionsv2().get(packageName=APPLICATION_ID, token=token)
        )
        try:
            return convert_purchase(token, SubscriptionPurchase.model_validate(body))
        except ValidationError:
            raise StoreUnavailableError("Google Play returned a malformed purchase") from None

    def fetch_purchase(self, external_id: str, *, is_sandbox: bool) -> VerifiedPurchase:
        return self.verify_token(external_id)

    def acknowledge_purchase(self, purchase: VerifiedPurchase) -> None:
        self._execute_request(
            self._purchases.subscriptions().acknowledge(
                packageName=APPLICATION_ID,
                subscriptionId=PRODUCT_ID_BY_PLAN[purchase.plan_id],
                token=purchase.external_id,
                body={},
            )
        )

    def _execute_request(self, request: HttpRequest) -> Any:
        # httplib2 is not thread-safe, so each request has its own Http object. The causes are
        # dropped because their text contains the URL, and so the purchase token.
        try:
            with closing(AuthorizedHttp(self._credentials, http=self._create_http())) as http:
                return request.execute(http=http)
        except HttpError as error:
            message = f"Google Play returned status {error.status_code}"
            is_package_unknown = b"applicationNotFound" in error.content
            if error.status_code in INVALID_TOKEN_STATUSES and not is_package_unknown:
                raise PurchaseInvalidError(message) from None
            raise StoreUnavailableError(message) from None
        except (GoogleAuthError, HttpLib2Error, HTTPException, OSError) as error:
            raise StoreUnavailableError(f"Google Play failed with {type(error).__name__}") from None


def convert_purchase(token: str, purchase: SubscriptionPurchase) -> VerifiedPurchase:
    state = STATE_BY_GOOGLE_STATE.get(purchase.subscription_state)
    if state is None:
        raise StoreUnavailableError(f"Google Play returned state {purchase.subscription_state}")
    line_items = [item for item in purchase.line_items if item.product_id in PLAN_BY_PRODUCT_ID]
    if not line_items:
        raise PurchaseInvalidError("lineItems has no productId of a plan")

    line_item = max(line_items, key=lambda item: item.expiry_time or EARLIEST_TIME)
    resubscription = purchase.out_of_app_purchase_context
    is_acknowledged = purchase.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"
    return VerifiedPurchase(
        store=Store.GOOGLE,
        external_id=token,
        state=state,
        plan_id=PLAN_BY_PRODUCT_ID[line_item.product_id],
        period_end=line_item.expiry_time,
        is_renewing=line_item.auto_renewing_plan.auto_renew_enabled,
        is_sandbox=purchase.test_purchase is not None,
        buyer_account_id=parse_account_id(
            purchase.external_account_identifiers.obfuscated_external_account_id
            or resubscription.expired_external_account_identifiers.obfuscated_external_account_id
        ),
        replaced_external_id=purchase.linked_purchase_token
        or resubscription.expired_purchase_token,
        needs_acknowledgement=state in ENTITLED_STATES and not is_acknowledged,
    )
