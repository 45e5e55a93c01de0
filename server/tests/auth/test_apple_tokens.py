import json
from http.server import BaseHTTPRequestHandler, HTTPServer
from urllib.parse import parse_qsl

import jwt
import pytest
from pydantic import ValidationError

from tests.support.accounts import SignedInUser
from tests.support.identity import APPLE_AUDIENCE, post_identity, sign_token
from tests.support.keys import write_private_key
from tests.support.servers import serve_in_thread

TEAM_ID = "TEAM123456"
KEY_ID = "KEY1234567"
AUTHORIZATION_CODE = "authorization-code"
REFRESH_TOKEN = "apple-refresh-token"


class FakeAppleHandler(BaseHTTPRequestHandler):
    """Implements /auth/token and /auth/revoke, and verifies the client secret."""

    def do_POST(self):
        form = dict(parse_qsl(self.rfile.read(int(self.headers["Content-Length"])).decode()))
        if not self.server.is_available:
            self.send_json(503, {})
        elif not self.is_client_valid(form.pop("client_id"), form.pop("client_secret")):
            self.send_json(400, {"error": "invalid_client"})
        elif self.path == "/auth/revoke" and form["token_type_hint"] == "refresh_token":
            self.server.revoked_tokens.append(form["token"])
            self.send_json(200, {})
        elif self.path == "/auth/token" and form == {
            "code": AUTHORIZATION_CODE,
            "grant_type": "authorization_code",
        }:
            self.send_json(200, {"refresh_token": REFRESH_TOKEN, "id_token": sign_token("apple")})
        else:
            self.send_json(400, {"error": "invalid_grant"})

    def is_client_valid(self, client_id, client_secret):
        claims = jwt.decode(
            client_secret,
            self.server.public_key,
            ["ES256"],
            audience="https://appleid.apple.com",
            issuer=TEAM_ID,
            options={"require": ["iat", "exp"]},
        )
        key_id = jwt.get_unverified_header(client_secret)["kid"]
        return key_id == KEY_ID and claims["sub"] == client_id == APPLE_AUDIENCE

    def send_json(self, status_code, body):
        self.send_response(status_code)
        self.end_headers()
        self.wfile.write(json.dumps(body).encode())


@pytest.fixture
def apple_server(tmp_path):
    with serve_in_thread(HTTPServer(("127.0.0.1", 0), FakeAppleHandler)) as server:
        server.key_path = tmp_path / "key.p8"
        server.public_key = write_private_key(server.key_path).public_key()
        server.is_available = True
        server.revoked_tokens = []
        yield server


@pytest.fixture
def client(start_worker, settings, apple_server):
    settings.apple_api_url = f"http://127.0.0.1:{apple_server.server_port}"
    return start_worker(
        apple_team_id=TEAM_ID, apple_key_id=KEY_ID, apple_private_key_path=apple_server.key_path
    )


def sign_in(client, authorization_code=AUTHORIZATION_CODE, **claims):
    return SignedInUser(
        post_identity(client, "apple", {"authorizationCode": authorization_code}, **claims)
    )


def delete_account(client, user):
    client.delete("/account", headers=user.auth_headers).raise_for_status()


def test_deletion_revokes_token(client, apple_server):
    delete_account(client, sign_in(client))

    assert apple_server.revoked_tokens == [REFRESH_TOKEN]


def test_token_of_existing_account_is_not_revoked(client, context, apple_server):
    sign_in(client)

    context.apple_tokens.revoke_queued_tokens()

    assert apple_server.revoked_tokens == []


def test_revocation_is_retried_until_it_succeeds_once(client, context, apple_server):
    user = sign_in(client)
    apple_server.is_available = False
    delete_account(client, user)
    apple_server.is_available = True

    for _ in range(2):
        context.apple_tokens.revoke_queued_tokens()

    assert apple_server.revoked_tokens == [REFRESH_TOKEN]


def test_sign_in_with_rejected_code_keeps_earlier_token(client, apple_server):
    sign_in(client)

    delete_account(client, sign_in(client, "expired-code"))

    assert apple_server.revoked_tokens == [REFRESH_TOKEN]


def test_code_of_other_user_is_not_stored(client, apple_server):
    delete_account(client, sign_in(client, sub="other-subject"))

    assert apple_server.revoked_tokens == []


def test_server_without_key_signs_in_and_deletes_without_revoking(
    client, start_worker, apple_server
):
    keyless_client = start_worker()

    delete_account(keyless_client, sign_in(keyless_client))

    assert apple_server.revoked_tokens == []


def test_incomplete_key_settings_are_rejected(start_worker):
    with pytest.raises(ValidationError, match="APPLE_PRIVATE_KEY_PATH"):
        start_worker(apple_team_id=TEAM_ID)
