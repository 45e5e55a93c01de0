"""Verifies Apple and Google identity tokens."""

from collections.abc import Callable, Mapping
from functools import partial
from typing import Any

import google.auth.exceptions
import google.auth.jwt
import jwt
from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat
from pydantic import BaseModel

from callwrap.account.schemas import AuthProvider
from callwrap.auth.hashing import compute_sha256
from callwrap.auth.schemas import Email
from callwrap.config import Settings
from callwrap.errors import ApiError
from callwrap.schemas import Text

ALGORITHM = "RS256"
CLOCK_SKEW_SECONDS = 30
KEY_CACHE_SECONDS = 3600
KEY_SERVER_TIMEOUT_SECONDS = 5
APPLE_ISSUER = "https://appleid.apple.com"
APPLE_KEYS_URL = "https://appleid.apple.com/auth/keys"
GOOGLE_ISSUERS = ("https://accounts.google.com", "accounts.google.com")
GOOGLE_KEYS_URL = "https://www.googleapis.com/oauth2/v3/certs"


class Identity(BaseModel):
    subject: Text
    # Apple may omit it after the first authorization.
    email: Email | None
    # True where the provider owns the check of this address, so that our code is not needed.
    is_email_trusted: bool
    display_name: Text = ""
    audience: Text = ""


# Takes the identity token and, for Apple, the raw nonce.
IdentityVerifier = Callable[[str, str | None], Identity]


def build_invalid_token_error(reason: str) -> ApiError:
    return ApiError(400, "invalid_identity_token", f"identityToken is invalid: {reason}")


def is_email_verified(claims: Mapping[str, Any]) -> bool:
    value = claims.get("email_verified")
    return value is True or value == "true"


def get_signing_key(jwks_client: jwt.PyJWKClient, token: str) -> jwt.PyJWK:
    try:
        if jwt.get_unverified_header(token).get("alg") != ALGORITHM:
            raise build_invalid_token_error(f"alg must be {ALGORITHM}")
        return jwks_client.get_signing_key_from_jwt(token)
    except (jwt.PyJWKClientConnectionError, jwt.PyJWKSetError, OSError, ValueError) as error:
        raise ApiError(503, "provider_unavailable", "The JWKS request failed") from error
    except jwt.PyJWTError as error:
        raise build_invalid_token_error(type(error).__name__) from error


def verify_apple_token(
    jwks_client: jwt.PyJWKClient, audiences: list[str], token: str, nonce: str | None
) -> Identity:
    signing_key = get_signing_key(jwks_client, token)
    try:
        claims = jwt.decode(
            token,
            signing_key,
            algorithms=[ALGORITHM],
            audience=audiences,
            issuer=APPLE_ISSUER,
            leeway=CLOCK_SKEW_SECONDS,
            options={"require": ["exp", "sub", "nonce"]},
        )
        if nonce is None or claims["nonce"] != compute_sha256(nonce):
            raise build_invalid_token_error("the nonce claim is not the SHA-256 of nonce")
        return Identity(
            subject=claims["sub"],
            email=claims.get("email"),
            is_email_trusted=is_email_verified(claims),
            audience=claims["aud"],
        )
    except (jwt.PyJWTError, ValueError) as error:
        raise build_invalid_token_error(type(error).__name__) from error


def verify_google_token(
    jwks_client: jwt.PyJWKClient, audiences: list[str], token: str, _nonce: str | None
) -> Identity:
    # google-auth would fetch the keys on every call, so it is given the cached key.
    public_key = get_signing_key(jwks_client, token).key
    try:
        claims = google.auth.jwt.decode(  # type: ignore[no-untyped-call]
            token,
            certs=public_key.public_bytes(Encoding.PEM, PublicFormat.SubjectPublicKeyInfo),
            audience=audiences,
            clock_skew_in_seconds=CLOCK_SKEW_SECONDS,
        )
        if claims["iss"] not in GOOGLE_ISSUERS:
            raise build_invalid_token_error(f"iss must be one of {GOOGLE_ISSUERS}")
        # Google checked any other address only once, and it may have changed owner since.
        is_hosted_by_google = claims.get("email", "").lower().endswith("@gmail.com") or bool(
            claims.get("hd")
        )
        return Identity(
            subject=claims["sub"],
            email=claims.get("email"),
            is_email_trusted=is_email_verified(claims) and is_hosted_by_google,
            display_name=claims.get("name", ""),
        )
    except (google.auth.exceptions.GoogleAuthError, KeyError, ValueError) as error:
        raise build_invalid_token_error(type(error).__name__) from error


def create_jwks_client(keys_url: str) -> jwt.PyJWKClient:
    return jwt.PyJWKClient(keys_url, lifespan=KEY_CACHE_SECONDS, timeout=KEY_SERVER_TIMEOUT_SECONDS)


def create_identity_verifiers(
    settings: Settings, create_client: Callable[[str], jwt.PyJWKClient] = create_jwks_client
) -> dict[AuthProvider, IdentityVerifier]:
    """Omits a provider without an audience, whose tokens for any other app would be accepted."""
    verifiers: dict[AuthProvider, IdentityVerifier] = {}
    if settings.apple_audiences:
        verifiers[AuthProvider.APPLE] = partial(
            verify_apple_token, create_client(APPLE_KEYS_URL), settings.apple_audiences
        )
    if settings.google_audiences:
        verifiers[AuthProvider.GOOGLE] = partial(
            verify_google_token, create_client(GOOGLE_KEYS_URL), settings.google_audiences
        )
    return verifiers
