from enum import StrEnum, auto
from uuid import UUID

from callwrap.billing.schemas import ReferralSummary, Subscription
from callwrap.schemas import ApiModel, Instant


class AuthProvider(StrEnum):
    EMAIL = auto()
    APPLE = auto()
    GOOGLE = auto()


class Account(ApiModel):
    """`subscription` and `referral` are null until the address is verified."""

    id: UUID
    email: str
    email_verified: bool
    auth_provider: AuthProvider
    created_at: Instant
    subscription: Subscription | None
    referral: ReferralSummary | None


class DeletionStatus(ApiModel):
    is_deleted: bool
