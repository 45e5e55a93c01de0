import hashlib
from datetime import timedelta

import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from jwt.algorithms import RSAAlgorithm

from callwrap.clock import get_now

APPLE_AUDIENCE = "com.example.callwrap"
GOOGLE_AUDIENCE = "callwrap.apps.example.com"
KEY_ID = "test-key"
NONCE = "raw-nonce"
PROVIDER_EMAIL = "actor@gmail.com"

CLAIMS_BY_PROVIDER = {
    "apple": {
        "iss": "https://appleid.apple.com",
        "aud": APPLE_AUDIENCE,
        "nonce": hashlib.sha256(NONCE.encode()).hexdigest(),
    },
    "google": {"iss": "https://accounts.google.com", "aud": GOOGLE_AUDIENCE},
}


def generate_private_key():
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


PRIVATE_KEY = generate_private_key()


class FakeJwksClient(jwt.PyJWKClient):
    """The real client and its cache, with the HTTP request replaced."""

    def __init__(self):
        super().__init__("https://keys.example.com")
        self.is_reachable = True
        self.fetch_count = 0

    def fetch_data(self):
        if not self.is_reachable:
            raise jwt.PyJWKClientConnectionError("The key server is unreachable")
        self.fetch_count += 1
        key = RSAAlgorithm.to_jwk(PRIVATE_KEY.public_key(), as_dict=True)
        return {"keys": [{**key, "kid": KEY_ID, "alg": "RS256", "use": "sig"}]}


def sign_token(provider, key=PRIVATE_KEY, algorithm="RS256", key_id=KEY_ID, **overrides):
    """Sign an identity token. An override of None removes that claim."""
    claims = {
        "sub": "subject-1",
        "email": PROVIDER_EMAIL,
        "email_verified": True,
        "iat": get_now(),
        "exp": get_now() + timedelta(minutes=10),
        **CLAIMS_BY_PROVIDER[provider],
        **overrides,
    }
    payload = {name: value for name, value in claims.items() if value is not None}
    return jwt.encode(payload, key, algorithm, headers={"kid": key_id})


def post_identity(client, provider, fields=None, **token_options):
    body = {"identityToken": sign_token(provider, **token_options), "nonce": NONCE}
    return client.post(f"/auth/{provider}", json=body | (fields or {}))
