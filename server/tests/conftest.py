from datetime import UTC, datetime

import pytest
from fastapi.testclient import TestClient
from sqlalchemy.orm import sessionmaker

from dev.accounts import create_dev_account, describe_dev_account
from dev.app import create_app_with_stand_ins, create_dev_app
from dev.clock import AdjustableClock
from dev.database import DatabaseSetupError, create_temporary_database, migrate_database
from dev.settings import DevSettings
from dev.stand_ins import StandIns
from tallywave.accounts.passwords import password_context
from tallywave.accounts.tokens import TokenService
from tallywave.database import create_database_engine
from tallywave.models import metadata
from tests.sync.sync_client import SyncClient

START_TIME = datetime(2027, 1, 4, 9, 0, tzinfo=UTC)


@pytest.fixture(scope="session", autouse=True)
def minimize_password_hash_cost():
    password_context.update(argon2__memory_cost=8, argon2__parallelism=1, argon2__rounds=1)


@pytest.fixture(scope="session")
def settings():
    """Settings that name a migrated database of this test run's own."""
    try:
        with create_temporary_database(DevSettings().database_url) as database_url:
            migrate_database(database_url)
            yield DevSettings(database_url=database_url)
    except DatabaseSetupError as error:
        pytest.exit(str(error), returncode=1)


@pytest.fixture(scope="session")
def engine(settings):
    engine = create_database_engine(settings.database_url)
    yield engine
    engine.dispose()


@pytest.fixture
def session_factory(engine):
    """Opens sessions whose commits are real. Every table is emptied after the test."""
    yield sessionmaker(engine, expire_on_commit=False)
    with engine.begin() as connection:
        for table in reversed(metadata.sorted_tables):
            connection.execute(table.delete())


@pytest.fixture
def stand_ins():
    return StandIns(clock=AdjustableClock(START_TIME))


@pytest.fixture
def clock(stand_ins):
    return stand_ins.clock


@pytest.fixture
def mailbox(stand_ins):
    return stand_ins.mailbox


@pytest.fixture
def app(settings, stand_ins, session_factory):
    return create_app_with_stand_ins(settings, stand_ins)


@pytest.fixture
def client(app):
    with TestClient(app) as client:
        yield client


@pytest.fixture
def other_network_client(app):
    """A client whose requests appear to come from another address."""
    return TestClient(app, client=("203.0.113.7", 50000))


@pytest.fixture
def other_worker_client(settings, stand_ins, session_factory):
    """A client of a second app on the same database."""
    with TestClient(create_app_with_stand_ins(settings, stand_ins)) as client:
        yield client


@pytest.fixture
def dev_client(settings, stand_ins, session_factory):
    """A client of the app that also has the /dev routes."""
    with TestClient(create_dev_app(settings, stand_ins)) as client:
        yield client


@pytest.fixture
def tokens(settings, clock, session_factory):
    return TokenService(settings, clock, session_factory)


@pytest.fixture
def create_account(session_factory, clock, tokens):
    def create_account():
        with session_factory.begin() as database:
            return describe_dev_account(create_dev_account(database, clock.get_time()), tokens)

    return create_account


@pytest.fixture
def account(create_account):
    return create_account()


@pytest.fixture
def other_account(create_account):
    return create_account()


@pytest.fixture
def phone(client, account, clock):
    return SyncClient(client, account, clock)
