"""Tells a deleted account from one that is only missing, as it can be after a restore."""

from uuid import UUID

from sqlalchemy.orm import Session

from tallywave.accounts.errors import AccountDeletedError, TokenInvalidError
from tallywave.accounts.models import DeletedAccount


def is_account_deleted(database: Session, account_id: UUID) -> bool:
    return database.get(DeletedAccount, account_id) is not None


def build_missing_account_error(database: Session, account_id: UUID) -> TokenInvalidError:
    """Return the error for a token whose `account_id` has no row in `accounts`."""
    is_deleted = is_account_deleted(database, account_id)
    return AccountDeletedError() if is_deleted else TokenInvalidError()
