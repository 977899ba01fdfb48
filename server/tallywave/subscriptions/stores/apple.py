"""Client of the App Store Server API."""

from collections.abc import Callable
from datetime import UTC, datetime

from appstoreserverlibrary.api_client import APIError, APIException, AppStoreServerAPIClient
from appstoreserverlibrary.models.AutoRenewStatus import AutoRenewStatus
from appstoreserverlibrary.models.Environment import Environment
from appstoreserverlibrary.models.LastTransactionsItem import LastTransactionsItem
from appstoreserverlibrary.models.Status import Status
from appstoreserverlibrary.signed_data_verifier import SignedDataVerifier, VerificationException
from requests import RequestException

from tallywave.subscriptions.enums import PurchaseState, Store
from tallywave.subscriptions.errors import PurchaseInvalidError, StoreUnavailableError
from tallywave.subscriptions.stores.base import (
    APPLICATION_ID,
    PLAN_BY_PRODUCT_ID,
    VerifiedPurchase,
    parse_account_id,
)

# App Review buys in the sandbox. Xcode and LocalTesting are absent: Apple does not sign them.
ENVIRONMENTS = (Environment.PRODUCTION, Environment.SANDBOX)

INVALID_TRANSACTION_ERRORS = {
    APIError.INVALID_TRANSACTION_ID,
    APIError.ACCOUNT_NOT_FOUND,
    APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND,
    APIError.TRANSACTION_ID_NOT_FOUND,
}

STATE_BY_STATUS = {
    Status.ACTIVE: PurchaseState.ACTIVE,
    Status.BILLING_GRACE_PERIOD: PurchaseState.GRACE_PERIOD,
    Status.BILLING_RETRY: PurchaseState.SUSPENDED,
    Status.EXPIRED: PurchaseState.ENDED,
    Status.REVOKED: PurchaseState.ENDED,
}


class AppStoreClient:
    def __init__(
        self,
        *,
        app_apple_id: int,
        root_certificate: bytes,
        create_api_client: Callable[[Environment], AppStoreServerAPIClient],
    ) -> None:
        self._api_clients = {
            environment: create_api_client(environment) for environment in ENVIRONMENTS
        }
        # A phone's transaction only names the subscription, whose state then comes from Apple.
        # Online checks would add nothing, and would refuse one whose certificate has expired.
        self._verifiers = {
            environment: SignedDataVerifier(
                root_certificates=[root_certificate],
                enable_online_checks=False,
                environment=environment,
                bundle_id=APPLICATION_ID,
                app_apple_id=app_apple_id,
            )
            for environment in ENVIRONMENTS
        }

    def verify_token(self, token: str) -> VerifiedPurchase:
        for environment, verifier in self._verifiers.items():
            try:
                transaction = verifier.verify_and_decode_signed_transaction(token)
            except VerificationException:
                continue
            if transaction.originalTransactionId:
                is_sandbox = environment is Environment.SANDBOX
                return self.fetch_purchase(transaction.originalTransactionId, is_sandbox=is_sandbox)
        raise PurchaseInvalidError("token is not a transaction that Apple signed for this app")

    def fetch_purchase(self, external_id: str, *, is_sandbox: bool) -> VerifiedPurchase:
        environment = Environment.SANDBOX if is_sandbox else Environment.PRODUCTION
        try:
            response = self._api_clients[environment].get_all_subscription_statuses(external_id)
            for group in response.data or []:
                for item in group.lastTransactions or []:
                    if item.originalTransactionId == external_id:
                        return convert_purchase(external_id, item, self._verifiers[environment])
        except APIException as error:
            message = (
                f"App Store returned status {error.http_status_code}, "
                f"errorCode {error.raw_api_error}"
            )
            if error.api_error in INVALID_TRANSACTION_ERRORS:
                raise PurchaseInvalidError(message) from error
            raise StoreUnavailableError(message) from error
        # The library raises an ExceptionGroup for a body that does not match its models.
        except (ExceptionGroup, RequestException, VerificationException) as error:
            raise StoreUnavailableError(f"App Store failed with {type(error).__name__}") from error
        raise PurchaseInvalidError(f"App Store has no subscription {external_id}")

    def acknowledge_purchase(self, purchase: VerifiedPurchase) -> None:
        """Apple has no such request: the phone finishes the transaction."""


def convert_purchase(
    external_id: str, item: LastTransactionsItem, verifier: SignedDataVerifier
) -> VerifiedPurchase:
    transaction = verifier.verify_and_decode_signed_transaction(item.signedTransactionInfo or "")
    renewal = verifier.verify_and_decode_renewal_info(item.signedRenewalInfo or "")
    if item.status is None:
        raise StoreUnavailableError(f"App Store returned subscription status {item.rawStatus}")
    plan_id = PLAN_BY_PRODUCT_ID.get(transaction.productId or "")
    if plan_id is None:
        raise PurchaseInvalidError(f"productId {transaction.productId} is not a plan")

    next_plan_id = PLAN_BY_PRODUCT_ID.get(renewal.autoRenewProductId or "")
    period_end_ms = {
        Status.BILLING_GRACE_PERIOD: renewal.gracePeriodExpiresDate,
        Status.REVOKED: transaction.revocationDate,
    }.get(item.status, transaction.expiresDate)
    return VerifiedPurchase(
        store=Store.APPLE,
        external_id=external_id,
        state=STATE_BY_STATUS[item.status],
        plan_id=plan_id,
        next_plan_id=None if next_plan_id is plan_id else next_plan_id,
        period_end=datetime.fromtimestamp(period_end_ms / 1000, UTC) if period_end_ms else None,
        is_renewing=renewal.autoRenewStatus is AutoRenewStatus.ON,
        is_sandbox=transaction.environment is Environment.SANDBOX,
        buyer_account_id=parse_account_id(transaction.appAccountToken),
    )
