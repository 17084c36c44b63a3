"""The string formats of a platform file, described in docs/platforms.md.

src/lib/config/fieldSchemas.ts declares the same formats for the app.
"""

import re
import unicodedata
from typing import Annotated

from pydantic import AfterValidator, StringConstraints

MAX_FIELD_LENGTH = 500

_DOMAIN = r"[a-z0-9-]+(\.[a-z0-9-]+)*\.[a-z]{2,}"
_URL_CHARACTER = r"[\w.~:/?#@!$&()*+,;=%-]"
_ROUTE_HOST = r"(\*\.)?[a-z0-9-]+(\.[a-z0-9-]+)*(\.\*)?"
_ROUTE_SEGMENT = r"/([\w@.~:-]+|[\w@.~:-]*(\*|\{id\}|\{handle\})|\{locale\})"
_ROUTE_PATH = rf"/|({_ROUTE_SEGMENT})+|({_ROUTE_SEGMENT})*/\*\*"
_ROUTE_QUERY = r"\?[\w.-]+(=([\w.-]+|\{id\}|\{handle\}|\{url\}))?"

_Text = Annotated[str, StringConstraints(min_length=1, max_length=MAX_FIELD_LENGTH)]


def _require_format(pattern: str, description: str) -> AfterValidator:
    compiled_pattern = re.compile(pattern, re.ASCII)

    def validate_format(value: str) -> str:
        if not compiled_pattern.fullmatch(value):
            raise ValueError(f"{value!r} is not {description}")
        return value

    return AfterValidator(validate_format)


def _validate_selector(selector: str) -> str:
    structure = re.sub(r"""\\.|"(\\.|[^"\\])*"|'(\\.|[^'\\])*'""", "_", selector)
    if re.search(r"""[{};@/!<"']""", structure):
        raise ValueError(f"{selector!r} is not a CSS selector")
    replacement_count = 1
    while replacement_count:
        structure, replacement_count = re.subn(r"\([^()\[\]]+\)|\[[^()\[\]]+\]", "_", structure)
    if re.search(r"[()\[\]]", structure):
        raise ValueError(f"selector {selector!r} has an unmatched or empty bracket")
    return selector


def _normalize_display_text(text: str) -> str:
    if any(unicodedata.category(character) == "Cc" for character in text):
        raise ValueError(f"{text!r} contains a control character")
    return unicodedata.normalize("NFC", text)


DisplayText = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=200),
    AfterValidator(_normalize_display_text),
]
Domain = Annotated[_Text, _require_format(_DOMAIN, "a lowercase domain such as example.com")]
PageUrl = Annotated[
    _Text,
    _require_format(
        rf"https://{_DOMAIN}/{_URL_CHARACTER}*", "an HTTPS URL with a path and no placeholder"
    ),
]
CreatorUrl = Annotated[
    _Text,
    _require_format(
        rf"https://{_DOMAIN}/{_URL_CHARACTER}*\{{handle\}}{_URL_CHARACTER}*",
        "an HTTPS URL with one {handle} after the host",
    ),
]
StartUrl = Annotated[
    _Text,
    _require_format(
        rf"https://{_DOMAIN}/{_URL_CHARACTER}*(\{{(query|handle)\}}{_URL_CHARACTER}*)?",
        "an HTTPS URL with a path and at most one {query} or {handle} after the host",
    ),
]
VideoUrl = Annotated[
    _Text,
    _require_format(
        rf"https://{_DOMAIN}/{_URL_CHARACTER}*\{{id\}}{_URL_CHARACTER}*",
        "an HTTPS URL with one {id} after the host",
    ),
]
AppUrl = Annotated[_Text, _require_format(r"[a-z][a-z0-9.-]*://", "a scheme such as youtube://")]
AndroidPackage = Annotated[
    _Text, _require_format(r"\w+(\.\w+)+", "a package name such as com.example.app")
]
PathSegment = Annotated[_Text, _require_format(r"[a-z0-9_-]+", "one lowercase path segment")]
RoutePattern = Annotated[
    _Text,
    _require_format(
        rf"({_ROUTE_HOST})?({_ROUTE_PATH})({_ROUTE_QUERY})?",
        "a route of the form [host]/path[?name[=value]] without a trailing slash",
    ),
]
Selector = Annotated[
    _Text, _require_format(r"[!-~][ -~]*", "printable ASCII"), AfterValidator(_validate_selector)
]
