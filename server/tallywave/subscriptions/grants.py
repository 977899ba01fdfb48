"""The 72 hours of a pending payment: granted once, and again only after a verified payment."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, exists, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from tallywave.subscriptions.enums import Plan, PurchaseState, Store
from tallywave.subscriptions.models import PendingGrant, StorePurchase

PENDING_ACCESS_DURATION = timedelta(hours=72)


def start_grant(
    database: Session, account_id: UUID, store: Store, plan_id: Plan, now: datetime
) -> None:
    """Start the grant of `account_id`. One that exists keeps its `access_until`."""
    fields = {"store": store, "plan_id": plan_id}
    database.execute(
        insert(PendingGrant)
        .values(account_id=account_id, access_until=now + PENDING_ACCESS_DURATION, **fields)
        .on_conflict_do_update(index_elements=[PendingGrant.account_id], set_=fields)
    )


def end_grant(database: Session, account_id: UUID, store: Store, now: datetime) -> None:
    """End a running grant for a payment in `store`, unless another payment is still pending."""
    has_pending_purchase = exists().where(
        StorePurchase.account_id == account_id, StorePurchase.state == PurchaseState.PENDING
    )
    database.execute(
        update(PendingGrant)
        .where(
            PendingGrant.account_id == account_id,
            PendingGrant.store == store,
            PendingGrant.access_until > now,
            ~has_pending_purchase,
        )
        .values(access_until=now)
    )


def delete_grant(database: Session, account_id: UUID) -> None:
    database.execute(delete(PendingGrant).where(PendingGrant.account_id == account_id))
