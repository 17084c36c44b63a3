import codecs
from collections.abc import Mapping

from pydantic import ValidationError

from app.config.schemas import PlatformFile, PlatformId, Purpose, build_config
from app.errors import ApiError, build_issues

MAX_FILE_BYTES = 1_000_000

PlatformFiles = Mapping[PlatformId, PlatformFile]


class InvalidConfigError(ApiError):
    status_code = 422
    code = "invalid_config"


class FileTooLargeError(ApiError):
    status_code = 413
    code = "file_too_large"


def parse_platform_file(content: bytes, name: str) -> PlatformFile:
    """Validate a shipped, uploaded or stored file. `name` identifies it in errors."""
    if len(content) > MAX_FILE_BYTES:
        raise FileTooLargeError(f"{name} size {len(content)} exceeds {MAX_FILE_BYTES=}")
    try:
        return PlatformFile.model_validate_json(content.removeprefix(codecs.BOM_UTF8))
    except ValidationError as error:
        raise InvalidConfigError(
            f"{name} is not a valid platform file", issues=build_issues(error.errors())
        ) from error


def format_platform_file(platform_file: PlatformFile) -> str:
    """Return the canonical text, which is the same for files that differ only in formatting."""
    capabilities = {purpose: platform_file.capabilities[purpose] for purpose in Purpose}
    ordered_file = platform_file.model_copy(update={"capabilities": capabilities})
    return ordered_file.model_dump_json(exclude_defaults=True, indent=2) + "\n"


def format_platform_files(platform_files: PlatformFiles) -> dict[PlatformId, str]:
    return {file.id: format_platform_file(file) for file in platform_files.values()}


def render_config(version: int, platform_files: PlatformFiles) -> str:
    """Return the body of `GET /config/capabilities.json`."""
    return build_config(version, platform_files.values()).model_dump_json()
