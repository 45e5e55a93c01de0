from enum import StrEnum, auto
from typing import Self
from uuid import UUID

from pydantic import HttpUrl, model_validator

from callwrap.schemas import ApiModel, Instant, RequiredText


class PlanId(StrEnum):
    MONTHLY = auto()
    QUARTERLY = auto()
    ANNUAL = auto()
    LIFETIME = auto()


class SubscriptionStatus(StrEnum):
    TRIALING = auto()
    ACTIVE = auto()
    PAST_DUE = auto()
    CANCELED = auto()
    EXPIRED = auto()


class BillingEventType(StrEnum):
    """Events with the same `occurredAt` apply in this order."""

    PAYMENT_FAILED = auto()
    SUBSCRIPTION_EXPIRED = auto()
    INVOICE_PAID = auto()
    SUBSCRIPTION_CANCELED = auto()


class Plan(ApiModel):
    id: PlanId
    price_cents: int
    months: int | None


class PlanCatalog(ApiModel):
    plans: list[Plan]
    checkout_url: HttpUrl | None


class BillingEvent(ApiModel):
    id: RequiredText
    user_id: UUID
    occurred_at: Instant
    type: BillingEventType
    plan: PlanId | None = None
    period_end: Instant | None = None

    @model_validator(mode="after")
    def check_invoice_fields(self) -> Self:
        if self.type == BillingEventType.INVOICE_PAID:
            if self.plan is None:
                raise ValueError("plan is required for type invoice_paid")
            if self.plan != PlanId.LIFETIME and self.period_end is None:
                raise ValueError(f"periodEnd is required for an invoice with plan {self.plan}")
        return self


class Subscription(ApiModel):
    """Pro lasts until `proEndsAt`, whatever the `status`. It is null only for the lifetime plan."""

    plan: PlanId | None
    # The plan that the provider will charge again, also after a lifetime purchase.
    renewing_plan: PlanId | None
    status: SubscriptionStatus
    trial_ends_at: Instant | None
    current_period_end: Instant | None
    credited_months: int
    pro_ends_at: Instant | None


class ReferralSummary(ApiModel):
    code: str
    joined_count: int
    subscribed_count: int
    months_earned: int
    is_referred: bool
    can_enter_code: bool
