"""Runs the entry points as separate processes."""

import asyncio
import json
import sys
from contextlib import AsyncExitStack, asynccontextmanager
from queue import Queue

import httpx
import pytest
from websockets.asyncio.client import connect

from app.generate import OPENAPI_PATH
from app.jobs import create_celery_app
from app.mail.messages import Mail
from app.mail.queue import CeleryMailQueue
from dev.mail_sink import run_mail_sink
from dev.processes import WORKER_ARGUMENTS, find_free_port, run_module
from tests.helpers import (
    SHIPPED_VERSION,
    WAIT_TIMEOUT_SECONDS,
    authorize_client,
    build_file_content,
    get_error,
    get_platform_names,
    post_receipt,
    upload_file,
    wait_for_config,
)

pytestmark = pytest.mark.usefixtures("environment")

PROPAGATION_TIMEOUT_SECONDS = 2


@asynccontextmanager
async def run_servers(count, *, module="app", output=None):
    """Yield one client for each of `count` server processes."""
    async with AsyncExitStack() as stack:
        clients = []
        for _ in range(count):
            port = find_free_port()
            variables = {"SERVER_PORT": str(port)}
            stack.enter_context(run_module([module], environment=variables, output=output))
            client = httpx.AsyncClient(
                base_url=f"http://127.0.0.1:{port}", timeout=WAIT_TIMEOUT_SECONDS, trust_env=False
            )
            clients.append(await stack.enter_async_context(client))
        for client in clients:
            await wait_for_config(client, SHIPPED_VERSION)
        yield clients


def connect_socket(client):
    socket_url = client.base_url.copy_with(scheme="ws", path="/config/updates")
    return connect(str(socket_url), proxy=None)


async def test_an_upload_to_one_process_reaches_clients_of_both_within_two_seconds(operator):
    async with run_servers(2) as (first, second), connect_socket(second) as socket:
        await socket.recv()
        await authorize_client(first)

        await upload_file(first, build_file_content(name="Changed"))

        async with asyncio.timeout(PROPAGATION_TIMEOUT_SECONDS):
            version = json.loads(await socket.recv())["version"]
            configs = [await wait_for_config(client, version) for client in (first, second)]

    assert [get_platform_names(config)["youtube"] for config in configs] == ["Changed", "Changed"]


async def test_the_production_server_grants_nothing_for_a_development_receipt():
    async with run_servers(1) as (client,):
        response = await post_receipt(client, "test:purchase-1:4102444800000")

    assert get_error(response) == (503, "store_unavailable")


async def test_the_log_holds_no_receipt_or_client_address(tmp_path):
    log_path = tmp_path / "server.log"
    with log_path.open("w") as log_file:
        async with run_servers(1, output=log_file) as (client,), connect_socket(client):
            await post_receipt(client, "secret-token")

    messages = [line.split(maxsplit=3)[3] for line in log_path.read_text().splitlines()]
    assert messages == [
        f"starting on {client.base_url}",
        "store_unavailable: no credentials are configured for store=google",
    ]


async def test_schemathesis_finds_no_server_error(operator, tmp_path):
    # The development entry point has store fakes, so that receipts do not all return 503.
    async with run_servers(1, module="dev") as (client,):
        await authorize_client(client)
        process = await asyncio.create_subprocess_exec(
            sys.executable,
            "-m",
            "schemathesis.cli",
            "run",
            OPENAPI_PATH,
            f"--url={client.base_url}",
            f"--header=Authorization: {client.headers['Authorization']}",
            # Logging out would revoke the token for the remaining operations.
            "--exclude-operation-id=logout",
            "--checks=not_a_server_error,response_schema_conformance",
            "--phases=examples,coverage,fuzzing",
            "--max-examples=15",
            "--seed=1",
            cwd=tmp_path,
        )

        assert await process.wait() == 0


def test_the_worker_delivers_queued_mail(settings):
    messages = Queue()
    mail = Mail(recipients=["operator@example.com"], subject="Queued", body="Body")
    CeleryMailQueue(create_celery_app(settings)).enqueue_mail(mail)

    with run_mail_sink(settings.smtp.port, messages.put), run_module(WORKER_ARGUMENTS):
        message = messages.get(timeout=WAIT_TIMEOUT_SECONDS)

    assert message["Subject"] == "Queued"
