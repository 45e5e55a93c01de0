"""Fixed-window rate limits. The counters are in PostgreSQL, so all workers share them."""

import ipaddress
import math
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, case, col, delete

from callwrap.auth.hashing import compute_sha256
from callwrap.auth.models import RateLimitCounter
from callwrap.clock import get_now
from callwrap.errors import ApiError

CLIENT_WINDOW = timedelta(minutes=15)
IPV6_CLIENT_PREFIX_LENGTH = 64


@dataclass(frozen=True)
class RateLimit:
    action: str
    max_requests: int
    window: timedelta


SIGN_IN_LIMIT = RateLimit("sign_in", max_requests=10, window=timedelta(minutes=15))
REFERRAL_LIMIT = RateLimit("referral", max_requests=10, window=timedelta(minutes=15))
MAIL_LIMIT = RateLimit("mail", max_requests=5, window=timedelta(hours=1))
# A code has only a million values, so this window is long enough to stop sustained guessing.
CODE_ATTEMPT_LIMIT = RateLimit("code_attempt", max_requests=20, window=timedelta(days=1))


def get_client_network(host: str) -> str:
    """Return the IPv4 address, or the IPv6 /64, because one subscriber controls a whole /64."""
    try:
        address = ipaddress.IPv6Address(host)
    except ipaddress.AddressValueError:
        return host
    network = ipaddress.IPv6Network((int(address), IPV6_CLIENT_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)


def hash_counter_key(limit: RateLimit, subject: str) -> str:
    return compute_sha256(f"{limit.action}:{subject}")


def increment_counter(db: Session, limit: RateLimit, subject: str) -> None:
    """Count one request by `subject`, and raise a 429 error past `limit`."""
    now = get_now()
    count_column, expiry_column = (
        col(RateLimitCounter.request_count),
        col(RateLimitCounter.expires_at),
    )
    is_expired = expiry_column <= now
    statement = (
        insert(RateLimitCounter)
        .values(
            key_hash=hash_counter_key(limit, subject),
            request_count=1,
            expires_at=now + limit.window,
        )
        .on_conflict_do_update(
            index_elements=["key_hash"],
            set_={
                "request_count": case((is_expired, 1), else_=count_column + 1),
                "expires_at": case((is_expired, now + limit.window), else_=expiry_column),
            },
        )
        .returning(count_column, expiry_column)
    )
    request_count, expires_at = db.exec(statement).one()
    if request_count > limit.max_requests:
        retry_after_seconds = math.ceil((expires_at - now).total_seconds())
        detail = f"{limit.action} is limited to {limit.max_requests} requests in {limit.window}"
        raise ApiError(429, "rate_limited", detail, {"Retry-After": str(retry_after_seconds)})


def reset_counter(db: Session, limit: RateLimit, subject: str) -> None:
    key_hash = hash_counter_key(limit, subject)
    db.exec(delete(RateLimitCounter).where(col(RateLimitCounter.key_hash) == key_hash))


@dataclass(frozen=True)
class RateLimiter:
    """Counts the requests of one client."""

    client_network: str
    max_client_requests: int

    def count_request(self, db: Session, limit: RateLimit, email: str | None = None) -> None:
        """Count `limit.action` against the client, and against `email` across all clients.

        A rollback undoes the count, so count an attempt that may fail in its own transaction.
        """
        client_limit = RateLimit(limit.action, self.max_client_requests, CLIENT_WINDOW)
        increment_counter(db, client_limit, self.client_network)
        if email:
            increment_counter(db, limit, email)
