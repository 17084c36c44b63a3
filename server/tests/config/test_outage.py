import asyncio
from contextlib import suppress

import pytest
from sqlalchemy import make_url

from app.publishing.service import publish_files
from app.settings import Settings
from tests.helpers import (
    CONFIG_PATH,
    SHIPPED_VERSION,
    build_file_content,
    get_error,
    get_platform_names,
    post_receipt,
    upload_file,
    wait_for_config,
)

ACTIVE_TOKEN = "test:purchase-1:4102444800000"


class DatabaseProxy:
    """A TCP proxy that drops every connection during a simulated outage."""

    def __init__(self, target_url):
        self._target_url = target_url
        self._is_available = True
        self._writers = []

    def start_outage(self):
        self._is_available = False
        for writer in self._writers:
            writer.close()

    def end_outage(self):
        self._is_available = True

    async def handle_connection(self, client_reader, client_writer):
        server_reader, server_writer = await asyncio.open_connection(
            self._target_url.host, self._target_url.port or 5432
        )
        self._writers += [client_writer, server_writer]
        await asyncio.gather(
            self._forward_stream(client_reader, server_writer),
            self._forward_stream(server_reader, client_writer),
        )

    async def _forward_stream(self, reader, writer):
        with suppress(ConnectionError):
            while self._is_available and (data := await reader.read(65_536)):
                writer.write(data)
                await writer.drain()
        writer.close()


@pytest.fixture
def proxy(database_url):
    return DatabaseProxy(make_url(str(database_url)))


@pytest.fixture
async def settings(environment, database_url, proxy):
    async with await asyncio.start_server(proxy.handle_connection, "127.0.0.1", 0) as server:
        host, port = server.sockets[0].getsockname()
        proxy_url = make_url(str(database_url)).set(host=host, port=port)
        yield Settings(database_url=proxy_url.render_as_string(hide_password=False))


@pytest.mark.parametrize("path", [CONFIG_PATH, "/health"])
async def test_keeps_answering_during_an_outage(client, proxy, path):
    proxy.start_outage()

    assert (await client.get(path)).status_code == 200


async def test_catches_up_with_a_publication_made_during_an_outage(
    operator_client, proxy, session, operator
):
    await upload_file(operator_client, build_file_content(name="Before"))
    await wait_for_config(operator_client, SHIPPED_VERSION + 1)
    proxy.start_outage()
    file_texts = {"youtube": build_file_content(name="During").decode()}
    await publish_files(session, file_texts, source="upload", author=operator)

    proxy.end_outage()

    config = await wait_for_config(operator_client, SHIPPED_VERSION + 2)
    assert get_platform_names(config)["youtube"] == "During"


async def test_receipt_verification_is_unavailable_during_an_outage(client, proxy):
    proxy.start_outage()

    assert get_error(await post_receipt(client, ACTIVE_TOKEN)) == (503, "database_unavailable")


async def test_the_first_verification_after_an_outage_succeeds(client, proxy):
    await post_receipt(client, ACTIVE_TOKEN)
    proxy.start_outage()
    proxy.end_outage()

    assert (await post_receipt(client, ACTIVE_TOKEN)).status_code == 200
