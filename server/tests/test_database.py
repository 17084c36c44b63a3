from io import StringIO

import pytest
from alembic import command
from sqlalchemy import inspect

from app.database import build_engine_url, connect_or_exit
from dev.database import build_alembic_config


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
