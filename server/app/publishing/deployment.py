import logging

from sqlalchemy.ext.asyncio import AsyncSession

from app.config.files import InvalidConfigError, PlatformFiles, format_platform_files
from app.config.schemas import PlatformId
from app.config.shipped import ShippedConfig
from app.publishing.models import Publication
from app.publishing.repository import (
    commit_publication,
    get_deployed_file_texts,
    get_latest_publication,
    lock_publications,
)
from app.publishing.validation import parse_publishable_file

logger = logging.getLogger(__name__)


async def publish_shipped_config(
    session: AsyncSession, shipped_config: ShippedConfig
) -> Publication | None:
    """Publish the shipped files. Returns None when this revision or a newer one is published."""
    await lock_publications(session)
    deployed_texts = await get_deployed_file_texts(session)
    latest = None
    operator_files: PlatformFiles = {}
    if deployed_texts:
        latest = await get_latest_publication(session)
        if latest.version >= shipped_config.version:
            await session.rollback()
            return None
        operator_files = select_operator_files(shipped_config, deployed_texts, latest)

    return await commit_publication(
        session,
        {**shipped_config.platform_files, **operator_files},
        # Apps that bundle this revision fetch operator_files only under a higher version.
        version=shipped_config.version + 1 if operator_files else shipped_config.version,
        source="deployment",
        previous=latest,
        shipped_files=shipped_config.platform_files,
    )


def select_operator_files(
    shipped_config: ShippedConfig, deployed_texts: dict[PlatformId, str], latest: Publication
) -> PlatformFiles:
    """Return the operators' files that stay in effect: those whose shipped file is unchanged."""
    operator_files = {}
    for platform_id, shipped_text in format_platform_files(shipped_config.platform_files).items():
        current_text = latest.file_texts.get(platform_id, shipped_text)
        is_shipped_file_changed = shipped_text != deployed_texts.get(platform_id)
        if is_shipped_file_changed or current_text == shipped_text:
            continue
        try:
            operator_files[platform_id] = parse_publishable_file(
                current_text.encode(), f"stored {platform_id}.json", shipped_config.platform_files
            )
        except InvalidConfigError as error:
            logger.warning("%s; publishing the shipped file instead", error)
    return operator_files
