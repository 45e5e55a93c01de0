import hmac
import secrets
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

import jwt
from pydantic import SecretStr
from sqlmodel import Session, col, delete, or_, select

from callwrap.account.models import User
from callwrap.account.service import build_account
from callwrap.auth.codes import CodeSender, send_verification_code
from callwrap.auth.hashing import compute_sha256
from callwrap.auth.models import DeletedAccountToken, EmailCode, UserSession
from callwrap.auth.schemas import AuthSession, TokenPair
from callwrap.clock import get_now
from callwrap.errors import ApiError, build_unauthorized_error
from callwrap.notifications import NotificationType, notify_user

ACCESS_TOKEN_ALGORITHM = "HS256"
ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
SESSION_IDLE_LIFETIME = timedelta(days=180)


@dataclass(frozen=True)
class Principal:
    """The caller that an access token identifies."""

    session_id: UUID
    user_id: UUID
    email: str
    is_verified: bool
    token_expires_at: datetime


def create_access_token(session_id: UUID, token_secret: SecretStr) -> str:
    claims = {"sid": str(session_id), "exp": get_now() + ACCESS_TOKEN_LIFETIME}
    return jwt.encode(claims, token_secret.get_secret_value(), ACCESS_TOKEN_ALGORITHM)


def get_session_user(db: Session, session_id: UUID) -> User:
    statement = (
        select(User)
        .join(UserSession)
        .where(UserSession.id == session_id, UserSession.expires_at > get_now())
    )
    user = db.exec(statement).first()
    if user is None:
        raise build_unauthorized_error("The session is revoked or expired")
    return user


def authenticate_access_token(db: Session, access_token: str, token_secret: SecretStr) -> Principal:
    """Also reads the session's row, so that a revocation takes effect at once."""
    try:
        claims = jwt.decode(
            access_token,
            token_secret.get_secret_value(),
            algorithms=[ACCESS_TOKEN_ALGORITHM],
            options={"require": ["sid", "exp"]},
        )
    except jwt.InvalidTokenError as error:
        raise build_unauthorized_error("The access token is invalid or expired") from error
    session_id = UUID(claims["sid"])
    user = get_session_user(db, session_id)
    return Principal(
        session_id=session_id,
        user_id=user.id,
        email=user.email,
        is_verified=user.email_verified,
        token_expires_at=datetime.fromtimestamp(claims["exp"], UTC),
    )


def start_session(
    db: Session, user: User, token_secret: SecretStr, code_sender: CodeSender
) -> AuthSession:
    """Create a session. For an unverified `user`, also mail the code that is bound to it."""
    refresh_token = secrets.token_urlsafe()
    session = UserSession(
        user_id=user.id,
        refresh_token_hash=compute_sha256(refresh_token),
        expires_at=get_now() + SESSION_IDLE_LIFETIME,
    )
    db.add(session)
    if not user.email_verified:
        send_verification_code(db, user, session.id, code_sender)
    return AuthSession(
        access_token=create_access_token(session.id, token_secret),
        refresh_token=refresh_token,
        account=build_account(db, user),
    )


def lock_session(db: Session, refresh_token: str) -> UserSession | None:
    """Return the session whose current or previous refresh token is `refresh_token`."""
    token_hash = compute_sha256(refresh_token)
    has_token = or_(
        UserSession.refresh_token_hash == token_hash,
        UserSession.previous_refresh_token_hash == token_hash,
    )
    statement = select(UserSession).where(has_token, UserSession.expires_at > get_now())
    return db.exec(statement.with_for_update()).first()


def derive_successor(refresh_token: str, token_secret: SecretStr) -> str:
    """Deterministic, so a delayed duplicate request cannot revoke the token of its own retry."""
    message = f"refresh:{refresh_token}".encode()
    return hmac.digest(token_secret.get_secret_value().encode(), message, "sha256").hex()


def build_refresh_error(db: Session, refresh_token: str) -> ApiError:
    if db.get(DeletedAccountToken, compute_sha256(refresh_token)):
        return build_unauthorized_error("The account is deleted", code="account_deleted")
    return build_unauthorized_error("refreshToken is invalid or expired")


def rotate_refresh_token(db: Session, refresh_token: str, token_secret: SecretStr) -> TokenPair:
    """`refresh_token` stays valid until its successor is used, in case the response is lost."""
    session = lock_session(db, refresh_token)
    if session is None:
        raise build_refresh_error(db, refresh_token)
    successor = derive_successor(refresh_token, token_secret)
    session.previous_refresh_token_hash = compute_sha256(refresh_token)
    session.refresh_token_hash = compute_sha256(successor)
    session.expires_at = get_now() + SESSION_IDLE_LIFETIME
    return TokenPair(
        access_token=create_access_token(session.id, token_secret), refresh_token=successor
    )


def revoke_session(db: Session, refresh_token: str) -> None:
    session = lock_session(db, refresh_token)
    if session:
        db.delete(session)
        notify_user(db, session.user_id, NotificationType.SESSION_REVOKED)


def revoke_sessions_and_codes(db: Session, user_id: UUID) -> None:
    db.exec(delete(EmailCode).where(col(EmailCode.user_id) == user_id))
    db.exec(delete(UserSession).where(col(UserSession.user_id) == user_id))
    notify_user(db, user_id, NotificationType.SESSION_REVOKED)


def record_deleted_account_tokens(db: Session, user_id: UUID) -> None:
    """Call this before the user is deleted, while the sessions are still stored."""
    statement = select(UserSession).where(UserSession.user_id == user_id).with_for_update()
    db.add_all(
        DeletedAccountToken(refresh_token_hash=token_hash, expires_at=session.expires_at)
        for session in db.exec(statement).all()
        for token_hash in (session.refresh_token_hash, session.previous_refresh_token_hash)
        if token_hash
    )
