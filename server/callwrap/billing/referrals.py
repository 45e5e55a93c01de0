import secrets
from datetime import datetime
from uuid import UUID

from sqlmodel import Session, col, func, select, update

from callwrap.account.models import User
from callwrap.billing.models import Referral
from callwrap.billing.schemas import ReferralSummary
from callwrap.clock import get_now
from callwrap.errors import ApiError
from callwrap.notifications import NotificationType, notify_user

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


def record_referral(db: Session, referral_code: str, referred_user_id: UUID) -> None:
    referrer_id = find_referrer_id(db, referral_code)
    if referrer_id is None:
        raise ApiError(400, "unknown_referral_code", f"No user has referralCode {referral_code}")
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
    return ReferralSummary(
        code=user.referral_code,
        joined_count=joined_count,
        subscribed_count=subscribed_count,
        months_earned=subscribed_count,
    )
