from contextlib import contextmanager

import pytest
from fastapi import WebSocketDisconnect

from callwrap.sync.schemas import SCHEMA_VERSION

SYNC_PATH = f"/sync?schemaVersion={SCHEMA_VERSION}"


def push_records(client, user, base_records=None, **records):
    """Push `records` as edits of `base_records`. Both hold lists by collection."""
    base_updated_at = {
        collection: {record["id"]: record["updatedAt"] for record in versions}
        for collection, versions in (base_records or {}).items()
    }
    body = {"records": records, "baseUpdatedAt": base_updated_at}
    return client.post(SYNC_PATH, json=body, headers=user.auth_headers)


def push_edits(client, user, **records):
    """Push `records` as a device that has pulled every change does."""
    return push_records(client, user, pull_page(client, user)["records"], **records)


def get_sync(client, user, **params):
    query = {"schemaVersion": SCHEMA_VERSION, **params}
    return client.get("/sync", params=query, headers=user.auth_headers)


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
