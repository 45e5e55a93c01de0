import select
import socket
import socketserver
import threading
from contextlib import suppress

from sqlalchemy import make_url

from callwrap.database import create_engine

CHUNK_BYTES = 65_536
POLL_INTERVAL_SECONDS = 0.01


def get_server_address(database_url):
    """Return the address family and address that `database_url` connects to."""
    engine = create_engine(database_url)
    with engine.connect() as connection:
        file_descriptor = socket.dup(connection.connection.driver_connection.fileno())
        with socket.socket(fileno=file_descriptor) as database_socket:
            server_address = database_socket.family, database_socket.getpeername()
    engine.dispose()
    return server_address


class ForwardingHandler(socketserver.BaseRequestHandler):
    def handle(self):
        with socket.socket(self.server.upstream_family) as upstream, suppress(OSError):
            upstream.connect(self.server.upstream_address)
            destinations = {self.request: upstream, upstream: self.request}
            while self.server.is_available:
                sources = [] if self.server.is_suspended else destinations
                readable_sockets, _, _ = select.select(sources, [], [], POLL_INTERVAL_SECONDS)
                if self.server.is_suspended:
                    continue
                for source in readable_sockets:
                    chunk = source.recv(CHUNK_BYTES)
                    if not chunk or not self.server.is_available:
                        return
                    destinations[source].sendall(chunk)


class DatabaseProxy(socketserver.ThreadingTCPServer):
    """A loopback proxy to PostgreSQL that drops every connection while `is_available` is False."""

    def __init__(self, database_url):
        super().__init__(("127.0.0.1", 0), ForwardingHandler)
        self.is_available = True
        # Keeps connections open and forwards nothing, as a stopped process does.
        self.is_suspended = False
        self.upstream_family, self.upstream_address = get_server_address(database_url)
        host, port = self.server_address
        url = (
            make_url(database_url)
            .set(host=host, port=port)
            .difference_update_query(["host", "port"])
        )
        self.database_url = url.render_as_string(hide_password=False)

    def __enter__(self):
        threading.Thread(target=self.serve_forever, args=[POLL_INTERVAL_SECONDS]).start()
        return self

    def __exit__(self, *_exception):
        self.is_available = False
        self.shutdown()
        self.server_close()
