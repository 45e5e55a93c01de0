import json
import re
import subprocess
import sys

import httpx2
import pytest
from fastapi.testclient import TestClient
from pydantic import ValidationError
from websockets.sync.client import connect

from callwrap.config import Settings
from callwrap.main import create_production_app
from dev.main import create_dev_app
from dev.settings import SERVER_DIRECTORY
from tests.support.accounts import PASSWORD, SignedInUser, get_account
from tests.support.requests import get_error

FAKE_IDENTITY_BODY = {
    "identityToken": json.dumps({"sub": "1", "email": "actor@example.com"}),
    "nonce": "nonce",
}
DEV_USER_BODY = {"email": "actor@example.com", "password": PASSWORD}


@pytest.fixture(autouse=True)
def _environment(settings, monkeypatch):
    variables = {
        "DATABASE_URL": settings.database_url,
        "FILES_DIRECTORY": str(settings.files_directory),
        "TOKEN_SECRET": "t" * 32,
        "BILLING_WEBHOOK_SECRET": "b" * 32,
        "MAIL_FROM": settings.mail_from,
        "SMTP_HOST": settings.smtp_host,
        "APPLE_AUDIENCES": "com.example.callwrap",
        "GOOGLE_AUDIENCES": "web-client, ios-client,",
    }
    for name, value in variables.items():
        monkeypatch.setenv(name, value)


@pytest.fixture
def production_client(monkeypatch):
    # It would replace pytest's log handlers for the rest of the run.
    monkeypatch.setattr("callwrap.main.configure_logging", lambda: None)
    with TestClient(create_production_app()) as client:
        yield client


@pytest.fixture
def dev_client():
    with TestClient(create_dev_app()) as client:
        yield client


@pytest.mark.parametrize("variable", ["DATABASE_URL", "TOKEN_SECRET", "BILLING_WEBHOOK_SECRET"])
def test_production_fails_to_start_without_variable(monkeypatch, variable):
    monkeypatch.delenv(variable)

    with pytest.raises(ValidationError, match=variable.lower()):
        create_production_app()


def test_production_rejects_short_secret(monkeypatch):
    monkeypatch.setenv("BILLING_WEBHOOK_SECRET", "dev-webhook-secret")

    with pytest.raises(ValidationError, match="billing_webhook_secret"):
        create_production_app()


def test_list_variable_is_split_on_commas():
    assert Settings().google_audiences == ["web-client", "ios-client"]


@pytest.mark.parametrize("provider", ["apple", "google"])
def test_production_rejects_fake_identity_token(production_client, provider):
    response = production_client.post(f"/auth/{provider}", json=FAKE_IDENTITY_BODY)

    assert get_error(response) == (400, "invalid_identity_token")


@pytest.mark.parametrize("path", ["/dev/users", "/dev/trial"])
def test_production_has_no_dev_route(production_client, path):
    assert get_error(production_client.post(path)) == (404, "not_found")


def test_dev_accepts_fake_identity_token(dev_client):
    user = SignedInUser(dev_client.post("/auth/google", json=FAKE_IDENTITY_BODY))

    assert user.account["emailVerified"] is True


def test_dev_user_route_is_idempotent(dev_client):
    users = [SignedInUser(dev_client.post("/dev/users", json=DEV_USER_BODY)) for _ in range(2)]

    assert users[0].account == users[1].account


def test_dev_trial_route_ends_trial(dev_client):
    user = SignedInUser(dev_client.post("/dev/users", json=DEV_USER_BODY))

    dev_client.post(
        "/dev/trial", json={"endsAt": "2020-01-01T00:00:00Z"}, headers=user.auth_headers
    )

    assert get_account(dev_client, user).json()["subscription"]["status"] == "expired"


def read_bound_address(process):
    return next(
        match[1]
        for line in process.stdout
        if (match := re.search(r"running on http://(\S+)", line))
    )


def test_production_log_omits_client_address_and_query():
    command = [sys.executable, "-m", "uvicorn", "--factory", "callwrap.main:create_production_app"]
    with subprocess.Popen(
        [*command, "--host=127.0.0.1", "--port=0"],
        cwd=SERVER_DIRECTORY,
        stdout=subprocess.PIPE,
        stderr=subprocess.STDOUT,
        text=True,
    ) as process:
        try:
            address = read_bound_address(process)
            with connect(f"ws://{address}/sync/live", proxy=None):
                httpx2.get(f"http://{address}/health?name=Dana", trust_env=False)
        finally:
            process.terminate()
        log = process.stdout.read()

    assert "GET /health status=200" in log
    assert re.findall(r"127\.0\.0\.1|Dana", log) == []
