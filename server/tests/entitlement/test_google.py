from types import SimpleNamespace
from unittest.mock import Mock

import httpx
import pytest
from google.oauth2.service_account import Credentials

from app.entitlement.google import PUBLISHER_SCOPE, GoogleVerifier
from tests.helpers import get_error, post_receipt

EXPECTED_BASE_URL = (
    "https://androidpublisher.googleapis.com/androidpublisher/v3"
    "/applications/app.errand.mobile/purchases"
)
LINE_ITEM = {"productId": "errand_pro_monthly", "expiryTime": "2100-01-01T00:00:00.123456789Z"}
UNACKNOWLEDGED = "ACKNOWLEDGEMENT_STATE_PENDING"


@pytest.fixture
def auth_request():
    body = b'{"access_token": "access-token", "expires_in": 3600}'
    return Mock(return_value=SimpleNamespace(status=200, data=body))


@pytest.fixture
def store_verifiers(service_account_info, auth_request, store_api):
    credentials = Credentials.from_service_account_info(
        service_account_info, scopes=[PUBLISHER_SCOPE]
    )
    return {"google": GoogleVerifier(credentials, auth_request, store_api.http_client)}


def build_purchase_response(state="ACTIVE", **overrides):
    purchase = {
        "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
        "acknowledgementState": "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED",
        "lineItems": [LINE_ITEM],
    }
    return httpx.Response(200, json=purchase | overrides)


@pytest.mark.parametrize(
    ("state", "expected_pro"),
    [
        ("ACTIVE", True),
        ("IN_GRACE_PERIOD", True),
        ("CANCELED", True),
        ("PENDING", False),
        ("PENDING_PURCHASE_CANCELED", False),
        ("PAUSED", False),
        ("ON_HOLD", False),
        ("EXPIRED", False),
        ("UNSPECIFIED", False),
    ],
)
async def test_grants_pro_by_state(client, store_api, state, expected_pro):
    store_api.responses = [build_purchase_response(state)]

    response = await post_receipt(client, "token")

    assert response.json()["pro"] is expected_pro


async def test_denies_a_cancelled_subscription_after_its_expiry(client, store_api):
    line_item = LINE_ITEM | {"expiryTime": "2000-01-01T00:00:00Z"}
    store_api.responses = [build_purchase_response("CANCELED", lineItems=[line_item])]

    response = await post_receipt(client, "token")

    assert response.json()["pro"] is False


async def test_grants_pro_as_soon_as_a_pending_payment_completes(client, store_api):
    store_api.responses = [build_purchase_response("PENDING"), build_purchase_response("ACTIVE")]
    await post_receipt(client, "token")

    response = await post_receipt(client, "token")

    assert response.json()["pro"] is True


async def test_takes_the_expiry_from_the_line_item_of_the_product(client, store_api):
    other_line_item = {"productId": "other_product", "expiryTime": "2200-01-01T00:00:00Z"}
    store_api.responses = [build_purchase_response(lineItems=[other_line_item, LINE_ITEM])]

    response = await post_receipt(client, "token")

    assert response.json()["expiresAt"] == "2100-01-01T00:00:00.123456Z"


async def test_rejects_a_purchase_of_another_product(client, store_api):
    store_api.responses = [build_purchase_response(lineItems=[LINE_ITEM | {"productId": "other"}])]

    assert get_error(await post_receipt(client, "token")) == (400, "unknown_product")


async def test_encodes_the_token_as_one_path_segment(client, store_api):
    store_api.responses = [build_purchase_response()]

    await post_receipt(client, "a/../b?c")

    expected_url = f"{EXPECTED_BASE_URL}/subscriptionsv2/tokens/a%2F..%2Fb%3Fc"
    assert str(store_api.requests[0].url) == expected_url


async def test_authenticates_with_the_service_account(client, store_api):
    store_api.responses = [build_purchase_response()]

    await post_receipt(client, "token")

    assert store_api.requests[0].headers["Authorization"] == "Bearer access-token"


