from uuid import uuid4

import pytest

from tests.support.files import PDF_BYTES, get_file, list_file_names, post_file, upload_file
from tests.support.requests import get_error, send_concurrently

FILE_ID = str(uuid4())


def test_upload_returns_url_type_and_size(client, user):
    assert post_file(client, user, file_id=FILE_ID).json() == {
        "remoteUrl": f"/files/{FILE_ID}",
        "mimeType": "application/pdf",
        "sizeBytes": len(PDF_BYTES),
    }


def test_download_returns_uploaded_bytes(client, user):
    content = PDF_BYTES * 10_000

    assert get_file(client, user, upload_file(client, user, content)).content == content


def test_download_forbids_sniffing_and_caching(client, user):
    headers = get_file(client, user, upload_file(client, user)).headers

    assert headers["X-Content-Type-Options"] == "nosniff"
    assert headers["Cache-Control"] == "private, no-store"


@pytest.mark.parametrize(
    ("content", "expected_type"),
    [
        (b"\xff\xd8\xff\xe0\x00\x10JFIF", "image/jpeg"),
        (b"\x89PNG\r\n\x1a\n", "image/png"),
        (b"\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic", "image/heic"),
        (b"\x00\x00\x00\x18ftypheix\x00\x00\x00\x00mif1heix", "image/heic"),
        (b"RIFF\x24\x00\x00\x00WEBPVP8 ", "image/webp"),
        (b"%PDF-1.7", "application/pdf"),
        (b"\r\n %PDF-1.7", "application/pdf"),
        (b"\xef\xbb\xbf%PDF-1.7", "application/pdf"),
    ],
)
def test_file_named_jpg_is_served_with_type_of_its_content(client, user, content, expected_type):
    post_file(client, user, content, FILE_ID, name="sheet.jpg")

    assert get_file(client, user, FILE_ID).headers["Content-Type"] == expected_type


@pytest.mark.parametrize("content", [b"", b"<html></html>", b"<svg></svg>", b"GIF89a"])
def test_unsupported_content_returns_415_and_leaves_no_file(client, user, settings, content):
    assert get_error(post_file(client, user, content)) == (415, "unsupported_file_type")
    assert list_file_names(settings) == []


def test_upload_accepts_id_after_file(client, user):
    parts = [("file", ("sheet.pdf", PDF_BYTES)), ("id", (None, FILE_ID))]

    assert client.post("/files", files=parts, headers=user.auth_headers).status_code == 200


def test_upload_ignores_client_file_name(client, user, settings):
    post_file(client, user, file_id=FILE_ID, name="../sheet.pdf")

    assert list_file_names(settings) == [FILE_ID]


def test_upload_returns_422_for_id_that_is_not_a_uuid(client, user):
    assert get_error(post_file(client, user, file_id="../sheet")) == (422, "validation_failed")


def test_concurrent_uploads_with_one_id_leave_one_file(client, user, settings):
    responses = send_concurrently(lambda: post_file(client, user, file_id=FILE_ID), request_count=4)

    assert {response.status_code for response in responses} == {200}
    assert list_file_names(settings) == [FILE_ID]


def test_second_upload_with_same_id_keeps_first_content(client, user):
    file_id = upload_file(client, user)

    post_file(client, user, b"%PDF-other", file_id).raise_for_status()

    assert get_file(client, user, file_id).content == PDF_BYTES


def test_same_id_is_separate_file_for_other_user(client, user, create_user):
    other_user = create_user()
    file_id = upload_file(client, user)

    post_file(client, other_user, b"%PDF-other", file_id)

    assert get_file(client, user, file_id).content == PDF_BYTES
    assert get_file(client, other_user, file_id).content == b"%PDF-other"


@pytest.mark.parametrize("method", ["GET", "DELETE"])
def test_request_by_other_user_returns_404(client, user, create_user, settings, method):
    file_id = upload_file(client, user)

    response = client.request(method, f"/files/{file_id}", headers=create_user().auth_headers)

    assert get_error(response) == (404, "file_not_found")
    assert list_file_names(settings) == [file_id]


def test_delete_removes_file(client, user, settings):
    file_id = upload_file(client, user)

    assert client.delete(f"/files/{file_id}", headers=user.auth_headers).status_code == 204
    assert list_file_names(settings) == []
