"""Stores verified purchases, binds each to one account and schedules its next verification."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from tallywave.accounts.models import Account
from tallywave.subscriptions import grants
from tallywave.subscriptions.enums import ENTITLED_STATES, PurchaseState, Store
from tallywave.subscriptions.models import StorePurchase
from tallywave.subscriptions.stores.base import VerifiedPurchase

# For a pending payment, an overdue renewal, a missing acknowledgement and a failed request.
RETRY_INTERVAL = timedelta(minutes=15)
# Bounds how long a refund or cancellation in mid-period goes unnoticed.
ROUTINE_INTERVAL = timedelta(days=1)


def list_paid_purchases(database: Session, account_id: UUID) -> Sequence[StorePurchase]:
    return database.scalars(
        select(StorePurchase)
        .where(
            StorePurchase.account_id == account_id,
            StorePurchase.period_end.is_not(None),
            StorePurchase.state.not_in([PurchaseState.PENDING, PurchaseState.REPLACED]),
        )
        .order_by(StorePurchase.period_end.desc())
    ).all()


def list_open_purchases(database: Session, account_id: UUID) -> Sequence[StorePurchase]:
    """Return the purchases of `account_id` that can still change."""
    return database.scalars(
        select(StorePurchase).where(
            StorePurchase.account_id == account_id, StorePurchase.next_verification_at.is_not(None)
        )
    ).all()


def claim_due_purchase(
    database: Session, now: datetime, account_id: UUID | None
) -> StorePurchase | None:
    """Return a purchase that is due, and postpone it so that no other worker verifies it too."""
    query = select(StorePurchase).where(StorePurchase.next_verification_at <= now)
    if account_id:
        query = query.where(StorePurchase.account_id == account_id)
    purchase = database.scalar(
        query.order_by(StorePurchase.next_verification_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    if purchase:
        purchase.next_verification_at = now + RETRY_INTERVAL
    return purchase


def lock_first_account(database: Session, *account_ids: UUID | None) -> UUID | None:
    """Return the first of `account_ids` that exists, and block its deletion until the commit."""
    for account_id in filter(None, account_ids):
        query = select(Account.id).where(Account.id == account_id)
        if database.scalar(query.with_for_update(read=True, key_share=True)):
            return account_id
    return None


def lock_purchase(database: Session, store: Store, external_id: str | None) -> StorePurchase | None:
    """Return the row of `external_id`. The lock also covers a row that does not exist yet."""
    if external_id is None:
        return None
    database.execute(select(func.pg_advisory_xact_lock(func.hashtext(external_id))))
    return database.get(StorePurchase, (store, external_id))


def save_purchase(
    database: Session,
    verified: VerifiedPurchase,
    claimant_id: UUID,
    *,
    requested_at: datetime,
    now: datetime,
) -> UUID | None:
    """Store the answer to a request sent at `requested_at`, and return the account that owns it.

    `claimant_id` gets the purchase only if no existing account bought it, holds it, or holds the
    purchase that it replaces. The result is None if `claimant_id` has been deleted too.
    """
    stored = lock_purchase(database, verified.store, verified.external_id)
    replaced = lock_purchase(database, verified.store, verified.replaced_external_id)
    owner_id = lock_first_account(
        database,
        verified.buyer_account_id,
        stored.account_id if stored else None,
        replaced.account_id if replaced else None,
        claimant_id,
    )
    # A `verified_at` after `now` comes from a clock that was set back, not from a newer answer.
    is_outdated = stored is not None and (
        stored.state is PurchaseState.REPLACED or requested_at < stored.verified_at <= now
    )
    if owner_id is None or is_outdated:
        return owner_id

    was_pending = stored is not None and stored.state is PurchaseState.PENDING
    database.merge(build_row(verified, owner_id, requested_at))
    if verified.state is PurchaseState.PENDING:
        grants.start_grant(database, owner_id, verified.store, verified.plan_id, now)
    elif verified.state in ENTITLED_STATES:
        if replaced:
            replaced.state = PurchaseState.REPLACED
            replaced.next_verification_at = None
        grants.delete_grant(database, owner_id)
    elif was_pending:
        grants.interrupt_grant(database, owner_id, verified.store, now)
    return owner_id


def build_row(verified: VerifiedPurchase, account_id: UUID, verified_at: datetime) -> StorePurchase:
    return StorePurchase(
        store=verified.store,
        external_id=verified.external_id,
        account_id=account_id,
        state=verified.state,
        plan_id=verified.plan_id,
        next_plan_id=verified.next_plan_id,
        period_end=verified.period_end,
        is_renewing=verified.is_renewing,
        is_sandbox=verified.is_sandbox,
        verified_at=verified_at,
        next_verification_at=get_next_verification_time(verified, verified_at),
    )


def get_next_verification_time(verified: VerifiedPurchase, now: datetime) -> datetime | None:
    if verified.state is PurchaseState.ENDED:
        return None
    if verified.state is PurchaseState.SUSPENDED:
        return now + ROUTINE_INTERVAL
    is_settled = verified.state in ENTITLED_STATES and not verified.needs_acknowledgement
    if is_settled and verified.period_end and now < verified.period_end:
        return min(verified.period_end, now + ROUTINE_INTERVAL)
    return now + RETRY_INTERVAL
