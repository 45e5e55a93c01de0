import asyncio
import threading
from contextlib import contextmanager

import httpx2

MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=x"}
FILE_PART_START = (
    b'--x\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n%PDF'
)
WAIT_TIMEOUT_SECONDS = 30


class StalledBody:
    """Sends `first_chunk`, then nothing until `end_event` is set."""

    def __init__(self, first_chunk=FILE_PART_START):
        self.first_chunk = first_chunk
        self.stall_event = threading.Event()
        self.end_event = asyncio.Event()

    async def __aiter__(self):
        yield self.first_chunk
        self.stall_event.set()
        await self.end_event.wait()


def start_streamed_post(client, path, body, headers):
    """Return a future of the response. TestClient would read all of `body` before the app does."""

    async def send_request():
        async with httpx2.AsyncClient(transport=httpx2.ASGITransport(client.app)) as async_client:
            return await async_client.post(
                f"http://testserver{path}", content=body, headers=headers
            )

    return client.portal.start_task_soon(send_request)


@contextmanager
def stall_post(client, user, path, first_chunk=FILE_PART_START):
    """Keep a request waiting for the rest of its body until the block ends."""
    body = StalledBody(first_chunk)
    response_future = start_streamed_post(client, path, body, user.auth_headers | MULTIPART_HEADERS)
    try:
        assert body.stall_event.wait(WAIT_TIMEOUT_SECONDS)
        yield
    finally:
        client.portal.call(body.end_event.set)
        response_future.result()
