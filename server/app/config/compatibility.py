"""Checks an upload against the shipped file, as the app does in parseConfig.ts."""

from collections.abc import Iterator
from urllib.parse import urlsplit

from app.config.consistency import find_external_urls, get_page_urls
from app.config.schemas import PlatformFile
from app.errors import ValidationIssue


def find_incompatibilities(
    uploaded: PlatformFile, shipped: PlatformFile
) -> Iterator[ValidationIssue]:
    """Yield an issue wherever `uploaded` leaves the domains of `shipped` or blocks less."""
    sign_in_domains = [*shipped.domains, urlsplit(shipped.sign_in_url).netloc]
    yield from find_external_urls(get_page_urls(uploaded), shipped.domains)
    yield from find_external_urls({"$.signInUrl": uploaded.sign_in_url}, sign_in_domains)

    blocked = [*uploaded.routes.feed, *uploaded.routes.short_video]
    yield from _find_removed_entries("domains", shipped.domains, uploaded.domains)
    yield from _find_removed_entries("routes.feed", shipped.routes.feed, blocked)
    yield from _find_removed_entries("routes.shortVideo", shipped.routes.short_video, blocked)
    yield from _find_removed_entries(
        "routes.singleVideo", shipped.routes.single_video, [*blocked, *uploaded.routes.single_video]
    )
    if uploaded.single_video_source == "anyPage" and shipped.single_video_source == "messages":
        yield ValidationIssue(
            path="$.singleVideoSource",
            message="singleVideoSource cannot change from messages to anyPage",
        )


def _find_removed_entries(
    field_name: str, shipped_entries: list[str], uploaded_entries: list[str]
) -> Iterator[ValidationIssue]:
    if removed := sorted(set(shipped_entries) - set(uploaded_entries)):
        yield ValidationIssue(
            path=f"$.{field_name}", message=f"{field_name} must keep the shipped entries {removed}"
        )
