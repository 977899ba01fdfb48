from typing import Annotated
from uuid import UUID, uuid4

from fastapi import Depends, Header, Response
from sqlalchemy import func, select

from tallywave.accounts.deletions import build_missing_account_error
from tallywave.accounts.dependencies import CurrentAccount
from tallywave.accounts.models import Account
from tallywave.dependencies import CurrentTime, DatabaseDep, SettingsDep
from tallywave.sync.errors import CheckpointUnknownError, ProtocolUnsupportedError
from tallywave.sync.models import Checkpoint
from tallywave.sync.scope import AccountScope

PROTOCOL_VERSION = "2"
CHECKPOINT_HEADER = "X-Checkpoint"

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


CheckpointHeader = Annotated[
    UUID | None, Header(description=f"The last {CHECKPOINT_HEADER} that the phone received.")
]


def verify_checkpoint(scope: AccountScope, checkpoint_id: UUID | None) -> None:
    if checkpoint_id is None:
        return
    if scope.database.scalar(scope.select_rows(Checkpoint).filter_by(id=checkpoint_id)) is None:
        raise CheckpointUnknownError


def begin_read(scope: ScopeDep, x_checkpoint: CheckpointHeader = None) -> AccountScope:
    """Make all queries of the request see the same committed state."""
    scope.database.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    verify_checkpoint(scope, x_checkpoint)
    return scope


def begin_write(
    scope: ScopeDep, response: Response, x_checkpoint: CheckpointHeader = None
) -> AccountScope:
    """Serialize the account's writes, and notify its phones when this one commits."""
    account_query = select(Account.id).where(Account.id == scope.account_id)
    if scope.database.scalar(account_query.with_for_update(key_share=True)) is None:
        raise build_missing_account_error(scope.database, scope.account_id)
    verify_checkpoint(scope, x_checkpoint)
    checkpoint = Checkpoint(id=uuid4())
    scope.publish_row(checkpoint)
    response.headers[CHECKPOINT_HEADER] = str(checkpoint.id)
    scope.database.execute(select(func.pg_notify(RECORD_CHANGE_CHANNEL, str(scope.account_id))))
    return scope


ReadScopeDep = Annotated[AccountScope, Depends(begin_read)]
WriteScopeDep = Annotated[AccountScope, Depends(begin_write)]
