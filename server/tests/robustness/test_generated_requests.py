import json
from urllib.parse import quote

import pytest
from hypothesis import given
from hypothesis import strategies as st

from callwrap.main import create_api
from tests.support.accounts import PASSWORD, build_auth_headers, get_account
from tests.support.billing import WEBHOOK_SECRET, build_invoice
from tests.support.files import post_file
from tests.support.identity import NONCE, sign_token
from tests.support.records import FIELDS_BY_COLLECTION, INSTANT, build_full_batch
from tests.support.requests import JSON_HEADERS
from tests.support.strategies import mutate_body
from tests.support.sync import SYNC_PATH, get_sync, receive_close_code

JSON_PATHS = [
    path
    for path, operations in create_api().openapi()["paths"].items()
    if "application/json" in operations.get("post", {}).get("requestBody", {}).get("content", {})
]
MULTIPART_FRAGMENTS = [
    b"--x\r\n",
    b"\r\n--x--\r\n",
    b"\r\n",
    b'Content-Disposition: form-data; name="id"\r\n',
    b'Content-Disposition: form-data; name="file"\r\n',
    b'Content-Disposition: form-data; name="file"; filename="a"\r\n',
]


def build_valid_bodies(user):
    credentials = {"email": user.email, "password": PASSWORD}
    return {
        "/auth/email": {
            **credentials,
            "mode": "sign_up",
            "email": "new@example.com",
            "referralCode": None,
        },
        "/auth/verify": {"email": user.email, "code": "123456"},
        "/auth/change-email": {"email": "new@example.com"},
        "/auth/apple": {
            "identityToken": sign_token("apple"),
            "nonce": NONCE,
            "displayName": None,
            "authorizationCode": "code",
            "referralCode": None,
        },
        "/auth/google": {"identityToken": sign_token("google"), "referralCode": None},
        "/auth/password-reset": {"email": user.email},
        "/auth/password-reset/confirm": {**credentials, "resetToken": "token", "code": "123456"},
        "/auth/refresh": {"refreshToken": user.refresh_token},
        "/auth/sign-out": {"refreshToken": user.refresh_token},
        "/account/referral": {"referralCode": "K7M2QX"},
        "/sync": {"records": {"goals": []}, "baseUpdatedAt": {"goals": {"2027-03": INSTANT}}},
        "/billing/events": build_invoice(user),
    }


@pytest.mark.parametrize("path", JSON_PATHS)
@given(data=st.data())
def test_generated_json_body_causes_no_500(
    client, user, create_unverified_user, execute_sql, path, data
):
    body = data.draw(mutate_body(build_valid_bodies(user)[path]))
    execute_sql("DELETE FROM rate_limit_counters")
    if path in {"/auth/verify", "/auth/change-email"}:
        token = create_unverified_user().access_token
    else:
        token = WEBHOOK_SECRET if path == "/billing/events" else user.access_token

    response = client.post(
        SYNC_PATH if path == "/sync" else path,
        content=json.dumps(body),
        headers=build_auth_headers(token) | JSON_HEADERS,
    )

    assert response.status_code < 500
    assert get_account(client, user).status_code < 500


@pytest.mark.parametrize("collection", FIELDS_BY_COLLECTION)
@given(data=st.data())
def test_generated_record_is_rejected_or_can_be_pulled(client, user, collection, data):
    record = data.draw(mutate_body(build_full_batch(user)[collection][0]))
    content = json.dumps({"records": {collection: [record]}})

    response = client.post(SYNC_PATH, content=content, headers=user.auth_headers | JSON_HEADERS)

    assert response.status_code in {200, 409, 422}
    assert response.status_code == 422 or get_sync(client, user).status_code == 200


@given(since=st.integers() | st.text(), epoch=st.uuids() | st.text())
def test_generated_pull_query_causes_no_500(client, user, since, epoch):
    assert get_sync(client, user, since=since).status_code < 500
    assert get_sync(client, user, syncEpoch=str(epoch)).status_code < 500


@given(
    signature=st.sampled_from([b"", b"%PDF", b"\x00\x00\x00\x18ftyp", b"RIFF"]),
    content=st.binary(),
    file_id=st.uuids().map(str) | st.text(),
    name=st.text(),
)
def test_generated_upload_causes_no_500(client, user, signature, content, file_id, name):
    assert post_file(client, user, signature + content, file_id, name).status_code < 500


@given(fragments=st.lists(st.sampled_from(MULTIPART_FRAGMENTS) | st.binary()))
def test_generated_multipart_body_returns_client_error(client, user, fragments):
    headers = user.auth_headers | {"Content-Type": "multipart/form-data; boundary=x"}

    assert client.post("/files", content=b"".join(fragments), headers=headers).is_client_error


@given(method=st.sampled_from(["GET", "DELETE"]), file_id=st.text(min_size=1))
def test_generated_file_id_returns_client_error(client, user, method, file_id):
    path = f"/files/{quote(file_id, safe='')}"

    assert client.request(method, path, headers=user.auth_headers).is_client_error


@given(
    path=st.sampled_from(["/auth/verify/resend", "/billing/events"]),
    token=st.text(st.characters(codec="utf-8", min_codepoint=0x20)),
)
def test_generated_bearer_token_returns_401(client, path, token):
    response = client.post(path, headers={"Authorization": f"Bearer {token}".encode()})

    assert response.status_code == 401


@given(handshake=mutate_body({"accessToken": "token"}))
def test_generated_handshake_closes_with_4401(client, handshake):
    with client.websocket_connect("/sync/live") as websocket:
        websocket.send_text(json.dumps(handshake))

        assert receive_close_code(websocket) == 4401


@given(
    form=st.dictionaries(
        st.sampled_from(["email", "token", "code"]), st.text() | st.just("a@example.com")
    )
)
def test_generated_deletion_form_causes_no_500(client, form):
    assert client.post("/delete-account", data=form).status_code < 500
