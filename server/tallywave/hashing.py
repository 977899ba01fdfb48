import hmac
import json

from pydantic import SecretStr


def compute_keyed_hash(secret: SecretStr, *parts: str) -> str:
    """Return an HMAC of `parts`, which a copy of the database alone cannot brute-force."""
    return hmac.digest(
        secret.get_secret_value().encode(), json.dumps(parts).encode(), "sha256"
    ).hex()
