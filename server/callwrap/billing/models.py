from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel


class BillingEventRow(SQLModel, table=True):
    __tablename__ = "billing_events"

    id: str = Field(primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    occurred_at: datetime
    type: str
    plan: str | None
    period_end: datetime | None


class Referral(SQLModel, table=True):
    __tablename__ = "referrals"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    referrer_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    # The referrer keeps an earned month after the referred account is deleted.
    referred_user_id: UUID | None = Field(foreign_key="users.id", ondelete="SET NULL", unique=True)
    rewarded_at: datetime | None = None
