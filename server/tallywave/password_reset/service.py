"""Password reset by a mailed code.

A code and its attempts belong to one request, not to the account. Someone else's requests and
wrong guesses therefore never invalidate the code that the owner is waiting for.
"""

import hmac
import logging
import secrets
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from pydantic import SecretStr
from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from tallywave.accounts.models import Account
from tallywave.accounts.passwords import hash_password
from tallywave.accounts.service import find_account
from tallywave.accounts.tokens import publish_token_revocation
from tallywave.database import SessionFactory
from tallywave.errors import ApiError
from tallywave.hashing import compute_keyed_hash
from tallywave.jobs.service import Job
from tallywave.limits import RESET_CODE_LENGTH
from tallywave.mail import Mailer
from tallywave.password_reset.mail import build_reset_mail
from tallywave.password_reset.models import ResetRequest
from tallywave.rate_limits.service import RateLimit, Slowdown
from tallywave.schemas import Language

logger = logging.getLogger(__name__)

RESET_CODE_TTL = timedelta(minutes=15)
MAX_CODE_ATTEMPT_COUNT = 5
RESETS_PER_NETWORK = RateLimit("resets_per_network", 30, timedelta(hours=1))
RESETS_PER_EMAIL = RateLimit(
    "resets_per_email",
    5,
    timedelta(hours=1),
    Slowdown(trigger_count=10, limit=RateLimit("reset_slowdown", 1, timedelta(hours=1))),
)


class ResetCodeInvalidError(ApiError):
    """The code is wrong, expired or used, or its request has no attempts left."""

    status_code = 403
    code = "reset_code_invalid"


@dataclass(frozen=True)
class ResetService:
    session_factory: SessionFactory
    mailer: Mailer
    secret: SecretStr
    now: datetime

    def send_code(self, request_id: UUID, email: str, language: Language) -> None:
        """Store and mail a code, or do nothing if `email` has no account."""
        code = str(secrets.randbelow(10**RESET_CODE_LENGTH)).zfill(RESET_CODE_LENGTH)
        with self.session_factory.begin() as database:
            account = find_account(database, email)
            if account is None:
                return
            database.add(
                ResetRequest(
                    id=request_id,
                    account_id=account.id,
                    code_hash=self._hash_code(request_id, code),
                    expires_at=self.now + RESET_CODE_TTL,
                )
            )
        try:
            self.mailer.send_mail(build_reset_mail(email, language, code, RESET_CODE_TTL))
        except OSError as error:
            # The text of an SMTP error can quote the recipient.
            logger.error("Reset mail for account %s failed: %s", account.id, type(error).__name__)

    def verify_code(self, database: Session, request_id: UUID, code: str) -> Account:
        """Return the account of `request_id`, locked so that attempts run one at a time."""
        account = database.scalar(
            select(Account)
            .join(ResetRequest)
            .where(ResetRequest.id == request_id)
            .with_for_update(of=Account, key_share=True)
        )
        request = database.get(ResetRequest, request_id)
        if account is None or request is None:
            raise ResetCodeInvalidError
        if request.expires_at <= self.now or request.attempt_count >= MAX_CODE_ATTEMPT_COUNT:
            raise ResetCodeInvalidError
        if not hmac.compare_digest(request.code_hash, self._hash_code(request_id, code)):
            request.attempt_count += 1
            database.commit()  # The error would otherwise roll the count back.
            raise ResetCodeInvalidError
        return account

    def _hash_code(self, request_id: UUID, code: str) -> str:
        return compute_keyed_hash(self.secret, "reset_code", str(request_id), code)


def replace_password(database: Session, account: Account, password: str) -> None:
    """Set `password`, and invalidate every token and reset code of `account`."""
    account.password_hash = hash_password(password)
    account.token_version += 1
    database.execute(delete(ResetRequest).where(ResetRequest.account_id == account.id))
    publish_token_revocation(database, account.id)
    # `replay_log` parses this message.
    logger.info("Reset the password of account %s", account.id)


def delete_expired_requests(session_factory: SessionFactory, now: datetime) -> None:
    with session_factory.begin() as database:
        database.execute(delete(ResetRequest).where(ResetRequest.expires_at <= now))


RESET_CLEANUP_JOB = Job("reset_cleanup", timedelta(hours=1), delete_expired_requests)
