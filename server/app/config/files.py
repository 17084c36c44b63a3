import json
from collections.abc import Mapping

from pydantic import ValidationError

from app.config.consistency import find_inconsistencies
from app.config.schemas import PlatformFile, PlatformId, Purpose, build_config
from app.errors import ApiError, ValidationIssue, build_issues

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
    detail = f"{name} is not a valid platform file"
    try:
        document = json.loads(content, object_pairs_hook=_reject_repeated_keys)
    except (ValueError, RecursionError) as error:
        issue = ValidationIssue(path="$", message=f"Invalid JSON: {error}")
        raise InvalidConfigError(detail, issues=[issue]) from error
    try:
        platform_file = PlatformFile.model_validate(document)
    except ValidationError as error:
        raise InvalidConfigError(detail, issues=build_issues(error.errors())) from error
    if issues := list(find_inconsistencies(platform_file)):
        raise InvalidConfigError(detail, issues=issues)
    return platform_file


def _reject_repeated_keys(pairs: list[tuple[str, object]]) -> dict[str, object]:
    json_object: dict[str, object] = {}
    for key, value in pairs:
        if key in json_object:
            raise ValueError(f"key {key!r} occurs twice in one object")
        json_object[key] = value
    return json_object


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
