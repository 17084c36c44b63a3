import difflib

from sqlalchemy.ext.asyncio import AsyncSession

from app.config.files import format_platform_file
from app.config.schemas import PlatformFile, PlatformId
from app.errors import ApiError
from app.mail.messages import Mail, build_publication_mail
from app.operators.manager import list_active_operator_emails
from app.operators.models import Operator
from app.publishing.models import Publication
from app.publishing.repository import (
    commit_publication,
    get_latest_publication,
    lock_publications,
)
from app.publishing.schemas import PublicationSource
from app.publishing.validation import load_deployed_files, parse_publishable_file


class UnchangedConfigError(ApiError):
    status_code = 409
    code = "config_unchanged"


async def diff_platform_file(session: AsyncSession, platform_file: PlatformFile) -> str:
    latest = await get_latest_publication(session)
    diff_lines = difflib.unified_diff(
        latest.file_texts.get(platform_file.id, "").splitlines(keepends=True),
        format_platform_file(platform_file).splitlines(keepends=True),
        fromfile=f"version {latest.version}",
        tofile="upload",
    )
    return "".join(diff_lines)


async def publish_files(
    session: AsyncSession,
    new_file_texts: dict[PlatformId, str],
    *,
    source: PublicationSource,
    author: Operator,
) -> Publication:
    """Publish the latest config with `new_file_texts`, in canonical format, replacing its files."""
    await lock_publications(session)
    latest = await get_latest_publication(session)
    file_texts = latest.file_texts | new_file_texts
    if file_texts == latest.file_texts:
        raise UnchangedConfigError(f"content is identical to version={latest.version}")

    deployed_files = await load_deployed_files(session)
    # Stored files are validated again because another release may have written them.
    platform_files = {
        platform_id: parse_publishable_file(
            file_text.encode(), f"stored {platform_id}.json", deployed_files
        )
        for platform_id, file_text in file_texts.items()
    }
    return await commit_publication(
        session,
        platform_files,
        version=latest.version + 1,
        source=source,
        previous=latest,
        author=author,
    )


async def build_publication_notice(session: AsyncSession, publication: Publication) -> Mail:
    return build_publication_mail(await list_active_operator_emails(session), publication)
