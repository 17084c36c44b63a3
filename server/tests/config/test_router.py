import asyncio

import pytest

from app.config import router
from tests.helpers import CONFIG_PATH, SHIPPED_VERSION, WAIT_TIMEOUT_SECONDS, get_error


async def test_serves_the_shipped_version_on_a_new_database(client):
    response = await client.get(CONFIG_PATH)

    assert response.json()["version"] == SHIPPED_VERSION


async def test_serves_seven_capabilities_for_each_of_twelve_platforms(client):
    response = await client.get(CONFIG_PATH)

    assert len(response.json()["capabilities"]) == 84


async def test_allows_shared_caching(client):
    response = await client.get(CONFIG_PATH)

    assert response.headers["Cache-Control"] == "public, max-age=300, stale-if-error=86400"
    assert response.headers["Vary"] == "Accept-Encoding"


@pytest.mark.parametrize(
    ("accept_encoding", "expected_encoding"), [("br, gzip", "gzip"), ("identity", None)]
)
async def test_compresses_only_on_request(client, accept_encoding, expected_encoding):
    response = await client.get(CONFIG_PATH, headers={"Accept-Encoding": accept_encoding})

    assert response.headers.get("Content-Encoding") == expected_encoding
    assert response.json()["version"] == SHIPPED_VERSION


async def test_returns_not_modified_for_the_current_etag(client):
    etag = (await client.get(CONFIG_PATH)).headers["ETag"]

    response = await client.get(CONFIG_PATH, headers={"If-None-Match": f'"other", {etag}'})

    assert (response.status_code, response.content) == (304, b"")


async def test_returns_the_new_config_for_an_outdated_etag(app, client):
    etag = (await client.get(CONFIG_PATH)).headers["ETag"]
    app.state.config_cache.update_config(SHIPPED_VERSION + 1, '"new config"')

    response = await client.get(CONFIG_PATH, headers={"If-None-Match": etag})

    assert response.json() == "new config"


async def test_waits_for_a_version_that_another_instance_announced(app, client, monkeypatch):
    monkeypatch.setattr(router, "VERSION_WAIT_TIMEOUT_SECONDS", WAIT_TIMEOUT_SECONDS)
    asyncio.get_running_loop().call_later(
        0.1, app.state.config_cache.update_config, SHIPPED_VERSION + 1, '"new config"'
    )

    response = await client.get(CONFIG_PATH, params={"version": SHIPPED_VERSION + 1})

    assert response.json() == "new config"


async def test_forbids_caching_a_config_older_than_the_requested_version(client):
    response = await client.get(CONFIG_PATH, params={"version": SHIPPED_VERSION + 1})

    assert response.headers["Cache-Control"] == "no-store"


async def test_rejects_a_version_that_is_not_an_integer(client):
    response = await client.get(CONFIG_PATH, params={"version": "latest"})

    assert get_error(response) == (422, "invalid_request")


async def test_health_reports_the_served_version(client):
    response = await client.get("/health")

    assert response.json() == {"configVersion": SHIPPED_VERSION}
