import asyncio
import json
from contextlib import suppress
from functools import cache

import httpx

from app.config.shipped import MANIFEST_PATH, PLATFORMS_DIRECTORY, Manifest
from app.operators.manager import Argon2PasswordHelper
from app.operators.models import Operator

SECRET_KEY = "test-only-0123456789-abcdefghijklmnopqrstuvwxyz"
OPERATOR_EMAIL = "operator@example.com"
OPERATOR_PASSWORD = "a long test password"
CONFIG_PATH = "/config/capabilities.json"
SHIPPED_VERSION = Manifest.model_validate_json(MANIFEST_PATH.read_bytes()).version
# Generous, because only a failing test waits this long.
WAIT_TIMEOUT_SECONDS = 90


class FakeMailQueue:
    def __init__(self):
        self.mails = []

    def enqueue_mail(self, mail):
        self.mails.append(mail)


def open_client(app, client_address="127.0.0.1"):
    transport = httpx.ASGITransport(app, client=(client_address, 1234))
    return httpx.AsyncClient(transport=transport, base_url="http://testserver")


@cache
def hash_operator_password():
    return Argon2PasswordHelper().hash(OPERATOR_PASSWORD)


async def insert_operator(session, email=OPERATOR_EMAIL, is_active=True):
    operator = Operator(email=email, hashed_password=hash_operator_password(), is_active=is_active)
    session.add(operator)
    await session.commit()
    return operator


async def post_login(client, email=OPERATOR_EMAIL, password=OPERATOR_PASSWORD):
    return await client.post("/operator/auth/login", data={"username": email, "password": password})


async def authorize_client(client):
    response = await post_login(client)
    client.headers["Authorization"] = f"Bearer {response.json()['access_token']}"


async def post_receipt(client, token, store="google", product_id="errand_pro_monthly"):
    receipt = {"store": store, "productId": product_id, "token": token}
    return await client.post("/entitlement/verify", json=receipt)


def build_file_content(platform_id="youtube", **overrides):
    document = json.loads((PLATFORMS_DIRECTORY / f"{platform_id}.json").read_bytes())
    return json.dumps(document | overrides, ensure_ascii=False, indent=2).encode()


async def upload_file(client, content, route="publications"):
    return await client.post(f"/operator/config/{route}", files={"file": ("upload.json", content)})


async def wait_for_config(client, version):
    """Poll a server, which may still be starting, until it serves at least `version`."""
    async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
        while True:
            with suppress(httpx.ConnectError):
                config = (await client.get(CONFIG_PATH)).json()
                if config["version"] >= version:
                    return config
            await asyncio.sleep(0.05)


def get_platform_names(config):
    return {platform["id"]: platform["name"] for platform in config["platforms"]}


def get_error(response):
    return response.status_code, response.json().get("error")
