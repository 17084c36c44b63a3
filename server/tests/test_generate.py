from app.config.files import parse_platform_file
from app.config.shipped import Manifest, load_platform_files
from app.generate import update_manifest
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
