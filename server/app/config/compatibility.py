"""Refuses an upload that the app would reject in src/lib/config/parseConfig.ts."""

from collections.abc import Iterable
from urllib.parse import urlsplit

from app.config.schemas import PlatformFile, validate_url_domains


def validate_against_shipped(uploaded: PlatformFile, shipped: PlatformFile) -> None:
    """Raises ValueError when `uploaded` leaves the domains of `shipped` or blocks less."""
    validate_url_domains(uploaded.get_page_urls(), shipped.domains)
    validate_url_domains(
        [uploaded.sign_in_url], [*shipped.domains, urlsplit(shipped.sign_in_url).netloc]
    )

    blocked_routes = [*uploaded.routes.feed, *uploaded.routes.short_video]
    _require_entries("domains", shipped.domains, uploaded.domains)
    _require_entries("routes.feed", shipped.routes.feed, blocked_routes)
    _require_entries("routes.shortVideo", shipped.routes.short_video, blocked_routes)
    _require_entries(
        "routes.singleVideo",
        shipped.routes.single_video,
        [*blocked_routes, *uploaded.routes.single_video],
    )
    if uploaded.single_video_source == "anyPage" and shipped.single_video_source == "messages":
        raise ValueError("singleVideoSource cannot change from messages to anyPage")


def _require_entries(field_name: str, required: Iterable[str], actual: Iterable[str]) -> None:
    if missing := sorted(set(required) - set(actual)):
        raise ValueError(f"{field_name} must keep the shipped entries {missing}")
