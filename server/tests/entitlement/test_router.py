import asyncio

import pytest
from sqlalchemy import func, select, text

from app.entitlement import service
from app.entitlement.models import Subscription
from tests.helpers import get_error, open_client, post_receipt

ACTIVE_TOKEN = "test:purchase-1:4102444800000"


async def test_grants_pro_until_the_expiry(client):
    response = await post_receipt(client, ACTIVE_TOKEN)

    assert response.json() == {
        "pro": True,
        "productId": "errand_pro_monthly",
        "expiresAt": "2100-01-01T00:00:00Z",
    }


@pytest.mark.parametrize("token", ["test:purchase-1:946684800000", f"{ACTIVE_TOKEN}:revoked"])
async def test_denies_an_expired_or_revoked_subscription_without_an_error(client, token):
    response = await post_receipt(client, token)

    assert (response.status_code, response.json()["pro"]) == (200, False)


async def test_rejects_another_product(client):
    response = await post_receipt(client, ACTIVE_TOKEN, product_id="other_product")

    assert get_error(response) == (400, "unknown_product")


@pytest.mark.parametrize("token", ["", "..", "two words", "nul\x00", "line\n", 7, None])
async def test_rejects_a_malformed_token(client, token):
    response = await post_receipt(client, token)

    assert get_error(response) == (422, "invalid_request")


async def test_rejects_a_declared_body_over_64_kilobytes(client):
    response = await post_receipt(client, "a" * 64_000)

    assert response.status_code == 413


async def test_rejects_a_chunked_body_over_64_kilobytes(client):
    async def generate_chunks():
        while True:
            yield b" " * 1_000

    response = await client.post("/entitlement/verify", content=generate_chunks())

    assert response.status_code == 413


async def test_is_unavailable_without_store_credentials(client, store_verifiers):
    del store_verifiers["google"]

    response = await post_receipt(client, ACTIVE_TOKEN)

    assert get_error(response) == (503, "store_unavailable")


async def test_is_unavailable_when_the_store_exceeds_the_timeout(client, store, monkeypatch):
    monkeypatch.setattr(service, "STORE_TIMEOUT_SECONDS", 0.01)
    monkeypatch.setattr(store, "fetch_subscription", lambda token: asyncio.Event().wait())

    response = await post_receipt(client, ACTIVE_TOKEN)

    assert get_error(response) == (503, "store_unavailable")


async def test_concurrent_checks_of_one_receipt_leave_one_row(client, session):
    responses = await asyncio.gather(*(post_receipt(client, ACTIVE_TOKEN) for _ in range(20)))

    assert {response.status_code for response in responses} == {200}
    assert await session.scalar(select(func.count()).select_from(Subscription)) == 1


async def test_stores_neither_the_token_nor_the_purchase_id(client, session):
    await post_receipt(client, ACTIVE_TOKEN)

    row_text = await session.scalar(text("SELECT subscriptions::text FROM subscriptions"))

    assert "purchase-1" not in row_text


class TestRateLimit:
    @pytest.fixture
    def settings(self, settings):
        return settings.model_copy(update={"receipt_rate_limit": "1/hour"})

    async def test_rejects_requests_past_the_limit(self, client):
        await post_receipt(client, ACTIVE_TOKEN)

        response = await post_receipt(client, ACTIVE_TOKEN)

        assert get_error(response) == (429, "rate_limited")
        assert 0 < int(response.headers["Retry-After"]) <= 3600

    async def test_counts_each_client_address_separately(self, app, client):
        await post_receipt(client, ACTIVE_TOKEN)

        async with open_client(app, client_address="127.0.0.2") as other_client:
            response = await post_receipt(other_client, ACTIVE_TOKEN)

        assert response.status_code == 200
