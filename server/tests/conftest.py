import socket

import pytest
from sqlalchemy import text

from app.database import build_engine_url, connect_or_exit, open_session
from app.factory import create_app
from app.settings import Settings
from dev.database import create_temporary_database
from dev.environment import build_local_environment
from dev.fake_store import FakeStore
from tests.helpers import (
    SECRET_KEY,
    FakeMailQueue,
    authorize_client,
    insert_operator,
    open_client,
)


@pytest.fixture(scope="session")
def migrated_database_url():
    with create_temporary_database() as database_url:
        yield database_url


@pytest.fixture
def database_url(migrated_database_url):
    with connect_or_exit(build_engine_url(migrated_database_url)) as connection:
        connection.execute(text("TRUNCATE operators, publications, subscriptions"))
        connection.execute(text("DROP TABLE IF EXISTS kombu_message, kombu_queue"))
        connection.commit()
    return migrated_database_url


@pytest.fixture
def environment(database_url, monkeypatch):
    """Valid production variables, which child processes inherit."""
    variables = build_local_environment(database_url) | {"SECRET_KEY": SECRET_KEY}
    for name, value in variables.items():
        monkeypatch.setenv(name, value)


@pytest.fixture
def settings(environment):
    return Settings()


@pytest.fixture
async def session(database_url):
    async with open_session(database_url) as session:
        yield session


@pytest.fixture
def store():
    return FakeStore()


@pytest.fixture
def store_verifiers(store):
    return {"apple": store, "google": store}


@pytest.fixture
def mail_queue():
    return FakeMailQueue()


@pytest.fixture
def app(settings, store_verifiers, mail_queue):
    return create_app(settings, store_verifiers=store_verifiers, mail_queue=mail_queue)


@pytest.fixture
async def client(app):
    async with app.router.lifespan_context(app), open_client(app) as client:
        yield client


@pytest.fixture
async def operator(session):
    return await insert_operator(session)


@pytest.fixture
async def operator_client(client, operator):
    await authorize_client(client)
    return client


@pytest.fixture
def closed_port():
    """A reserved loopback port that refuses connections."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        yield reserved_socket.getsockname()[1]
