from unittest.mock import Mock

import httpx
import pytest
from jose import jwt

from app.entitlement.apple import AppleCredentials, AppleVerifier
from tests.entitlement.certificates import CertificateChain, encode_private_key, generate_key
from tests.helpers import get_error, post_receipt

CHAIN = CertificateChain()
CREDENTIALS = AppleCredentials(
    app_apple_id=1234,
    issuer_id="issuer-1",
    key_id="KEY123",
    private_key=encode_private_key(generate_key()),
    root_certificates=[CHAIN.root],
)
YEAR_2000_MS = 946_684_800_000
YEAR_2100_MS = 4_102_444_800_000
ACTIVE, EXPIRED, BILLING_RETRY, BILLING_GRACE_PERIOD, REVOKED = 1, 2, 3, 4, 5
TRANSACTION = {
    "originalTransactionId": "1000",
    "bundleId": "app.errand.mobile",
    "productId": "errand_pro_monthly",
    "environment": "Production",
    "expiresDate": YEAR_2100_MS,
}
RENEWAL = {"environment": "Production"}


@pytest.fixture
def store_verifiers(store_api):
    return {"apple": AppleVerifier(CREDENTIALS, store_api.http_client, enable_online_checks=False)}


def sign_transaction(**overrides):
    return CHAIN.sign_payload(TRANSACTION | overrides)


def build_status_response(**overrides):
    status_item = {
        "status": ACTIVE,
        "originalTransactionId": "1000",
        "signedTransactionInfo": sign_transaction(),
        "signedRenewalInfo": CHAIN.sign_payload(RENEWAL),
    }
    return httpx.Response(200, json={"data": [{"lastTransactions": [status_item | overrides]}]})


async def post_transaction(client, **overrides):
    return await post_receipt(client, sign_transaction(**overrides), store="apple")


@pytest.mark.parametrize(
    ("status", "expected_pro"),
    [(ACTIVE, True), (EXPIRED, False), (BILLING_RETRY, False), (REVOKED, False), (99, False)],
)
async def test_grants_pro_by_status(client, store_api, status, expected_pro):
    store_api.responses = [build_status_response(status=status)]

    response = await post_transaction(client)

    assert response.json()["pro"] is expected_pro


async def test_grants_pro_until_the_end_of_the_grace_period(client, store_api):
    renewal = RENEWAL | {"gracePeriodExpiresDate": YEAR_2100_MS}
    store_api.responses = [
        build_status_response(
            status=BILLING_GRACE_PERIOD,
            signedTransactionInfo=sign_transaction(expiresDate=YEAR_2000_MS),
            signedRenewalInfo=CHAIN.sign_payload(renewal),
        )
    ]

    entitlement = (await post_transaction(client)).json()

    assert (entitlement["pro"], entitlement["expiresAt"]) == (True, "2100-01-01T00:00:00Z")


async def test_returns_the_renewed_expiry_for_an_outdated_receipt(client, store_api):
    store_api.responses = [build_status_response()]

    response = await post_transaction(client, expiresDate=YEAR_2000_MS)

    assert response.json()["expiresAt"] == "2100-01-01T00:00:00Z"


@pytest.mark.parametrize("field", ["expiresDate", "revocationDate"])
async def test_denies_an_active_status_whose_transaction_has_ended(client, store_api, field):
    signed_transaction = sign_transaction(**{field: YEAR_2000_MS})
    store_api.responses = [build_status_response(signedTransactionInfo=signed_transaction)]

    response = await post_transaction(client)

    assert response.json()["pro"] is False


@pytest.mark.parametrize(
    ("environment_name", "expected_host"),
    [("Production", "api.storekit.apple.com"), ("Sandbox", "api.storekit-sandbox.apple.com")],
)
async def test_verifies_in_the_environment_of_the_receipt(
    client, store_api, environment_name, expected_host
):
    store_api.responses = [
        build_status_response(
            signedTransactionInfo=sign_transaction(environment=environment_name),
            signedRenewalInfo=CHAIN.sign_payload({"environment": environment_name}),
        )
    ]

    response = await post_transaction(client, environment=environment_name)

    assert store_api.requests[0].url == f"https://{expected_host}/inApps/v1/subscriptions/1000"
    assert response.json()["pro"] is True


