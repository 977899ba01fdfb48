"""Serves the real API on a local database, with in-memory stand-ins around it."""

import argparse
import signal
import sys
from contextlib import ExitStack
from types import FrameType

import uvicorn

from dev.app import create_dev_app
from dev.database import (
    DatabaseSetupError,
    create_database_if_missing,
    create_temporary_database,
    migrate_database,
)
from dev.settings import DevSettings
from dev.stand_ins import StandIns
from dev.stores.seeding import restore_ledger

STOP_SIGNALS = (signal.SIGINT, signal.SIGTERM)


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m dev", description=__doc__)
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--port", type=int, default=8000)
    parser.add_argument(
        "--temporary-database", action="store_true", help="use a new database and drop it on exit"
    )
    return parser.parse_args()


def exit_on_signal(_signal_number: int, _frame: FrameType | None) -> None:
    """Unwind the stack so that a temporary database is dropped, even if more signals arrive."""
    for stop_signal in STOP_SIGNALS:
        signal.signal(stop_signal, signal.SIG_IGN)
    sys.exit(0)


def run_server(arguments: argparse.Namespace) -> None:
    for stop_signal in STOP_SIGNALS:
        signal.signal(stop_signal, exit_on_signal)

    settings = DevSettings()
    with ExitStack() as stack:
        if arguments.temporary_database:
            temporary_database = create_temporary_database(settings.database_url)
            settings.database_url = stack.enter_context(temporary_database)
        else:
            create_database_if_missing(settings.database_url)
        migrate_database(settings.database_url)
        stand_ins = StandIns()
        app = create_dev_app(settings, stand_ins)
        restore_ledger(stand_ins.stores, app.state.session_factory)
        uvicorn.run(
            app,
            host=arguments.host,
            port=arguments.port,
            log_level="warning",
            timeout_graceful_shutdown=1,
            # The default of 5 s closes idle connections just as clients reuse them.
            timeout_keep_alive=75,
        )


if __name__ == "__main__":
    try:
        run_server(parse_arguments())
    except DatabaseSetupError as error:
        sys.exit(str(error))
