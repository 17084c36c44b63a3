import asyncio
import json

import pytest

from app.config.files import InvalidConfigError, format_platform_file, parse_platform_file
from app.config.shipped import ShippedConfig, load_platform_files
from app.database import open_session
from app.publishing.deployment import publish_shipped_config
from app.publishing.repository import get_latest_publication
from app.publishing.service import publish_files
from tests.helpers import build_file_content, get_platform_names


def build_platform_file(platform_id="youtube", **overrides):
    return parse_platform_file(build_file_content(platform_id, **overrides), "test file")


async def deploy_files(session, version, *changed_files):
    platform_files = await load_platform_files() | {file.id: file for file in changed_files}
    return await publish_shipped_config(session, ShippedConfig(version, platform_files))


async def publish_file(session, operator, platform_file):
    file_texts = {platform_file.id: format_platform_file(platform_file)}
    return await publish_files(session, file_texts, source="upload", author=operator)


async def get_version_and_youtube_name(session):
    config = json.loads((await get_latest_publication(session)).response_body)
    return config["version"], get_platform_names(config)["youtube"]


async def test_a_restart_keeps_an_operators_file(session, operator):
    await deploy_files(session, 1_000_000)
    await publish_file(session, operator, build_platform_file(name="Uploaded"))

    await deploy_files(session, 1_000_000)

    assert await get_version_and_youtube_name(session) == (1_000_001, "Uploaded")


async def test_a_changed_shipped_file_replaces_an_operators_file(session, operator):
    await deploy_files(session, 1_000_000)
    await publish_file(session, operator, build_platform_file(name="Uploaded"))

    await deploy_files(session, 2_000_000, build_platform_file(name="Shipped"))

    assert await get_version_and_youtube_name(session) == (2_000_000, "Shipped")


async def test_an_operators_file_outranks_a_revision_that_leaves_it_unchanged(session, operator):
    await deploy_files(session, 1_000_000)
    await publish_file(session, operator, build_platform_file(name="Uploaded"))

    await deploy_files(session, 2_000_000, build_platform_file("reddit", name="Second"))
    await deploy_files(session, 3_000_000, build_platform_file("reddit", name="Third"))

    assert await get_version_and_youtube_name(session) == (3_000_001, "Uploaded")


async def test_the_shipped_file_replaces_one_that_the_new_release_rejects(
    session, operator, monkeypatch
):
    await deploy_files(session, 1_000_000)
    selectors = [f".generated-class-{index}" for index in range(2_000)]
    hiding_rules = [{"category": "feedLinks", "selectors": selectors}]
    await publish_file(
        session, operator, build_platform_file(name="Uploaded", hidingRules=hiding_rules)
    )
    monkeypatch.setattr("app.config.schemas.MAX_PLATFORM_FILE_BYTES", 30_000)

    await deploy_files(session, 2_000_000)

    assert await get_version_and_youtube_name(session) == (2_000_000, "YouTube")


async def test_an_older_instance_does_not_undo_a_newer_deployment(session):
    await deploy_files(session, 2_000_000, build_platform_file(name="Newer"))

    await deploy_files(session, 1_000_000)

    assert await get_version_and_youtube_name(session) == (2_000_000, "Newer")


async def test_an_upload_is_validated_against_the_newest_deployment(session, operator):
    domains = [*build_platform_file().domains, "example.com"]
    await deploy_files(session, 2_000_000, build_platform_file(domains=domains))

    with pytest.raises(InvalidConfigError, match="incompatible with the shipped"):
        await publish_file(session, operator, build_platform_file(name="Uploaded"))


async def test_instances_that_start_together_publish_once(database_url):
    async def start_instance():
        async with open_session(database_url) as session:
            return await deploy_files(session, 1_000_000)

    publications = await asyncio.gather(*(start_instance() for _ in range(4)))

    assert [publication.version for publication in publications if publication] == [1_000_000]
