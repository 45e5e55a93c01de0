from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, UniqueConstraint
from sqlmodel import Field, Session, SQLModel, select

from callwrap.clock import get_now
from callwrap.errors import build_unauthorized_error


class User(SQLModel, table=True):
    __tablename__ = "users"
    # A provider identity that awaits our code is an unverified user, even where a verified user
    # has the same address.
    __table_args__ = (UniqueConstraint("email", "email_verified"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    email: str
    email_verified: bool = False
    auth_provider: str
    password_hash: str | None = None
    referral_code: str | None = Field(default=None, unique=True)
    trial_ends_at: datetime | None = None
    revision: int = Field(default=0, sa_type=BigInteger)
    # Deleted records count too, because their rows stay.
    record_count: int = 0
    created_at: datetime = Field(default_factory=get_now)


def lock_user(db: Session, user_id: UUID) -> User:
    """Serialize a user's writes, so that revisions become visible in ascending order."""
    statement = select(User).where(User.id == user_id).with_for_update(key_share=True)
    user = db.exec(statement.execution_options(populate_existing=True)).first()
    if user is None:
        raise build_unauthorized_error("The account is deleted")
    return user