async def test_authenticates_with_the_configured_issuer(client, store_api):
    store_api.responses = [build_status_response()]

    await post_transaction(client)

    token = store_api.requests[0].headers["Authorization"].removeprefix("Bearer ")
    assert jwt.get_unverified_claims(token)["iss"] == "issuer-1"


@pytest.mark.parametrize(
    "token",
    [
        pytest.param("not-a-jws", id="malformed"),
        pytest.param("test:purchase-1:4102444800000", id="development receipt"),
        pytest.param(CertificateChain().sign_payload(TRANSACTION), id="untrusted root"),
        pytest.param(CHAIN.sign_payload(TRANSACTION, key=generate_key()), id="other key"),
        pytest.param(jwt.encode(TRANSACTION, "secret", headers={"x5c": CHAIN.x5c}), id="HS256"),
        pytest.param(sign_transaction(bundleId="com.example.other"), id="other app"),
        pytest.param(sign_transaction(environment="Xcode"), id="Xcode"),
        pytest.param(sign_transaction(environment="LocalTesting"), id="local testing"),
        pytest.param(sign_transaction(originalTransactionId=None), id="no transaction ID"),
    ],
)
async def test_rejects_an_invalid_receipt(client, token):
    response = await post_receipt(client, token, store="apple")

    assert get_error(response) == (400, "invalid_receipt")


async def test_rejects_a_receipt_for_another_product(client):
    response = await post_transaction(client, productId="other_product")

    assert get_error(response) == (400, "unknown_product")


async def test_rejects_a_subscription_that_changed_to_another_product(client, store_api):
    signed_transaction = sign_transaction(productId="other_product")
    store_api.responses = [build_status_response(signedTransactionInfo=signed_transaction)]

    assert get_error(await post_transaction(client)) == (400, "unknown_product")


@pytest.mark.parametrize("error_code", [4040002, 4040004, 4040006, 4040010, 4290000, 5000001])
async def test_is_unavailable_on_an_api_error(client, store_api, error_code):
    body = {"errorCode": error_code, "errorMessage": "Failed."}
    store_api.responses = [httpx.Response(error_code // 10_000, json=body)]

    assert get_error(await post_transaction(client)) == (503, "store_unavailable")


@pytest.mark.parametrize(
    "api_response",
    [
        pytest.param(httpx.Response(401), id="rejected credentials"),
        pytest.param(httpx.ConnectError("refused"), id="connection error"),
        pytest.param(httpx.Response(200, text="<html>"), id="not JSON"),
        pytest.param(build_status_response(originalTransactionId="2000"), id="other subscription"),
        pytest.param(
            build_status_response(
                signedTransactionInfo=CertificateChain().sign_payload(TRANSACTION)
            ),
            id="untrusted transaction",
        ),
        pytest.param(
            build_status_response(signedRenewalInfo=CertificateChain().sign_payload(RENEWAL)),
            id="untrusted renewal",
        ),
        pytest.param(build_status_response(status=BILLING_GRACE_PERIOD), id="no expiry"),
    ],
)
async def test_is_unavailable_without_a_usable_response(client, store_api, api_response):
    store_api.responses = [api_response]

    assert get_error(await post_transaction(client)) == (503, "store_unavailable")


async def test_is_unavailable_when_the_revocation_check_fails(
    client, store_api, store_verifiers, monkeypatch
):
    monkeypatch.setattr("requests.post", Mock(side_effect=ConnectionError))
    store_verifiers["apple"] = AppleVerifier(
        CREDENTIALS, store_api.http_client, enable_online_checks=True
    )

    assert get_error(await post_transaction(client)) == (503, "store_unavailable")
