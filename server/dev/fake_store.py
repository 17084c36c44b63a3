import re
from datetime import UTC, datetime

from app.entitlement.verifier import InvalidReceiptError, StoreSubscription, StoreUnavailableError

TEST_TOKEN_PATTERN = re.compile(
    r"test:(?P<purchase_id>[A-Za-z0-9-]{1,64}):(?P<expires_at_ms>\d{1,14})"
    r"(:(?P<outcome>revoked|outage))?"
)


class FakeStore:
    """Accepts `test:<purchase_id>:<expires_at_ms>`, optionally with `:revoked` or `:outage`."""

    async def fetch_subscription(self, token: str) -> StoreSubscription:
        match = TEST_TOKEN_PATTERN.fullmatch(token)
        if match is None:
            raise InvalidReceiptError("token does not match TEST_TOKEN_PATTERN")
        if match["outcome"] == "outage":
            raise StoreUnavailableError("token requested a simulated outage")
        return StoreSubscription(
            subscription_id=match["purchase_id"],
            is_active=match["outcome"] != "revoked",
            expires_at=datetime.fromtimestamp(int(match["expires_at_ms"]) / 1000, UTC),
        )
