"""A platform file, which operators edit, and the config that the app downloads."""

from collections import Counter
from collections.abc import Iterable
from enum import StrEnum
from typing import Annotated, Literal, Self

from pydantic import AfterValidator, BaseModel, ConfigDict, Field, model_validator
from pydantic.alias_generators import to_camel

from app.config.fields import (
    AndroidPackage,
    AppUrl,
    CreatorUrl,
    DisplayText,
    Domain,
    PageUrl,
    PathSegment,
    RoutePattern,
    Selector,
    StartUrl,
    VideoUrl,
)

# Twelve files of this size stay below the 1 MB that the app downloads at most.
MAX_PLATFORM_FILE_BYTES = 64_000

UserAgent = Literal["mobile", "desktop", "webView"]


class PlatformId(StrEnum):
    INSTAGRAM = "instagram"
    YOUTUBE = "youtube"
    TIKTOK = "tiktok"
    THREADS = "threads"
    FACEBOOK = "facebook"
    XIAOHONGSHU = "xiaohongshu"
    REDDIT = "reddit"
    X = "x"
    PINTEREST = "pinterest"
    NAVER = "naver"
    SNAPCHAT = "snapchat"
    LINKEDIN = "linkedin"


class Purpose(StrEnum):
    SEARCH = "search"
    TIMED_BROWSE = "timedBrowse"
    FOLLOWING = "following"
    MESSAGES = "messages"
    NOTIFICATIONS = "notifications"
    POST = "post"
    PROFILE = "profile"


class ConfigModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        extra="forbid",
        json_schema_serialization_defaults_required=True,
        serialize_by_alias=True,
        validate_by_name=True,
    )


class Translations(ConfigModel):
    ko: DisplayText
    zh: DisplayText


class LocalizedText(Translations):
    en: DisplayText


class CapabilityBase(ConfigModel):
    tier: Literal["free", "pro"]
    status: Literal["available", "beta", "unavailable"]
    start_url: StartUrl | None = None
    signed_out_url: StartUrl | None = Field(
        default=None, description="Replaces startUrl in a session without a profile."
    )
    requires_profile: bool = False
    user_agent: UserAgent = "mobile"


class CapabilityEntry(CapabilityBase):
    unavailable_reason: LocalizedText | None = None

    @model_validator(mode="after")
    def validate_status(self) -> Self:
        if self.status == "unavailable":
            if self.start_url or self.signed_out_url or not self.unavailable_reason:
                raise ValueError("status=unavailable requires unavailableReason and no URL")
        elif not self.start_url or self.unavailable_reason:
            raise ValueError(f"status={self.status} requires startUrl and no unavailableReason")
        if self.requires_profile and self.signed_out_url:
            raise ValueError("requiresProfile=true excludes signedOutUrl")
        return self


class Capability(CapabilityBase):
    platform_id: PlatformId
    purpose: Purpose
    unavailable_reason: DisplayText | None
    unavailable_reason_translations: Translations | None


class Routes(ConfigModel):
    """In order of precedence, except that a route with a query condition is tried first."""

    sign_in_refused: list[RoutePattern] = []
    sign_in: list[RoutePattern] = Field(min_length=1)
    redirector: list[RoutePattern] = []
    app_link: list[RoutePattern] = []
    allowed: list[RoutePattern] = []
    short_video: list[RoutePattern] = []
    single_video: list[RoutePattern] = []
    short_link: list[RoutePattern] = []
    messages: list[RoutePattern] = []
    feed: list[RoutePattern] = Field(min_length=1)

    @model_validator(mode="after")
    def validate_patterns(self) -> Self:
        counts = Counter(pattern.lower() for _, patterns in self for pattern in patterns)
        if duplicates := [pattern for pattern, count in counts.items() if count > 1]:
            raise ValueError(f"routes {duplicates} are listed more than once")
        for pattern in self.redirector:
            if not pattern.endswith("={url}"):
                raise ValueError(f"redirector route {pattern!r} must end with ?name={{url}}")
        return self


