import pytest

from tests.support.accounts import SignedInUser
from tests.support.identity import NONCE, PROVIDER_EMAIL, generate_private_key, post_identity
from tests.support.requests import get_error

INVALID_TOKEN_OPTIONS = {
    "other signing key": {"key": generate_private_key()},
    "unknown key id": {"key_id": "unknown"},
    "no signature": {"key": None, "algorithm": "none"},
    "HMAC algorithm": {"key": "x" * 32, "algorithm": "HS256"},
    "other RSA algorithm": {"algorithm": "RS512"},
    "other issuer": {"iss": "https://example.com"},
    "no issuer": {"iss": None},
    "other audience": {"aud": "other-app"},
    "no audience": {"aud": None},
    "expired": {"exp": 1},
    "no expiry": {"exp": None},
    "no subject": {"sub": None},
}


@pytest.fixture(params=["apple", "google"])
def provider(request):
    return request.param


@pytest.mark.parametrize("options", INVALID_TOKEN_OPTIONS.values(), ids=INVALID_TOKEN_OPTIONS)
def test_invalid_token_returns_400(client, provider, options):
    assert get_error(post_identity(client, provider, **options)) == (400, "invalid_identity_token")


@pytest.mark.parametrize("nonce_claim", [None, NONCE, "0" * 64])
def test_apple_token_without_hash_of_nonce_returns_400(client, nonce_claim):
    response = post_identity(client, "apple", nonce=nonce_claim)

    assert get_error(response) == (400, "invalid_identity_token")


@pytest.mark.parametrize(
    ("claim", "is_verified"),
    [(True, True), ("true", True), (False, False), ("false", False), (1, False), (None, False)],
)
def test_email_verified_claim_counts_only_as_true(client, provider, claim, is_verified):
    user = SignedInUser(post_identity(client, provider, email_verified=claim))

    assert user.account["emailVerified"] is is_verified


def test_email_in_request_body_is_ignored(client, provider):
    user = SignedInUser(post_identity(client, provider, {"email": "other@gmail.com"}))

    assert user.email == PROVIDER_EMAIL


def test_provider_without_audience_is_rejected(start_worker, provider):
    client = start_worker(**{f"{provider}_audiences": []})

    assert get_error(post_identity(client, provider)) == (400, "provider_not_configured")


def test_signing_keys_are_fetched_once(client, jwks_client, provider):
    for _ in range(3):
        post_identity(client, provider).raise_for_status()

    assert jwks_client.fetch_count == 1


def test_unreachable_key_server_returns_503(client, jwks_client, provider):
    jwks_client.is_reachable = False

    assert get_error(post_identity(client, provider)) == (503, "provider_unavailable")


@pytest.mark.parametrize("is_verified", [True, False])
def test_token_without_email_signs_in_linked_user(client, provider, is_verified):
    user = SignedInUser(post_identity(client, provider, email_verified=is_verified))

    response = post_identity(client, provider, email=None, email_verified=None)

    assert SignedInUser(response).id == user.id
    assert response.json()["account"]["emailVerified"] == is_verified


def test_token_without_email_returns_400_for_new_identity(client, provider):
    assert get_error(post_identity(client, provider, email=None)) == (400, "identity_email_missing")
