from functools import cache
from pathlib import Path

import sqlalchemy as sa
from alembic.config import Config
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory

ALEMBIC_CONFIG_PATH = Path(__file__).parent.parent / "alembic.ini"


def build_alembic_config(database_url: str) -> Config:
    return Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url})


@cache
def list_outdated_revisions() -> frozenset[str]:
    scripts = ScriptDirectory.from_config(Config(ALEMBIC_CONFIG_PATH)).walk_revisions()
    return frozenset(script.revision for script in scripts if not script.is_head)


def has_pending_migrations(connection: sa.Connection) -> bool:
    """An unknown revision is that of the next release, which migrates before it starts."""
    revision = MigrationContext.configure(connection).get_current_revision()
    return revision is None or revision in list_outdated_revisions()
