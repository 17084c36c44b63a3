from collections.abc import Sequence
from datetime import UTC, datetime

from sqlalchemy import Select, select, text
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import load_only

from app.config.files import PlatformFiles, format_platform_files, render_config
from app.config.schemas import PlatformId
from app.errors import ApiError
from app.operators.models import Operator
from app.publishing.models import Publication
from app.publishing.schemas import PublicationSource

PUBLICATION_CHANNEL = "config_published"
MAX_LISTED_PUBLICATIONS = 200

NEWEST_FIRST = select(Publication).order_by(Publication.version.desc())


class PublicationNotFoundError(ApiError):
    status_code = 404
    code = "publication_not_found"


def select_newer_response(version: int) -> Select[tuple[int, str]]:
    return (
        NEWEST_FIRST.with_only_columns(Publication.version, Publication.response_body)
        .where(Publication.version > version)
        .limit(1)
    )


async def get_latest_publication(session: AsyncSession) -> Publication:
    return (await session.scalars(NEWEST_FIRST.limit(1))).one()


async def get_deployed_file_texts(session: AsyncSession) -> dict[PlatformId, str]:
    """Return the newest deployment's shipped files; empty before the first deployment."""
    statement = (
        NEWEST_FIRST.with_only_columns(Publication.shipped_file_texts)
        .where(Publication.source == "deployment")
        .limit(1)
    )
    return await session.scalar(statement) or {}


async def get_publication(session: AsyncSession, version: int) -> Publication:
    publication = await session.get(Publication, version)
    if publication is None:
        raise PublicationNotFoundError(f"no publication has version={version}")
    return publication


async def list_recent_publications(session: AsyncSession) -> Sequence[Publication]:
    statement = NEWEST_FIRST.limit(MAX_LISTED_PUBLICATIONS).options(
        load_only(Publication.source, Publication.created_at, Publication.changed_platform_ids)
    )
    return (await session.scalars(statement)).all()


async def lock_publications(session: AsyncSession) -> None:
    """Block other writers, but no reader, until the transaction ends."""
    await session.execute(text("LOCK TABLE publications IN EXCLUSIVE MODE"))


async def commit_publication(
    session: AsyncSession,
    platform_files: PlatformFiles,
    *,
    version: int,
    source: PublicationSource,
    previous: Publication | None,
    author: Operator | None = None,
    shipped_files: PlatformFiles | None = None,
) -> Publication:
    """Store a publication and notify every instance. The caller holds `lock_publications`."""
    file_texts = format_platform_files(platform_files)
    publication = Publication(
        version=version,
        source=source,
        author=author,
        created_at=datetime.now(UTC),
        changed_platform_ids=[
            platform_id
            for platform_id, file_text in file_texts.items()
            if previous is None or previous.file_texts.get(platform_id) != file_text
        ],
        file_texts=file_texts,
        shipped_file_texts=format_platform_files(shipped_files) if shipped_files else None,
        response_body=render_config(version, platform_files),
    )
    session.add(publication)
    await session.execute(text(f"NOTIFY {PUBLICATION_CHANNEL}"))
    await session.commit()
    return publication
