import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from sqlalchemy.orm import sessionmaker

from tallywave.accounts.passwords import MAX_CONCURRENT_HASHES
from tallywave.clock import Clock
from tallywave.database import POOL_SIZE, create_database_engine
from tallywave.error_handlers import add_error_handlers
from tallywave.errors import (
    BodyTimeoutError,
    BodyTooLargeError,
    DatabaseUnavailableError,
    RequestInvalidError,
    describe_errors,
)
from tallywave.jobs.service import Job, run_scheduler
from tallywave.live_updates.listener import NotificationListener
from tallywave.mail import Mailer
from tallywave.password_reset.service import RESET_CLEANUP_JOB
from tallywave.rate_limits.service import RATE_LIMIT_CLEANUP_JOB
from tallywave.request_body import RequestBodyMiddleware
from tallywave.routers import ROUTERS
from tallywave.row_sets.service import UPLOAD_CLEANUP_JOB
from tallywave.settings import Settings
from tallywave.subscriptions.service import create_verification_job
from tallywave.subscriptions.stores.base import StoreClients
from tallywave.subscriptions.stores.bounded import BoundedStoreClient

# The rest of the pool serves authentication, rate limits and jobs.
MAX_CONCURRENT_TRANSACTIONS = POOL_SIZE - 5


def create_app(
    settings: Settings, *, clock: Clock, mailer: Mailer, store_clients: StoreClients
) -> FastAPI:
    """Build the API. Nothing connects to the database until the app starts."""
    engine = create_database_engine(settings.database_url)
    session_factory = sessionmaker(engine, expire_on_commit=False)
    notification_listener = NotificationListener(settings.database_url)
    store_clients = {store: BoundedStoreClient(client) for store, client in store_clients.items()}
    jobs: list[Job] = [
        RATE_LIMIT_CLEANUP_JOB,
        UPLOAD_CLEANUP_JOB,
        create_verification_job(store_clients, clock),
        RESET_CLEANUP_JOB,
    ]

    @asynccontextmanager
    async def manage_lifespan(_: FastAPI) -> AsyncIterator[None]:
        with run_scheduler(jobs, session_factory, clock):
            async with notification_listener.run_in_background():
                yield
        engine.dispose()

    app = FastAPI(
        title="Tallywave API",
        version="2.0.0",
        lifespan=manage_lifespan,
        openapi_url=None,
        generate_unique_id_function=lambda route: route.name,
        responses=describe_errors(
            BodyTimeoutError, BodyTooLargeError, RequestInvalidError, DatabaseUnavailableError
        ),
    )
    app.state.settings = settings
    app.state.clock = clock
    app.state.mailer = mailer
    app.state.store_clients = store_clients
    app.state.notification_listener = notification_listener
    app.state.engine = engine
    app.state.session_factory = session_factory
    app.state.transaction_semaphore = asyncio.Semaphore(MAX_CONCURRENT_TRANSACTIONS)
    app.state.hash_semaphore = asyncio.Semaphore(MAX_CONCURRENT_HASHES)

    add_error_handlers(app)
    app.add_middleware(RequestBodyMiddleware, timeout_seconds=settings.body_timeout_seconds)
    app.add_middleware(GZipMiddleware, compresslevel=5)

    for router in ROUTERS:
        app.include_router(router)
    return app
