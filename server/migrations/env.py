from alembic import context
from sqlmodel import SQLModel

import callwrap.main  # noqa: F401  (imports every table model into SQLModel.metadata)
from callwrap.config import DatabaseSettings
from callwrap.database import create_engine

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
engine = create_engine(database_url)
with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=SQLModel.metadata)
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
