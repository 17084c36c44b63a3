from io import StringIO

import pytest
from sqlalchemy import select

from app.operators.__main__ import main
from app.operators.models import Operator
from tests.helpers import OPERATOR_EMAIL, OPERATOR_PASSWORD, post_login


@pytest.fixture
def run_command(environment, monkeypatch):
    async def run_main(*arguments, password=OPERATOR_PASSWORD):
        monkeypatch.setattr("sys.argv", ["app.operators", *arguments])
        monkeypatch.setattr("sys.stdin", StringIO(f"{password}\r\n"))
        await main()

    return run_main


async def test_a_created_operator_can_log_in(run_command, client):
    await run_command("create", OPERATOR_EMAIL)

    assert (await post_login(client)).status_code == 200


async def test_stores_an_argon2id_hash(run_command, session):
    await run_command("create", OPERATOR_EMAIL)

    hashed_password = await session.scalar(select(Operator.hashed_password))

    assert hashed_password.startswith("$argon2id$")


async def test_refuses_a_short_password(run_command):
    with pytest.raises(SystemExit, match="password must have 15 to 128"):
        await run_command("create", OPERATOR_EMAIL, password="short")


async def test_refuses_an_invalid_email(run_command):
    with pytest.raises(SystemExit, match="is not a valid address"):
        await run_command("create", "operator")


async def test_refuses_a_duplicate_email(run_command, operator):
    with pytest.raises(SystemExit, match="already exists"):
        await run_command("create", OPERATOR_EMAIL.upper())


async def test_a_deactivated_operator_cannot_log_in(run_command, client, operator):
    await run_command("deactivate", OPERATOR_EMAIL)

    assert (await post_login(client)).status_code == 400


async def test_refuses_to_deactivate_an_unknown_email(run_command):
    with pytest.raises(SystemExit, match="no operator has email"):
        await run_command("deactivate", OPERATOR_EMAIL)
