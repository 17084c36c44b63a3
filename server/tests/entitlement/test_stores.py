import json

import pytest

from app.entitlement.stores import create_store_verifiers
from app.settings import Settings
from tests.entitlement.certificates import CertificateChain, encode_private_key, generate_key

pytestmark = pytest.mark.usefixtures("environment")


@pytest.fixture
def root_certificate_directory(tmp_path, monkeypatch):
    private_key_file = tmp_path / "key.p8"
    private_key_file.write_bytes(encode_private_key(generate_key()))
    monkeypatch.setenv("APPSTORE_APP_APPLE_ID", "1234")
    monkeypatch.setenv("APPSTORE_ISSUER_ID", "issuer-1")
    monkeypatch.setenv("APPSTORE_KEY_ID", "KEY123")
    monkeypatch.setenv("APPSTORE_PRIVATE_KEY_FILE", str(private_key_file))
    monkeypatch.setenv("APPSTORE_ROOT_CERTIFICATE_DIRECTORY", str(tmp_path))
    return tmp_path


def test_creates_no_verifier_without_credentials():
    assert create_store_verifiers(Settings()) == {}


def test_creates_the_apple_verifier_from_the_environment(root_certificate_directory):
    (root_certificate_directory / "root.cer").write_bytes(CertificateChain().root)

    assert list(create_store_verifiers(Settings())) == ["apple"]


@pytest.mark.usefixtures("root_certificate_directory")
def test_exits_without_an_apple_root_certificate():
    with pytest.raises(SystemExit, match=r"contains no \.cer file"):
        create_store_verifiers(Settings())


def test_exits_naming_an_invalid_apple_root_certificate(root_certificate_directory):
    (root_certificate_directory / "root.cer").write_bytes(CertificateChain().root)
    (root_certificate_directory / "download.cer").write_text("<html>")

    with pytest.raises(SystemExit, match=r"APPSTORE_ROOT_CERTIFICATE_DIRECTORY.*download\.cer"):
        create_store_verifiers(Settings())


def test_exits_on_an_invalid_apple_private_key(root_certificate_directory, tmp_path):
    (root_certificate_directory / "root.cer").write_bytes(CertificateChain().root)
    (tmp_path / "key.p8").write_text("KEY123")

    with pytest.raises(SystemExit, match="APPSTORE_PRIVATE_KEY_FILE"):
        create_store_verifiers(Settings())


def test_exits_on_a_json_file_that_is_not_a_service_account_key(tmp_path, monkeypatch):
    oauth_client_file = tmp_path / "client-secret.json"
    oauth_client_file.write_text('{"installed": {}}')
    monkeypatch.setenv("PLAY_SERVICE_ACCOUNT_FILE", str(oauth_client_file))

    with pytest.raises(SystemExit, match="PLAY_SERVICE_ACCOUNT_FILE"):
        create_store_verifiers(Settings())


def test_creates_the_google_verifier_from_the_environment(
    service_account_info, tmp_path, monkeypatch
):
    service_account_file = tmp_path / "service-account.json"
    service_account_file.write_text(json.dumps(service_account_info))
    monkeypatch.setenv("PLAY_SERVICE_ACCOUNT_FILE", str(service_account_file))

    assert list(create_store_verifiers(Settings())) == ["google"]
