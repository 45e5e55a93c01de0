from tests.support.accounts import (
    OTHER_PASSWORD,
    PASSWORD,
    SignedInUser,
    get_account,
    post_change_email,
    post_password_reset,
    post_refresh,
    post_reset_confirmation,
    post_sign_in,
    request_reset_token,
)
from tests.support.identity import post_identity
from tests.support.requests import get_error

UNKNOWN_EMAIL = "unknown@example.com"


def reset_password(client, mailbox, email):
    reset_token = request_reset_token(client, email)
    return SignedInUser(
        post_reset_confirmation(client, reset_token, email, mailbox.read_code(email))
    )


def collect_guess_errors(client, email):
    reset_token = request_reset_token(client, email)
    return [post_reset_confirmation(client, reset_token, email, "wrong").json() for _ in range(6)]


def test_reset_replaces_password(client, mailbox, user):
    reset_password(client, mailbox, user.email)

    assert post_sign_in(client, user.email, PASSWORD).status_code == 400
    assert post_sign_in(client, user.email, OTHER_PASSWORD).status_code == 200


def test_reset_revokes_only_other_sessions(client, mailbox, user):
    new_session = reset_password(client, mailbox, user.email)

    assert get_account(client, user).status_code == 401
    assert get_account(client, new_session).status_code == 200


def test_reset_does_not_restart_trial(client, mailbox, user):
    subscription = get_account(client, user).json()["subscription"]

    assert reset_password(client, mailbox, user.email).account["subscription"] == subscription


def test_reset_verifies_unverified_account(client, mailbox, unverified_user):
    assert reset_password(client, mailbox, unverified_user.email).account["emailVerified"] is True


def test_reset_adds_password_to_provider_account(client, mailbox):
    user = SignedInUser(post_identity(client, "apple"))

    reset_password(client, mailbox, user.email)

    assert SignedInUser(post_sign_in(client, user.email, OTHER_PASSWORD)).id == user.id


def test_reset_code_is_single_use(client, mailbox, user):
    reset_token = request_reset_token(client, user.email)
    code = mailbox.read_code(user.email)

    responses = [post_reset_confirmation(client, reset_token, user.email, code) for _ in range(2)]

    assert [response.status_code for response in responses] == [200, 400]


def test_reset_code_is_bound_to_reset_token(client, mailbox, user):
    first_token = request_reset_token(client, user.email)
    request_reset_token(client, user.email)

    response = post_reset_confirmation(
        client, first_token, user.email, mailbox.read_code(user.email)
    )

    assert get_error(response) == (400, "invalid_code")


def test_reset_code_cannot_verify_changed_address(client, mailbox, unverified_user):
    email = unverified_user.email
    reset_token = request_reset_token(client, email)
    post_change_email(client, unverified_user, "someone-else@example.com")

    response = post_reset_confirmation(client, reset_token, email, mailbox.read_code(email))

    assert get_error(response) == (400, "code_expired")


def test_reset_sends_no_mail_to_unknown_address(client, mailbox):
    assert post_password_reset(client, UNKNOWN_EMAIL).status_code == 200
    assert mailbox.mails == []


def test_reset_sends_no_mail_for_unverified_provider_identity(client, mailbox):
    user = SignedInUser(post_identity(client, "google", email="actor@example.com"))
    mailbox.mails.clear()

    request_reset_token(client, user.email)

    assert mailbox.mails == []


def test_reset_errors_are_identical_for_known_and_unknown_address(client, user):
    assert collect_guess_errors(client, user.email) == collect_guess_errors(client, UNKNOWN_EMAIL)


def test_refresh_after_reset_returns_invalid_token_with_reason(client, mailbox, user):
    reset_password(client, mailbox, user.email)

    response = post_refresh(client, user.refresh_token)

    assert get_error(response) == (401, "invalid_token")
    assert response.json()["reason"] == "password_reset"


def test_device_signed_out_by_reset_learns_of_later_deletion(client, mailbox, user):
    new_session = reset_password(client, mailbox, user.email)

    client.delete("/account", headers=new_session.auth_headers)

    assert get_error(post_refresh(client, user.refresh_token)) == (401, "account_deleted")