class HidingRule(ConfigModel):
    category: Literal["shortVideoLinks", "feedLinks", "recommendations", "appPrompts"]
    selectors: list[Selector] = Field(min_length=1)
    routes: list[RoutePattern] = Field(default=[], description="Empty means every route.")


class Pager(ConfigModel):
    routes: list[RoutePattern] = Field(
        default=[], description="Routes besides singleVideo on which a video pager can open."
    )
    selectors: list[Selector] = Field(
        default=[], description="Pagers other than vertical scroll-snap containers."
    )


class AppLinkRewrite(ConfigModel):
    route: RoutePattern
    url: VideoUrl


class OfficialApp(ConfigModel):
    ios_url: AppUrl
    android_packages: list[AndroidPackage] = Field(min_length=1)


class PlatformConfig(ConfigModel):
    id: PlatformId
    name: DisplayText
    domains: list[Domain] = Field(min_length=1, description="Each includes its subdomains.")
    sign_in_url: PageUrl
    sign_in_user_agent: UserAgent = "mobile"
    creator_url: CreatorUrl
    creator_routes: list[RoutePattern] = Field(
        min_length=1, description="Where a pasted profile link has its {handle}."
    )
    creator_namespaces: list[PathSegment] = Field(
        default=[], description="First path segments that are part of a handle, as in r/pottery."
    )
    official_app: OfficialApp
    routes: Routes
    single_video_source: Literal["messages", "anyPage"] = "messages"
    pager: Pager = Pager()
    no_autoplay_routes: list[RoutePattern] = []
    app_link_rewrites: list[AppLinkRewrite] = []
    hiding_rules: list[HidingRule] = []


def _require_every_purpose(
    capabilities: dict[Purpose, CapabilityEntry],
) -> dict[Purpose, CapabilityEntry]:
    if missing := [purpose.value for purpose in Purpose if purpose not in capabilities]:
        raise ValueError(f"capabilities lacks the purposes {missing}")
    return capabilities


class PlatformFile(PlatformConfig):
    """Create it with `parse_platform_file`, which adds the checks across fields."""

    capabilities: Annotated[dict[Purpose, CapabilityEntry], AfterValidator(_require_every_purpose)]

    @model_validator(mode="after")
    def validate_size(self) -> Self:
        size_bytes = len(self.model_dump_json().encode())
        if size_bytes > MAX_PLATFORM_FILE_BYTES:
            raise ValueError(f"file size {size_bytes} exceeds {MAX_PLATFORM_FILE_BYTES=}")
        return self


class CapabilityConfig(ConfigModel):
    version: int = Field(ge=1)
    capabilities: list[Capability]
    platforms: list[PlatformConfig]


def _build_capability(
    platform_id: PlatformId, purpose: Purpose, entry: CapabilityEntry
) -> Capability:
    reason = entry.unavailable_reason
    translations = Translations(ko=reason.ko, zh=reason.zh) if reason else None
    return Capability(
        **entry.model_dump(exclude={"unavailable_reason"}),
        platform_id=platform_id,
        purpose=purpose,
        unavailable_reason=reason.en if reason else None,
        unavailable_reason_translations=translations,
    )


def build_config(version: int, platform_files: Iterable[PlatformFile]) -> CapabilityConfig:
    """Raises ValueError unless `platform_files` covers every platform."""
    files_by_id = {file.id: file for file in platform_files}
    if missing := [member.value for member in PlatformId if member not in files_by_id]:
        raise ValueError(f"platform_files lacks the platforms {missing}")
    files = [files_by_id[platform_id] for platform_id in PlatformId]
    return CapabilityConfig(
        version=version,
        capabilities=[
            _build_capability(file.id, purpose, file.capabilities[purpose])
            for file in files
            for purpose in Purpose
        ],
        platforms=[
            PlatformConfig.model_validate(file.model_dump(exclude={"capabilities"}))
            for file in files
        ],
    )
