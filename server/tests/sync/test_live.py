import getpass
from contextlib import ExitStack
from datetime import timedelta

import pytest
from sqlalchemy import make_url

from callwrap.clock import get_now
from tests.support.accounts import (
    SignedInUser,
    get_account,
    post_sign_in,
    post_sign_out,
    renew_access_token,
)
from tests.support.billing import build_invoice, post_billing_event
from tests.support.records import build_records
from tests.support.sync import connect_live, push_records, receive_close_code


def push_shoots(client, user, shoot_count=1):
    """Push new shoots and return the message that the user's devices should receive."""
    response = push_records(client, user, shoots=build_records("shoots", shoot_count))
    return {"type": "revision_changed", "revision": response.json()["revision"]}


def test_push_notifies_device_on_other_worker(client, start_worker, user):
    with connect_live(start_worker(), user) as websocket:
        expected_message = push_shoots(client, user)

        assert websocket.receive_json() == expected_message


def test_push_does_not_notify_other_user(client, user, create_user):
    with connect_live(client, user) as websocket:
        push_shoots(client, create_user(), shoot_count=5)
        expected_message = push_shoots(client, user)

        assert websocket.receive_json() == expected_message


def test_billing_event_notifies_subscriber(client, user):
    with connect_live(client, user) as websocket:
        post_billing_event(client, build_invoice(user)).raise_for_status()

        assert websocket.receive_json() == {"type": "account_changed"}


def test_first_invoice_notifies_referrer(client, user, create_user):
    referred_user = create_user(referralCode=get_account(client, user).json()["referral"]["code"])

    with connect_live(client, user) as websocket:
        post_billing_event(client, build_invoice(referred_user)).raise_for_status()

        assert websocket.receive_json() == {"type": "account_changed"}


@pytest.mark.parametrize(
    "frame",
    [{"text": '{"accessToken": "invalid"}'}, {"text": "[]"}, {"text": "{"}, {"bytes": b"\xff"}],
)
def test_invalid_handshake_closes_with_4401(client, frame):
    with client.websocket_connect("/sync/live") as websocket:
        websocket.send({"type": "websocket.receive", **frame})

        assert receive_close_code(websocket) == 4401


def test_unverified_session_closes_with_4401(client, unverified_user):
    with client.websocket_connect("/sync/live") as websocket:
        websocket.send_json({"accessToken": unverified_user.access_token})

        assert receive_close_code(websocket) == 4401


def test_connection_without_handshake_is_closed(client, monkeypatch):
    monkeypatch.setattr("callwrap.routes.live.HANDSHAKE_TIMEOUT_SECONDS", 0)

    with client.websocket_connect("/sync/live") as websocket:
        assert receive_close_code(websocket) == 1013


def test_token_expiry_closes_with_4401(client, user, time_machine):
    time_machine.move_to(get_now().replace(microsecond=0), tick=False)
    renew_access_token(client, user)
    time_machine.shift(timedelta(minutes=15, milliseconds=-200))

    with connect_live(client, user) as websocket:
        assert receive_close_code(websocket) == 4401


def test_sign_out_closes_with_4401(client, user):
    with connect_live(client, user) as websocket:
        post_sign_out(client, user).raise_for_status()

        assert receive_close_code(websocket) == 4401


def test_account_deletion_closes_with_4401(client, user):
    with connect_live(client, user) as websocket:
        client.delete("/account", headers=user.auth_headers).raise_for_status()

        assert receive_close_code(websocket) == 4401


def test_sign_out_of_other_device_keeps_connection(client, user):
    with connect_live(client, user) as websocket:
        post_sign_out(client, SignedInUser(post_sign_in(client, user.email)))
        expected_message = push_shoots(client, user)

        assert websocket.receive_json() == expected_message


def test_connection_past_20_of_one_account_closes_with_4429(client, user):
    with ExitStack() as exit_stack:
        for _ in range(20):
            exit_stack.enter_context(connect_live(client, user))
        websocket = exit_stack.enter_context(client.websocket_connect("/sync/live"))

        websocket.send_json({"accessToken": user.access_token})

        assert receive_close_code(websocket) == 4429


def test_listener_accepts_database_url_with_spaces(start_worker, user, database_url):
    url = make_url(database_url).update_query_dict({"options": "-c timezone=Asia/Tokyo"})
    url = url.set(username=url.username or getpass.getuser(), password=url.password or "two words")
    client = start_worker(database_url=url.render_as_string(hide_password=False))

    with connect_live(client, user) as websocket:
        expected_message = push_shoots(client, user)

        assert websocket.receive_json() == expected_message
