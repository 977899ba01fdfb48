import unicodedata
from collections.abc import AsyncIterator

from fastapi import Depends, Request
from passlib.context import CryptContext

# Each argon2 computation takes 64 MiB.
MAX_CONCURRENT_HASHES = 4

password_context = CryptContext(schemes=["argon2"])


async def acquire_hash_slot(request: Request) -> AsyncIterator[None]:
    """Queue ahead of the transaction slot, so that a burst of sign-ins does not delay sync."""
    async with request.app.state.hash_semaphore:
        yield


# For the `dependencies` of every route that hashes or verifies a password.
HASH_SLOT = Depends(acquire_hash_slot, scope="function")


def normalize_password(password: str) -> str:
    """Unify the code point sequences that different Myanmar keyboards type for the same text."""
    return unicodedata.normalize("NFC", password)


def hash_password(password: str) -> str:
    return password_context.hash(normalize_password(password))


def verify_password(password: str, password_hash: str | None) -> bool:
    """Take equally long when `password_hash` is None, so that timing reveals no account."""
    return password_context.verify(normalize_password(password), password_hash)
