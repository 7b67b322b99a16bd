"""Alembic runs this module for every command."""

from alembic import context

from kitayo.core.database import create_database_engine
from kitayo.core.settings import DatabaseSettings
from kitayo.models import metadata

engine = create_database_engine(
    context.config.attributes.get("database_url") or DatabaseSettings().database_url
)
try:
    with engine.connect() as connection:
        context.configure(connection=connection, target_metadata=metadata)
        with context.begin_transaction():
            context.run_migrations()
finally:
    engine.dispose()
