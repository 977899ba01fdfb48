"""The purchases of both fake stores, and how they change as time passes."""

import secrets
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from enum import StrEnum, auto
from uuid import UUID

from tallywave.clock import Clock
from tallywave.subscriptions.enums import Plan, Store

PERIOD_BY_PLAN = {Plan.MONTHLY: timedelta(days=30), Plan.YEARLY: timedelta(days=365)}
PRICE_BY_PLAN = {Plan.MONTHLY: 14.99, Plan.YEARLY: 119.99}
GRACE_PERIOD = timedelta(days=7)


class FakeState(StrEnum):
    PENDING = auto()
    PENDING_CANCELLED = auto()
    ACTIVE = auto()
    CANCELLED = auto()
    GRACE_PERIOD = auto()
    ON_HOLD = auto()
    PAUSED = auto()
    EXPIRED = auto()
    REVOKED = auto()


STATE_AFTER_EXPIRY = {
    FakeState.CANCELLED: FakeState.EXPIRED,
    FakeState.GRACE_PERIOD: FakeState.ON_HOLD,
}


@dataclass(kw_only=True)
class FakePurchase:
    id: str = field(default_factory=lambda: str(secrets.randbits(63)))
    store: Store
    plan_id: Plan
    next_plan_id: Plan | None = None
    account_id: UUID | None
    customer_id: str | None = None  # The store account. None: that of any phone of `account_id`.
    state: FakeState = FakeState.PENDING
    expires_at: datetime | None = None
    replaced_id: str | None = None
    is_finished: bool = False  # Acknowledged, in Google's terms.
    is_sandbox: bool = False

    @property
    def is_entitled(self) -> bool:
        return self.state in {FakeState.ACTIVE, FakeState.CANCELLED, FakeState.GRACE_PERIOD}

    @property
    def is_renewing(self) -> bool:
        return self.state in {
            FakeState.ACTIVE,
            FakeState.GRACE_PERIOD,
            FakeState.ON_HOLD,
            FakeState.PAUSED,
        }


class PurchaseLedger:
    def __init__(self, clock: Clock) -> None:
        self._clock = clock
        self._purchases: dict[str, FakePurchase] = {}

    def add_purchase(self, purchase: FakePurchase) -> FakePurchase:
        self._purchases[purchase.id] = purchase
        return purchase

    def find_purchase(self, purchase_id: str) -> FakePurchase | None:
        purchase = self._purchases.get(purchase_id)
        return self._apply_elapsed_time(purchase) if purchase else None

    def list_purchases(self) -> list[FakePurchase]:
        return [self._apply_elapsed_time(purchase) for purchase in list(self._purchases.values())]

    def change_state(self, purchase: FakePurchase, state: FakeState) -> None:
        now = self._clock.get_time()
        was_cancelled = purchase.state is FakeState.CANCELLED
        purchase.state = state
        if state is FakeState.ACTIVE and not was_cancelled:
            purchase.expires_at = now + self._charge_period(purchase)
        elif state is FakeState.GRACE_PERIOD:
            purchase.expires_at = now + GRACE_PERIOD
        elif purchase.expires_at and not purchase.is_entitled:
            purchase.expires_at = min(purchase.expires_at, now)

    def _charge_period(self, purchase: FakePurchase) -> timedelta:
        """Return the time bought. A replacement converts the old plan's unused time instead."""
        period = PERIOD_BY_PLAN[purchase.plan_id]
        replaced = self.find_purchase(purchase.replaced_id or "")
        if not (replaced and replaced.is_entitled and replaced.expires_at):
            return period
        unused_time = replaced.expires_at - self._clock.get_time()
        credit = PRICE_BY_PLAN[replaced.plan_id] * (unused_time / PERIOD_BY_PLAN[replaced.plan_id])
        self.change_state(replaced, FakeState.EXPIRED)
        return period * (credit / PRICE_BY_PLAN[purchase.plan_id])

    def _apply_elapsed_time(self, purchase: FakePurchase) -> FakePurchase:
        now = self._clock.get_time()
        while purchase.is_entitled and purchase.expires_at and purchase.expires_at <= now:
            if purchase.state is FakeState.ACTIVE:
                purchase.plan_id = purchase.next_plan_id or purchase.plan_id
                purchase.next_plan_id = None
                purchase.expires_at += PERIOD_BY_PLAN[purchase.plan_id]
            else:
                purchase.state = STATE_AFTER_EXPIRY[purchase.state]
        return purchase
