import pytest
from fastapi.testclient import TestClient

from tests.helpers import SHIPPED_VERSION


@pytest.fixture
def socket_client(app):
    with TestClient(app) as socket_client:
        yield socket_client


def test_announces_the_current_version_on_connection(socket_client):
    with socket_client.websocket_connect("/config/updates") as socket:
        assert socket.receive_json() == {"version": SHIPPED_VERSION}


def test_announces_a_new_version_to_every_socket(app, socket_client):
    with (
        socket_client.websocket_connect("/config/updates") as first,
        socket_client.websocket_connect("/config/updates") as second,
    ):
        first.receive_json()
        second.receive_json()

        socket_client.portal.call(app.state.config_cache.update_config, SHIPPED_VERSION + 1, "{}")

        assert first.receive_json() == second.receive_json() == {"version": SHIPPED_VERSION + 1}


def test_closes_a_socket_that_sends_a_message(socket_client):
    with socket_client.websocket_connect("/config/updates") as socket:
        socket.receive_json()

        socket.send_text("message")

        assert socket.receive()["code"] == 1008
