"""Backs up and restores the dev server's own database, with the commands of docs/server.md."""

import subprocess
from uuid import uuid4

from fastapi import APIRouter
from psycopg.sql import SQL, Identifier
from sqlalchemy import make_url

from dev.database import (
    create_database_if_missing,
    open_maintenance_connection,
    replace_database_name,
)


def create_backup_router(configured_url: str) -> APIRouter:
    router = APIRouter(prefix="/dev")
    database_name = str(make_url(configured_url).database)
    database_url = replace_database_name(configured_url, database_name)
    dump = bytearray()

    @router.post("/backup", status_code=204)
    def create_backup() -> None:
        dump[:] = subprocess.check_output(["pg_dump", "--format=custom", database_url])

    @router.post("/restore", status_code=204)
    def restore_backup() -> None:
        """Restores the last backup. The database is swapped whole, so no request sees a part."""
        restored_name = f"tallywave_test_{uuid4().hex}"
        restored_url = replace_database_name(database_url, restored_name)
        create_database_if_missing(restored_url)
        command = ["pg_restore", "--no-owner", f"--dbname={restored_url}"]
        subprocess.run(command, input=bytes(dump), check=True)

        names = Identifier(restored_name), Identifier(database_name)
        with open_maintenance_connection(database_url) as connection:
            connection.execute(SQL("DROP DATABASE {1} WITH (FORCE)").format(*names))
            connection.execute(SQL("ALTER DATABASE {0} RENAME TO {1}").format(*names))

    return router
