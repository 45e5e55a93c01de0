import pytest

from tests.support.accounts import (
    SignedInUser,
    get_account,
    post_change_email,
    post_sign_in,
    post_verify,
)
from tests.support.identity import PROVIDER_EMAIL, post_identity
from tests.support.requests import get_error, send_concurrently
from tests.support.sync import get_sync, pull_records

EXTERNAL_EMAIL = "actor@example.com"


def get_display_name(client, user):
    return pull_records(client, user, "profiles")[0]["displayName"]


def sign_in_with_external_google_address(client):
    return SignedInUser(post_identity(client, "google", email=EXTERNAL_EMAIL))


@pytest.mark.parametrize("provider", ["apple", "google"])
def test_first_sign_in_creates_account_on_trial(client, provider):
    account = SignedInUser(post_identity(client, provider)).account

    assert (account["authProvider"], account["subscription"]["status"]) == (provider, "trialing")


def test_user_is_identified_by_subject_after_address_change(client):
    user = SignedInUser(post_identity(client, "apple"))

    assert SignedInUser(post_identity(client, "apple", email=EXTERNAL_EMAIL)).id == user.id


def test_same_subject_at_other_provider_is_other_user(client):
    user = SignedInUser(post_identity(client, "apple", email=EXTERNAL_EMAIL))

    assert SignedInUser(post_identity(client, "google")).id != user.id


def test_concurrent_first_sign_ins_create_one_account(client):
    responses = send_concurrently(lambda: post_identity(client, "apple"), request_count=5)

    assert len({SignedInUser(response).id for response in responses}) == 1


def test_password_sign_in_to_provider_account_returns_400(client):
    post_identity(client, "apple")

    assert get_error(post_sign_in(client, PROVIDER_EMAIL)) == (400, "invalid_credentials")


@pytest.mark.parametrize("later_name", [None, " ", "Other Name"])
def test_apple_name_is_kept_after_first_sign_in(client, later_name):
    post_identity(client, "apple", {"displayName": "Maya Reyes"})

    user = SignedInUser(post_identity(client, "apple", {"displayName": later_name}))

    assert get_display_name(client, user) == "Maya Reyes"


def test_google_name_claim_becomes_display_name(client):
    user = SignedInUser(post_identity(client, "google", name="Maya Reyes"))

    assert get_display_name(client, user) == "Maya Reyes"


@pytest.mark.parametrize(
    ("provider", "claims"),
    [
        ("apple", {"email": EXTERNAL_EMAIL}),
        ("google", {"email": "Actor@Gmail.com"}),
        ("google", {"email": EXTERNAL_EMAIL, "hd": "example.com"}),
    ],
)
def test_trusted_address_links_to_verified_account(client, create_user, provider, claims):
    user = create_user(claims["email"])

    assert SignedInUser(post_identity(client, provider, **claims)).id == user.id


def test_trusted_address_replaces_password_and_sessions_of_unverified_account(
    client, create_unverified_user
):
    unverified_user = create_unverified_user(PROVIDER_EMAIL)

    post_identity(client, "google").raise_for_status()

    assert get_account(client, unverified_user).status_code == 401
    assert post_sign_in(client, PROVIDER_EMAIL).status_code == 400


def test_external_google_address_is_verified_by_our_code(client, mailbox):
    user = sign_in_with_external_google_address(client)

    account = post_verify(client, user, mailbox.read_code(EXTERNAL_EMAIL)).json()

    assert (user.account["emailVerified"], account["emailVerified"]) == (False, True)


def test_external_google_address_cannot_reach_existing_account_without_code(client, create_user):
    owner = create_user(EXTERNAL_EMAIL)
    sign_in_with_external_google_address(client)

    second_attempt = sign_in_with_external_google_address(client)

    assert second_attempt.id != owner.id
    assert get_error(get_sync(client, second_attempt)) == (403, "email_unverified")


def test_pending_google_identity_does_not_affect_password_sign_in(client, create_user):
    owner = create_user(EXTERNAL_EMAIL)

    sign_in_with_external_google_address(client)

    assert SignedInUser(post_sign_in(client, EXTERNAL_EMAIL)).id == owner.id


def test_external_google_address_joins_existing_account_after_code(client, mailbox, create_user):
    owner = create_user(EXTERNAL_EMAIL)
    pending_user = sign_in_with_external_google_address(client)

    post_verify(client, pending_user, mailbox.read_code(EXTERNAL_EMAIL))

    assert get_account(client, pending_user).json()["id"] == owner.id
    assert sign_in_with_external_google_address(client).id == owner.id


def test_email_sign_up_discards_pending_google_identity(client, create_user):
    sign_in_with_external_google_address(client)

    create_user(EXTERNAL_EMAIL)

    assert sign_in_with_external_google_address(client).account["emailVerified"] is False


def test_pending_identity_needs_no_code_once_its_address_is_trusted(client):
    post_identity(client, "google", email_verified=False)

    assert SignedInUser(post_identity(client, "google")).account["emailVerified"] is True


def test_change_email_returns_409_for_pending_identity(client):
    pending_user = sign_in_with_external_google_address(client)

    response = post_change_email(client, pending_user, "other@example.com")

    assert get_error(response) == (409, "email_from_provider")
