from fastapi import APIRouter, Depends

from tallywave.accounts.dependencies import CurrentAccount
from tallywave.accounts.errors import TokenInvalidError
from tallywave.errors import describe_errors
from tallywave.rate_limits.service import RateLimitedError
from tallywave.subscriptions.dependencies import SubscriptionServiceDep, limit_store_requests
from tallywave.subscriptions.errors import (
    PurchaseBoundError,
    PurchaseInvalidError,
    StoreUnavailableError,
)
from tallywave.subscriptions.schemas import Entitlement, PendingPurchaseReport, PurchaseSubmission

router = APIRouter(
    prefix="/subscription", tags=["subscriptions"], responses=describe_errors(TokenInvalidError)
)


@router.get("")
def get_subscription(account: CurrentAccount, subscriptions: SubscriptionServiceDep) -> Entitlement:
    """Verifies the purchases that are due first. It also answers while a store is unreachable."""
    subscriptions.verify_due_purchases(account.id)
    return subscriptions.get_entitlement(account.id)


@router.post(
    "/purchases",
    dependencies=[Depends(limit_store_requests)],
    responses=describe_errors(
        PurchaseInvalidError, PurchaseBoundError, RateLimitedError, StoreUnavailableError
    ),
)
def submit_purchase(
    body: PurchaseSubmission, account: CurrentAccount, subscriptions: SubscriptionServiceDep
) -> Entitlement:
    """Verifies a purchase with its store, binds it and acknowledges it. Idempotent."""
    subscriptions.submit_purchase(account.id, body.store, body.token)
    return subscriptions.get_entitlement(account.id)


@router.post("/pending-purchase")
def report_pending_purchase(
    body: PendingPurchaseReport, account: CurrentAccount, subscriptions: SubscriptionServiceDep
) -> Entitlement:
    """Starts the 72 hours for a pending App Store purchase, which has nothing to verify."""
    subscriptions.report_pending_purchase(account.id, body.plan_id)
    return subscriptions.get_entitlement(account.id)


@router.post(
    "/verification",
    dependencies=[Depends(limit_store_requests)],
    responses=describe_errors(RateLimitedError, StoreUnavailableError),
)
def verify_subscription(
    account: CurrentAccount, subscriptions: SubscriptionServiceDep
) -> Entitlement:
    """Asks the stores now about each purchase of the account that can still change."""
    subscriptions.verify_open_purchases(account.id)
    return subscriptions.get_entitlement(account.id)
