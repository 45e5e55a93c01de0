import secrets
from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import aliased
from sqlmodel import Session, col, func, select, update

from callwrap.billing.models import BillingEventRow, Referral
from callwrap.billing.schemas import BillingEventType, ReferralSummary
from callwrap.clock import get_now
from callwrap.errors import ApiError
from callwrap.notifications import NotificationType, notify_user
from callwrap.users import User, lock_user

# No 0, 1, I, L or O, which are confused with each other, and no vowels, which spell words.
REFERRAL_CODE_ALPHABET = "23456789BCDFGHJKMNPQRSTVWXYZ"
REFERRAL_CODE_LENGTH = 6


def find_referrer_id(db: Session, referral_code: str) -> UUID | None:
    statement = select(User.id).where(User.referral_code == referral_code)
    return db.exec(statement.with_for_update(read=True, key_share=True)).first()


def generate_referral_code(db: Session) -> str:
    while True:
        code = "".join(secrets.choice(REFERRAL_CODE_ALPHABET) for _ in range(REFERRAL_CODE_LENGTH))
        if find_referrer_id(db, code) is None:
            return code


def require_referrer_id(db: Session, referral_code: str) -> UUID:
    referrer_id = find_referrer_id(db, referral_code)
    if referrer_id is None:
        raise ApiError(400, "unknown_referral_code", f"No user has referralCode {referral_code}")
    return referrer_id


def find_pending_referral_code(db: Session, email: str) -> str | None:
    """Return the code that an unverified sign-up of `email` entered."""
    referred_user = aliased(User)
    statement = (
        select(User.referral_code)
        .join(Referral, col(Referral.referrer_id) == User.id)
        .join(referred_user, col(referred_user.id) == Referral.referred_user_id)
        .where(referred_user.email == email, ~col(referred_user.email_verified))
    )
    return db.exec(statement).first()


def find_referral(db: Session, referred_user_id: UUID) -> Referral | None:
    return db.exec(select(Referral).where(Referral.referred_user_id == referred_user_id)).first()


def has_paid_invoice(db: Session, user_id: UUID) -> bool:
    statement = select(BillingEventRow.id).where(
        BillingEventRow.user_id == user_id, BillingEventRow.type == BillingEventType.INVOICE_PAID
    )
    return db.exec(statement.limit(1)).first() is not None


def record_referral(db: Session, referral_code: str, referred_user_id: UUID) -> None:
    """Accept one code per user, until the first payment. Resending that code changes nothing."""
    referrer_id = require_referrer_id(db, referral_code)
    if referrer_id == referred_user_id:
        raise ApiError(400, "own_referral_code", "referralCode belongs to this account")
    lock_user(db, referred_user_id)
    if referral := find_referral(db, referred_user_id):
        if referral.referrer_id == referrer_id:
            return
        raise ApiError(409, "already_referred", "The account entered another referralCode")
    if has_paid_invoice(db, referred_user_id):
        raise ApiError(409, "already_paid", "referralCode must precede the first payment")
    db.add(Referral(referrer_id=referrer_id, referred_user_id=referred_user_id))


def reward_referrer(db: Session, referred_user_id: UUID) -> None:
    """Credit a month once per referred user: only one transaction finds `rewarded_at` null."""
    statement = (
        update(Referral)
        .where(
            col(Referral.referred_user_id) == referred_user_id, col(Referral.rewarded_at).is_(None)
        )
        .values(rewarded_at=get_now())
        .returning(col(Referral.referrer_id))
    )
    if referrer_id := db.exec(statement).scalar():
        notify_user(db, referrer_id, NotificationType.ACCOUNT_CHANGED)


def list_credit_instants(db: Session, referrer_id: UUID) -> list[datetime]:
    statement = select(Referral.rewarded_at).where(Referral.referrer_id == referrer_id)
    return [instant for instant in db.exec(statement) if instant]


def get_referral_summary(db: Session, user: User) -> ReferralSummary | None:
    if user.referral_code is None:
        return None
    has_subscribed = col(Referral.rewarded_at).is_not(None)
    has_joined = col(User.email_verified) | has_subscribed
    joined_count, subscribed_count = db.exec(
        select(func.count().filter(has_joined), func.count().filter(has_subscribed))
        .select_from(Referral)
        .outerjoin(User, col(User.id) == Referral.referred_user_id)
        .where(Referral.referrer_id == user.id)
    ).one()
    is_referred = find_referral(db, user.id) is not None
    return ReferralSummary(
        code=user.referral_code,
        joined_count=joined_count,
        subscribed_count=subscribed_count,
        months_earned=subscribed_count,
        is_referred=is_referred,
        can_enter_code=not is_referred and not has_paid_invoice(db, user.id),
    )
