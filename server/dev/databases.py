"""Creating, migrating, emptying and dropping the development and test databases."""

from alembic import command
from alembic.config import Config
from sqlalchemy import Connection, NullPool, create_engine, text

from dev.settings import SERVER_DIRECTORY
from playlode.core.database import Base, db
from playlode.core.settings import DatabaseSettings


def connect_to_server(settings: DatabaseSettings) -> Connection:
    url = settings.get_sqlalchemy_url().set(database="postgres")
    return create_engine(
        url, isolation_level="AUTOCOMMIT", poolclass=NullPool, connect_args={"connect_timeout": 5}
    ).connect()


def create_database_if_missing(settings: DatabaseSettings) -> None:
    name = str(settings.get_sqlalchemy_url().database)
    with connect_to_server(settings) as connection:
        existence_query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if connection.scalar(existence_query, {"name": name}) is None:
            quoted_name = connection.dialect.identifier_preparer.quote(name)
            connection.execute(
                text(f"CREATE DATABASE {quoted_name} ENCODING 'UTF8' TEMPLATE template0")
            )


def drop_database(settings: DatabaseSettings) -> None:
    name = str(settings.get_sqlalchemy_url().database)
    with connect_to_server(settings) as connection:
        quoted_name = connection.dialect.identifier_preparer.quote(name)
        connection.execute(text(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)"))


def migrate_database(settings: DatabaseSettings) -> None:
    config = Config(
        toml_file=SERVER_DIRECTORY / "pyproject.toml", attributes={"settings": settings}
    )
    command.upgrade(config, "head")


def delete_all_rows() -> None:
    """DELETE, because TRUNCATE takes far longer on tables this small."""
    statements = [
        "ALTER TABLE ledger_entries DISABLE TRIGGER USER",
        *(f"DELETE FROM {table.name}" for table in reversed(Base.metadata.sorted_tables)),
        "ALTER TABLE ledger_entries ENABLE TRIGGER USER",
    ]
    db.session.execute(text(f"DO $$ BEGIN {'; '.join(statements)}; END $$"))
