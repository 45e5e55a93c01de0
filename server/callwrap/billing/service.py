from datetime import timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, select

from callwrap.billing.entitlement import derive_subscription
from callwrap.billing.models import BillingEventRow
from callwrap.billing.referrals import list_credit_instants, reward_referrer
from callwrap.billing.schemas import BillingEvent, BillingEventType, Plan, PlanId, Subscription
from callwrap.clock import get_now
from callwrap.errors import ApiError
from callwrap.notifications import NotificationType, notify_user
from callwrap.users import User

TRIAL_DURATION = timedelta(days=30)
PLANS = (
    Plan(id=PlanId.MONTHLY, price_cents=499, months=1),
    Plan(id=PlanId.QUARTERLY, price_cents=1299, months=3),
    Plan(id=PlanId.ANNUAL, price_cents=3999, months=12),
    Plan(id=PlanId.LIFETIME, price_cents=9999, months=None),
)


def get_subscription(db: Session, user: User) -> Subscription | None:
    if user.trial_ends_at is None:
        return None
    rows = db.exec(select(BillingEventRow).where(BillingEventRow.user_id == user.id))
    events = [BillingEvent.model_validate(row) for row in rows]
    credit_instants = list_credit_instants(db, user.id)
    return derive_subscription(user.trial_ends_at, events, credit_instants, get_now())


def record_event(db: Session, event: BillingEvent) -> None:
    """Store `event`, unless an event with its id is already stored."""
    # The lock orders an invoice and a referral code that is entered at the same time.
    user = db.get(User, event.user_id, with_for_update={"read": True})
    if user is None or not user.email_verified:
        raise ApiError(404, "user_not_found", f"No verified user has userId {event.user_id}")
    statement = insert(BillingEventRow).values(event.model_dump()).on_conflict_do_nothing()
    if db.exec(statement.returning(col(BillingEventRow.id))).first() is None:
        return
    if event.type == BillingEventType.INVOICE_PAID:
        reward_referrer(db, user.id)
    notify_user(db, user.id, NotificationType.ACCOUNT_CHANGED)
