import time
from uuid import UUID

import pytest

from callwrap.users import lock_user
from tests.support.accounts import post_refresh, post_sign_in
from tests.support.billing import build_invoice, post_billing_event
from tests.support.database_proxy import DatabaseProxy
from tests.support.files import post_file
from tests.support.records import build_record
from tests.support.requests import get_error, send_concurrently
from tests.support.sync import connect_live, get_sync, push_records, receive_close_code

SENDERS_BY_ROUTE = {
    "health": lambda client, _user: client.get("/health"),
    "sign-in": lambda client, user: post_sign_in(client, user.email),
    "refresh": lambda client, user: post_refresh(client, user.refresh_token),
    "pull": get_sync,
    "push": lambda client, user: push_records(client, user, goals=[build_record("goals")]),
    "upload": post_file,
    "billing event": lambda client, user: post_billing_event(client, build_invoice(user)),
}


@pytest.fixture
def proxy(database_url):
    with DatabaseProxy(database_url) as database_proxy:
        yield database_proxy


@pytest.fixture
def client(proxy, start_worker):
    return start_worker(database_url=proxy.database_url)


@pytest.mark.parametrize("send_request", SENDERS_BY_ROUTE.values(), ids=SENDERS_BY_ROUTE)
def test_route_returns_503_only_during_outage(client, user, proxy, send_request):
    proxy.is_available = False
    response_during_outage = send_request(client, user)
    proxy.is_available = True

    assert get_error(response_during_outage) == (503, "database_unavailable")
    assert send_request(client, user).is_success


def test_worker_started_during_outage_recovers(proxy, start_worker):
    proxy.is_available = False
    client = start_worker(database_url=proxy.database_url)

    proxy.is_available = True

    assert client.get("/health").json() == {"status": "ok"}


def test_live_updates_resume_after_outage(client, user, proxy):
    with connect_live(client, user) as websocket:
        proxy.is_available = False
        assert receive_close_code(websocket) == 1013
    assert client.get("/health").status_code == 503
    proxy.is_available = True

    with connect_live(client, user) as websocket:
        push_records(client, user, goals=[build_record("goals")]).raise_for_status()

        assert websocket.receive_json()["type"] == "revision_changed"


def test_handshake_during_outage_closes_with_1013(client, user, proxy):
    proxy.is_available = False

    with client.websocket_connect("/sync/live") as websocket:
        websocket.send_json({"accessToken": user.access_token})

        assert receive_close_code(websocket) == 1013


def test_more_requests_than_threads_share_one_connection(start_worker, user):
    client = start_worker(database_pool_size=1)

    responses = send_concurrently(lambda: get_sync(client, user, since=1), request_count=100)

    assert {response.status_code for response in responses} == {200}


def test_health_returns_503_within_5_seconds_of_suspended_database(client, user, proxy):
    proxy.is_suspended = True
    start_time = time.monotonic()

    response = client.get("/health")

    proxy.is_suspended = False
    assert get_error(response) == (503, "database_unavailable")
    assert time.monotonic() - start_time < 5
    assert client.get("/health").status_code == 200


def test_query_returns_503_only_while_database_is_suspended(client, user, proxy, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr("callwrap.database.RESPONSE_TIMEOUT_SECONDS", 0.2)
        proxy.is_suspended = True
        response_during_suspension = get_sync(client, user)
        proxy.is_suspended = False

    assert get_error(response_during_suspension) == (503, "database_unavailable")
    assert get_sync(client, user).status_code == 200


def test_blocked_statement_returns_503(start_worker, context, user, monkeypatch):
    monkeypatch.setattr("callwrap.database.STATEMENT_TIMEOUT_SECONDS", 0.2)
    other_worker = start_worker()

    with context.database.begin() as db:
        lock_user(db, UUID(user.id))
        response = push_records(other_worker, user, goals=[build_record("goals")])

    assert get_error(response) == (503, "database_unavailable")
