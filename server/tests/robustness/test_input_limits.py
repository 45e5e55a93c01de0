import json

import pytest

from tests.support.records import build_record, build_records
from tests.support.requests import JSON_HEADERS, get_error
from tests.support.sync import SYNC_PATH, push_records


def post_raw_json(client, user, path, content):
    return client.post(path, content=content, headers=user.auth_headers | JSON_HEADERS)


@pytest.mark.parametrize(("path", "max_bytes"), [("/auth/email", 64_000), (SYNC_PATH, 5_000_000)])
def test_body_past_limit_returns_413(client, user, path, max_bytes):
    response_at_limit = post_raw_json(client, user, path, b"{}".ljust(max_bytes))
    response_past_limit = post_raw_json(client, user, path, b"{}".ljust(max_bytes + 1))

    assert response_at_limit.status_code == 422
    assert get_error(response_past_limit) == (413, "body_too_large")


def test_chunked_body_past_limit_returns_413(client, user):
    response = post_raw_json(client, user, "/auth/email", iter([bytes(64_001)]))

    assert get_error(response) == (413, "body_too_large")


def test_batch_of_501_records_across_collections_returns_422(client, user):
    response = push_records(
        client, user, contacts=build_records("contacts", 500), goals=[build_record("goals")]
    )

    [violation] = response.json()["detail"]
    assert "at most 500 records, received 501" in violation["msg"]


@pytest.mark.parametrize(
    ("collection", "field", "value"),
    [
        pytest.param("productions", "title", "x" * 201, id="long text"),
        pytest.param("contacts", "notes", "x" * 2001, id="long note"),
        pytest.param("productions", "title", "a\x00b", id="NUL"),
        pytest.param("productions", "title", "\ud83c", id="lone surrogate"),
        pytest.param("paychecks", "dismissedShortfallCents", 2**31, id="integer overflow"),
        pytest.param("shoots", "rateCents", 12.5, id="fractional cents"),
        pytest.param("shoots", "lat", 91, id="latitude"),
        pytest.param("shoots", "lng", float("nan"), id="NaN"),
        pytest.param("shoots", "date", "2100-01-01", id="date range"),
        pytest.param("shoots", "callTime", "24:00", id="clock time"),
        pytest.param("shoots", "updatedAt", "2027-01-12T08:00:00", id="naive instant"),
        pytest.param("shoots", "updatedAt", "0001-01-01T00:00:00+14:00", id="year 1"),
        pytest.param("goals", "id", "2027-13", id="month"),
        pytest.param("profiles", "reelUrl", "javascript:alert(1)", id="URL scheme"),
        pytest.param("profiles", "photoUrl", "https://example.com/a.png", id="external photo"),
    ],
)
def test_invalid_field_returns_422_that_names_it(client, user, collection, field, value):
    body = {"records": {collection: [build_record(collection, **{field: value})]}}

    response = post_raw_json(client, user, SYNC_PATH, json.dumps(body))

    [violation] = response.json()["detail"]
    assert violation["loc"] == ["body", "records", collection, 0, field]


@pytest.mark.parametrize(
    "content",
    [b"", b"{", b"\xff\xfe\xfd", b"[" * 60_000, b"9" * 60_000],
    ids=["empty", "truncated", "not UTF-8", "deeply nested", "huge integer"],
)
def test_malformed_json_returns_client_error(client, user, content):
    assert post_raw_json(client, user, SYNC_PATH, content).status_code in {400, 422}
