from sqlalchemy.ext.asyncio import AsyncSession

from app.config.compatibility import find_incompatibilities
from app.config.files import InvalidConfigError, PlatformFiles, parse_platform_file
from app.config.schemas import PlatformFile
from app.publishing.repository import get_deployed_file_texts


async def load_deployed_files(session: AsyncSession) -> PlatformFiles:
    """Return the newest deployment's shipped files, which can be newer than this instance's."""
    file_texts = await get_deployed_file_texts(session)
    return {
        platform_id: parse_platform_file(file_text.encode(), f"deployed {platform_id}.json")
        for platform_id, file_text in file_texts.items()
    }


def parse_publishable_file(content: bytes, name: str, shipped_files: PlatformFiles) -> PlatformFile:
    """Validate a file as a shipped one is, and check that installed apps will accept it."""
    platform_file = parse_platform_file(content, name)
    if issues := list(find_incompatibilities(platform_file, shipped_files[platform_file.id])):
        raise InvalidConfigError(
            f"{name} is incompatible with the shipped {platform_file.id}.json", issues=issues
        )
    return platform_file
