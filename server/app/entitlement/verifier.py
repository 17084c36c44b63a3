from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from typing import Protocol

from app.entitlement.schemas import Store
from app.errors import ApiError

STORE_TIMEOUT_SECONDS = 15


class InvalidReceiptError(ApiError):
    status_code = 400
    code = "invalid_receipt"


class UnknownProductError(ApiError):
    status_code = 400
    code = "unknown_product"


class StoreUnavailableError(ApiError):
    status_code = 503
    code = "store_unavailable"


@dataclass(frozen=True, repr=False)
class StoreSubscription:
    subscription_id: str
    """Constant across renewals: the original transaction ID, or the purchase token."""
    is_active: bool
    """Whether the store grants access until `expires_at`."""
    expires_at: datetime
    replaced_subscription_id: str | None = None


class StoreVerifier(Protocol):
    async def fetch_subscription(self, token: str) -> StoreSubscription | None:
        """Return the store's current state, or None for a purchase that was never paid.

        Raises InvalidReceiptError, UnknownProductError or StoreUnavailableError.
        """


StoreVerifiers = Mapping[Store, StoreVerifier]
