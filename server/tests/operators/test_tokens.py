import time
from uuid import uuid4

import pytest
from jose import jwt
from jose.utils import base64url_encode

from app.factory import create_api
from tests.helpers import SECRET_KEY, post_login

PUBLIC_OPERATIONS = {"login", "forgot_password", "reset_password"}
PROTECTED_ROUTES = [
    (method, path.format(platform_id="youtube", version=1))
    for path, operations in create_api().openapi()["paths"].items()
    for method, operation in operations.items()
    if path.startswith("/operator") and operation["operationId"] not in PUBLIC_OPERATIONS
]


def build_token(operator, key=SECRET_KEY, algorithm="HS256", **overrides):
    """An override of None removes the claim."""
    claims = {"sub": str(operator.id), "aud": "errand:operator", "exp": 2**32, "generation": 0}
    claims = {name: value for name, value in (claims | overrides).items() if value is not None}
    return jwt.encode(claims, key, algorithm)


async def collect_status_codes(client, token):
    headers = {"Authorization": f"Bearer {token}"} if token else {}
    return {
        (await client.request(method, path, headers=headers)).status_code
        for method, path in PROTECTED_ROUTES
    }


async def test_accepts_a_correctly_signed_token(client, operator):
    headers = {"Authorization": f"Bearer {build_token(operator)}"}

    response = await client.get("/operator/config/publications", headers=headers)

    assert response.status_code == 200


@pytest.mark.parametrize("token", [None, "not-a-jwt"])
async def test_every_route_refuses_a_missing_or_malformed_token(client, token):
    assert await collect_status_codes(client, token) == {401}


@pytest.mark.parametrize(
    "overrides",
    [
        pytest.param({"exp": 1}, id="expired"),
        pytest.param({"exp": None}, id="no expiry"),
        pytest.param({"key": "another-secret"}, id="other key"),
        pytest.param({"algorithm": "HS512"}, id="other algorithm"),
        pytest.param({"aud": "fastapi-users:reset"}, id="password reset audience"),
        pytest.param({"aud": None}, id="no audience"),
        pytest.param({"sub": str(uuid4())}, id="unknown subject"),
        pytest.param({"sub": "not-a-uuid"}, id="malformed subject"),
        pytest.param({"sub": None}, id="no subject"),
        pytest.param({"generation": None}, id="no generation"),
    ],
)
async def test_every_route_refuses_an_invalid_token(client, operator, overrides):
    assert await collect_status_codes(client, build_token(operator, **overrides)) == {401}


async def test_every_route_refuses_an_unsigned_token(client, operator):
    header = base64url_encode(b'{"alg": "none"}').decode()
    payload = build_token(operator).split(".")[1]

    assert await collect_status_codes(client, f"{header}.{payload}.") == {401}


async def test_every_route_refuses_a_deactivated_operator(client, operator, session):
    operator.is_active = False
    await session.commit()

    assert await collect_status_codes(client, build_token(operator)) == {401}


async def test_a_token_expires_one_hour_after_login(client, operator):
    token = (await post_login(client)).json()["access_token"]

    lifetime_seconds = jwt.get_unverified_claims(token)["exp"] - time.time()

    assert lifetime_seconds == pytest.approx(3600, abs=60)
