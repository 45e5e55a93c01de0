import hashlib
import unicodedata
from concurrent.futures import ThreadPoolExecutor

from passlib.context import CryptContext

# OWASP's Argon2id parameters: 19 MiB, two passes, one lane.
ARGON2_CONTEXT = CryptContext(
    schemes=["argon2"], argon2__memory_cost=19 * 1024, argon2__rounds=2, argon2__parallelism=1
)
# malloc retains those 19 MiB for each thread that has hashed, so request threads do not hash.
HASH_THREAD_COUNT = 2
hash_executor = ThreadPoolExecutor(HASH_THREAD_COUNT)


def normalize_secret(secret: str) -> str:
    """Keyboards differ in how they encode the same accented letter."""
    return unicodedata.normalize("NFKC", secret)


def hash_secret(secret: str) -> str:
    """Hash a guessable secret: a password or an emailed code."""
    return str(hash_executor.submit(ARGON2_CONTEXT.hash, normalize_secret(secret)).result())


def verify_secret(secret: str, secret_hash: str | None) -> bool:
    """A `secret_hash` of None returns False after the same work, so timing reveals nothing."""
    future = hash_executor.submit(ARGON2_CONTEXT.verify, normalize_secret(secret), secret_hash)
    return bool(future.result())


def compute_sha256(text: str) -> str:
    return hashlib.sha256(text.encode()).hexdigest()
