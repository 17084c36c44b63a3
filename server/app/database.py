from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import datetime
from pathlib import Path
from typing import Annotated, Any, ClassVar

import sqlalchemy
from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from fastapi import Depends, Request
from pydantic import PostgresDsn
from sqlalchemy import URL, Connection, DateTime, NullPool, make_url
from sqlalchemy.exc import OperationalError
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, create_async_engine
from sqlalchemy.orm import DeclarativeBase

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"
CONNECTION_PARAMETERS = {
    # Otherwise psycopg returns bytes from SQL_ASCII, which initdb chooses without a locale.
    "client_encoding": "utf8",
    "connect_timeout": 5,
    # These turn a silently dropped connection into an error within 30 seconds.
    "keepalives_idle": 15,
    "keepalives_interval": 5,
    "keepalives_count": 3,
    "tcp_user_timeout": 30_000,
}


class Base(DeclarativeBase):
    type_annotation_map: ClassVar[dict[type, Any]] = {datetime: DateTime(timezone=True)}


def build_engine_url(database_url: PostgresDsn) -> URL:
    return make_url(str(database_url)).set(drivername="postgresql+psycopg")


def create_engine(database_url: PostgresDsn) -> AsyncEngine:
    return create_async_engine(
        build_engine_url(database_url),
        connect_args=CONNECTION_PARAMETERS,
        pool_pre_ping=True,
        hide_parameters=True,
    )


def create_session(engine: AsyncEngine) -> AsyncSession:
    return AsyncSession(engine, expire_on_commit=False)


@asynccontextmanager
async def open_session(database_url: PostgresDsn) -> AsyncIterator[AsyncSession]:
    """Open a session on its own engine, for a command or a job."""
    engine = create_engine(database_url)
    try:
        async with create_session(engine) as session:
            yield session
    finally:
        await engine.dispose()


def connect_or_exit(engine_url: URL) -> Connection:
    """Open a synchronous connection for a command, or exit with a message without credentials."""
    engine = sqlalchemy.create_engine(
        engine_url, connect_args=CONNECTION_PARAMETERS, poolclass=NullPool
    )
    try:
        return engine.connect()
    except OperationalError as error:
        address = URL.create(
            "postgresql", host=engine_url.host, port=engine_url.port, database=engine_url.database
        )
        reason = str(error.orig).splitlines()[0]
        raise SystemExit(
            f"Cannot connect to PostgreSQL at {address}. "
            f"Start PostgreSQL or correct DATABASE_URL. Reason: {reason}"
        ) from None


def require_migrated_database(database_url: PostgresDsn) -> None:
    """Exit when a migration is pending. An unknown revision is a newer release's, and passes."""
    with connect_or_exit(build_engine_url(database_url)) as connection:
        revision = MigrationContext.configure(connection).get_current_revision()
    scripts = ScriptDirectory(MIGRATIONS_DIRECTORY).walk_revisions()
    if revision is None or revision in [script.down_revision for script in scripts]:
        raise SystemExit("The database has pending migrations. Run `alembic upgrade head`.")


async def get_session(request: Request) -> AsyncIterator[AsyncSession]:
    async with create_session(request.app.state.engine) as session:
        yield session


SessionDep = Annotated[AsyncSession, Depends(get_session, scope="function")]
