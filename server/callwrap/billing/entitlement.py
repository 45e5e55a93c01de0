"""Derives a subscription by replaying its history, so the order of delivery does not matter."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from operator import attrgetter

from dateutil.relativedelta import relativedelta

from callwrap.billing.schemas import (
    BillingEvent,
    BillingEventType,
    PlanId,
    Subscription,
    SubscriptionStatus,
)

# A store may charge a renewal some time after the period ends. That delay uses no credit.
RENEWAL_GRACE_PERIOD = timedelta(days=3)


@dataclass(frozen=True)
class CreditedMonth:
    occurred_at: datetime


@dataclass
class Credit:
    """Credited months, which run only while no trial or paid period does."""

    starts_at: datetime
    month_count: int = 0
    used_duration: timedelta = timedelta()

    @property
    def ends_at(self) -> datetime:
        full_end: datetime = self.starts_at + relativedelta(months=self.month_count)
        return max(self.starts_at, full_end - self.used_duration)

    def clear_expired_months(self, instant: datetime) -> None:
        if self.ends_at <= instant:
            self.starts_at, self.month_count, self.used_duration = instant, 0, timedelta()

    def add_month(self, instant: datetime) -> None:
        self.clear_expired_months(instant)
        self.month_count += 1

    def move_start(self, instant: datetime, starts_at: datetime) -> None:
        """Let the credit that remains at `instant` run from `starts_at`."""
        self.clear_expired_months(instant)
        elapsed_duration = instant - self.starts_at
        if elapsed_duration > RENEWAL_GRACE_PERIOD:
            self.used_duration += elapsed_duration
        self.starts_at = max(instant, starts_at)


@dataclass
class Entitlement:
    trial_ends_at: datetime
    credit: Credit
    has_lifetime: bool = False
    # The recurring plan, which is independent of a lifetime purchase.
    plan: PlanId | None = None
    period_end: datetime | None = None
    period_status: SubscriptionStatus = SubscriptionStatus.ACTIVE

    def apply_event(self, event: BillingEvent) -> None:
        if event.plan == PlanId.LIFETIME:
            self.apply_lifetime_event(event)
        elif event.type == BillingEventType.INVOICE_PAID:
            self.apply_invoice(event)
        # After a plan change, the end of the previous plan must not affect the new one.
        elif event.plan in (None, self.plan):
            self.apply_status_event(event)

    def apply_lifetime_event(self, event: BillingEvent) -> None:
        if event.type == BillingEventType.INVOICE_PAID:
            self.has_lifetime = True
        elif event.type == BillingEventType.SUBSCRIPTION_EXPIRED:
            self.has_lifetime = False

    def apply_invoice(self, event: BillingEvent) -> None:
        # A late payment for an earlier period never shortens the current one.
        if event.period_end and (self.period_end is None or event.period_end >= self.period_end):
            self.plan = event.plan
            self.period_status = SubscriptionStatus.ACTIVE
            self.set_period_end(event.occurred_at, event.period_end)

    def apply_status_event(self, event: BillingEvent) -> None:
        if self.period_end is None or self.period_status == SubscriptionStatus.EXPIRED:
            return
        if event.type == BillingEventType.PAYMENT_FAILED:
            self.period_status = SubscriptionStatus.PAST_DUE
        elif event.type == BillingEventType.SUBSCRIPTION_CANCELED:
            self.period_status = SubscriptionStatus.CANCELED
        else:
            self.period_status = SubscriptionStatus.EXPIRED
            if event.occurred_at < self.period_end:
                self.set_period_end(event.occurred_at, event.occurred_at)

    def set_period_end(self, instant: datetime, period_end: datetime) -> None:
        self.period_end = period_end
        self.credit.move_start(instant, max(period_end, self.trial_ends_at))

    def get_status(self, now: datetime) -> SubscriptionStatus:
        if self.has_lifetime:
            return SubscriptionStatus.ACTIVE
        if self.period_end and now < self.period_end:
            return self.period_status
        # A renewal fails at the end of the period, and the store then keeps retrying it.
        if self.period_status == SubscriptionStatus.PAST_DUE:
            return SubscriptionStatus.PAST_DUE
        if now < self.trial_ends_at:
            return SubscriptionStatus.TRIALING
        return SubscriptionStatus.EXPIRED

    def get_renewing_plan(self, now: datetime) -> PlanId | None:
        if self.period_status == SubscriptionStatus.PAST_DUE:
            return self.plan
        is_current = self.period_end and now < self.period_end + RENEWAL_GRACE_PERIOD
        return self.plan if is_current and self.period_status == SubscriptionStatus.ACTIVE else None


def sort_history(
    events: Sequence[BillingEvent], credit_instants: Sequence[datetime]
) -> list[BillingEvent | CreditedMonth]:
    type_order = list(BillingEventType)
    history: list[BillingEvent | CreditedMonth] = [
        *sorted(events, key=lambda event: (type_order.index(event.type), event.id)),
        *(CreditedMonth(instant) for instant in credit_instants),
    ]
    # The sort is stable, so the order above breaks ties.
    return sorted(history, key=attrgetter("occurred_at"))


def derive_subscription(
    trial_ends_at: datetime,
    events: Sequence[BillingEvent],
    credit_instants: Sequence[datetime],
    now: datetime,
) -> Subscription:
    """`credit_instants` holds the instant at which each credited month was earned."""
    entitlement = Entitlement(trial_ends_at, Credit(starts_at=trial_ends_at))
    for entry in sort_history(events, credit_instants):
        if isinstance(entry, CreditedMonth):
            entitlement.credit.add_month(entry.occurred_at)
        else:
            entitlement.apply_event(entry)
    has_lifetime = entitlement.has_lifetime
    return Subscription(
        plan=PlanId.LIFETIME if has_lifetime else entitlement.plan,
        renewing_plan=entitlement.get_renewing_plan(now),
        status=entitlement.get_status(now),
        trial_ends_at=trial_ends_at,
        current_period_end=None if has_lifetime else entitlement.period_end,
        credited_months=len(credit_instants),
        pro_ends_at=None if has_lifetime else entitlement.credit.ends_at,
    )
