import httpx
from google.auth.transport.requests import Request as AuthRequest
from google.oauth2.service_account import Credentials

from app.entitlement.apple import AppleCredentials, AppleVerifier
from app.entitlement.google import PUBLISHER_SCOPE, GoogleVerifier
from app.entitlement.schemas import Store
from app.entitlement.verifier import StoreVerifier, StoreVerifiers
from app.settings import AppStoreSettings, Settings


def create_store_verifiers(settings: Settings) -> StoreVerifiers:
    """Return a verifier for each store that has credentials."""
    http_client = httpx.AsyncClient()
    store_verifiers: dict[Store, StoreVerifier] = {}
    if settings.appstore:
        store_verifiers["apple"] = AppleVerifier(
            load_apple_credentials(settings.appstore), http_client, enable_online_checks=True
        )
    if settings.play_service_account_file:
        credentials = Credentials.from_service_account_file(
            settings.play_service_account_file, scopes=[PUBLISHER_SCOPE]
        )
        store_verifiers["google"] = GoogleVerifier(credentials, AuthRequest(), http_client)
    return store_verifiers


def load_apple_credentials(appstore: AppStoreSettings) -> AppleCredentials:
    directory = appstore.root_certificate_directory
    root_certificates = [path.read_bytes() for path in directory.glob("*.cer")]
    if not root_certificates:
        raise SystemExit(f"APPSTORE_ROOT_CERTIFICATE_DIRECTORY={directory} contains no .cer file")
    return AppleCredentials(
        app_apple_id=appstore.app_apple_id,
        issuer_id=appstore.issuer_id,
        key_id=appstore.key_id,
        private_key=appstore.private_key_file.read_bytes(),
        root_certificates=root_certificates,
    )
