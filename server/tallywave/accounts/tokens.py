from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

import jwt
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from tallywave.accounts.deletions import build_missing_account_error
from tallywave.accounts.errors import TokenInvalidError
from tallywave.accounts.models import Account
from tallywave.accounts.schemas import Credentials
from tallywave.clock import Clock
from tallywave.database import SessionFactory
from tallywave.settings import Settings

TOKEN_ALGORITHM = "HS256"
TOKEN_TTL = timedelta(days=90)
TOKEN_RENEWAL_AGE = timedelta(days=1)
# The payload of a notification is the ID of the account whose tokens became invalid.
TOKEN_REVOCATION_CHANNEL = "token_revocations"


@dataclass(frozen=True)
class VerifiedToken:
    account: Account
    is_renewal_due: bool


@dataclass(frozen=True)
class TokenService:
    settings: Settings
    clock: Clock
    session_factory: SessionFactory

    def issue_token(self, account: Account) -> str:
        now = self.clock.get_time()
        claims = {
            "sub": str(account.id),
            "ver": account.token_version,
            "iat": now,
            "exp": now + TOKEN_TTL,
        }
        return jwt.encode(claims, self._load_key(), TOKEN_ALGORITHM)

    def issue_credentials(self, account: Account) -> Credentials:
        token = self.issue_token(account)
        return Credentials(account_id=account.id, email=account.email, token=token)

    def verify_token(self, token: str) -> VerifiedToken:
        """Raise `TokenInvalidError` unless `token` is valid. Keeps no connection afterwards."""
        try:
            claims = jwt.decode(
                token.encode(errors="replace"),
                self._load_key(),
                algorithms=[TOKEN_ALGORITHM],
                # PyJWT would compare these claims with the system time instead of `clock`.
                options={"verify_exp": False, "verify_iat": False},
            )
        except jwt.InvalidTokenError as error:
            raise TokenInvalidError from error

        account = self._load_account(UUID(claims["sub"]))
        now = self.clock.get_time()
        if now.timestamp() >= claims["exp"] or account.token_version != claims["ver"]:
            raise TokenInvalidError
        token_age = now - datetime.fromtimestamp(claims["iat"], UTC)
        return VerifiedToken(account, is_renewal_due=token_age >= TOKEN_RENEWAL_AGE)

    def _load_account(self, account_id: UUID) -> Account:
        with self.session_factory() as database:
            if account := database.get(Account, account_id):
                return account
            raise build_missing_account_error(database, account_id)

    def _load_key(self) -> jwt.Key:
        return jwt.Key.load(self.settings.token_secret.get_secret_value(), TOKEN_ALGORITHM)


def publish_token_revocation(database: Session, account_id: UUID) -> None:
    """Make every worker close the sockets of `account_id` once `database` commits."""
    database.execute(select(func.pg_notify(TOKEN_REVOCATION_CHANNEL, str(account_id))))
