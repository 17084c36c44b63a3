"""Checks across the fields of a platform file. The app repeats them in parseConfig.ts."""

import re
from collections.abc import Iterator, Mapping
from urllib.parse import urlsplit

from app.config.schemas import PlatformFile
from app.errors import ValidationIssue


def find_inconsistencies(platform_file: PlatformFile) -> Iterator[ValidationIssue]:
    yield from find_external_urls(get_page_urls(platform_file), platform_file.domains)
    yield from _find_catch_all_exceptions(platform_file)


def get_page_urls(platform_file: PlatformFile) -> dict[str, str]:
    """Return every URL that the app can open, except signInUrl, by JSON path."""
    urls = {"$.creatorUrl": platform_file.creator_url}
    for index, rewrite in enumerate(platform_file.app_link_rewrites):
        urls[f"$.appLinkRewrites[{index}].url"] = rewrite.url
    for purpose, entry in platform_file.capabilities.items():
        if entry.start_url:
            urls[f"$.capabilities.{purpose}.startUrl"] = entry.start_url
        if entry.signed_out_url:
            urls[f"$.capabilities.{purpose}.signedOutUrl"] = entry.signed_out_url
    return urls


def find_external_urls(
    urls_by_path: Mapping[str, str], domains: list[str]
) -> Iterator[ValidationIssue]:
    for path, url in urls_by_path.items():
        host = urlsplit(url).netloc
        if not any(f".{host}".endswith(f".{domain}") for domain in domains):
            yield ValidationIssue(path=path, message=f"{url!r} is outside the domains {domains}")


def _find_catch_all_exceptions(platform_file: PlatformFile) -> Iterator[ValidationIssue]:
    main_host = urlsplit(platform_file.creator_url).netloc
    exceptions = platform_file.routes.model_dump(exclude={"short_video", "feed"})
    for kind, patterns in exceptions.items():
        for index, pattern in enumerate(patterns):
            if _is_catch_all(pattern, main_host):
                yield ValidationIssue(
                    path=f"$.routes.{kind}[{index}]",
                    message=f"{pattern!r} unblocks feeds on {main_host}",
                )


def _is_catch_all(pattern: str, main_host: str) -> bool:
    """Return whether `pattern` applies to `main_host` and names no path or query."""
    host, _, path_and_query = pattern.partition("/")
    literal_text = re.sub(r"\{\w+\}|[*/]", "", path_and_query)
    return not literal_text and host.removeprefix("*.").removesuffix("*") in main_host
