import tracemalloc

import pytest

from tests.support.files import PDF_BYTES, list_file_names, post_file, upload_file
from tests.support.requests import get_error, send_concurrently
from tests.support.streaming import FILE_PART_START, MULTIPART_HEADERS, start_streamed_post

CHUNK = bytes(100_000)
OVERSIZED_BYTES = 26_000_000


class OversizedBody:
    """A multipart body that is generated as the server reads it."""

    def __init__(self):
        self.read_bytes = 0

    async def __aiter__(self):
        yield FILE_PART_START
        while self.read_bytes < OVERSIZED_BYTES:
            self.read_bytes += len(CHUNK)
            yield CHUNK


def stream_upload(client, body, headers):
    return start_streamed_post(client, "/files", body, MULTIPART_HEADERS | headers).result()


@pytest.fixture
def _two_file_quota(monkeypatch):
    monkeypatch.setattr("callwrap.files.service.MAX_ACCOUNT_BYTES", 2 * len(PDF_BYTES))


@pytest.mark.parametrize(
    ("size_bytes", "expected_result"),
    [(25_000_000, (200, None)), (25_000_001, (413, "file_too_large"))],
)
def test_file_is_limited_to_25_megabytes(client, user, size_bytes, expected_result):
    assert get_error(post_file(client, user, PDF_BYTES.ljust(size_bytes))) == expected_result


def test_oversized_content_length_is_rejected_before_body_is_read(client, user):
    body = OversizedBody()

    response = stream_upload(
        client, body, user.auth_headers | {"Content-Length": str(OVERSIZED_BYTES)}
    )

    assert (get_error(response), body.read_bytes) == ((413, "file_too_large"), 0)


def test_oversized_chunked_upload_is_rejected_without_being_held_in_memory(client, user):
    tracemalloc.start()
    response = stream_upload(client, OversizedBody(), user.auth_headers)
    _, peak_bytes = tracemalloc.get_traced_memory()
    tracemalloc.stop()

    assert get_error(response) == (413, "file_too_large")
    assert peak_bytes < OVERSIZED_BYTES / 5


@pytest.mark.usefixtures("_two_file_quota")
def test_concurrent_uploads_do_not_exceed_quota(client, user, settings):
    responses = send_concurrently(lambda: post_file(client, user), request_count=5)

    errors = [get_error(response) for response in responses]
    assert errors.count((413, "storage_quota_exceeded")) == 3
    assert len(list_file_names(settings)) == 2


@pytest.mark.usefixtures("_two_file_quota")
def test_resent_upload_succeeds_at_quota(client, user):
    upload_file(client, user)
    file_id = upload_file(client, user)

    assert post_file(client, user, file_id=file_id).status_code == 200


@pytest.mark.usefixtures("_two_file_quota")
def test_deleting_file_frees_quota(client, user):
    upload_file(client, user)
    client.delete(f"/files/{upload_file(client, user)}", headers=user.auth_headers)

    assert post_file(client, user).status_code == 200


def test_upload_past_file_count_returns_413(client, user, monkeypatch):
    monkeypatch.setattr("callwrap.files.service.MAX_ACCOUNT_FILES", 1)
    upload_file(client, user)

    assert get_error(post_file(client, user)) == (413, "storage_quota_exceeded")
