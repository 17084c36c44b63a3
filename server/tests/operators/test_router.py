import json

import pytest

from tests.helpers import OPERATOR_EMAIL, get_error, insert_operator, post_login

NEW_PASSWORD = "another long password"


async def request_reset_token(client, mail_queue):
    await client.post("/operator/auth/forgot-password", json={"email": OPERATOR_EMAIL})
    return mail_queue.mails[-1].body.split("\n\n")[1]


async def reset_password(client, token, password=NEW_PASSWORD):
    # json.dumps escapes lone surrogates, which httpx cannot encode.
    return await client.post(
        "/operator/auth/reset-password",
        content=json.dumps({"token": token, "password": password}),
        headers={"Content-Type": "application/json"},
    )


@pytest.mark.parametrize("email", [OPERATOR_EMAIL, " Operator@Example.com "])
async def test_login_accepts_the_email_in_any_case(client, operator, email):
    response = await post_login(client, email=email)

    assert response.json()["token_type"] == "bearer"


@pytest.mark.parametrize(
    "credentials",
    [
        {"password": "incorrect"},
        {"password": "nul\x00"},
        {"email": "unknown@example.com"},
        {"email": "nul\x00@example.com"},
    ],
)
async def test_login_rejects_invalid_credentials(client, operator, credentials):
    response = await post_login(client, **credentials)

    assert get_error(response) == (400, "login_bad_credentials")


async def test_login_rejects_a_deactivated_operator(client, session):
    await insert_operator(session, is_active=False)

    assert get_error(await post_login(client)) == (400, "login_bad_credentials")


async def test_login_rejects_an_oversized_password(client):
    response = await post_login(client, password="a" * 5_000)

    assert response.status_code == 413


async def test_has_no_registration_route(client):
    response = await client.post("/operator/auth/register", json={})

    assert get_error(response) == (404, "not_found")


async def test_logout_revokes_the_token(operator_client):
    await operator_client.post("/operator/auth/logout")

    response = await operator_client.get("/operator/config/publications")

    assert response.status_code == 401


async def test_the_mailed_token_sets_a_new_password(client, operator, mail_queue):
    await reset_password(client, await request_reset_token(client, mail_queue))

    response = await post_login(client, password=NEW_PASSWORD)

    assert response.status_code == 200


async def test_a_reset_token_works_once(client, operator, mail_queue):
    token = await request_reset_token(client, mail_queue)
    await reset_password(client, token)

    assert get_error(await reset_password(client, token)) == (400, "reset_password_bad_token")


async def test_a_reset_revokes_access_tokens(operator_client, mail_queue):
    await reset_password(operator_client, await request_reset_token(operator_client, mail_queue))

    response = await operator_client.get("/operator/config/publications")

    assert response.status_code == 401


@pytest.mark.parametrize("token", ["forged", "\ud800"], ids=ascii)
async def test_reset_rejects_an_invalid_token(client, token):
    assert get_error(await reset_password(client, token)) == (400, "reset_password_bad_token")


@pytest.mark.parametrize(
    "password",
    ["fourteen chars", "a" * 129, f"{OPERATOR_EMAIL}!", "\ud800" * 20],
    ids=["too short", "too long", "contains the email", "lone surrogates"],
)
async def test_reset_rejects_an_invalid_password(client, operator, mail_queue, password):
    token = await request_reset_token(client, mail_queue)

    response = await reset_password(client, token, password)

    assert get_error(response) == (400, "reset_password_invalid_password")


async def test_a_reset_request_for_an_unknown_email_succeeds_without_mail(client, mail_queue):
    response = await client.post("/operator/auth/forgot-password", json={"email": OPERATOR_EMAIL})

    assert (response.status_code, mail_queue.mails) == (202, [])


class TestRateLimit:
    @pytest.fixture
    def settings(self, settings):
        return settings.model_copy(update={"login_rate_limit": "1/hour"})

    async def test_rejects_even_the_correct_password_past_the_limit(self, client, operator):
        await post_login(client, password="incorrect")

        assert get_error(await post_login(client)) == (429, "rate_limited")
