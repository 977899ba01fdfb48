"""The production entry point: `uvicorn tallywave.main:create_production_app --factory`."""

import logging
import sys
from typing import TypeVar

from fastapi import FastAPI
from pydantic import ValidationError

from tallywave.app import create_app
from tallywave.clock import SystemClock
from tallywave.mail import SmtpMailer, SmtpSettings
from tallywave.settings import EnvironmentSettings, Settings
from tallywave.subscriptions.stores.factory import StoreSettings, create_store_clients

# Uvicorn stops, rather than restarts the worker, when a worker exits with this status.
STARTUP_FAILURE_STATUS = 3
LOG_FORMAT = "%(asctime)s %(levelname)s %(name)s %(message)s"

SettingsType = TypeVar("SettingsType", bound=EnvironmentSettings)

logger = logging.getLogger(__name__)


def configure_logging() -> None:
    # Libraries stay at WARNING: at INFO, HTTP clients log addresses that hold purchase tokens.
    logging.basicConfig(format=LOG_FORMAT)
    logging.getLogger("tallywave").setLevel(logging.INFO)


def load_settings(settings_type: type[SettingsType]) -> SettingsType:
    """Read `settings_type` from the environment, or exit naming each variable at fault."""
    try:
        return settings_type()
    except ValidationError as error:
        for detail in error.errors():
            variable_name = "".join(str(part) for part in detail["loc"][:1]).upper()
            logger.critical("Environment variable %s: %s", variable_name, detail["msg"])
    sys.exit(STARTUP_FAILURE_STATUS)


def create_production_app() -> FastAPI:
    configure_logging()
    return create_app(
        load_settings(Settings),
        clock=SystemClock(),
        mailer=SmtpMailer(load_settings(SmtpSettings)),
        store_clients=create_store_clients(load_settings(StoreSettings)),
    )
