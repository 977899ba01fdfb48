import logging
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from tallywave.accounts.errors import CredentialsInvalidError, EmailTakenError
from tallywave.accounts.models import Account, DeletedAccount
from tallywave.accounts.passwords import verify_password
from tallywave.accounts.tokens import publish_token_revocation
from tallywave.rate_limits.service import RateLimit, RateLimiter, Slowdown

logger = logging.getLogger(__name__)

# The per-network limits are high because mobile carriers put many phones behind one address.
SIGN_UPS_PER_NETWORK = RateLimit("sign_ups_per_network", 30, timedelta(hours=1))
PASSWORD_ATTEMPTS_PER_NETWORK = RateLimit("passwords_per_network", 200, timedelta(minutes=15))
PASSWORD_ATTEMPTS_PER_EMAIL = RateLimit(
    "passwords_per_email",
    10,
    timedelta(minutes=15),
    Slowdown(trigger_count=50, limit=RateLimit("password_slowdown", 3, timedelta(hours=1))),
)


def find_account(database: Session, email: str) -> Account | None:
    return database.scalar(select(Account).where(Account.email == email))


def create_account(database: Session, email: str, password_hash: str, now: datetime) -> Account:
    account = database.scalar(
        insert(Account)
        .values(email=email, password_hash=password_hash, created_at=now)
        .on_conflict_do_nothing(index_elements=[Account.email])
        .returning(Account)
    )
    if account is None:
        raise EmailTakenError
    return account


def authenticate_account(
    database: Session, rate_limiter: RateLimiter, email: str, password: str
) -> Account:
    """Return the account of `email` and `password`. Every password check goes through here."""
    rate_limiter.record_attempt(PASSWORD_ATTEMPTS_PER_NETWORK)
    rate_limiter.record_attempt(PASSWORD_ATTEMPTS_PER_EMAIL, email)
    account = find_account(database, email)
    is_password_correct = verify_password(password, account.password_hash if account else None)
    if account is None or not is_password_correct:
        raise CredentialsInvalidError
    rate_limiter.clear_attempts(PASSWORD_ATTEMPTS_PER_EMAIL, email)
    return account


def delete_account(database: Session, account_id: UUID) -> None:
    database.execute(delete(Account).where(Account.id == account_id))
    database.execute(insert(DeletedAccount).values(id=account_id).on_conflict_do_nothing())
    publish_token_revocation(database, account_id)
    # `replay_log` parses this message.
    logger.info("Deleted account %s", account_id)
