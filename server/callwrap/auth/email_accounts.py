from sqlmodel import Session

from callwrap.account.schemas import AuthProvider
from callwrap.account.service import (
    add_user,
    delete_unverified_user,
    find_user,
    find_verified_user,
    lock_emails,
    mark_verified,
)
from callwrap.auth.access_tokens import Principal
from callwrap.auth.codes import CodeBinding, CodeSender, consume_code, issue_code
from callwrap.auth.hashing import hash_secret, verify_secret
from callwrap.auth.provider_accounts import merge_into_verified_user
from callwrap.auth.rate_limits import SIGN_IN_LIMIT, reset_counter
from callwrap.auth.schemas import RevocationReason
from callwrap.auth.sessions import get_session_user, revoke_sessions_and_codes
from callwrap.errors import ApiError
from callwrap.users import User


def check_email_available(db: Session, email: str) -> None:
    if find_verified_user(db, email):
        raise ApiError(409, "email_taken", "email belongs to a verified account")


def register_user(db: Session, email: str, password: str, referral_code: str | None) -> User:
    user = User(email=email, auth_provider=AuthProvider.EMAIL, password_hash=hash_secret(password))
    lock_emails(db, email)
    check_email_available(db, email)
    add_user(db, user, referral_code)
    return user


def authenticate_password(db: Session, email: str, password: str) -> User:
    lock_emails(db, email)
    user = find_user(db, email)
    is_match = verify_secret(password, user.password_hash if user else None)
    if user is None or not is_match:
        raise ApiError(400, "invalid_credentials", "email and password match no account")
    reset_counter(db, SIGN_IN_LIMIT, email)
    return user


def confirm_email(db: Session, principal: Principal, binding: CodeBinding, code: str) -> User:
    """Verify the session's address and return the user that the session now belongs to."""
    lock_emails(db, principal.email)
    user = get_session_user(db, principal.session_id)
    if user.email_verified:
        # A retry after a lost response succeeds again.
        return user
    consume_code(db, binding, code)
    verified_user = find_verified_user(db, user.email)
    if verified_user:
        merge_into_verified_user(db, principal, verified_user)
        return verified_user
    mark_verified(db, user)
    return user


def replace_unverified_email(db: Session, principal: Principal, email: str) -> User:
    lock_emails(db, principal.email, email)
    user = get_session_user(db, principal.session_id)
    if user.email_verified:
        raise ApiError(409, "email_already_verified", "A verified email cannot be changed")
    if user.auth_provider != AuthProvider.EMAIL:
        raise ApiError(409, "email_from_provider", f"email is set by {user.auth_provider}")
    check_email_available(db, email)
    if email != user.email:
        delete_unverified_user(db, email)
    revoke_sessions_and_codes(db, user.id, RevocationReason.EMAIL_CHANGED)
    user.email = email
    return user


def send_reset_code(db: Session, binding: CodeBinding, sender: CodeSender) -> None:
    """Stores a code for an unknown address too, so that no later response tells the two apart."""
    lock_emails(db, binding.email)
    user = find_user(db, binding.email)
    # A reset verifies the user, which must not admit a provider identity that proved nothing.
    is_resettable = user and (user.email_verified or user.auth_provider == AuthProvider.EMAIL)
    issue_code(db, binding, user if is_resettable else None, sender)


def reset_password(db: Session, binding: CodeBinding, code: str, password: str) -> User:
    lock_emails(db, binding.email)
    user = consume_code(db, binding, code)
    user.password_hash = hash_secret(password)
    mark_verified(db, user)
    revoke_sessions_and_codes(db, user.id, RevocationReason.PASSWORD_RESET)
    reset_counter(db, SIGN_IN_LIMIT, user.email)
    return user
