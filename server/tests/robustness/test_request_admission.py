import asyncio
from contextlib import ExitStack, contextmanager

import pytest

from callwrap.main import create_api
from tests.support.accounts import build_auth_headers, post_sign_out
from tests.support.files import post_file
from tests.support.records import build_records
from tests.support.requests import JSON_HEADERS, get_error
from tests.support.streaming import MULTIPART_HEADERS, StalledBody, stall_post, start_streamed_post
from tests.support.sync import SYNC_PATH, push_records

AUTHENTICATED_POST_PATHS = [
    path
    for path, operations in create_api().openapi()["paths"].items()
    if "security" in operations.get("post", {})
]


def push_large_batch(client, user):
    return push_records(client, user, shoots=build_records("shoots", 50))


class TrackedBody:
    is_read = False

    async def __aiter__(self):
        self.is_read = True
        yield b"{}"


def post_tracked_body(client, path, token):
    """Return the response's status and whether the server read the body."""
    body = TrackedBody()
    response = start_streamed_post(client, path, body, build_auth_headers(token)).result()
    return response.status_code, body.is_read


@contextmanager
def stall_posts(client, user, path, request_count):
    with ExitStack() as exit_stack:
        for _ in range(request_count):
            exit_stack.enter_context(stall_post(client, user, path))
        yield


@contextmanager
def fill_worker_with_pushes(client, create_user):
    """Stall ten chunked pushes, each of which counts as 5 MB."""
    with ExitStack() as exit_stack:
        for request_count in (4, 4, 2):
            exit_stack.enter_context(stall_posts(client, create_user(), SYNC_PATH, request_count))
        yield


@pytest.fixture
def _short_body_timeout(monkeypatch):
    monkeypatch.setattr("callwrap.body_limits.BODY_IDLE_TIMEOUT_SECONDS", 0.5)


@pytest.mark.parametrize("path", AUTHENTICATED_POST_PATHS)
def test_invalid_token_is_rejected_before_body_is_read(client, path):
    assert post_tracked_body(client, path, "invalid") == (401, False)


@pytest.mark.parametrize("path", [SYNC_PATH, "/files"])
def test_revoked_session_is_rejected_before_large_body_is_read(client, user, path):
    post_sign_out(client, user)

    assert post_tracked_body(client, path, user.access_token) == (401, False)


@pytest.mark.parametrize("path", [SYNC_PATH, "/files"])
def test_unverified_session_is_rejected_before_large_body_is_read(client, unverified_user, path):
    assert post_tracked_body(client, path, unverified_user.access_token) == (403, False)


@pytest.mark.parametrize(
    ("path", "max_count", "send_request", "error_code"),
    [
        pytest.param("/files", 8, post_file, "too_many_uploads", id="upload"),
        pytest.param(SYNC_PATH, 4, push_large_batch, "too_many_pushes", id="push"),
    ],
)
def test_request_returns_429_only_while_account_is_at_limit(
    client, user, path, max_count, send_request, error_code
):
    with stall_posts(client, user, path, max_count):
        assert get_error(send_request(client, user)) == (429, error_code)

    assert send_request(client, user).status_code == 200


def test_large_push_returns_503_only_while_worker_is_at_limit(client, user, create_user):
    with fill_worker_with_pushes(client, create_user):
        response = push_large_batch(client, user)

    assert get_error(response) == (503, "server_busy")
    assert response.headers["Retry-After"] == "5"
    assert push_large_batch(client, user).status_code == 200


def test_small_push_succeeds_while_worker_is_at_limit(client, user, create_user):
    with fill_worker_with_pushes(client, create_user):
        assert push_records(client, user, shoots=build_records("shoots", 1)).status_code == 200


def test_stalled_uploads_do_not_limit_other_account(client, user, create_user):
    with stall_posts(client, user, "/files", 8):
        assert post_file(client, create_user()).status_code == 200


@pytest.mark.usefixtures("_short_body_timeout")
@pytest.mark.parametrize("path", [SYNC_PATH, "/files", "/auth/email"])
def test_stalled_body_returns_408(client, user, path):
    headers = user.auth_headers | MULTIPART_HEADERS

    response = start_streamed_post(client, path, StalledBody(), headers).result()

    assert get_error(response) == (408, "request_timeout")


@pytest.mark.usefixtures("_short_body_timeout")
@pytest.mark.parametrize(("chunk_bytes", "expected_status"), [(1, 408), (2000, 422)])
def test_slow_body_times_out_only_below_minimum_rate(client, chunk_bytes, expected_status):
    async def generate_chunks():
        for _ in range(20):
            await asyncio.sleep(0.04)
            yield b" " * chunk_bytes

    response = start_streamed_post(client, "/auth/email", generate_chunks(), JSON_HEADERS).result()

    assert response.status_code == expected_status
