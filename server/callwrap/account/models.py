from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, UniqueConstraint
from sqlmodel import Field, SQLModel

from callwrap.clock import get_now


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
