from uuid import UUID

from sqlmodel import Field, SQLModel


class SyncState(SQLModel, table=True):
    """One row. A restore changes `epoch`, which makes every device push all its records again."""

    __tablename__ = "sync_state"

    epoch: UUID = Field(primary_key=True)
