"""Database migrations. They are inside the package so that an installed wheel can run them."""

from alembic import command
from alembic.config import Config
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory

from kitayo.core.database import create_database_engine


def create_alembic_config(database_url: str) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "kitayo:migrations")
    return config


def migrate_database(database_url: str) -> None:
    command.upgrade(create_alembic_config(database_url), "head")


def is_database_current(database_url: str) -> bool:
    """Return whether the database is at the latest revision."""
    head_revision = ScriptDirectory.from_config(create_alembic_config(database_url)).get_current_head()
    engine = create_database_engine(database_url)
    try:
        with engine.connect() as connection:
            return MigrationContext.configure(connection).get_current_revision() == head_revision
    finally:
        engine.dispose()
