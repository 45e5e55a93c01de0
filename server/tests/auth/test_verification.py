from datetime import timedelta
from uuid import UUID

import pytest

from tests.support.accounts import (
    SignedInUser,
    get_account,
    get_wrong_code,
    post_resend,
    post_reset_confirmation,
    post_sign_in,
    post_verify,
    renew_access_token,
)
from tests.support.requests import get_error, send_concurrently


@pytest.fixture
def code(mailbox, unverified_user):
    return mailbox.read_code(unverified_user.email)


def test_verify_marks_account_verified(client, unverified_user, code):
    post_verify(client, unverified_user, code)

    assert get_account(client, unverified_user).json()["emailVerified"] is True


def test_verify_accepts_code_pasted_with_spaces(client, unverified_user, code):
    assert post_verify(client, unverified_user, f" {code[:3]} {code[3:]}\n").status_code == 200


def test_verify_with_wrong_code_leaves_account_unverified(client, unverified_user, code):
    response = post_verify(client, unverified_user, get_wrong_code(code))

    assert get_error(response) == (400, "invalid_code")
    assert get_account(client, unverified_user).json()["emailVerified"] is False


def test_verify_retry_returns_same_account(client, unverified_user, code):
    first_response = post_verify(client, unverified_user, code).raise_for_status()

    assert post_verify(client, unverified_user, code).json() == first_response.json()


@pytest.mark.parametrize(("wrong_attempt_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_five_attempts(
    client, unverified_user, code, wrong_attempt_count, expected_status
):
    for _ in range(wrong_attempt_count):
        post_verify(client, unverified_user, get_wrong_code(code))

    assert post_verify(client, unverified_user, code).status_code == expected_status


def test_code_is_compared_with_at_most_five_concurrent_attempts(client, unverified_user, code):
    responses = send_concurrently(
        lambda: post_verify(client, unverified_user, get_wrong_code(code)), request_count=12
    )

    assert [get_error(response) for response in responses].count((400, "code_expired")) >= 7


@pytest.mark.parametrize(
    ("elapsed_minutes", "expected_result"), [(14, (200, None)), (15, (400, "code_expired"))]
)
def test_code_expires_after_15_minutes(
    client, unverified_user, code, clock, elapsed_minutes, expected_result
):
    clock.shift(timedelta(minutes=elapsed_minutes))
    renew_access_token(client, unverified_user)

    assert get_error(post_verify(client, unverified_user, code)) == expected_result


def test_verify_returns_401_without_session(client, unverified_user, code):
    response = client.post("/auth/verify", json={"email": unverified_user.email, "code": code})

    assert response.status_code == 401


def test_code_is_bound_to_requesting_session(client, unverified_user, code):
    other_session = SignedInUser(post_sign_in(client, unverified_user.email))

    assert get_error(post_verify(client, other_session, code)) == (400, "invalid_code")


def test_code_is_bound_to_address(client, unverified_user, code):
    response = post_verify(client, unverified_user, code, email="other@example.com")

    assert get_error(response) == (400, "invalid_code")


def test_code_is_bound_to_purpose(client, unverified_user, code, execute_sql):
    [session_id] = execute_sql("SELECT id::text FROM sessions")

    response = post_reset_confirmation(client, session_id, unverified_user.email, code)

    assert response.status_code == 400


def test_resend_replaces_previous_code(client, mailbox, unverified_user, code):
    post_resend(client, unverified_user)
    new_code = mailbox.read_code(unverified_user.email)

    assert post_verify(client, unverified_user, code).status_code == 400
    assert post_verify(client, unverified_user, new_code).status_code == 200


def test_second_sign_up_revokes_earlier_code(client, unverified_user, code, create_unverified_user):
    replacement = create_unverified_user(unverified_user.email)

    assert get_error(post_verify(client, replacement, code)) == (400, "invalid_code")


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/sync"),
        ("POST", "/sync"),
        ("GET", "/rates"),
        ("GET", "/billing/plans"),
        ("POST", "/files"),
        ("GET", f"/files/{UUID(int=1)}"),
        ("DELETE", f"/files/{UUID(int=1)}"),
        ("DELETE", "/account"),
    ],
)
def test_route_requires_verified_session(client, unverified_user, method, path):
    anonymous_response = client.request(method, path)
    unverified_response = client.request(method, path, headers=unverified_user.auth_headers)

    assert get_error(anonymous_response) == (401, "invalid_token")
    assert get_error(unverified_response) == (403, "email_unverified")
