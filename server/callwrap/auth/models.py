from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel


class UserSession(SQLModel, table=True):
    __tablename__ = "sessions"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    refresh_token_hash: str = Field(unique=True)
    previous_refresh_token_hash: str | None = Field(default=None, unique=True)
    expires_at: datetime


class RevokedToken(SQLModel, table=True):
    """Tells a device why its session ended. It identifies nobody once the user is deleted.

    A missing user cannot signal a deletion: after a restore, the device may hold the only copy.
    """

    __tablename__ = "revoked_tokens"

    refresh_token_hash: str = Field(primary_key=True)
    user_id: UUID | None = Field(foreign_key="users.id", ondelete="SET NULL", index=True)
    reason: str
    expires_at: datetime


class DeletedAccount(SQLModel, table=True):
    """Lets a device distinguish a deleted account from one that a restore lost."""

    __tablename__ = "deleted_accounts"

    user_id_hash: str = Field(primary_key=True)


class ProviderIdentity(SQLModel, table=True):
    __tablename__ = "provider_identities"

    provider: str = Field(primary_key=True)
    subject: str = Field(primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    # Apple's token and its audience, which are kept only for the revocation.
    client_id: str | None = None
    refresh_token: str | None = None


class AppleRevocation(SQLModel, table=True):
    """A deleted account's token, queued until Apple confirms its revocation."""

    __tablename__ = "apple_revocations"

    refresh_token: str = Field(primary_key=True)
    client_id: str
    expires_at: datetime


class EmailCode(SQLModel, table=True):
    __tablename__ = "email_codes"

    purpose: str = Field(primary_key=True)
    # The hash of the session id or reset token that requested the code.
    requester_hash: str = Field(primary_key=True)
    email: str
    # Null for a password reset of an address without an account.
    user_id: UUID | None = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    code_hash: str
    attempt_count: int
    expires_at: datetime


class RateLimitCounter(SQLModel, table=True):
    __tablename__ = "rate_limit_counters"

    key_hash: str = Field(primary_key=True)
    request_count: int
    expires_at: datetime
