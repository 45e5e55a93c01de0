from contextlib import contextmanager

import pytest
from fastapi import WebSocketDisconnect


def push_records(client, user, **records):
    return client.post("/sync", json={"records": records}, headers=user.auth_headers)


def get_sync(client, user, **params):
    return client.get("/sync", params=params, headers=user.auth_headers)


def pull_page(client, user, **params):
    return get_sync(client, user, **params).raise_for_status().json()


def pull_records(client, user, collection):
    return pull_page(client, user)["records"][collection]


@contextmanager
def connect_live(client, user):
    with client.websocket_connect("/sync/live") as websocket:
        websocket.send_json({"accessToken": user.access_token})
        assert websocket.receive_json() == {"type": "ready"}
        yield websocket


def receive_close_code(websocket):
    with pytest.raises(WebSocketDisconnect) as disconnect:
        websocket.receive_json()
    return disconnect.value.code
