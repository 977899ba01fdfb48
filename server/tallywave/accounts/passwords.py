import unicodedata
from threading import BoundedSemaphore

from passlib.context import CryptContext

# Each argon2 computation takes 64 MiB.
MAX_CONCURRENT_HASHES = 4

password_context = CryptContext(schemes=["argon2"])
_hash_semaphore = BoundedSemaphore(MAX_CONCURRENT_HASHES)


def normalize_password(password: str) -> str:
    """Unify the code point sequences that different Myanmar keyboards type for the same text."""
    return unicodedata.normalize("NFC", password)


def hash_password(password: str) -> str:
    with _hash_semaphore:
        return password_context.hash(normalize_password(password))


def verify_password(password: str, password_hash: str | None) -> bool:
    """Take equally long when `password_hash` is None, so that timing reveals no account."""
    with _hash_semaphore:
        return password_context.verify(normalize_password(password), password_hash)
