"""Servers hold data like the dumps in fixtures/. Never regenerate one: migrate it."""

from contextlib import contextmanager
from pathlib import Path
from types import SimpleNamespace

import psycopg

from dev.database import create_temporary_database, migrate_database
from tallywave.sync.dependencies import PROTOCOL_VERSION
from tests.accounts.requests import sign_in
from tests.sync.sync_client import SyncClient


def read_dump(format_version):
    path = Path(__file__).parent / "fixtures" / f"database_format_{format_version}.sql"
    return path.read_text(encoding="utf-8")


@contextmanager
def restore_dump(settings, dump):
    """Yield the URL of a temporary database that holds the migrated `dump`."""
    with create_temporary_database(settings.database_url) as database_url:
        with psycopg.connect(database_url) as connection:
            connection.execute(dump)
        migrate_database(database_url)
        yield database_url


def sign_in_phone(client, clock):
    """Sign in with the stored password hash."""
    token = sign_in(client).raise_for_status().json()["token"]
    headers = {"Authorization": f"Bearer {token}", "X-Protocol-Version": PROTOCOL_VERSION}
    return SyncClient(client, SimpleNamespace(headers=headers), clock)
