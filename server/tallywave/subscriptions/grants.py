"""The 72 hours of pending payments: shared by them all, and renewed by a verified payment."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Exists, delete, exists, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from tallywave.subscriptions.enums import Plan, PurchaseState, Store
from tallywave.subscriptions.models import PendingGrant, StorePurchase

PENDING_ACCESS_DURATION = timedelta(hours=72)


def build_pending_purchase_condition(account_id: UUID) -> Exists:
    return exists().where(
        StorePurchase.account_id == account_id, StorePurchase.state == PurchaseState.PENDING
    )


def has_pending_payment(database: Session, account_id: UUID, now: datetime) -> bool:
    """Apple never reports a declined purchase, so one counts as pending for 72 hours."""
    has_apple_report = exists().where(
        PendingGrant.account_id == account_id,
        PendingGrant.store == Store.APPLE,
        PendingGrant.reported_at > now - PENDING_ACCESS_DURATION,
    )
    condition = build_pending_purchase_condition(account_id) | has_apple_report
    return database.execute(select(condition)).scalar_one()


def start_grant(
    database: Session, account_id: UUID, store: Store, plan_id: Plan, now: datetime
) -> None:
    """Start or resume the grant of `account_id`. One that is running or used up keeps its end."""
    fields = {"store": store, "plan_id": plan_id, "reported_at": now, "unused_duration": None}
    access_until = func.coalesce(PendingGrant.unused_duration + now, PendingGrant.access_until)
    database.execute(
        insert(PendingGrant)
        .values(account_id=account_id, access_until=now + PENDING_ACCESS_DURATION, **fields)
        .on_conflict_do_update(
            index_elements=[PendingGrant.account_id], set_={**fields, "access_until": access_until}
        )
    )


def interrupt_grant(database: Session, account_id: UUID, store: Store, now: datetime) -> None:
    """Stop a running grant for a payment in `store`, unless another payment is still pending."""
    database.execute(
        update(PendingGrant)
        .where(
            PendingGrant.account_id == account_id,
            PendingGrant.store == store,
            PendingGrant.access_until > now,
            ~build_pending_purchase_condition(account_id),
        )
        .values(access_until=now, unused_duration=PendingGrant.access_until - now)
    )


def delete_grant(database: Session, account_id: UUID) -> None:
    database.execute(delete(PendingGrant).where(PendingGrant.account_id == account_id))
