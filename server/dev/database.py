import os
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

from alembic import command
from alembic.config import Config
from pydantic import PostgresDsn
from sqlalchemy import Connection, make_url, text

from app.database import build_engine_url, connect_or_exit
from dev.processes import SERVER_DIRECTORY

DEFAULT_DATABASE_URL = "postgresql://127.0.0.1:5432/errand_dev"


def connect_to_maintenance_database(database_url: PostgresDsn) -> Connection:
    connection = connect_or_exit(build_engine_url(database_url).set(database="postgres"))
    return connection.execution_options(isolation_level="AUTOCOMMIT")


def create_database_if_absent(database_url: PostgresDsn) -> None:
    name = str(build_engine_url(database_url).database)
    with connect_to_maintenance_database(database_url) as connection:
        query = text("SELECT true FROM pg_database WHERE datname = :name")
        if not connection.scalar(query, {"name": name}):
            quoted_name = connection.dialect.identifier_preparer.quote(name)
            connection.execute(
                text(f"CREATE DATABASE {quoted_name} TEMPLATE template0 ENCODING UTF8")
            )


def drop_database(database_url: PostgresDsn) -> None:
    name = str(build_engine_url(database_url).database)
    with connect_to_maintenance_database(database_url) as connection:
        # Replaces WITH (FORCE), which fails for a non-superuser while autovacuum is connected.
        terminate_sessions = text(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
            "WHERE datname = :name AND usename = current_user"
        )
        connection.execute(terminate_sessions, {"name": name})
        quoted_name = connection.dialect.identifier_preparer.quote(name)
        connection.execute(text(f"DROP DATABASE IF EXISTS {quoted_name}"))


def build_alembic_config(database_url: PostgresDsn) -> Config:
    return Config(
        toml_file=SERVER_DIRECTORY / "pyproject.toml", attributes={"database_url": database_url}
    )


def prepare_database(database_url: PostgresDsn) -> None:
    create_database_if_absent(database_url)
    command.upgrade(build_alembic_config(database_url), "head")


@contextmanager
def create_temporary_database() -> Iterator[PostgresDsn]:
    """Create, migrate and finally drop a database on the server that DATABASE_URL names."""
    name = f"errand_temporary_{uuid4().hex}"
    url = make_url(os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL)).set(database=name)
    database_url = PostgresDsn(url.render_as_string(hide_password=False))
    try:
        prepare_database(database_url)
        yield database_url
    finally:
        drop_database(database_url)
