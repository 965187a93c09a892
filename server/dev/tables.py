"""State that the dev API and the dev workers share, in a schema that migrations do not manage."""

from sqlalchemy import BigInteger, Column, Engine, Identity, MetaData, Table, Text, create_engine
from sqlalchemy.schema import CreateSchema

from playlode.core.settings import DatabaseSettings

_metadata = MetaData(schema="dev")

clock_advances = Table("clock_advances", _metadata, Column("seconds", BigInteger, nullable=False))

mails = Table(
    "mails",
    _metadata,
    Column("id", BigInteger, Identity(), primary_key=True),
    Column("to", Text, nullable=False),
    Column("subject", Text, nullable=False),
    Column("body", Text, nullable=False),
)


def create_dev_engine(settings: DatabaseSettings) -> Engine:
    """Return an engine whose statements are independent of the request's transaction."""
    return create_engine(
        settings.get_sqlalchemy_url(), isolation_level="AUTOCOMMIT", pool_size=2, max_overflow=0
    )


def create_dev_tables(engine: Engine) -> None:
    with engine.connect() as connection:
        connection.execute(CreateSchema("dev", if_not_exists=True))
        _metadata.create_all(connection)