async def test_reuses_the_access_token(client, store_api, auth_request):
    store_api.responses = [build_purchase_response(), build_purchase_response()]

    await post_receipt(client, "first-token")
    await post_receipt(client, "second-token")

    assert auth_request.call_count == 1


async def test_an_abandoned_plan_change_keeps_the_linked_subscription(client, store_api):
    store_api.responses = [
        build_purchase_response("PENDING_PURCHASE_CANCELED", linkedPurchaseToken="old-token"),
        build_purchase_response("ACTIVE"),
    ]

    response = await post_receipt(client, "new-token")

    assert store_api.requests[1].url == f"{EXPECTED_BASE_URL}/subscriptionsv2/tokens/old-token"
    assert response.json()["pro"] is True


@pytest.mark.parametrize(("new_state", "expected_pro"), [("ACTIVE", False), ("PENDING", True)])
async def test_denies_a_replaced_token_once_its_successor_grants_access(
    client, store_api, new_state, expected_pro
):
    store_api.responses = [
        build_purchase_response(new_state, linkedPurchaseToken="old-token"),
        build_purchase_response("ACTIVE"),
    ]
    await post_receipt(client, "new-token")

    response = await post_receipt(client, "old-token")

    assert response.json()["pro"] is expected_pro


async def test_acknowledges_a_new_purchase(client, store_api):
    store_api.responses = [
        build_purchase_response(acknowledgementState=UNACKNOWLEDGED),
        httpx.Response(204),
    ]

    await post_receipt(client, "token")

    assert (store_api.requests[1].method, store_api.requests[1].url) == (
        "POST",
        f"{EXPECTED_BASE_URL}/subscriptions/errand_pro_monthly/tokens/token:acknowledge",
    )


@pytest.mark.parametrize("state", ["PENDING", "EXPIRED"])
async def test_does_not_acknowledge_a_purchase_without_access(client, store_api, state):
    store_api.responses = [build_purchase_response(state, acknowledgementState=UNACKNOWLEDGED)]

    await post_receipt(client, "token")

    assert [request.method for request in store_api.requests] == ["GET"]


@pytest.mark.parametrize("status_code", [400, 503])
async def test_grants_pro_when_the_acknowledgement_fails(client, store_api, status_code):
    store_api.responses = [
        build_purchase_response(acknowledgementState=UNACKNOWLEDGED),
        httpx.Response(status_code),
    ]

    response = await post_receipt(client, "token")

    assert response.json()["pro"] is True


@pytest.mark.parametrize("status_code", [400, 404, 410])
async def test_rejects_a_token_that_google_rejects(client, store_api, status_code):
    store_api.responses = [httpx.Response(status_code)]

    assert get_error(await post_receipt(client, "token")) == (400, "invalid_receipt")


@pytest.mark.parametrize(
    "api_response",
    [
        *(httpx.Response(status_code) for status_code in (401, 403, 409, 429, 500, 503)),
        httpx.Response(200, text="<html>"),
        httpx.ReadTimeout("timed out"),
    ],
    ids=repr,
)
async def test_is_unavailable_without_a_usable_response(client, store_api, api_response):
    store_api.responses = [api_response]

    assert get_error(await post_receipt(client, "token")) == (503, "store_unavailable")


async def test_is_unavailable_when_google_rejects_the_service_account(client, auth_request):
    auth_request.return_value = SimpleNamespace(status=400, data=b'{"error": "invalid_grant"}')

    assert get_error(await post_receipt(client, "token")) == (503, "store_unavailable")


async def test_logs_an_outage_without_the_token(client, store_api, caplog):
    store_api.responses = [httpx.ConnectError("cannot reach /tokens/secret-token")]

    await post_receipt(client, "secret-token")

    assert caplog.messages == [
        "store_unavailable: Play Developer API request failed with ConnectError"
    ]
