import json

import pytest

from app.config.files import parse_platform_file
from app.config.shipped import Manifest, load_platform_files
from app.factory import create_api
from app.generate import OPENAPI_PATH, update_manifest
from tests.helpers import build_file_content


async def test_keeps_the_revision_of_unchanged_files():
    platform_files = await load_platform_files()
    manifest = update_manifest(Manifest(revision=0, digest=""), platform_files)

    assert update_manifest(manifest, platform_files).revision == 1


async def test_increments_the_revision_when_a_file_changes():
    platform_files = await load_platform_files()
    manifest = update_manifest(Manifest(revision=0, digest=""), platform_files)
    changed_file = parse_platform_file(build_file_content(name="Changed"), "youtube.json")

    assert update_manifest(manifest, platform_files | {"youtube": changed_file}).revision == 2


async def test_exits_with_the_json_path_of_an_error_in_a_shipped_file(tmp_path, monkeypatch):
    (tmp_path / "instagram.json").write_bytes(build_file_content("instagram", name=1))
    monkeypatch.setattr("app.config.shipped.PLATFORMS_DIRECTORY", tmp_path)

    with pytest.raises(SystemExit) as exit_info:
        await load_platform_files()

    assert str(exit_info.value) == (
        "instagram.json is not a valid platform file:\n  $.name: Input should be a valid string"
    )


def test_the_openapi_file_matches_the_routes():
    assert create_api().openapi() == json.loads(OPENAPI_PATH.read_bytes())
