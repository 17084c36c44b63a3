"""Manages operator accounts: `python -m app.operators {create,deactivate} EMAIL`."""

import argparse
import asyncio
import sys
from getpass import getpass

from fastapi_users.exceptions import InvalidPasswordException, UserAlreadyExists, UserNotExists
from fastapi_users.schemas import BaseUserCreate, BaseUserUpdate
from pydantic import ValidationError

from app.database import open_session, require_migrated_database
from app.jobs import create_celery_app
from app.mail.queue import CeleryMailQueue
from app.operators.manager import OperatorManager
from app.settings import Settings, load_settings


def read_password() -> str:
    if not sys.stdin.isatty():
        return sys.stdin.readline().rstrip("\r\n")
    password = getpass("Password: ")
    if getpass("Repeat the password: ") != password:
        raise SystemExit("the two passwords differ")
    return password


async def create_operator(operator_manager: OperatorManager, email: str) -> None:
    try:
        await operator_manager.create(BaseUserCreate(email=email, password=read_password()))
    except ValidationError:
        raise SystemExit(f"email={email!r} is not a valid address") from None
    except InvalidPasswordException as error:
        raise SystemExit(error.reason) from None
    except UserAlreadyExists:
        raise SystemExit(f"an operator with email={email!r} already exists") from None
    print(f"Created operator {email}")


async def deactivate_operator(operator_manager: OperatorManager, email: str) -> None:
    try:
        operator = await operator_manager.get_by_email(email)
    except UserNotExists:
        raise SystemExit(f"no operator has email={email!r}") from None
    await operator_manager.update(BaseUserUpdate(is_active=False), operator)
    print(f"Deactivated operator {email}")


COMMANDS = {"create": create_operator, "deactivate": deactivate_operator}


async def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m app.operators")
    parser.add_argument("command", choices=COMMANDS)
    parser.add_argument("email")
    arguments = parser.parse_args()

    settings = load_settings(Settings)
    require_migrated_database(settings.database_url)
    mail_queue = CeleryMailQueue(create_celery_app(settings))
    async with open_session(settings.database_url) as session:
        operator_manager = OperatorManager(session, settings.secret_key, mail_queue.enqueue_mail)
        await COMMANDS[arguments.command](operator_manager, arguments.email)


if __name__ == "__main__":
    asyncio.run(main())
