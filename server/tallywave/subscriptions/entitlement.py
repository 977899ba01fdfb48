"""Derives the status from stored facts at read time, so that it never depends on a job."""

from collections.abc import Sequence
from datetime import datetime, timedelta

from tallywave.subscriptions.enums import (
    ENTITLED_STATES,
    PurchaseState,
    RenewalState,
    SubscriptionStatus,
)
from tallywave.subscriptions.models import PendingGrant, StorePurchase
from tallywave.subscriptions.schemas import Entitlement

# How long access outlasts a period whose renewal the store has neither confirmed nor refused.
RENEWAL_LEEWAY = timedelta(hours=72)


def compute_entitlement(
    purchases: Sequence[StorePurchase], grant: PendingGrant | None, now: datetime
) -> Entitlement:
    """Return the entitlement at `now`. `purchases` are the paid ones, latest period end first."""
    for purchase in purchases:
        access_until = get_access_until(purchase)
        if access_until and now < access_until:
            return describe_purchase(purchase, now, get_renewal_state(purchase), access_until)

    if grant and now < grant.access_until:
        return describe_grant(grant, now, grant.access_until)

    for purchase in purchases:
        if purchase.state is PurchaseState.SUSPENDED:
            return describe_purchase(purchase, now, RenewalState.SUSPENDED)

    # A verified payment deletes the grant, so a grant is newer than every paid purchase.
    if grant:
        return describe_grant(grant, now)
    if purchases:
        return describe_purchase(purchases[0], now)
    return Entitlement(status=SubscriptionStatus.NONE, server_time=now)


def get_access_until(purchase: StorePurchase) -> datetime | None:
    if purchase.state not in ENTITLED_STATES or purchase.period_end is None:
        return None
    is_renewal_expected = get_renewal_state(purchase) is RenewalState.RENEWING
    return purchase.period_end + RENEWAL_LEEWAY if is_renewal_expected else purchase.period_end


def get_renewal_state(purchase: StorePurchase) -> RenewalState:
    if not purchase.is_renewing:
        return RenewalState.CANCELLED
    if purchase.state is PurchaseState.GRACE_PERIOD:
        return RenewalState.GRACE_PERIOD
    return RenewalState.RENEWING


def describe_purchase(
    purchase: StorePurchase,
    now: datetime,
    renewal_state: RenewalState | None = None,
    access_until: datetime | None = None,
) -> Entitlement:
    return Entitlement(
        status=SubscriptionStatus.ACTIVE if access_until else SubscriptionStatus.EXPIRED,
        server_time=now,
        store=purchase.store,
        plan_id=purchase.plan_id,
        next_plan_id=purchase.next_plan_id if renewal_state is RenewalState.RENEWING else None,
        period_end=purchase.period_end,
        access_until=access_until,
        renewal_state=renewal_state,
    )


def describe_grant(
    grant: PendingGrant, now: datetime, access_until: datetime | None = None
) -> Entitlement:
    return Entitlement(
        status=SubscriptionStatus.PENDING if access_until else SubscriptionStatus.EXPIRED,
        server_time=now,
        store=grant.store,
        plan_id=grant.plan_id,
        access_until=access_until,
    )
