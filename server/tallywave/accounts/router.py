from uuid import UUID

from fastapi import APIRouter, Response

from tallywave.accounts import service
from tallywave.accounts.deletions import is_account_deleted, is_account_lost
from tallywave.accounts.dependencies import CurrentAccount, TokenServiceDep
from tallywave.accounts.errors import (
    CredentialsInvalidError,
    EmailInvalidError,
    EmailTakenError,
    TokenInvalidError,
)
from tallywave.accounts.passwords import HASH_SLOT, hash_password
from tallywave.accounts.schemas import (
    AccountDeletionBody,
    Credentials,
    DeletionStatus,
    SignInBody,
    SignUpBody,
)
from tallywave.dependencies import CurrentTime, DatabaseDep
from tallywave.errors import describe_errors
from tallywave.rate_limits.dependencies import RateLimiterDep
from tallywave.rate_limits.service import RateLimitedError

router = APIRouter(
    tags=["accounts"], dependencies=[HASH_SLOT], responses=describe_errors(RateLimitedError)
)
deletion_status_router = APIRouter(tags=["accounts"])


@router.post(
    "/auth/signup", status_code=201, responses=describe_errors(EmailInvalidError, EmailTakenError)
)
def sign_up(
    body: SignUpBody,
    database: DatabaseDep,
    rate_limiter: RateLimiterDep,
    tokens: TokenServiceDep,
    now: CurrentTime,
) -> Credentials:
    rate_limiter.record_attempt(service.SIGN_UPS_PER_NETWORK)
    account = service.create_account(database, body.email, hash_password(body.password), now)
    return tokens.issue_credentials(account)


@router.post("/auth/signin", responses=describe_errors(EmailInvalidError, CredentialsInvalidError))
def sign_in(
    body: SignInBody, database: DatabaseDep, rate_limiter: RateLimiterDep, tokens: TokenServiceDep
) -> Credentials:
    account = service.authenticate_account(database, rate_limiter, body.email, body.password)
    return tokens.issue_credentials(account)


@router.delete(
    "/account",
    status_code=204,
    responses=describe_errors(TokenInvalidError, CredentialsInvalidError),
)
def delete_account(
    body: AccountDeletionBody,
    account: CurrentAccount,
    database: DatabaseDep,
    rate_limiter: RateLimiterDep,
) -> None:
    """Removes the account and all of its data. It does not cancel a store subscription."""
    service.authenticate_account(database, rate_limiter, account.email, body.password)
    service.delete_account(database, account.id)


@deletion_status_router.get("/accounts/{account_id}/deletion")
def get_deletion_status(
    account_id: UUID, database: DatabaseDep, response: Response
) -> DeletionStatus:
    """For a phone that is signed out, and has data under `account_id`."""
    response.headers["Cache-Control"] = "no-store"
    return DeletionStatus(
        is_deleted=is_account_deleted(database, account_id),
        is_lost=is_account_lost(database, account_id),
    )
