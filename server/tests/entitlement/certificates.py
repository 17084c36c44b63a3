"""A certificate chain with the structure of the App Store's, which passes strict validation."""

from base64 import b64encode
from datetime import UTC, datetime

from cryptography import x509
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from jose import jws

INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"
LEAF_OID = "1.2.840.113635.100.6.11.1"
DER_NULL = b"\x05\x00"


def generate_key():
    return ec.generate_private_key(ec.SECP256R1())


def encode_private_key(key):
    return key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())


def build_certificate(name, key, issuer_name, issuer_key, *, is_authority, oid=None):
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
    issuer_key_id = x509.AuthorityKeyIdentifier.from_issuer_public_key(issuer_key.public_key())
    ocsp_responder = x509.AccessDescription(
        x509.OID_OCSP, x509.UniformResourceIdentifier("http://ocsp.invalid")
    )
    builder = (
        x509.CertificateBuilder()
        .subject_name(x509.Name.from_rfc4514_string(f"CN={name}"))
        .issuer_name(x509.Name.from_rfc4514_string(f"CN={issuer_name}"))
        .public_key(key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(datetime(2020, 1, 1, tzinfo=UTC))
        .not_valid_after(datetime(2120, 1, 1, tzinfo=UTC))
        .add_extension(x509.BasicConstraints(ca=is_authority, path_length=None), critical=True)
        .add_extension(key_usage, critical=True)
        .add_extension(x509.SubjectKeyIdentifier.from_public_key(key.public_key()), critical=False)
        .add_extension(issuer_key_id, critical=False)
        .add_extension(x509.AuthorityInformationAccess([ocsp_responder]), critical=False)
    )
    if oid:
        marker = x509.UnrecognizedExtension(x509.ObjectIdentifier(oid), DER_NULL)
        builder = builder.add_extension(marker, critical=False)
    return builder.sign(issuer_key, SHA256()).public_bytes(Encoding.DER)


class CertificateChain:
    def __init__(self):
        root_key, intermediate_key, self.leaf_key = generate_key(), generate_key(), generate_key()
        self.root = build_certificate("Root", root_key, "Root", root_key, is_authority=True)
        intermediate = build_certificate(
            "Issuer", intermediate_key, "Root", root_key, is_authority=True, oid=INTERMEDIATE_OID
        )
        leaf = build_certificate(
            "Leaf", self.leaf_key, "Issuer", intermediate_key, is_authority=False, oid=LEAF_OID
        )
        self.x5c = [b64encode(der).decode() for der in (leaf, intermediate, self.root)]

    def sign_payload(self, payload, key=None):
        private_key = encode_private_key(key or self.leaf_key)
        return jws.sign(payload, private_key, headers={"x5c": self.x5c}, algorithm="ES256")
