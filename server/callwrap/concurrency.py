from collections import Counter
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from callwrap.errors import ApiError

MAX_ACCOUNT_UPLOADS = 8
MAX_ACCOUNT_LARGE_PUSHES = 4
MAX_ACCOUNT_WEBSOCKETS = 20
RETRY_AFTER_SECONDS = 5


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
                {"Retry-After": str(RETRY_AFTER_SECONDS)},
            )
        self._counts_by_user_id[user_id] += 1
        try:
            yield
        finally:
            self._counts_by_user_id[user_id] -= 1
            if self._counts_by_user_id[user_id] == 0:
                del self._counts_by_user_id[user_id]


class AccountLimiters:
    def __init__(self) -> None:
        self.uploads = ConcurrencyLimiter("uploads", MAX_ACCOUNT_UPLOADS)
        self.large_pushes = ConcurrencyLimiter("pushes", MAX_ACCOUNT_LARGE_PUSHES)
        self.websockets = ConcurrencyLimiter("websockets", MAX_ACCOUNT_WEBSOCKETS)
