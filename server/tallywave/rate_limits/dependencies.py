from ipaddress import IPv4Address, ip_address, ip_network
from typing import Annotated

from fastapi import Depends, Request

from tallywave.dependencies import CurrentTime, SessionFactoryDep, SettingsDep
from tallywave.rate_limits.service import RateLimiter

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


def get_client_network(host: str) -> str:
    """Return the IPv4 address of `host`, or its IPv6 prefix, which one subscriber owns whole."""
    try:
        address = ip_address(host)
    except ValueError:  # A proxy can forward a name such as "unknown".
        return host
    if isinstance(address, IPv4Address):
        return str(address)
    prefix = ip_network((address, IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or prefix)


async def create_rate_limiter(
    request: Request, session_factory: SessionFactoryDep, settings: SettingsDep, now: CurrentTime
) -> RateLimiter:
    client_network = get_client_network(request.client.host if request.client else "")
    return RateLimiter(session_factory, settings.token_secret, client_network, now)


RateLimiterDep = Annotated[RateLimiter, Depends(create_rate_limiter)]
