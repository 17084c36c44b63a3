import json
import re

import pytest

from app.config.compatibility import find_incompatibilities
from app.config.files import InvalidConfigError, parse_platform_file
from app.config.schemas import PlatformId, build_config
from tests.helpers import build_file_content


def load_file(platform_id="youtube"):
    return parse_platform_file(build_file_content(platform_id), "test file")


def build_file(changes, platform_id="youtube"):
    """Validates a shipped file after setting each dotted field path in `changes`."""
    document = json.loads(build_file_content(platform_id))
    for field_path, value in changes.items():
        *parent_keys, key = field_path.split(".")
        parent = document
        for parent_key in parent_keys:
            parent = parent.setdefault(parent_key, {})
        parent[key] = value
    return parse_platform_file(json.dumps(document).encode(), "test file")


def get_first_issue(changes):
    with pytest.raises(InvalidConfigError) as error_info:
        build_file(changes)
    return error_info.value.issues[0]


@pytest.mark.parametrize("platform_id", PlatformId)
def test_shipped_file_is_valid_and_named_after_its_platform(platform_id):
    assert load_file(platform_id).id == platform_id


def test_config_has_a_flat_capability_with_an_english_reason():
    config = build_config(7, map(load_file, PlatformId)).model_dump(mode="json")

    assert config["capabilities"][10] == {
        "platformId": "youtube",
        "purpose": "messages",
        "tier": "pro",
        "status": "unavailable",
        "startUrl": None,
        "signedOutUrl": None,
        "requiresProfile": False,
        "userAgent": "mobile",
        "unavailableReason": "YouTube has no messages on the web.",
        "unavailableReasonTranslations": {
            "ko": "YouTube 웹에는 메시지 기능이 없어요.",
            "zh": "YouTube 网页版没有私信功能。",
        },
    }


def test_config_requires_every_platform():
    with pytest.raises(ValueError, match="lacks the platforms"):
        build_config(7, [load_file()])


@pytest.mark.parametrize(
    ("field_path", "value", "message"),
    [
        ("script", "alert(1)", "Extra inputs"),
        ("name", "You\x00Tube", "control character"),
        ("routes.feeds", ["/hype"], "Extra inputs"),
        ("routes.feed", [], "at least 1 item"),
        ("routes.allowed", ["/Shorts/**"], "more than once"),
        ("routes.allowed", ["/**"], "unblocks feeds"),
        ("routes.signIn", ["*.youtube.com/**"], "unblocks feeds"),
        ("routes.redirector", ["/redirect"], "must end with"),
        ("domains", ["https://youtube.com"], "lowercase domain"),
        ("signInUrl", "http://accounts.google.com/", "HTTPS URL"),
        ("creatorUrl", "https://m.youtube.com/@mira", "one {handle}"),
        ("officialApp.iosUrl", "https://example.org/", "a scheme"),
        ("capabilities", {}, "lacks the purposes"),
        ("capabilities.search.startUrl", None, "requires startUrl"),
        ("capabilities.search.startUrl", "https://m.youtube.com/{password}", "HTTPS URL"),
        ("capabilities.search.startUrl", "https://m.youtube.com@example.org/", "HTTPS URL"),
        ("capabilities.search.startUrl", "https://notyoutube.com/", "outside the domains"),
        ("capabilities.search.status", "unavailable", "requires unavailableReason"),
        ("capabilities.following.requiresProfile", True, "excludes signedOutUrl"),
        ("capabilities.post.unavailableReason", {"en": "No composer."}, "Field required"),
        ("pager.selectors", ["a" * 500] * 130, "exceeds MAX_PLATFORM_FILE_BYTES"),
    ],
)
def test_invalid_field_is_refused(field_path, value, message):
    assert message in get_first_issue({field_path: value}).message


@pytest.mark.parametrize(
    ("field_path", "value", "expected_path"),
    [
        ("capabilities", {}, "$.capabilities"),
        ("capabilities.search.startUrl", "https://example.org/", "$.capabilities.search.startUrl"),
        ("routes.signIn", ["/login", "/**"], "$.routes.signIn[1]"),
    ],
)
def test_issue_across_fields_has_the_path_of_its_field(field_path, value, expected_path):
    assert get_first_issue({field_path: value}).path == expected_path


@pytest.mark.parametrize(
    "route",
    ["hype", "/hype/", "/hype\n", "/(a+)+", "/**/hype", "/?a=1&b=2", "https://youtube.com/hype"],
)
def test_malformed_route_is_refused(route):
    assert "is not a route" in get_first_issue({"routes.feed": [route]}).message


@pytest.mark.parametrize(
    "selector", ["a{color:red}", "@import 'a'", "a /* b", "a[href", 'a[href="b]', "a:has()", "a)"]
)
def test_malformed_selector_is_refused(selector):
    issue = get_first_issue({"pager.selectors": [selector]})

    assert re.search("not a CSS selector|bracket", issue.message)


def test_upload_can_add_a_blocked_route():
    shipped = load_file()
    uploaded = build_file({"routes.feed": [*shipped.routes.feed, "/hype/**"]})

    assert list(find_incompatibilities(uploaded, shipped)) == []


@pytest.mark.parametrize(
    ("changes", "message"),
    [
        ({"signInUrl": "https://example.org/login"}, "outside the domains"),
        (
            {
                "domains": ["instagram.com", "instagr.am", "ig.me", "example.org"],
                "capabilities.search.startUrl": "https://example.org/{query}",
            },
            "outside the domains",
        ),
        ({"domains": ["instagram.com"]}, "domains must keep"),
        ({"routes.feed": ["/explore/**"]}, "routes.feed must keep"),
        ({"routes.shortVideo": []}, "routes.shortVideo must keep"),
        ({"routes.singleVideo": []}, "routes.singleVideo must keep"),
        ({"singleVideoSource": "anyPage"}, "singleVideoSource cannot change"),
    ],
)
def test_upload_that_the_app_would_reject_is_refused(changes, message):
    uploaded = build_file(changes, "instagram")

    [issue] = find_incompatibilities(uploaded, load_file("instagram"))

    assert message in issue.message
