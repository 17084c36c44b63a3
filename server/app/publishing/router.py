from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Depends, Request, Response, UploadFile
from pydantic import Field

from app.config.files import MAX_FILE_BYTES, InvalidConfigError, format_platform_file
from app.config.schemas import PlatformFile, PlatformId
from app.database import SessionDep
from app.errors import describe_errors
from app.mail.queue import EnqueueMailDep
from app.operators.authentication import CurrentOperatorDep, get_current_operator
from app.publishing.repository import (
    PublicationNotFoundError,
    get_latest_publication,
    get_publication,
    list_recent_publications,
)
from app.publishing.schemas import DryRunResult, PublicationSummary
from app.publishing.service import build_publication_notice, diff_platform_file, publish_files
from app.publishing.validation import load_deployed_files, parse_publishable_file

# Above MAX_FILE_BYTES, so that a moderately oversized file gets the error that names the limit.
MAX_UPLOAD_REQUEST_BYTES = 4 * MAX_FILE_BYTES

router = APIRouter(
    prefix="/operator/config",
    tags=["operator"],
    dependencies=[Depends(get_current_operator)],
    responses=describe_errors(401, 422, 503),
    max_body_size=MAX_UPLOAD_REQUEST_BYTES,
)


async def parse_upload(file: UploadFile, request: Request, session: SessionDep) -> PlatformFile:
    # FastAPI passes only the last of several files.
    file_count = len((await request.form()).getlist("file"))
    if file_count > 1:
        raise InvalidConfigError(f"request has {file_count} files; upload one at a time")
    return parse_publishable_file(await file.read(), "upload", await load_deployed_files(session))


UploadedFileDep = Annotated[PlatformFile, Depends(parse_upload)]
# The upper bound is JavaScript's largest safe integer.
Version = Annotated[int, Field(ge=1, lt=2**53)]


@router.get("/platforms/{platform_id}", responses=describe_errors(404))
async def download_platform_file(
    platform_id: PlatformId, session: SessionDep, version: Version | None = None
) -> Response:
    """Returns a platform's file as of `version`, by default the latest, for editing."""
    if version is None:
        publication = await get_latest_publication(session)
    else:
        publication = await get_publication(session, version)
    if platform_id not in publication.file_texts:
        raise PublicationNotFoundError(f"version={publication.version} has no {platform_id}.json")
    return Response(publication.file_texts[platform_id], media_type="application/json")


@router.post("/dry-run", responses=describe_errors(400, 413))
async def diff_upload(platform_file: UploadedFileDep, session: SessionDep) -> DryRunResult:
    """Validates a platform's file and returns what publishing it would change."""
    diff = await diff_platform_file(session, platform_file)
    return DryRunResult(platform_id=platform_file.id, diff=diff)


@router.get("/publications")
async def list_publications(session: SessionDep) -> list[PublicationSummary]:
    """Lists the latest 200 publications, newest first."""
    publications = await list_recent_publications(session)
    return [PublicationSummary.model_validate(publication) for publication in publications]


@router.post(
    "/publications", status_code=HTTPStatus.CREATED, responses=describe_errors(400, 409, 413)
)
async def publish_upload(
    platform_file: UploadedFileDep,
    operator: CurrentOperatorDep,
    session: SessionDep,
    enqueue_mail: EnqueueMailDep,
) -> PublicationSummary:
    """Publishes a new version in which the uploaded file replaces its platform's."""
    file_texts = {platform_file.id: format_platform_file(platform_file)}
    publication = await publish_files(session, file_texts, source="upload", author=operator)
    enqueue_mail(await build_publication_notice(session, publication))
    return PublicationSummary.model_validate(publication)


@router.post(
    "/publications/{version}/restore",
    status_code=HTTPStatus.CREATED,
    responses=describe_errors(404, 409),
)
async def restore_publication(
    version: Version,
    operator: CurrentOperatorDep,
    session: SessionDep,
    enqueue_mail: EnqueueMailDep,
) -> PublicationSummary:
    """Rolls back by publishing the content of `version` as a new version."""
    restored = await get_publication(session, version)
    publication = await publish_files(
        session, restored.file_texts, source="rollback", author=operator
    )
    enqueue_mail(await build_publication_notice(session, publication))
    return PublicationSummary.model_validate(publication)
