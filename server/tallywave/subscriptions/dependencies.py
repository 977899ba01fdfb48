from datetime import timedelta
from typing import Annotated

from fastapi import Depends, Request

from tallywave.accounts.dependencies import CurrentAccount
from tallywave.dependencies import ClockDep, SessionFactoryDep
from tallywave.rate_limits.dependencies import RateLimiterDep
from tallywave.rate_limits.service import RateLimit
from tallywave.subscriptions.service import SubscriptionService

# All accounts share the stores' request quotas.
STORE_REQUESTS_PER_ACCOUNT = RateLimit("store_request", 60, timedelta(minutes=10))


async def create_subscription_service(
    request: Request, session_factory: SessionFactoryDep, clock: ClockDep
) -> SubscriptionService:
    return SubscriptionService(session_factory, request.app.state.store_clients, clock)


def limit_store_requests(account: CurrentAccount, rate_limiter: RateLimiterDep) -> None:
    rate_limiter.record_attempt(STORE_REQUESTS_PER_ACCOUNT, str(account.id))


SubscriptionServiceDep = Annotated[SubscriptionService, Depends(create_subscription_service)]
