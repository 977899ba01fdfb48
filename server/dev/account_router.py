from fastapi import APIRouter
from sqlalchemy import func, select

from dev.accounts import (
    DEMO_EMAIL,
    DEV_PASSWORD_HASH,
    DevAccount,
    create_dev_account,
    describe_dev_account,
)
from dev.stand_ins import StandInsDep
from dev.stores.seeding import ensure_subscription
from tallywave.accounts.dependencies import TokenServiceDep
from tallywave.accounts.service import find_account
from tallywave.dependencies import CurrentTime, DatabaseDep
from tallywave.schemas import ApiModel
from tallywave.subscriptions.dependencies import SubscriptionServiceDep

router = APIRouter(prefix="/dev")


class DevAccountOptions(ApiModel):
    is_subscribed: bool = True


@router.post("/accounts")
def create_account(
    options: DevAccountOptions,
    database: DatabaseDep,
    tokens: TokenServiceDep,
    now: CurrentTime,
    stand_ins: StandInsDep,
    subscriptions: SubscriptionServiceDep,
) -> DevAccount:
    account = create_dev_account(database, now)
    if options.is_subscribed:
        database.commit()
        ensure_subscription(account.id, stand_ins.stores, subscriptions)
    return describe_dev_account(account, tokens)


@router.get("/demo-account")
def get_demo_account(
    database: DatabaseDep,
    tokens: TokenServiceDep,
    now: CurrentTime,
    stand_ins: StandInsDep,
    subscriptions: SubscriptionServiceDep,
) -> DevAccount:
    """Returns the demo login, and restores it after a deletion, password reset or expiry."""
    # Two simultaneous first requests would otherwise both create it.
    database.execute(select(func.pg_advisory_xact_lock(func.hashtext(DEMO_EMAIL))))
    account = find_account(database, DEMO_EMAIL)
    if account is None:
        account = create_dev_account(database, now, DEMO_EMAIL)
    account.password_hash = DEV_PASSWORD_HASH
    database.commit()
    ensure_subscription(account.id, stand_ins.stores, subscriptions)
    return describe_dev_account(account, tokens)
