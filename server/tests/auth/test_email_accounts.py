import pytest

from tests.support.accounts import (
    OTHER_PASSWORD,
    SignedInUser,
    get_account,
    post_change_email,
    post_refresh,
    post_sign_in,
    post_sign_up,
    post_verify,
)
from tests.support.requests import get_error, send_concurrently
from tests.support.sync import pull_records

EMAIL = "actor@example.com"


def test_sign_up_returns_unverified_account_without_trial(unverified_user):
    account = unverified_user.account

    assert (account["emailVerified"], account["subscription"], account["referral"]) == (
        False,
        None,
        None,
    )


def test_sign_up_creates_default_profile(client, user):
    [profile] = pull_records(client, user, "profiles")

    assert (profile["id"], profile["taxRatePct"], profile["theme"]) == (user.id, 25, "system")


@pytest.mark.usefixtures("unverified_user")
@pytest.mark.parametrize(
    "query", ["SELECT password_hash FROM users", "SELECT code_hash FROM email_codes"]
)
def test_sign_up_stores_secret_as_argon2_hash(execute_sql, query):
    [stored_value] = execute_sql(query)

    assert stored_value.startswith("$argon2id$")


def test_sign_up_returns_409_for_verified_address(client, user):
    assert get_error(post_sign_up(client, user.email.upper())) == (409, "email_taken")


@pytest.mark.parametrize(
    "email", ["actor", "actor@example.com\r\nBcc: other@example.com", "=?utf-8?q?a?=@example.com"]
)
def test_sign_up_returns_422_for_invalid_address(client, email):
    assert get_error(post_sign_up(client, email)) == (422, "validation_failed")


def test_validation_error_does_not_echo_password(client):
    response = post_sign_up(client, EMAIL, password="hunter2")

    assert response.json()["detail"][0]["loc"] == ["body", "password"]
    assert "hunter2" not in response.text


def test_concurrent_sign_ups_leave_one_user(client, execute_sql):
    responses = send_concurrently(lambda: post_sign_up(client, EMAIL), request_count=5)

    assert {response.status_code for response in responses} == {200}
    assert execute_sql("SELECT email FROM users") == [EMAIL]


def test_second_sign_up_revokes_earlier_session(client, unverified_user):
    post_sign_up(client, unverified_user.email, OTHER_PASSWORD)

    assert get_account(client, unverified_user).status_code == 401
    assert post_refresh(client, unverified_user.refresh_token).status_code == 401


def test_second_sign_up_replaces_earlier_password(client, unverified_user, create_user):
    create_user(unverified_user.email, password=OTHER_PASSWORD)

    assert get_error(post_sign_in(client, unverified_user.email)) == (400, "invalid_credentials")


def test_sign_in_ignores_case_and_surrounding_spaces(client, create_user):
    user = create_user(EMAIL)

    assert SignedInUser(post_sign_in(client, "  Actor@Example.COM ")).id == user.id


def test_sign_in_accepts_other_unicode_form_of_password(client, create_user):
    user = create_user(password="contrase\u00f1a")

    assert post_sign_in(client, user.email, "contrasen\u0303a").status_code == 200


def test_sign_in_returns_400_for_wrong_password(client, user):
    response = post_sign_in(client, user.email, OTHER_PASSWORD)

    assert get_error(response) == (400, "invalid_credentials")


def test_sign_in_with_unknown_address_creates_no_account(client, execute_sql):
    assert get_error(post_sign_in(client, EMAIL)) == (400, "invalid_credentials")
    assert execute_sql("SELECT id FROM users") == []


def test_sign_in_to_unverified_account_mails_code_for_new_session(client, mailbox, unverified_user):
    second_device = SignedInUser(post_sign_in(client, unverified_user.email))

    response = post_verify(client, second_device, mailbox.read_code(unverified_user.email))

    assert response.json()["emailVerified"] is True


def test_change_email_mails_code_to_new_address(client, mailbox, unverified_user):
    changed_user = SignedInUser(post_change_email(client, unverified_user, EMAIL))

    account = post_verify(client, changed_user, mailbox.read_code(EMAIL)).json()

    assert (account["email"], account["emailVerified"]) == (EMAIL, True)


def test_change_email_revokes_earlier_session(client, unverified_user):
    post_change_email(client, unverified_user, EMAIL)

    assert get_account(client, unverified_user).status_code == 401


def test_change_email_revokes_code_of_previous_address(client, mailbox, unverified_user):
    changed_user = SignedInUser(post_change_email(client, unverified_user, EMAIL))

    response = post_verify(client, changed_user, mailbox.read_code(unverified_user.email))

    assert get_error(response) == (400, "invalid_code")


def test_change_email_replaces_unverified_user_with_that_address(
    client, create_unverified_user, execute_sql
):
    create_unverified_user(EMAIL)
    user = create_unverified_user()

    post_change_email(client, user, EMAIL)

    assert execute_sql("SELECT id::text FROM users") == [user.id]


def test_change_email_returns_409_for_taken_address(client, user, unverified_user):
    assert get_error(post_change_email(client, unverified_user, user.email)) == (409, "email_taken")


def test_change_email_returns_409_for_verified_account(client, user):
    assert get_error(post_change_email(client, user, EMAIL)) == (409, "email_already_verified")
