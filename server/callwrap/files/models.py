from datetime import datetime
from uuid import UUID

from sqlmodel import Field, SQLModel


class FileCleanupCandidate(SQLModel, table=True):
    """A file that a synced record referred to, and that may no longer be in use."""

    __tablename__ = "file_cleanup_candidates"

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    file_id: UUID = Field(primary_key=True)
    due_at: datetime = Field(index=True)
