from datetime import timedelta

import jwt
import pytest

from tests.support.accounts import (
    SignedInUser,
    get_account,
    post_refresh,
    post_sign_in,
    post_sign_out,
    renew_access_token,
)
from tests.support.requests import get_error


def rotate_token(client, refresh_token):
    return post_refresh(client, refresh_token).raise_for_status().json()["refreshToken"]


def test_access_token_expires_after_15_minutes(client, user, clock):
    clock.shift(timedelta(minutes=15))

    assert get_error(get_account(client, user)) == (401, "invalid_token")


@pytest.mark.parametrize(("key", "algorithm"), [("x" * 32, "HS256"), (None, "none")])
def test_access_token_without_our_signature_returns_401(client, user, key, algorithm):
    claims = jwt.decode(user.access_token, options={"verify_signature": False})
    user.access_token = jwt.encode(claims, key, algorithm)

    assert get_account(client, user).status_code == 401


def test_refresh_replaces_expired_access_token(client, user, clock):
    clock.shift(timedelta(days=1))

    renew_access_token(client, user)

    assert get_account(client, user).status_code == 200


def test_refresh_tokens_are_stored_hashed(client, user, execute_sql):
    successor = rotate_token(client, user.refresh_token)

    [session_row] = execute_sql("SELECT sessions::text FROM sessions")

    assert user.refresh_token not in session_row
    assert successor not in session_row


def test_refresh_token_stays_valid_after_lost_responses(client, user):
    responses = [post_refresh(client, user.refresh_token) for _ in range(3)]

    assert [response.status_code for response in responses] == [200, 200, 200]


def test_refresh_token_is_revoked_once_successor_is_used(client, user):
    rotate_token(client, rotate_token(client, user.refresh_token))

    assert get_error(post_refresh(client, user.refresh_token)) == (401, "invalid_token")


def test_delayed_duplicate_refresh_keeps_successor_valid(client, user):
    successor = rotate_token(client, user.refresh_token)

    post_refresh(client, user.refresh_token)

    assert post_refresh(client, successor).status_code == 200


def test_session_expires_after_180_idle_days(client, user, clock):
    clock.shift(timedelta(days=180))

    assert post_refresh(client, user.refresh_token).status_code == 401


def test_refresh_extends_session(client, user, clock):
    clock.shift(timedelta(days=179))
    successor = rotate_token(client, user.refresh_token)
    clock.shift(timedelta(days=179))

    assert post_refresh(client, successor).status_code == 200


def test_sign_out_revokes_both_tokens(client, user):
    post_sign_out(client, user)

    assert get_account(client, user).status_code == 401
    assert post_refresh(client, user.refresh_token).status_code == 401


def test_sign_out_keeps_other_sessions(client, user):
    post_sign_out(client, SignedInUser(post_sign_in(client, user.email)))

    assert get_account(client, user).status_code == 200


def test_sign_out_is_idempotent(client, user):
    post_sign_out(client, user)

    assert post_sign_out(client, user).status_code == 204


def test_sign_in_past_session_limit_revokes_least_recently_used(client, user, monkeypatch):
    monkeypatch.setattr("callwrap.auth.sessions.MAX_ACCOUNT_SESSIONS", 2)
    idle_device = SignedInUser(post_sign_in(client, user.email))
    renew_access_token(client, user)

    post_sign_in(client, user.email).raise_for_status()

    response = post_refresh(client, idle_device.refresh_token)
    assert get_error(response) == (401, "invalid_token")
    assert response.json()["reason"] == "too_many_sessions"
    assert get_account(client, user).status_code == 200
