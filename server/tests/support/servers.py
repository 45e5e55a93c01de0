import threading
from contextlib import contextmanager

POLL_INTERVAL_SECONDS = 0.01


@contextmanager
def serve_in_thread(server):
    """Run a `socketserver` server until the block ends."""
    with server:
        threading.Thread(target=server.serve_forever, args=[POLL_INTERVAL_SECONDS]).start()
        try:
            yield server
        finally:
            server.shutdown()
