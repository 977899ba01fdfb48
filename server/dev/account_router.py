from fastapi import APIRouter
from sqlalchemy import func, select

from dev.accounts import (
    DEMO_EMAIL,
    DEV_PASSWORD_HASH,
    DevAccount,
    create_dev_account,
    describe_dev_account,
)
from tallywave.accounts.dependencies import TokenServiceDep
from tallywave.accounts.service import find_account
from tallywave.dependencies import CurrentTime, DatabaseDep
from tallywave.schemas import ApiModel

router = APIRouter(prefix="/dev")


class DevAccountOptions(ApiModel):
    is_subscribed: bool = True


@router.post("/accounts")
def create_account(
    options: DevAccountOptions, database: DatabaseDep, tokens: TokenServiceDep, now: CurrentTime
) -> DevAccount:
    account = create_dev_account(database, now)
    return describe_dev_account(account, tokens)


@router.get("/demo-account")
def get_demo_account(
    database: DatabaseDep, tokens: TokenServiceDep, now: CurrentTime
) -> DevAccount:
    """Returns the demo login, and restores it after a deletion or password reset."""
    # Two simultaneous first requests would otherwise both create it.
    database.execute(select(func.pg_advisory_xact_lock(func.hashtext(DEMO_EMAIL))))
    account = find_account(database, DEMO_EMAIL)
    if account is None:
        account = create_dev_account(database, now, DEMO_EMAIL)
    account.password_hash = DEV_PASSWORD_HASH
    return describe_dev_account(account, tokens)
