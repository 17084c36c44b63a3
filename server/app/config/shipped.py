from dataclasses import dataclass
from pathlib import Path

import aiofiles
from pydantic import BaseModel

from app.config.files import InvalidConfigError, PlatformFiles, parse_platform_file
from app.config.schemas import PlatformFile, PlatformId

PLATFORMS_DIRECTORY = Path(__file__).parent / "platforms"
MANIFEST_PATH = Path(__file__).parent / "manifest.generated.json"

# Operator publications take the versions between two revisions. A newer revision, whether
# deployed or bundled in the app, therefore outranks everything published for an older one.
VERSIONS_PER_REVISION = 1_000_000


class Manifest(BaseModel):
    """`npm run generate` increments `revision` whenever the shipped config's `digest` changes."""

    revision: int
    digest: str

    @property
    def version(self) -> int:
        return self.revision * VERSIONS_PER_REVISION


@dataclass(frozen=True)
class ShippedConfig:
    """The files in the repository, and the version under which the app bundles them."""

    version: int
    platform_files: PlatformFiles


async def load_shipped_config() -> ShippedConfig:
    manifest = await load_manifest()
    return ShippedConfig(manifest.version, await load_platform_files())


async def load_manifest() -> Manifest:
    return Manifest.model_validate_json(await read_file(MANIFEST_PATH))


async def load_platform_files() -> PlatformFiles:
    return {platform_id: await load_platform_file(platform_id) for platform_id in PlatformId}


async def load_platform_file(platform_id: PlatformId) -> PlatformFile:
    """Read a shipped file, or exit naming each of its errors."""
    path = PLATFORMS_DIRECTORY / f"{platform_id}.json"
    try:
        return parse_platform_file(await read_file(path), path.name)
    except InvalidConfigError as error:
        lines = [f"  {issue.path}: {issue.message}" for issue in error.issues or []]
        raise SystemExit("\n".join([f"{error}:", *lines])) from None


async def read_file(path: Path) -> bytes:
    async with aiofiles.open(path, "rb") as file:
        return await file.read()
