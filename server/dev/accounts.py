from datetime import datetime
from uuid import uuid4

from sqlalchemy.orm import Session

from tallywave.accounts.models import Account
from tallywave.accounts.schemas import Credentials
from tallywave.accounts.service import create_account
from tallywave.accounts.tokens import TokenService
from tallywave.sync.dependencies import PROTOCOL_VERSION

DEMO_EMAIL = "demo@tallywave.example"
DEV_PASSWORD = "tallywave-demo"
# DEV_PASSWORD at argon2's lowest cost, so that creating an account and signing in are fast.
DEV_PASSWORD_HASH = "$argon2id$v=19$m=8,t=1,p=1$V5Ao7gb0evM$504YtBLWbh4G+cGghyRI2g"


class DevAccount(Credentials):
    password: str = DEV_PASSWORD

    @property
    def headers(self) -> dict[str, str]:
        return {"Authorization": f"Bearer {self.token}", "X-Protocol-Version": PROTOCOL_VERSION}


def create_dev_account(database: Session, now: datetime, email: str | None = None) -> Account:
    email = email or f"shop-{uuid4().hex[:8]}@tallywave.example"
    return create_account(database, email, DEV_PASSWORD_HASH, now)


def describe_dev_account(account: Account, tokens: TokenService) -> DevAccount:
    return DevAccount(**tokens.issue_credentials(account).model_dump())
