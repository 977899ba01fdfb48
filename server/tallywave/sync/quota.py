"""Limits the storage of an account."""

from sqlalchemy import func, literal_column, select, union_all

from tallywave.lists.models import StockList
from tallywave.reminders.models import Reminder
from tallywave.row_sets.models import RowSet
from tallywave.scan_sessions.models import ScanSession
from tallywave.subscriptions.purchases import list_paid_purchases
from tallywave.sync.errors import QuotaExceededError
from tallywave.sync.scope import AccountScope
from tallywave.tag_notes.models import TagNote

BYTES_PER_MEGABYTE = 1_000_000

# What a user can delete. Tombstones, receipts and checkpoints stay, so they do not count.
COUNTED_MODELS = (StockList, ScanSession, Reminder, TagNote, RowSet)


def measure_stored_bytes(scope: AccountScope) -> int:
    chunk_sizes = select(RowSet.byte_count).where(RowSet.account_id == scope.account_id)
    row_sizes = [
        select(func.pg_column_size(literal_column(model.__tablename__))).where(
            model.account_id == scope.account_id
        )
        for model in COUNTED_MODELS
    ]
    sizes = union_all(chunk_sizes, *row_sizes).subquery()
    return int(scope.database.scalar(select(func.sum(sizes.c.byte_count))) or 0)


def get_quota_megabytes(scope: AccountScope) -> int:
    purchases = list_paid_purchases(scope.database, scope.account_id)
    has_paid = any(not purchase.is_sandbox for purchase in purchases)
    return scope.settings.paid_quota_mb if has_paid else scope.settings.unpaid_quota_mb


def require_within_quota(scope: AccountScope, stored_bytes: int) -> None:
    """Raise if `stored_bytes` has reached the quota, which the last accepted request can exceed."""
    stored_megabytes = stored_bytes / BYTES_PER_MEGABYTE
    quota_megabytes = get_quota_megabytes(scope)
    if stored_megabytes >= quota_megabytes:
        raise QuotaExceededError(
            f"The account stores {stored_megabytes:.0f} MB, and its quota is {quota_megabytes} MB."
        )


def require_free_space(scope: AccountScope) -> None:
    require_within_quota(scope, measure_stored_bytes(scope))
