import hashlib
import threading
import unicodedata

from passlib.context import CryptContext

# OWASP's Argon2id parameters: 19 MiB, two passes, one lane.
ARGON2_CONTEXT = CryptContext(
    schemes=["argon2"], argon2__memory_cost=19 * 1024, argon2__rounds=2, argon2__parallelism=1
)
# Bounds the memory that a burst of sign-ins takes.
MAX_CONCURRENT_HASHES = 4
hash_semaphore = threading.Semaphore(MAX_CONCURRENT_HASHES)


def normalize_secret(secret: str) -> str:
    """Keyboards differ in how they encode the same accented letter."""
    return unicodedata.normalize("NFKC", secret)


def hash_secret(secret: str) -> str:
    """Hash a guessable secret: a password or an emailed code."""
    with hash_semaphore:
        return str(ARGON2_CONTEXT.hash(normalize_secret(secret)))


def verify_secret(secret: str, secret_hash: str | None) -> bool:
    """A `secret_hash` of None returns False after the same work, so timing reveals nothing."""
    with hash_semaphore:
        return bool(ARGON2_CONTEXT.verify(normalize_secret(secret), secret_hash))


def compute_sha256(text: str) -> str:
    return hashlib.sha256(text.encode()).hexdigest()
