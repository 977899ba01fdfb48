"""Gives dev accounts a subscription, through the verification path that production uses."""

from uuid import UUID

from sqlalchemy import select

from dev.stores.ledger import FakePurchase, FakeState
from dev.stores.stores import FakeStores
from tallywave.database import SessionFactory
from tallywave.subscriptions.enums import Plan, PurchaseState, SubscriptionStatus
from tallywave.subscriptions.models import StorePurchase
from tallywave.subscriptions.service import SubscriptionService

FAKE_STATE_BY_STATE = {
    PurchaseState.PENDING: FakeState.PENDING,
    PurchaseState.ACTIVE: FakeState.ACTIVE,
    PurchaseState.GRACE_PERIOD: FakeState.GRACE_PERIOD,
    PurchaseState.SUSPENDED: FakeState.ON_HOLD,
}


def ensure_subscription(
    account_id: UUID, stores: FakeStores, subscriptions: SubscriptionService
) -> None:
    subscriptions.verify_open_purchases(account_id)
    if subscriptions.get_entitlement(account_id).status is not SubscriptionStatus.ACTIVE:
        purchase = stores.create_purchase(account_id, plan_id=Plan.YEARLY)
        subscriptions.submit_purchase(account_id, purchase.store, stores.get_token(purchase))


def restore_ledger(stores: FakeStores, session_factory: SessionFactory) -> None:
    """Recreate the purchases of an earlier run, since the database outlives the fake stores."""
    with session_factory() as database:
        query = select(StorePurchase).where(StorePurchase.state.in_(list(FAKE_STATE_BY_STATE)))
        for row in database.scalars(query):
            is_cancelled = row.state is PurchaseState.ACTIVE and not row.is_renewing
            stores.ledger.add_purchase(
                FakePurchase(
                    id=row.external_id,
                    store=row.store,
                    plan_id=row.plan_id,
                    next_plan_id=row.next_plan_id,
                    account_id=row.account_id,
                    state=FakeState.CANCELLED if is_cancelled else FAKE_STATE_BY_STATE[row.state],
                    expires_at=row.period_end,
                    is_finished=row.state is not PurchaseState.PENDING,
                )
            )
