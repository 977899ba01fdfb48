"""What the fakes of the two stores' HTTP APIs have in common."""

import json
from dataclasses import dataclass

from cryptography.hazmat.primitives.asymmetric.types import PrivateKeyTypes
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat


@dataclass(frozen=True)
class FakeResponse:
    status_code: int
    body: object = None

    def encode_body(self) -> bytes:
        return b"" if self.body is None else json.dumps(self.body).encode()


# Replaces an API's own answer: a response to send, or a transport error to raise.
ResponseOverride = FakeResponse | Exception


def apply_override(override: ResponseOverride) -> FakeResponse:
    if isinstance(override, Exception):
        raise override
    return override


def serialize_private_key(key: PrivateKeyTypes) -> bytes:
    return key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
