from fastapi import FastAPI

from dev.account_router import router as account_router
from dev.backup_router import create_backup_router
from dev.control_router import router as control_router
from dev.faults import FaultMiddleware
from dev.sheet_router import create_sheet_router
from dev.stand_ins import StandIns
from dev.stores.router import router as store_router
from tallywave.app import create_app
from tallywave.settings import Settings


def create_app_with_stand_ins(settings: Settings, stand_ins: StandIns) -> FastAPI:
    """Build the API with exactly the routes that production has."""
    return create_app(
        settings,
        clock=stand_ins.clock,
        mailer=stand_ins.mailbox,
        store_clients=stand_ins.stores.clients,
    )


def create_dev_app(settings: Settings, stand_ins: StandIns) -> FastAPI:
    """Build the API and add the /dev routes that control `stand_ins`."""
    app = create_app_with_stand_ins(settings, stand_ins)
    app.state.stand_ins = stand_ins
    app.add_middleware(FaultMiddleware, faults=stand_ins.faults)
    app.include_router(account_router)
    app.include_router(create_backup_router(settings.database_url))
    app.include_router(control_router)
    app.include_router(create_sheet_router())
    app.include_router(store_router)
    return app
