from datetime import timedelta

import pytest
from fastapi.testclient import TestClient

from callwrap.auth.rate_limits import get_client_network
from tests.support.accounts import (
    OTHER_PASSWORD,
    post_password_reset,
    post_resend,
    post_reset_confirmation,
    post_sign_in,
    post_verify,
)
from tests.support.identity import post_identity
from tests.support.requests import get_error

OTHER_CLIENT_ADDRESS = ("192.0.2.1", 50000)
SENDERS_BY_ACTION = {
    "password sign-in": post_sign_in,
    "provider sign-in": lambda client, email: post_identity(client, "apple", email=email),
    "mail": post_password_reset,
    "code attempt": lambda client, email: post_reset_confirmation(client, "token", email, "123456"),
}


def fail_sign_ins(client, email, attempt_count):
    for _ in range(attempt_count):
        assert post_sign_in(client, email, OTHER_PASSWORD).status_code == 400


def test_sign_in_is_limited_per_address_across_clients_and_workers(client, start_worker, user):
    other_client = TestClient(start_worker().app, client=OTHER_CLIENT_ADDRESS)

    fail_sign_ins(client, user.email, attempt_count=10)

    assert get_error(post_sign_in(other_client, user.email)) == (429, "rate_limited")


def test_sign_in_succeeds_after_retry_after_seconds(client, user, clock):
    fail_sign_ins(client, user.email, attempt_count=10)
    retry_after_seconds = int(post_sign_in(client, user.email).headers["Retry-After"])

    clock.shift(timedelta(seconds=retry_after_seconds))

    assert post_sign_in(client, user.email).status_code == 200


def test_successful_sign_in_resets_address_counter(client, user):
    fail_sign_ins(client, user.email, attempt_count=9)
    post_sign_in(client, user.email)

    assert post_sign_in(client, user.email).status_code == 200


def test_mail_is_limited_to_five_per_address(client, mailbox, unverified_user):
    other_client = TestClient(client.app, client=OTHER_CLIENT_ADDRESS)
    for _ in range(4):
        post_resend(client, unverified_user)

    response = post_password_reset(other_client, unverified_user.email)

    assert get_error(response) == (429, "rate_limited")
    assert len(mailbox.mails) == 5


def test_rate_limited_resend_keeps_previous_code(client, mailbox, unverified_user):
    responses = [post_resend(client, unverified_user) for _ in range(5)]
    code = mailbox.read_code(unverified_user.email)

    assert responses[-1].status_code == 429
    assert post_verify(client, unverified_user, code).status_code == 200


def test_code_attempts_are_limited_per_address_across_resends(client, mailbox, unverified_user):
    for _ in range(4):
        for _ in range(5):
            post_verify(client, unverified_user, "wrong")
        post_resend(client, unverified_user).raise_for_status()

    response = post_verify(client, unverified_user, mailbox.read_code(unverified_user.email))

    assert get_error(response) == (429, "rate_limited")


@pytest.mark.parametrize("send_request", SENDERS_BY_ACTION.values(), ids=SENDERS_BY_ACTION)
def test_action_is_limited_per_client_across_addresses(start_worker, send_request):
    client = start_worker(client_rate_limit=2)

    responses = [send_request(client, f"actor{index}@example.com") for index in range(3)]

    assert [response.status_code == 429 for response in responses] == [False, False, True]


def test_client_limit_does_not_affect_other_client(start_worker):
    client = start_worker(client_rate_limit=1)
    other_client = TestClient(client.app, client=OTHER_CLIENT_ADDRESS)
    post_password_reset(client, "first@example.com")

    assert post_password_reset(other_client, "second@example.com").status_code == 200


def test_retry_after_is_exposed_through_cors(start_worker):
    client = start_worker(cors_origins=["https://example.com"])

    response = client.get("/health", headers={"Origin": "https://example.com"})

    assert response.headers["Access-Control-Expose-Headers"] == "Retry-After"


@pytest.mark.parametrize(
    ("host", "expected_network"),
    [
        ("192.0.2.1", "192.0.2.1"),
        ("::ffff:192.0.2.1", "192.0.2.1"),
        ("2001:db8:1:2:3:4:5:6", "2001:db8:1:2::/64"),
    ],
)
def test_get_client_network_groups_addresses_of_one_subscriber(host, expected_network):
    assert get_client_network(host) == expected_network
