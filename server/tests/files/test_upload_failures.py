import errno
import os
from unittest.mock import patch
from uuid import uuid4

import pytest

from tests.support.files import list_file_names, post_file
from tests.support.requests import get_error
from tests.support.streaming import FILE_PART_START, stall_post

ID_PART = f'--x\r\nContent-Disposition: form-data; name="id"\r\n\r\n{uuid4()}\r\n'.encode()
CLOSING_BOUNDARY = b"\r\n--x--\r\n"


def post_multipart(client, user, content, charset="utf-8"):
    headers = {"Content-Type": f"multipart/form-data; boundary=x; charset={charset}"}
    return client.post("/files", content=content, headers=user.auth_headers | headers)


@pytest.mark.parametrize("charset", ["undefined", "idna", "utf-16", "unknown"])
def test_upload_ignores_declared_charset(client, user, charset):
    content = ID_PART + FILE_PART_START + CLOSING_BOUNDARY

    assert post_multipart(client, user, content, charset).status_code == 200


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(ID_PART + FILE_PART_START, id="truncated"),
        pytest.param(ID_PART + b"--x--\r\n", id="no file"),
        pytest.param(
            ID_PART + FILE_PART_START + b"\r\n" + FILE_PART_START + CLOSING_BOUNDARY, id="two files"
        ),
    ],
)
def test_malformed_upload_returns_400_and_leaves_no_file(client, user, settings, content):
    assert get_error(post_multipart(client, user, content)) == (400, "invalid_multipart")
    assert list_file_names(settings) == []


def test_partial_upload_is_written_to_files_directory(client, user, settings):
    with stall_post(client, user, "/files", FILE_PART_START + bytes(2_000_000)):
        [staged_path] = (settings.files_directory / "staging").iterdir()

        assert staged_path.stat().st_size >= 2_000_000


@pytest.mark.parametrize(
    ("error_number", "expected_error"),
    [
        (errno.ENOSPC, (507, "storage_full")),
        (errno.EDQUOT, (507, "storage_full")),
        (errno.EROFS, (503, "storage_unavailable")),
    ],
)
def test_disk_error_returns_retryable_status(client, user, error_number, expected_error):
    with patch("os.fsync", side_effect=OSError(error_number, os.strerror(error_number))):
        assert get_error(post_file(client, user)) == expected_error


def test_upload_returns_503_only_while_directory_is_unusable(client, user, settings):
    settings.files_directory.touch()
    failed_response = post_file(client, user)
    settings.files_directory.unlink()

    assert get_error(failed_response) == (503, "storage_unavailable")
    assert post_file(client, user).status_code == 200
