"""The development entry point: `python -m dev`."""

import asyncio
import os
import signal
import sys
from contextlib import suppress

from fastapi.middleware.cors import CORSMiddleware
from fastapi_users.exceptions import UserAlreadyExists
from fastapi_users.schemas import BaseUserCreate

from app.config.shipped import load_manifest, load_platform_files
from app.database import open_session
from app.factory import create_app
from app.generate import update_manifest
from app.jobs import create_celery_app
from app.mail.queue import CeleryMailQueue, MailQueue
from app.operators.manager import OperatorManager
from app.server import run_server
from app.settings import DatabaseSettings, Settings, load_settings
from dev.database import DEFAULT_DATABASE_URL, prepare_database
from dev.environment import build_local_environment
from dev.fake_store import FakeStore
from dev.mail_sink import print_message, run_mail_sink
from dev.processes import WORKER_ARGUMENTS, run_module

OPERATOR = BaseUserCreate(email="operator@example.com", password="errand-development")
LOOPBACK_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1)(:\d+)?"


def set_default_environment() -> None:
    """Set defaults through the environment, which the worker process inherits."""
    os.environ.setdefault("DATABASE_URL", DEFAULT_DATABASE_URL)
    defaults = {
        **build_local_environment(load_settings(DatabaseSettings).database_url),
        "LOGIN_RATE_LIMIT": "1000/minute",
        "RECEIPT_RATE_LIMIT": "1000/minute",
    }
    for name, value in defaults.items():
        os.environ.setdefault(name, value)


async def create_operator_if_absent(settings: Settings, mail_queue: MailQueue) -> None:
    async with open_session(settings.database_url) as session:
        operator_manager = OperatorManager(session, settings.secret_key, mail_queue.enqueue_mail)
        with suppress(UserAlreadyExists):
            await operator_manager.create(OPERATOR)


async def warn_if_manifest_is_stale() -> None:
    manifest = await load_manifest()
    if update_manifest(manifest, await load_platform_files()) != manifest:
        print("The platform files have changed. Run `npm run generate` and restart to serve them.")


def main() -> None:
    # The default SIGTERM action would skip the cleanup that stops the worker.
    signal.signal(signal.SIGTERM, lambda *_: sys.exit())
    set_default_environment()
    settings = load_settings(Settings)
    mail_queue = CeleryMailQueue(create_celery_app(settings))
    prepare_database(settings.database_url)
    asyncio.run(create_operator_if_absent(settings, mail_queue))
    asyncio.run(warn_if_manifest_is_stale())

    app = create_app(
        settings,
        store_verifiers={"apple": FakeStore(), "google": FakeStore()},
        mail_queue=mail_queue,
    )
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=LOOPBACK_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
    )
    with run_mail_sink(settings.smtp.port, print_message), run_module(WORKER_ARGUMENTS):
        run_server(app, settings)


if __name__ == "__main__":
    main()
