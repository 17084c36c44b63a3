"""The server's part of `npm run generate`: `python -m app.generate BUNDLED_CONFIG_PATH`."""

import asyncio
import json
import sys
from hashlib import sha256
from pathlib import Path

from app.config.files import PlatformFiles, render_config
from app.config.shipped import MANIFEST_PATH, Manifest, load_manifest, load_platform_files
from app.factory import create_api

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"


def update_manifest(manifest: Manifest, platform_files: PlatformFiles) -> Manifest:
    # A constant version keeps the digest independent of the revision.
    digest = sha256(render_config(1, platform_files).encode()).hexdigest()
    if digest == manifest.digest:
        return manifest
    return Manifest(revision=manifest.revision + 1, digest=digest)


def write_json(path: Path, value: object) -> None:
    path.write_text(json.dumps(value, ensure_ascii=False, indent=2) + "\n", encoding="utf-8")


async def main(bundled_config_path: Path) -> None:
    platform_files = await load_platform_files()
    manifest = update_manifest(await load_manifest(), platform_files)
    write_json(MANIFEST_PATH, manifest.model_dump())
    write_json(bundled_config_path, json.loads(render_config(manifest.version, platform_files)))
    write_json(OPENAPI_PATH, create_api().openapi())


if __name__ == "__main__":
    asyncio.run(main(Path(sys.argv[1])))
