from io import StringIO

import pytest
from alembic import command
from sqlalchemy import inspect, text

from app.database import build_engine_url, connect_or_exit, require_migrated_database
from dev.database import (
    build_alembic_config,
    connect_to_maintenance_database,
    create_temporary_database,
)


@pytest.fixture
def temporary_database_url():
    with create_temporary_database() as database_url:
        yield database_url


@pytest.fixture
def sql_ascii_engine_url(database_url):
    name = f"{build_engine_url(database_url).database}_ascii"
    with connect_to_maintenance_database(database_url) as connection:
        connection.execute(
            text(f"CREATE DATABASE {name} TEMPLATE template0 ENCODING SQL_ASCII LOCALE 'C'")
        )
        yield build_engine_url(database_url).set(database=name)
        connection.execute(text(f"DROP DATABASE {name}"))


def get_connection_error(port):
    with pytest.raises(SystemExit) as exit_info:
        connect_or_exit(build_engine_url(f"postgresql://errand:hunter2@127.0.0.1:{port}/errand"))
    return str(exit_info.value)


def test_connection_error_names_the_address_and_the_variable(closed_port):
    assert get_connection_error(closed_port).startswith(
        f"Cannot connect to PostgreSQL at postgresql://127.0.0.1:{closed_port}/errand. "
        "Start PostgreSQL or correct DATABASE_URL."
    )


def test_connection_error_omits_the_password(closed_port):
    assert "hunter2" not in get_connection_error(closed_port)


def test_reads_text_from_a_sql_ascii_database(sql_ascii_engine_url):
    with connect_or_exit(sql_ascii_engine_url) as connection:
        assert connection.scalar(text("SELECT '검색'")) == "검색"


@pytest.mark.parametrize("revision", ["base", "-1"])
def test_exits_when_a_migration_is_pending(temporary_database_url, revision):
    command.downgrade(build_alembic_config(temporary_database_url), revision)

    with pytest.raises(SystemExit, match="alembic upgrade head"):
        require_migrated_database(temporary_database_url)


def test_accepts_a_database_that_a_newer_release_migrated(temporary_database_url):
    with connect_or_exit(build_engine_url(temporary_database_url)) as connection:
        connection.execute(text("UPDATE alembic_version SET version_num = '9999'"))
        connection.commit()

    assert require_migrated_database(temporary_database_url) is None


def test_migrations_match_the_models(database_url):
    config = build_alembic_config(database_url)
    config.stdout = StringIO()

    command.check(config)

    assert config.stdout.getvalue() == "No new upgrade operations detected.\n"


def test_migrations_apply_again_after_a_full_downgrade(database_url):
    config = build_alembic_config(database_url)

    command.downgrade(config, "base")
    command.upgrade(config, "head")

    with connect_or_exit(build_engine_url(database_url)) as connection:
        table_names = sorted(inspect(connection).get_table_names())
    assert table_names == ["alembic_version", "operators", "publications", "subscriptions"]
