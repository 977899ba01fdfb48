from typing import Annotated

from fastapi import Depends, Header
from sqlalchemy import func, select

from tallywave.accounts.dependencies import CurrentAccount
from tallywave.accounts.errors import AccountDeletedError
from tallywave.accounts.models import Account
from tallywave.dependencies import CurrentTime, DatabaseDep, SettingsDep
from tallywave.sync.errors import ProtocolUnsupportedError
from tallywave.sync.scope import AccountScope

PROTOCOL_VERSION = "2"

# The payload of a notification is the ID of the account whose records changed.
RECORD_CHANGE_CHANNEL = "record_changes"


async def create_scope(
    account: CurrentAccount,
    database: DatabaseDep,
    now: CurrentTime,
    settings: SettingsDep,
    x_protocol_version: Annotated[str, Header()] = "1",
) -> AccountScope:
    if x_protocol_version != PROTOCOL_VERSION:
        raise ProtocolUnsupportedError(
            f"X-Protocol-Version must be {PROTOCOL_VERSION}, received {x_protocol_version}."
        )
    return AccountScope(database, account.id, now, settings)


ScopeDep = Annotated[AccountScope, Depends(create_scope)]


def begin_read(scope: ScopeDep) -> AccountScope:
    """Make all queries of the request see the same committed state."""
    scope.database.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    return scope


def begin_write(scope: ScopeDep) -> AccountScope:
    """Serialize the account's writes, and notify its phones when this one commits."""
    account_query = select(Account.id).where(Account.id == scope.account_id)
    if scope.database.scalar(account_query.with_for_update(key_share=True)) is None:
        raise AccountDeletedError
    scope.database.execute(select(func.pg_notify(RECORD_CHANGE_CHANNEL, str(scope.account_id))))
    return scope


ReadScopeDep = Annotated[AccountScope, Depends(begin_read)]
WriteScopeDep = Annotated[AccountScope, Depends(begin_write)]
