import threading
import time

from callwrap.auth.hashing import ARGON2_CONTEXT, hash_secret
from tests.support.requests import send_concurrently


def test_production_hash_has_owasp_parameters():
    assert ARGON2_CONTEXT.hash("secret").startswith("$argon2id$v=19$m=19456,t=2,p=1$")


def test_concurrent_callers_share_two_hashing_threads(monkeypatch):
    def get_thread_id(_secret):
        time.sleep(0.01)
        return threading.get_ident()

    monkeypatch.setattr("callwrap.auth.hashing.ARGON2_CONTEXT.hash", get_thread_id)

    thread_ids = send_concurrently(lambda: hash_secret("secret"), request_count=10)

    assert len(set(thread_ids)) <= 2
