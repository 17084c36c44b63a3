import asyncio
import codecs
import json
from unittest.mock import ANY

import pytest
from sqlalchemy import text
from sqlalchemy.exc import DBAPIError

from tests.helpers import (
    CONFIG_PATH,
    OPERATOR_EMAIL,
    SHIPPED_VERSION,
    build_file_content,
    get_error,
    get_platform_names,
    insert_operator,
    upload_file,
    wait_for_config,
)


async def list_versions(client):
    response = await client.get("/operator/config/publications")
    return [publication["version"] for publication in response.json()]


async def restore_version(client, version):
    return await client.post(f"/operator/config/publications/{version}/restore")


async def test_an_upload_becomes_the_next_version(operator_client):
    response = await upload_file(operator_client, build_file_content(name="Changed"))

    assert response.json() == {
        "version": SHIPPED_VERSION + 1,
        "source": "upload",
        "authorEmail": OPERATOR_EMAIL,
        "createdAt": ANY,
        "changedPlatformIds": ["youtube"],
    }


async def test_the_config_route_serves_an_upload(operator_client):
    await upload_file(operator_client, build_file_content(name="Changed"))

    config = await wait_for_config(operator_client, SHIPPED_VERSION + 1)

    assert get_platform_names(config)["youtube"] == "Changed"


async def test_accepts_a_byte_order_mark_and_crlf_line_ends(operator_client):
    content = codecs.BOM_UTF8 + build_file_content(name="Changed").replace(b"\n", b"\r\n")

    assert (await upload_file(operator_client, content)).status_code == 201


async def test_accepts_utf_16(operator_client):
    content = build_file_content(name="Changed").decode().encode("utf-16")

    assert (await upload_file(operator_client, content)).status_code == 201


async def test_refuses_a_repeated_key(operator_client):
    content = b'{"name": "Changed",' + build_file_content().removeprefix(b"{")

    response = await upload_file(operator_client, content)

    assert get_error(response) == (422, "invalid_config")


async def test_refuses_two_files_in_one_request(operator_client):
    files = [
        ("file", ("x.json", build_file_content("x", name="Changed"))),
        ("file", ("youtube.json", build_file_content("youtube", name="Changed"))),
    ]

    response = await operator_client.post("/operator/config/publications", files=files)

    assert get_error(response) == (422, "invalid_config")


async def test_refuses_a_file_that_differs_only_in_formatting(operator_client):
    content = json.dumps(json.loads(build_file_content()), sort_keys=True).encode()

    assert get_error(await upload_file(operator_client, content)) == (409, "config_unchanged")


async def test_concurrent_uploads_lose_no_change(operator_client):
    platform_ids = ["instagram", "youtube", "tiktok", "threads", "reddit", "x"]
    contents = [build_file_content(platform_id, name="Changed") for platform_id in platform_ids]

    await asyncio.gather(*(upload_file(operator_client, content) for content in contents))

    names = get_platform_names(await wait_for_config(operator_client, SHIPPED_VERSION + 6))
    assert [names[platform_id] for platform_id in platform_ids] == ["Changed"] * 6


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"[]", id="not an object"),
        pytest.param(b"[" * 100_000, id="deeply nested"),
        pytest.param(b'{"name": "\xff"}', id="not UTF-8"),
        pytest.param(rb'{"name": "\ud800", "\ud800": 1}', id="lone surrogate"),
        pytest.param(build_file_content()[:-10], id="truncated"),
        pytest.param(build_file_content(id="myspace"), id="unknown platform"),
        pytest.param(build_file_content(signInUrl="https://example.com/login"), id="other domain"),
    ],
)
async def test_an_invalid_upload_changes_nothing(operator_client, content):
    response = await upload_file(operator_client, content)

    assert get_error(response) == (422, "invalid_config")
    assert await list_versions(operator_client) == [SHIPPED_VERSION]


async def test_reports_the_json_path_of_each_error(operator_client):
    content = build_file_content(name=1, hidingRules=[{"category": "feedLinks", "selectors": [2]}])

    response = await upload_file(operator_client, content)

    paths = [issue["path"] for issue in response.json()["issues"]]
    assert paths == ["$.name", "$.hidingRules[0].selectors[0]"]


async def test_reports_the_json_path_of_each_incompatibility(operator_client):
    content = build_file_content(signInUrl="https://example.com/login", domains=["youtube.com"])

    response = await upload_file(operator_client, content)

    assert [issue["path"] for issue in response.json()["issues"]] == ["$.signInUrl", "$.domains"]


@pytest.mark.parametrize(
    ("size_bytes", "expected_status"), [(1_000_000, 201), (1_000_001, 413), (5_000_000, 413)]
)
async def test_limits_a_file_to_one_megabyte(operator_client, size_bytes, expected_status):
    content = build_file_content(name="Changed").ljust(size_bytes)

    assert (await upload_file(operator_client, content)).status_code == expected_status


async def test_a_dry_run_returns_the_difference(operator_client):
    response = await upload_file(operator_client, build_file_content(name="Changed"), "dry-run")

    assert '\n-  "name": "YouTube",\n+  "name": "Changed",\n' in response.json()["diff"]


async def test_a_dry_run_publishes_nothing(operator_client):
    await upload_file(operator_client, build_file_content(name="Changed"), "dry-run")

    assert await list_versions(operator_client) == [SHIPPED_VERSION]


async def test_a_downloaded_file_uploads_without_a_difference(operator_client):
    download = await operator_client.get("/operator/config/platforms/tiktok")

    response = await upload_file(operator_client, download.content, "dry-run")

    assert response.json() == {"platformId": "tiktok", "diff": ""}


async def test_downloads_the_file_of_an_earlier_version(operator_client):
    await upload_file(operator_client, build_file_content(name="Changed"))

    response = await operator_client.get(
        "/operator/config/platforms/youtube", params={"version": SHIPPED_VERSION}
    )

    assert response.json()["name"] == "YouTube"


async def test_a_rollback_publishes_earlier_content_as_a_new_version(operator_client):
    original_config = (await operator_client.get(CONFIG_PATH)).json()
    await upload_file(operator_client, build_file_content(name="Changed"))

    await restore_version(operator_client, SHIPPED_VERSION)

    config = await wait_for_config(operator_client, SHIPPED_VERSION + 2)
    assert config == original_config | {"version": SHIPPED_VERSION + 2}


async def test_refuses_a_rollback_to_an_unknown_version(operator_client):
    assert get_error(await restore_version(operator_client, 7)) == (404, "publication_not_found")


async def test_notifies_every_active_operator(operator_client, session, mail_queue):
    await insert_operator(session, "second@example.com")
    await insert_operator(session, "deactivated@example.com", is_active=False)

    await upload_file(operator_client, build_file_content(name="Changed"))

    assert mail_queue.mails[-1].recipients == [OPERATOR_EMAIL, "second@example.com"]


async def test_sends_a_notice_for_every_source(operator, operator_client, mail_queue):
    await upload_file(operator_client, build_file_content(name="Changed"))
    await restore_version(operator_client, SHIPPED_VERSION)

    first_lines = {mail.body.splitlines()[0] for mail in mail_queue.mails}

    assert first_lines == {"Source: deployment", "Source: upload", "Source: rollback"}


@pytest.mark.parametrize(
    "statement", ["UPDATE publications SET response_body = ''", "DELETE FROM publications"]
)
async def test_the_database_refuses_to_change_a_publication(client, session, statement):
    with pytest.raises(DBAPIError, match="publications are immutable"):
        await session.execute(text(statement))
