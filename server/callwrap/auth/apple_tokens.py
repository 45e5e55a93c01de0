"""Obtains Apple's refresh token at sign-in, to revoke it when the account is deleted."""

import logging
from datetime import timedelta
from http.client import HTTPException
from urllib.error import HTTPError
from urllib.parse import urlencode
from urllib.request import urlopen
from uuid import UUID

import jwt
from anyio import CapacityLimiter, to_thread
from pydantic import BaseModel, ValidationError
from sqlalchemy.orm import sessionmaker
from sqlmodel import Session, col, delete, select, update

from callwrap.account.schemas import AuthProvider
from callwrap.auth.identity import APPLE_ISSUER, Identity
from callwrap.auth.models import AppleRevocation, ProviderIdentity
from callwrap.clock import get_now
from callwrap.config import Settings

APPLE_TIMEOUT_SECONDS = 10
MAX_APPLE_THREADS = 4
CLIENT_SECRET_LIFETIME = timedelta(minutes=5)
REVOCATION_RETRY_PERIOD = timedelta(days=30)

logger = logging.getLogger(__name__)


class AppleRequestError(Exception):
    """Its message holds no token."""


class TokenResponse(BaseModel):
    refresh_token: str
    id_token: str


def queue_apple_revocations(db: Session, user_id: UUID) -> None:
    identities = db.exec(select(ProviderIdentity).where(ProviderIdentity.user_id == user_id))
    for identity in identities.all():
        if identity.refresh_token and identity.client_id:
            revocation = AppleRevocation(
                refresh_token=identity.refresh_token,
                client_id=identity.client_id,
                expires_at=get_now() + REVOCATION_RETRY_PERIOD,
            )
            db.merge(revocation)


def parse_refresh_token(response_body: bytes, expected_subject: str) -> str:
    try:
        tokens = TokenResponse.model_validate_json(response_body)
        # TLS has authenticated the issuer.
        claims = jwt.decode(tokens.id_token, options={"verify_signature": False})
    except (ValidationError, jwt.DecodeError) as error:
        raise AppleRequestError("the response has no valid tokens") from error
    if claims.get("sub") != expected_subject:
        raise AppleRequestError("authorizationCode belongs to another user")
    return tokens.refresh_token


class AppleTokenService:
    """Does nothing without a private key. It has its own threads, so Apple delays no request."""

    def __init__(self, settings: Settings, database: sessionmaker[Session]) -> None:
        key_path = settings.apple_private_key_path
        self._settings = settings
        self._database = database
        self._private_key = key_path.read_text() if key_path else ""
        self._thread_limiter = CapacityLimiter(MAX_APPLE_THREADS)
        if key_path:
            # An invalid key fails at start-up.
            self._sign_client_secret(client_id="")

    async def exchange_code(self, identity: Identity, authorization_code: str) -> None:
        if self._private_key:
            await to_thread.run_sync(
                self._store_token, identity, authorization_code, limiter=self._thread_limiter
            )

    async def flush_revocations(self) -> None:
        await to_thread.run_sync(self.revoke_queued_tokens, limiter=self._thread_limiter)

    def revoke_queued_tokens(self) -> None:
        """Takes no lock, because revoking a token twice succeeds."""
        if not self._private_key:
            return
        with self._database.begin() as db:
            rows = db.exec(select(AppleRevocation.refresh_token, AppleRevocation.client_id)).all()
        for token, client_id in rows:
            try:
                self._post_form(
                    "/auth/revoke", client_id, token=token, token_type_hint="refresh_token"
                )
            except AppleRequestError as error:
                logger.warning("Apple token revocation failed and will be retried: %s", error)
                continue
            with self._database.begin() as db:
                db.exec(delete(AppleRevocation).where(col(AppleRevocation.refresh_token) == token))

    def _store_token(self, identity: Identity, code: str) -> None:
        try:
            response_body = self._post_form(
                "/auth/token", identity.audience, code=code, grant_type="authorization_code"
            )
            refresh_token = parse_refresh_token(response_body, identity.subject)
        except AppleRequestError as error:
            logger.warning("Apple code exchange failed: %s", error)
            return
        with self._database.begin() as db:
            db.exec(
                update(ProviderIdentity)
                .filter_by(provider=AuthProvider.APPLE, subject=identity.subject)
                .values(client_id=identity.audience, refresh_token=refresh_token)
            )

    def _sign_client_secret(self, client_id: str) -> str:
        now = get_now()
        claims = {
            "iss": self._settings.apple_team_id,
            "sub": client_id,
            "aud": APPLE_ISSUER,
            "iat": now,
            "exp": now + CLIENT_SECRET_LIFETIME,
        }
        return jwt.encode(claims, self._private_key, "ES256", {"kid": self._settings.apple_key_id})

    def _post_form(self, path: str, client_id: str, **fields: str) -> bytes:
        credentials = {"client_id": client_id, "client_secret": self._sign_client_secret(client_id)}
        url, body = self._settings.apple_api_url + path, urlencode(credentials | fields).encode()
        try:
            with urlopen(url, body, APPLE_TIMEOUT_SECONDS) as response:
                return bytes(response.read())
        except HTTPError as error:
            error.close()
            raise AppleRequestError(f"{path} returned {error.code}") from error
        except (OSError, HTTPException) as error:
            raise AppleRequestError(f"{path} raised {type(error).__name__}") from error
