"""Repeats the account deletions and password resets that a restore has undone.

Usage: `python -m tallywave.replay_log FILE...`, with the server's log since the dump.
"""

import fileinput
import re
import secrets
from collections.abc import Iterable
from uuid import UUID

from sqlalchemy.orm import Session

from tallywave.accounts.models import Account
from tallywave.accounts.service import delete_account
from tallywave.database import create_database_engine
from tallywave.main import configure_logging, load_settings
from tallywave.password_reset.service import replace_password
from tallywave.settings import DatabaseSettings

DELETION_PATTERN = re.compile(r"tallywave\.accounts\.service Deleted account ([0-9a-f-]{36})")
RESET_PATTERN = re.compile(
    r"tallywave\.password_reset\.service Reset the password of account ([0-9a-f-]{36})"
)


def replay_log(database: Session, lines: Iterable[str]) -> None:
    for line in lines:
        if match := DELETION_PATTERN.search(line):
            delete_account(database, UUID(match[1]))
        elif (match := RESET_PATTERN.search(line)) and (
            account := database.get(Account, UUID(match[1]))
        ):
            # The new password is lost and the old one may be compromised, so neither signs in.
            replace_password(database, account, secrets.token_urlsafe())


def main() -> None:
    configure_logging()
    engine = create_database_engine(load_settings(DatabaseSettings).database_url)
    with (
        fileinput.input(encoding="utf-8", errors="replace") as lines,
        Session(engine) as database,
        database.begin(),
    ):
        replay_log(database, lines)


if __name__ == "__main__":
    main()
