from typing import Annotated

from fastapi import Depends, Response
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from tallywave.accounts.errors import TokenInvalidError
from tallywave.accounts.models import Account
from tallywave.accounts.tokens import TokenService
from tallywave.dependencies import ClockDep, SessionFactoryDep, SettingsDep

RENEWED_TOKEN_HEADER = "X-Renewed-Token"

bearer_scheme = HTTPBearer(
    auto_error=False,
    description=f"When a response has the {RENEWED_TOKEN_HEADER} header, use that token next.",
)


async def create_token_service(
    settings: SettingsDep, clock: ClockDep, session_factory: SessionFactoryDep
) -> TokenService:
    return TokenService(settings, clock, session_factory)


TokenServiceDep = Annotated[TokenService, Depends(create_token_service)]


def get_current_account(
    authorization: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
    tokens: TokenServiceDep,
    response: Response,
) -> Account:
    """Return the bearer token's account, detached from any database session."""
    if authorization is None:
        raise TokenInvalidError
    verified_token = tokens.verify_token(authorization.credentials)
    if verified_token.is_renewal_due:
        response.headers[RENEWED_TOKEN_HEADER] = tokens.issue_token(verified_token.account)
    # The phone's HTTP cache is shared by every account that signs in on it.
    response.headers["Cache-Control"] = "no-store"
    return verified_token.account


CurrentAccount = Annotated[Account, Depends(get_current_account)]
