import hmac
import secrets
from datetime import timedelta
from uuid import UUID

from pydantic import SecretStr
from sqlmodel import Session, col, delete, or_, select

from callwrap.account.service import build_account
from callwrap.auth.access_tokens import create_access_token
from callwrap.auth.codes import CodeSender, send_verification_code
from callwrap.auth.hashing import compute_sha256
from callwrap.auth.models import EmailCode, RevokedToken, UserSession
from callwrap.auth.schemas import AuthSession, RefreshErrorBody, RevocationReason, TokenPair
from callwrap.clock import get_now
from callwrap.errors import UNAUTHORIZED_HEADERS, ApiError, build_unauthorized_error
from callwrap.notifications import NotificationType, notify_user
from callwrap.users import User

SESSION_IDLE_LIFETIME = timedelta(days=180)
MAX_ACCOUNT_SESSIONS = 50


class RefreshError(ApiError):
    """Installed apps sign out only on these two codes, so any other cause goes in `reason`."""

    def __init__(self, reason: str | None) -> None:
        code = "account_deleted" if reason == RevocationReason.ACCOUNT_DELETED else "invalid_token"
        detail = "refreshToken is invalid, expired or revoked"
        super().__init__(401, code, detail, UNAUTHORIZED_HEADERS)
        self.reason = reason

    def build_body(self) -> RefreshErrorBody:
        return RefreshErrorBody(code=self.code, detail=self.detail, reason=self.reason)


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


def revoke_sessions(
    db: Session, user_id: UUID, reason: RevocationReason, retained_count: int = 0
) -> None:
    """Revoke a user's sessions, except the `retained_count` most recently refreshed."""
    session_ids = (
        select(UserSession.id)
        .where(UserSession.user_id == user_id)
        .order_by(col(UserSession.expires_at).desc())
        .offset(retained_count)
    )
    statement = delete(UserSession).where(col(UserSession.id).in_(session_ids))
    revoked_tokens = [
        RevokedToken(
            refresh_token_hash=token_hash,
            user_id=user_id,
            reason=reason,
            expires_at=session.expires_at,
        )
        for session in db.exec(statement.returning(UserSession)).scalars()
        for token_hash in (session.refresh_token_hash, session.previous_refresh_token_hash)
        if token_hash
    ]
    if revoked_tokens:
        db.add_all(revoked_tokens)
        notify_user(db, user_id, NotificationType.SESSION_REVOKED)


def start_session(
    db: Session, user: User, token_secret: SecretStr, code_sender: CodeSender
) -> AuthSession:
    """Create a session. For an unverified `user`, also mail the code that is bound to it."""
    # Rejecting the sign-in instead would lock out a user who reinstalls the app often.
    revoke_sessions(db, user.id, RevocationReason.TOO_MANY_SESSIONS, MAX_ACCOUNT_SESSIONS - 1)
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


def rotate_refresh_token(db: Session, refresh_token: str, token_secret: SecretStr) -> TokenPair:
    """`refresh_token` stays valid until its successor is used, in case the response is lost."""
    session = lock_session(db, refresh_token)
    if session is None:
        revoked_token = db.get(RevokedToken, compute_sha256(refresh_token))
        raise RefreshError(revoked_token.reason if revoked_token else None)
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


def revoke_sessions_and_codes(db: Session, user_id: UUID, reason: RevocationReason) -> None:
    db.exec(delete(EmailCode).where(col(EmailCode.user_id) == user_id))
    revoke_sessions(db, user_id, reason)
