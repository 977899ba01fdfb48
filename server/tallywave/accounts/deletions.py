"""Tells a deleted account from one that is only missing, as it can be after a restore."""

from uuid import UUID

from sqlalchemy.orm import Session

from tallywave.accounts.errors import AccountDeletedError, TokenInvalidError
from tallywave.accounts.models import Account, DeletedAccount


def is_account_deleted(database: Session, account_id: UUID) -> bool:
    return database.get(DeletedAccount, account_id) is not None


def is_account_lost(database: Session, account_id: UUID) -> bool:
    # In this order, a deletion that commits between the two queries is not taken for a loss.
    is_missing = database.get(Account, account_id) is None
    return is_missing and not is_account_deleted(database, account_id)


def build_missing_account_error(database: Session, account_id: UUID) -> TokenInvalidError:
    """Return the error for a token whose `account_id` has no row in `accounts`."""
    is_deleted = is_account_deleted(database, account_id)
    return AccountDeletedError() if is_deleted else TokenInvalidError()
