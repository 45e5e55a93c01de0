from sqlmodel import Session, col, delete, select

from callwrap.account.schemas import Account
from callwrap.billing.referrals import (
    find_pending_referral_code,
    generate_referral_code,
    get_referral_summary,
    record_referral,
)
from callwrap.billing.service import TRIAL_DURATION, get_subscription
from callwrap.clock import get_now
from callwrap.database import acquire_advisory_lock
from callwrap.sync.profile import create_profile
from callwrap.users import User


def lock_emails(db: Session, *emails: str) -> None:
    """Serialize the transactions that create, verify, sign in to or delete users of `emails`."""
    for email in sorted(emails):
        acquire_advisory_lock(db, f"email:{email}")


def find_user(db: Session, email: str) -> User | None:
    """Return the verified user with `email`, or else the unverified one."""
    statement = select(User).where(User.email == email).order_by(col(User.email_verified).desc())
    return db.exec(statement).first()


def find_verified_user(db: Session, email: str) -> User | None:
    user = find_user(db, email)
    return user if user and user.email_verified else None


def delete_unverified_user(db: Session, email: str) -> None:
    db.exec(delete(User).where(col(User.email) == email, ~col(User.email_verified)))


def add_user(db: Session, user: User, referral_code: str | None) -> None:
    """Insert `user` with a profile, replacing an unverified user with the same address."""
    referral_code = referral_code or find_pending_referral_code(db, user.email)
    delete_unverified_user(db, user.email)
    db.add(user)
    db.flush()
    if referral_code:
        record_referral(db, referral_code, referred_user_id=user.id)
    create_profile(db, user.id)


def mark_verified(db: Session, user: User) -> None:
    """Verify `user`. Only the first call starts the trial."""
    if not user.email_verified:
        user.referral_code = generate_referral_code(db)
        user.trial_ends_at = get_now() + TRIAL_DURATION
        user.email_verified = True


def build_account(db: Session, user: User) -> Account:
    return Account(
        id=user.id,
        email=user.email,
        email_verified=user.email_verified,
        auth_provider=user.auth_provider,
        created_at=user.created_at,
        subscription=get_subscription(db, user),
        referral=get_referral_summary(db, user),
    )
