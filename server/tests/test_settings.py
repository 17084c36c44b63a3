import pytest

from app.settings import Settings, load_settings

pytestmark = pytest.mark.usefixtures("environment")


@pytest.mark.parametrize("name", ["DATABASE_URL", "SECRET_KEY", "BROKER_URL", "SMTP_HOST"])
def test_exits_naming_a_missing_variable(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit, match=f"{name}: Field required"):
        load_settings(Settings)


@pytest.mark.parametrize("secret_key", ["0123456789abcdefghij", "changethis" * 4, "a" * 64])
def test_exits_on_a_weak_secret(monkeypatch, secret_key):
    monkeypatch.setenv("SECRET_KEY", secret_key)

    with pytest.raises(SystemExit, match=r"SECRET_KEY: .*at least 32 characters"):
        load_settings(Settings)


def test_exit_message_omits_the_invalid_value(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "mysql://errand:hunter2@127.0.0.1/errand")

    with pytest.raises(SystemExit, match="DATABASE_URL") as exit_info:
        load_settings(Settings)

    assert "hunter2" not in str(exit_info.value)


def test_exits_on_incomplete_app_store_credentials(monkeypatch):
    monkeypatch.setenv("APPSTORE_KEY_ID", "KEY123")

    with pytest.raises(SystemExit, match="APPSTORE_ISSUER_ID: Field required"):
        load_settings(Settings)


def test_exits_naming_an_smtp_variable_when_none_is_set(monkeypatch):
    for name in ["SMTP_HOST", "SMTP_PORT", "SMTP_ENCRYPTION", "SMTP_SENDER"]:
        monkeypatch.delenv(name)

    with pytest.raises(SystemExit, match="SMTP_HOST: Field required"):
        load_settings(Settings)


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("LOGIN_RATE_LIMIT", "often"),
        pytest.param("BROKER_URL", "localhost:6379", id="BROKER_URL without a scheme"),
        pytest.param("DATABASE_URL", "postgresql://localhost/", id="DATABASE_URL without a name"),
    ],
)
def test_exits_naming_an_invalid_variable(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=name):
        load_settings(Settings)
