import secrets

from pydantic import PostgresDsn

from app.database import build_engine_url
from dev.processes import find_free_port


def build_local_environment(database_url: PostgresDsn) -> dict[str, str]:
    """Return every required variable, with PostgreSQL as the broker and a loopback SMTP port."""
    engine_url = build_engine_url(database_url).render_as_string(hide_password=False)
    return {
        "DATABASE_URL": str(database_url),
        "BROKER_URL": f"sqla+{engine_url}",
        "SECRET_KEY": secrets.token_urlsafe(32),
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(find_free_port()),
        "SMTP_ENCRYPTION": "none",
        "SMTP_SENDER": "errand@example.com",
    }
