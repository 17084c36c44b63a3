from datetime import timedelta
from typing import Annotated, Literal, TypeVar

import limits
from pydantic import (
    AfterValidator,
    BaseModel,
    DirectoryPath,
    EmailStr,
    Field,
    FilePath,
    PostgresDsn,
    SecretStr,
    ValidationError,
)
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 12


def validate_secret_key(secret_key: SecretStr) -> SecretStr:
    value = secret_key.get_secret_value()
    if len(value) < MIN_SECRET_LENGTH or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTERS:
        raise ValueError(
            f"must have at least {MIN_SECRET_LENGTH} characters, "
            f"{MIN_SECRET_DISTINCT_CHARACTERS} of them distinct; use `openssl rand -base64 32`"
        )
    return secret_key


def validate_database_url(database_url: PostgresDsn) -> PostgresDsn:
    if database_url.path in (None, "/"):
        raise ValueError("must name a database, as in postgresql://host:5432/errand")
    return database_url


def validate_broker_url(broker_url: SecretStr) -> SecretStr:
    # Celery would read a bare address as that of an AMQP broker.
    if "://" not in broker_url.get_secret_value():
        raise ValueError("must have a scheme, as in redis://host:6379/0")
    return broker_url


def validate_rate_limit(rate_limit: str) -> str:
    limits.parse(rate_limit)
    return rate_limit


RateLimit = Annotated[str, AfterValidator(validate_rate_limit)]


class SmtpSettings(BaseModel):
    host: str
    port: int = 587
    encryption: Literal["starttls", "tls", "none"] = "starttls"
    username: str = ""
    password: SecretStr = SecretStr("")
    sender: EmailStr


class AppStoreSettings(BaseModel):
    app_apple_id: int
    issuer_id: str
    key_id: str
    private_key_file: FilePath
    root_certificate_directory: DirectoryPath


class DatabaseSettings(BaseSettings):
    """The subset that migrations need."""

    model_config = SettingsConfigDict(
        env_ignore_empty=True, env_nested_delimiter="_", env_nested_max_split=1
    )

    database_url: Annotated[PostgresDsn, AfterValidator(validate_database_url)]


class Settings(DatabaseSettings):
    server_host: str = "127.0.0.1"
    server_port: int = 8000
    secret_key: Annotated[SecretStr, AfterValidator(validate_secret_key)]
    access_token_lifetime: timedelta = timedelta(hours=1)
    login_rate_limit: RateLimit = "10/minute"
    receipt_rate_limit: RateLimit = "60/minute"
    broker_url: Annotated[SecretStr, AfterValidator(validate_broker_url)]
    # Validating an empty default reports SMTP_HOST as missing, not the prefix SMTP.
    smtp: SmtpSettings = Field(default={}, validate_default=True)
    appstore: AppStoreSettings | None = None
    play_service_account_file: FilePath | None = None


SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read the environment, or exit naming each invalid variable but never its value."""
    try:
        return settings_class()
    except ValidationError as error:
        lines = [
            f"  {'_'.join(map(str, issue['loc'])).upper()}: {issue['msg']}"
            for issue in error.errors()
        ]
        raise SystemExit("\n".join(["Invalid environment variables:", *lines])) from None
