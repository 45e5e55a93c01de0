import io
import logging
import re

import pytest

from callwrap.logs import LogFormatter
from tests.support.accounts import get_account
from tests.support.files import PDF_BYTES, get_file, upload_file
from tests.support.records import build_records
from tests.support.requests import get_error
from tests.support.sync import SYNC_PATH, get_sync, push_records


@pytest.fixture
def log_stream(caplog):
    caplog.set_level(logging.INFO, logger="callwrap")
    handler = logging.StreamHandler(io.StringIO())
    handler.setFormatter(LogFormatter())
    logging.getLogger("callwrap").addHandler(handler)
    yield handler.stream
    logging.getLogger("callwrap").removeHandler(handler)


@pytest.fixture
def _failing_account_route(monkeypatch):
    def raise_error(_db, user):
        raise ValueError(user.email)

    monkeypatch.setattr("callwrap.routes.account.build_account", raise_error)


@pytest.mark.parametrize("path", [SYNC_PATH, "/account", "/rates", "/delete-account", "/unknown"])
def test_response_forbids_caching(client, user, path):
    assert client.get(path, headers=user.auth_headers).headers["Cache-Control"] == "no-store"


def test_json_is_compressed(client, user):
    push_records(client, user, shoots=build_records("shoots", 100))

    response = get_sync(client, user)

    assert response.headers["Content-Encoding"] == "gzip"
    assert int(response.headers["Content-Length"]) < len(response.content) / 10


def test_download_is_not_compressed(client, user):
    content = PDF_BYTES * 100

    response = get_file(client, user, upload_file(client, user, content))

    assert int(response.headers["Content-Length"]) == len(content)


def test_log_line_has_time_level_request_id_route_and_duration(client, user, log_stream):
    response = client.get("/files/voucher.pdf?name=Dana", headers=user.auth_headers)

    assert re.fullmatch(
        rf"\d{{4}}-[\d-]+T[\d:.]+Z INFO request_id={response.headers['X-Request-Id']} "
        r"GET /files/\{file_id\} status=422 duration_ms=[\d.]+\n",
        log_stream.getvalue(),
    )


@pytest.mark.usefixtures("_failing_account_route")
def test_unhandled_exception_returns_500_with_error_code(client, user):
    assert get_error(get_account(client, user)) == (500, "internal_error")


@pytest.mark.usefixtures("_failing_account_route")
def test_traceback_is_logged_without_exception_message(client, user, log_stream):
    get_account(client, user)

    assert "builtins.ValueError" in log_stream.getvalue()
    assert user.email not in log_stream.getvalue()
