from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Any
from uuid import UUID

import jwt
import sqlalchemy as sa
from pydantic import SecretStr
from sqlmodel import Session, col

from callwrap.auth.models import UserSession
from callwrap.clock import get_now
from callwrap.errors import ApiError, build_unauthorized_error
from callwrap.users import User

ACCESS_TOKEN_ALGORITHM = "HS256"
ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)

# A route adds the columns that it needs, so that authentication costs no query of its own.
SESSION_USER_QUERY = (
    sa.select(col(User.id), col(User.email), col(User.email_verified))
    .join(UserSession)
    .where(
        col(UserSession.id) == sa.bindparam("session_id"),
        col(UserSession.expires_at) > sa.bindparam("now"),
    )
)


@dataclass(frozen=True)
class TokenClaims:
    """The content of a correctly signed access token, whose session may have been revoked."""

    session_id: UUID
    expires_at: datetime


@dataclass(frozen=True)
class Principal:
    """The caller that an access token identifies."""

    session_id: UUID
    user_id: UUID
    email: str


def create_access_token(session_id: UUID, token_secret: SecretStr) -> str:
    claims = {"sid": str(session_id), "exp": get_now() + ACCESS_TOKEN_LIFETIME}
    return jwt.encode(claims, token_secret.get_secret_value(), ACCESS_TOKEN_ALGORITHM)


def decode_access_token(access_token: str, token_secret: SecretStr) -> TokenClaims:
    try:
        claims = jwt.decode(
            access_token,
            token_secret.get_secret_value(),
            algorithms=[ACCESS_TOKEN_ALGORITHM],
            options={"require": ["sid", "exp"]},
        )
    except jwt.InvalidTokenError as error:
        raise build_unauthorized_error("The access token is invalid or expired") from error
    return TokenClaims(UUID(claims["sid"]), datetime.fromtimestamp(claims["exp"], UTC))


def authenticate_session(
    db: Session, session_id: UUID, query: sa.Select[Any] = SESSION_USER_QUERY
) -> sa.Row[Any]:
    """Return the row of `query`, which extends SESSION_USER_QUERY, or raise a 401 error."""
    user = db.connection().execute(query, {"session_id": session_id, "now": get_now()}).first()
    if user is None:
        raise build_unauthorized_error("The session is revoked or expired")
    return user


def authenticate_verified_session(
    db: Session, session_id: UUID, query: sa.Select[Any] = SESSION_USER_QUERY
) -> sa.Row[Any]:
    user = authenticate_session(db, session_id, query)
    if not user.email_verified:
        raise ApiError(403, "email_unverified", "The account's email is not verified")
    return user
