from alembic import context

from tallywave.database import create_database_engine
from tallywave.models import metadata
from tallywave.settings import DatabaseSettings

# A caller in Python passes the address as an attribute. The command line uses DATABASE_URL.
database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
engine = create_database_engine(database_url)

with engine.connect() as connection:
    context.configure(
        connection=connection, target_metadata=metadata, transaction_per_migration=True
    )
    context.run_migrations()
engine.dispose()
