"""Signs payloads as the App Store does, with a generated certificate chain."""

from base64 import b64encode
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import UTC, datetime

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding

# Apple's verifier requires these marker extensions. Their value is an ASN.1 NULL.
INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"
LEAF_OID = "1.2.840.113635.100.6.11.1"
ASN1_NULL = b"\x05\x00"


@dataclass(frozen=True)
class CertifiedKey:
    private_key: ec.EllipticCurvePrivateKey
    subject: x509.Name
    certificate: bytes


def create_certified_key(
    common_name: str, issuer: CertifiedKey | None = None, marker_oid: str | None = None
) -> CertifiedKey:
    private_key = ec.generate_private_key(ec.SECP256R1())
    signing_key = issuer.private_key if issuer else private_key
    subject = x509.Name.from_rfc4514_string(f"CN={common_name}")
    is_authority = marker_oid != LEAF_OID
    key_usage = x509.KeyUsage(
        digital_signature=not is_authority,
        key_cert_sign=is_authority,
        crl_sign=is_authority,
        content_commitment=False,
        key_encipherment=False,
        data_encipherment=False,
        key_agreement=False,
        encipher_only=False,
        decipher_only=False,
    )
    subject_key_id = x509.SubjectKeyIdentifier.from_public_key(private_key.public_key())
    issuer_key_id = x509.AuthorityKeyIdentifier.from_issuer_public_key(signing_key.public_key())
    builder = (
        x509.CertificateBuilder()
        .subject_name(subject)
        .issuer_name(issuer.subject if issuer else subject)
        .public_key(private_key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(datetime(2000, 1, 1, tzinfo=UTC))
        .not_valid_after(datetime(2100, 1, 1, tzinfo=UTC))
        .add_extension(x509.BasicConstraints(ca=is_authority, path_length=None), critical=True)
        .add_extension(key_usage, critical=True)
        .add_extension(subject_key_id, critical=False)
        .add_extension(issuer_key_id, critical=False)
    )
    if marker_oid:
        marker = x509.UnrecognizedExtension(x509.ObjectIdentifier(marker_oid), ASN1_NULL)
        builder = builder.add_extension(marker, critical=False)
    certificate = builder.sign(signing_key, hashes.SHA256()).public_bytes(Encoding.DER)
    return CertifiedKey(private_key, subject, certificate)


class AppleSigner:
    def __init__(self) -> None:
        root = create_certified_key("Fake root")
        intermediate = create_certified_key("Fake intermediate", root, INTERMEDIATE_OID)
        leaf = create_certified_key("Fake leaf", intermediate, LEAF_OID)
        self.root_certificate = root.certificate
        self._signing_key = jwt.Key.load(leaf.private_key, "ES256")
        self._chain = [b64encode(key.certificate).decode() for key in (leaf, intermediate, root)]

    def sign_payload(self, payload: Mapping[str, object]) -> str:
        claims = {name: value for name, value in payload.items() if value is not None}
        return jwt.encode(claims, self._signing_key, "ES256", headers={"x5c": self._chain})
