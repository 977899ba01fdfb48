"""The interface that both store clients implement."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from typing import Protocol
from uuid import UUID

from tallywave.subscriptions.enums import ENTITLED_STATES, Plan, PurchaseState, Store
from tallywave.subscriptions.errors import StoreUnavailableError

APPLICATION_ID = "com.tallywave.app"  # The Android package name and the iOS bundle ID.

PRODUCT_ID_BY_PLAN = {Plan.MONTHLY: "tallywave_monthly", Plan.YEARLY: "tallywave_yearly"}
PLAN_BY_PRODUCT_ID = {product_id: plan for plan, product_id in PRODUCT_ID_BY_PLAN.items()}


@dataclass(frozen=True, kw_only=True)
class VerifiedPurchase:
    """A store's current answer about one subscription."""

    store: Store
    external_id: str  # Google's purchase token or Apple's original transaction ID.
    state: PurchaseState
    plan_id: Plan
    next_plan_id: Plan | None = None
    period_end: datetime | None
    is_renewing: bool
    is_sandbox: bool
    buyer_account_id: UUID | None = None
    replaced_external_id: str | None = None
    needs_acknowledgement: bool = False

    def __post_init__(self) -> None:
        if self.state in ENTITLED_STATES and self.period_end is None:
            raise StoreUnavailableError(f"Store {self.store} sent state {self.state} but no expiry")


class StoreClient(Protocol):
    """Each method raises PurchaseInvalidError or StoreUnavailableError when it fails."""

    def verify_token(self, token: str) -> VerifiedPurchase:
        """Return the subscription that a phone's purchase token or signed transaction names."""

    def fetch_purchase(self, external_id: str, *, is_sandbox: bool) -> VerifiedPurchase:
        """Return a subscription that was verified earlier."""

    def acknowledge_purchase(self, purchase: VerifiedPurchase) -> None:
        """Tell the store that access is granted, so that it does not refund the purchase."""


StoreClients = Mapping[Store, StoreClient]


def parse_account_id(value: str | None) -> UUID | None:
    """Return None for a purchase that was made outside the app, which names no account."""
    try:
        return UUID(value or "")
    except ValueError:
        return None
