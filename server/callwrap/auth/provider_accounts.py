from sqlmodel import Session, col, select, update

from callwrap.account.schemas import AuthProvider
from callwrap.account.service import (
    add_user,
    delete_unverified_user,
    find_verified_user,
    lock_emails,
    mark_verified,
)
from callwrap.auth.access_tokens import Principal
from callwrap.auth.identity import Identity
from callwrap.auth.models import ProviderIdentity, UserSession
from callwrap.billing.referrals import find_pending_referral_code
from callwrap.errors import ApiError
from callwrap.sync.profile import fill_display_name
from callwrap.users import User


def find_linked_user(db: Session, provider: AuthProvider, subject: str) -> User | None:
    statement = (
        select(User)
        .join(ProviderIdentity)
        .where(ProviderIdentity.provider == provider, ProviderIdentity.subject == subject)
    )
    return db.exec(statement).first()


def link_identity(
    db: Session, provider: AuthProvider, identity: Identity, referral_code: str | None
) -> User:
    """Link to the verified user with a trusted address, or else to a new user."""
    if identity.email is None:
        raise ApiError(400, "identity_email_missing", "A new identity needs an email claim")
    user = find_verified_user(db, identity.email) if identity.is_email_trusted else None
    if user is None:
        user = User(email=identity.email, auth_provider=provider)
        add_user(db, user, referral_code)
    if identity.is_email_trusted:
        mark_verified(db, user)
    db.add(ProviderIdentity(provider=provider, subject=identity.subject, user_id=user.id))
    return user


def resolve_identity(
    db: Session, provider: AuthProvider, identity: Identity, referral_code: str | None
) -> User:
    """Return the user that `identity` signs in as, unverified if its address needs our code."""
    if identity.email:
        lock_emails(db, identity.email)
    user = find_linked_user(db, provider, identity.subject)
    if user and not user.email_verified and identity.email:
        # As with a second email sign-up, start again: the address or its trust may have changed.
        referral_code = referral_code or find_pending_referral_code(db, user.email)
        delete_unverified_user(db, user.email)
        user = None
    user = user or link_identity(db, provider, identity, referral_code)
    fill_display_name(db, user.id, identity.display_name)
    return user


def merge_into_verified_user(db: Session, principal: Principal, verified_user: User) -> None:
    """Move an unverified user's identity, and the session that entered the code, then delete it."""
    db.exec(
        update(ProviderIdentity)
        .where(col(ProviderIdentity.user_id) == principal.user_id)
        .values(user_id=verified_user.id)
    )
    db.exec(
        update(UserSession)
        .where(col(UserSession.id) == principal.session_id)
        .values(user_id=verified_user.id)
    )
    delete_unverified_user(db, verified_user.email)
