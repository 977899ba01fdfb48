"""Creates, migrates and drops the databases of the dev server and the tests."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from alembic import command
from alembic.config import Config
from psycopg.sql import SQL, Identifier
from sqlalchemy import make_url

from dev.settings import SERVER_DIRECTORY


class DatabaseSetupError(Exception):
    """A missing prerequisite. The message is one line that says what to do."""


def replace_database_name(database_url: str, database_name: str) -> str:
    url = make_url(database_url).set(drivername="postgresql", database=database_name)
    return url.render_as_string(hide_password=False)


def open_maintenance_connection(database_url: str) -> psycopg.Connection:
    try:
        return psycopg.connect(
            replace_database_name(database_url, "postgres"), autocommit=True, connect_timeout=5
        )
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0].rpartition("failed: ")[2]
        raise DatabaseSetupError(
            f"Cannot connect to PostgreSQL at {make_url(database_url)} ({reason}). Start it and "
            "create your role (createuser --createdb $USER), or set DATABASE_URL in .env."
        ) from error


def create_database_if_missing(database_url: str) -> None:
    database_name = make_url(database_url).database
    if not database_name:
        raise DatabaseSetupError("DATABASE_URL names no database. End it with /tallywave_dev.")
    with open_maintenance_connection(database_url) as connection:
        query = "SELECT 1 FROM pg_database WHERE datname = %s"
        if connection.execute(query, [database_name]).fetchone():
            return
        try:
            statement = SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
            connection.execute(statement.format(Identifier(database_name)))
        except psycopg.errors.InsufficientPrivilege as error:
            raise DatabaseSetupError(
                "The PostgreSQL role cannot create databases. As a superuser, run: "
                f'ALTER ROLE "{connection.info.user}" CREATEDB;'
            ) from error


def build_alembic_config(database_url: str) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


def migrate_database(database_url: str) -> None:
    command.upgrade(build_alembic_config(database_url), "head")


@contextmanager
def create_temporary_database(server_url: str) -> Iterator[str]:
    """Yield the address of a new, empty database on the server of `server_url`, then drop it."""
    database_name = f"tallywave_test_{uuid4().hex}"
    database_url = replace_database_name(server_url, database_name)
    create_database_if_missing(database_url)
    try:
        yield database_url
    finally:
        with open_maintenance_connection(server_url) as connection:
            statement = SQL("DROP DATABASE {} WITH (FORCE)")
            connection.execute(statement.format(Identifier(database_name)))
