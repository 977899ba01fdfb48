import pytest
from alembic import command
from sqlalchemy import inspect, text

from dev.database import build_alembic_config, create_temporary_database, migrate_database
from tallywave.database import create_database_engine
from tallywave.models import metadata

IRREVERSIBLE_REVISION = "0006"

# Alembic's own comparison ignores check constraints and primary keys, so this reads the catalog.
SCHEMA_QUERY = text("""
    SELECT table_name::text, column_name::text,
        concat_ws(' ', udt_name, character_maximum_length, is_nullable, column_default, is_identity)
    FROM information_schema.columns WHERE table_schema = 'public'
    UNION SELECT conrelid::regclass::text, conname::text, pg_get_constraintdef(oid)
    FROM pg_constraint WHERE connamespace = 'public'::regnamespace
    UNION SELECT tablename::text, indexname::text, indexdef
    FROM pg_indexes WHERE schemaname = 'public'
""")


def read_schema(engine):
    with engine.connect() as connection:
        rows = connection.execute(SCHEMA_QUERY)
        return {tuple(row) for row in rows if row.table_name != "alembic_version"}


@pytest.fixture
def empty_engine(settings):
    with create_temporary_database(settings.database_url) as database_url:
        engine = create_database_engine(database_url)
        yield engine
        engine.dispose()


def test_migrations_build_the_schema_that_the_models_describe(engine, empty_engine):
    metadata.create_all(empty_engine)

    assert read_schema(engine) == read_schema(empty_engine)


def test_downgrade_and_upgrade_keep_the_schema(engine, empty_engine):
    migrate_database(empty_engine.url)

    command.downgrade(build_alembic_config(empty_engine.url), IRREVERSIBLE_REVISION)
    migrate_database(empty_engine.url)

    assert read_schema(empty_engine) == read_schema(engine)


def test_downgrade_before_the_irreversible_revision_removes_every_table(empty_engine):
    command.upgrade(build_alembic_config(empty_engine.url), f"{IRREVERSIBLE_REVISION}-1")

    command.downgrade(build_alembic_config(empty_engine.url), "base")

    assert inspect(empty_engine).get_table_names() == ["alembic_version"]
