from alembic import context
from sqlalchemy import NullPool, create_engine

import playlode.blueprints  # noqa: F401
from playlode.core.database import Base
from playlode.core.settings import DatabaseSettings

settings = context.config.attributes.get("settings") or DatabaseSettings()

with create_engine(settings.get_sqlalchemy_url(), poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
