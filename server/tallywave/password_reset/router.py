from typing import Annotated
from uuid import uuid4

from fastapi import APIRouter, BackgroundTasks, Depends

from tallywave.accounts.dependencies import TokenServiceDep
from tallywave.accounts.errors import EmailInvalidError
from tallywave.accounts.passwords import HASH_SLOT
from tallywave.accounts.schemas import Credentials
from tallywave.accounts.service import PASSWORD_ATTEMPTS_PER_EMAIL
from tallywave.dependencies import (
    CurrentTime,
    DatabaseDep,
    MailerDep,
    SessionFactoryDep,
    SettingsDep,
)
from tallywave.errors import describe_errors
from tallywave.password_reset import service
from tallywave.password_reset.schemas import (
    PendingReset,
    ResetCodeBody,
    ResetConfirmationBody,
    ResetRequestBody,
)
from tallywave.password_reset.service import ResetCodeInvalidError, ResetService
from tallywave.rate_limits.dependencies import RateLimiterDep
from tallywave.rate_limits.service import RateLimitedError

router = APIRouter(prefix="/auth/reset", tags=["password reset"])


async def create_reset_service(
    session_factory: SessionFactoryDep, mailer: MailerDep, settings: SettingsDep, now: CurrentTime
) -> ResetService:
    return ResetService(session_factory, mailer, settings.token_secret, now)


ResetServiceDep = Annotated[ResetService, Depends(create_reset_service)]


@router.post("", status_code=202, responses=describe_errors(EmailInvalidError, RateLimitedError))
def request_reset(
    body: ResetRequestBody,
    resets: ResetServiceDep,
    rate_limiter: RateLimiterDep,
    background_tasks: BackgroundTasks,
) -> PendingReset:
    """Mails a code if the account exists. The response is the same either way."""
    rate_limiter.record_attempt(service.RESETS_PER_NETWORK)
    rate_limiter.record_attempt(service.RESETS_PER_EMAIL, body.email)
    request_id = uuid4()
    # The account is looked up after the response is sent, so timing reveals nothing either.
    background_tasks.add_task(resets.send_code, request_id, body.email, body.language)
    ttl_seconds = int(service.RESET_CODE_TTL.total_seconds())
    return PendingReset(request_id=request_id, expires_in_seconds=ttl_seconds)


@router.post("/verify", status_code=204, responses=describe_errors(ResetCodeInvalidError))
def verify_reset_code(body: ResetCodeBody, database: DatabaseDep, resets: ResetServiceDep) -> None:
    """Checks a code without using it up."""
    resets.verify_code(database, body.request_id, body.code)


@router.post("/confirm", dependencies=[HASH_SLOT], responses=describe_errors(ResetCodeInvalidError))
def confirm_reset(
    body: ResetConfirmationBody,
    database: DatabaseDep,
    resets: ResetServiceDep,
    rate_limiter: RateLimiterDep,
    tokens: TokenServiceDep,
) -> Credentials:
    """Sets the password, signs this client in and signs every other one out."""
    account = resets.verify_code(database, body.request_id, body.code)
    service.replace_password(database, account, body.password)
    rate_limiter.clear_attempts(PASSWORD_ATTEMPTS_PER_EMAIL, account.email)
    return tokens.issue_credentials(account)
