from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import httpx
from cryptography.hazmat.primitives.serialization import load_pem_private_key
from cryptography.x509 import load_der_x509_certificate
from google.auth.transport.requests import Request as AuthRequest
from google.oauth2.service_account import Credentials

from app.entitlement.apple import AppleCredentials, AppleVerifier
from app.entitlement.google import PUBLISHER_SCOPE, GoogleVerifier
from app.entitlement.schemas import Store
from app.entitlement.verifier import StoreVerifier, StoreVerifiers
from app.settings import AppStoreSettings, Settings


def create_store_verifiers(settings: Settings) -> StoreVerifiers:
    """Return a verifier for each store that has credentials. Exits on an unusable file."""
    http_client = httpx.AsyncClient()
    store_verifiers: dict[Store, StoreVerifier] = {}
    if settings.appstore:
        store_verifiers["apple"] = AppleVerifier(
            load_apple_credentials(settings.appstore), http_client, enable_online_checks=True
        )
    if settings.play_service_account_file:
        with exit_on_invalid_file("PLAY_SERVICE_ACCOUNT_FILE", settings.play_service_account_file):
            credentials = Credentials.from_service_account_file(
                settings.play_service_account_file, scopes=[PUBLISHER_SCOPE]
            )
        store_verifiers["google"] = GoogleVerifier(credentials, AuthRequest(), http_client)
    return store_verifiers


def load_apple_credentials(appstore: AppStoreSettings) -> AppleCredentials:
    with exit_on_invalid_file("APPSTORE_PRIVATE_KEY_FILE", appstore.private_key_file):
        private_key = appstore.private_key_file.read_bytes()
        load_pem_private_key(private_key, password=None)
    return AppleCredentials(
        app_apple_id=appstore.app_apple_id,
        issuer_id=appstore.issuer_id,
        key_id=appstore.key_id,
        private_key=private_key,
        root_certificates=load_root_certificates(appstore.root_certificate_directory),
    )


def load_root_certificates(directory: Path) -> list[bytes]:
    certificates = []
    for path in directory.glob("*.cer"):
        with exit_on_invalid_file("APPSTORE_ROOT_CERTIFICATE_DIRECTORY", path):
            certificate = path.read_bytes()
            # With one unparsable root, Apple's library rejects every receipt as forged.
            load_der_x509_certificate(certificate)
        certificates.append(certificate)
    if not certificates:
        raise SystemExit(f"APPSTORE_ROOT_CERTIFICATE_DIRECTORY={directory} contains no .cer file")
    return certificates


@contextmanager
def exit_on_invalid_file(variable_name: str, path: Path) -> Iterator[None]:
    try:
        yield
    except (OSError, ValueError) as error:
        raise SystemExit(f"{variable_name}: cannot load {path}: {error}") from None
