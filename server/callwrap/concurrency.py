from collections import Counter
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from anyio import CapacityLimiter

from callwrap.errors import ApiError

MAX_ACCOUNT_UPLOADS = 8
MAX_ACCOUNT_LARGE_PUSHES = 4
MAX_ACCOUNT_WEBSOCKETS = 20
# Ten bodies of the largest size, or about 270 of the app's own batches.
MAX_WORKER_PUSH_BYTES = 50_000_000
# Parsing a body takes about 20 times its size in memory.
MAX_WORKER_PUSH_THREADS = 2
RETRY_HEADERS = {"Retry-After": "5"}


class ConcurrencyLimiter:
    """Limits each user's simultaneous operations in one worker. Use it only on the event loop."""

    def __init__(self, operation_name: str, max_count: int) -> None:
        self._operation_name = operation_name
        self._max_count = max_count
        self._counts_by_user_id: Counter[UUID] = Counter()

    @contextmanager
    def acquire_slot(self, user_id: UUID) -> Iterator[None]:
        if self._counts_by_user_id[user_id] >= self._max_count:
            raise ApiError(
                429,
                f"too_many_{self._operation_name}",
                f"An account is limited to {self._max_count} concurrent {self._operation_name}",
                RETRY_HEADERS,
            )
        self._counts_by_user_id[user_id] += 1
        try:
            yield
        finally:
            self._counts_by_user_id[user_id] -= 1
            if self._counts_by_user_id[user_id] == 0:
                del self._counts_by_user_id[user_id]


class ByteLimiter:
    """Limits the request bytes that one worker holds at once. Use it only on the event loop."""

    def __init__(self, max_bytes: int) -> None:
        self._max_bytes = max_bytes
        self._reserved_bytes = 0

    @contextmanager
    def reserve_bytes(self, byte_count: int) -> Iterator[None]:
        if self._reserved_bytes + byte_count > self._max_bytes:
            detail = f"A worker is limited to {self._max_bytes} bytes of concurrent pushes"
            raise ApiError(503, "server_busy", detail, RETRY_HEADERS)
        self._reserved_bytes += byte_count
        try:
            yield
        finally:
            self._reserved_bytes -= byte_count


class WorkerLimiters:
    def __init__(self) -> None:
        self.uploads = ConcurrencyLimiter("uploads", MAX_ACCOUNT_UPLOADS)
        self.large_pushes = ConcurrencyLimiter("pushes", MAX_ACCOUNT_LARGE_PUSHES)
        self.large_push_bytes = ByteLimiter(MAX_WORKER_PUSH_BYTES)
        self.large_push_threads = CapacityLimiter(MAX_WORKER_PUSH_THREADS)
        self.websockets = ConcurrencyLimiter("websockets", MAX_ACCOUNT_WEBSOCKETS)
