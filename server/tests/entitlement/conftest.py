import httpx
import pytest
from cryptography.hazmat.primitives.asymmetric import rsa

from tests.entitlement.certificates import encode_private_key
from tests.helpers import open_client


class MockStoreApi:
    """Answers each request with the next of `responses`, raising those that are exceptions."""

    def __init__(self):
        self.requests = []
        self.responses = []
        self.http_client = httpx.AsyncClient(transport=httpx.MockTransport(self._handle_request))

    def _handle_request(self, request):
        self.requests.append(request)
        response = self.responses.pop(0)
        if isinstance(response, Exception):
            raise response
        return response


@pytest.fixture
async def client(app):
    """Skips the application's start-up, which only loads the config."""
    async with open_client(app) as client:
        yield client
    await app.state.engine.dispose()


@pytest.fixture
def store_api():
    return MockStoreApi()


@pytest.fixture(scope="session")
def service_account_info():
    key = rsa.generate_private_key(public_exponent=65537, key_size=2048)
    return {
        "client_email": "verifier@example.com",
        "token_uri": "https://oauth.invalid/token",
        "private_key": encode_private_key(key).decode(),
    }
