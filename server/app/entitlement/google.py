import asyncio
import logging
from functools import partial
from urllib.parse import quote

import httpx
from google.auth.credentials import Credentials
from google.auth.exceptions import GoogleAuthError
from google.auth.transport import Request as AuthRequest
from pydantic import AwareDatetime, Field, ValidationError

from app.entitlement.schemas import APP_ID, PRODUCT_ID
from app.entitlement.verifier import (
    STORE_TIMEOUT_SECONDS,
    InvalidReceiptError,
    StoreSubscription,
    StoreUnavailableError,
    UnknownProductError,
)
from app.schemas import ApiModel

logger = logging.getLogger(__name__)

PUBLISHER_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
PURCHASES_URL = (
    f"https://androidpublisher.googleapis.com/androidpublisher/v3/applications/{APP_ID}/purchases"
)
INVALID_TOKEN_STATUS_CODES = {400, 404, 410}
# A cancelled subscription only stops renewing: it grants access until expiryTime.
GRANTING_STATES = {
    "SUBSCRIPTION_STATE_ACTIVE",
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
    "SUBSCRIPTION_STATE_CANCELED",
}
PENDING_STATE = "SUBSCRIPTION_STATE_PENDING"
PENDING_CANCELED_STATE = "SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED"


class LineItem(ApiModel):
    product_id: str
    expiry_time: AwareDatetime | None = None


class SubscriptionPurchase(ApiModel):
    """The fields in use of the Play Developer API's SubscriptionPurchaseV2."""

    subscription_state: str = "SUBSCRIPTION_STATE_UNSPECIFIED"
    acknowledgement_state: str | None = None
    linked_purchase_token: str | None = Field(default=None, repr=False)
    line_items: list[LineItem]

    def get_product_line_item(self) -> LineItem:
        for line_item in self.line_items:
            if line_item.product_id == PRODUCT_ID:
                return line_item
        raise UnknownProductError(f"purchase has no line item with productId={PRODUCT_ID}")


class GoogleVerifier:
    def __init__(
        self, credentials: Credentials, auth_request: AuthRequest, http_client: httpx.AsyncClient
    ) -> None:
        self._credentials = credentials
        self._auth_request = partial(auth_request, timeout=STORE_TIMEOUT_SECONDS)
        self._http_client = http_client
        self._refresh_lock = asyncio.Lock()

    async def fetch_subscription(self, token: str) -> StoreSubscription | None:
        purchase = await self._fetch_purchase(token)
        if purchase.subscription_state == PENDING_CANCELED_STATE and purchase.linked_purchase_token:
            # An abandoned plan change leaves the previous subscription in effect.
            token = purchase.linked_purchase_token
            purchase = await self._fetch_purchase(token)

        expires_at = purchase.get_product_line_item().expiry_time
        is_unpaid = purchase.subscription_state in (PENDING_STATE, PENDING_CANCELED_STATE)
        if is_unpaid or expires_at is None:
            return None

        is_active = purchase.subscription_state in GRANTING_STATES
        if is_active and purchase.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_PENDING":
            await self._acknowledge_purchase(token)
        return StoreSubscription(
            subscription_id=token,
            is_active=is_active,
            expires_at=expires_at,
            replaced_subscription_id=purchase.linked_purchase_token,
        )

    async def _fetch_purchase(self, token: str) -> SubscriptionPurchase:
        response = await self._send_request(
            "GET", f"/subscriptionsv2/tokens/{quote(token, safe='')}"
        )
        try:
            return SubscriptionPurchase.model_validate_json(response.content)
        except ValidationError as error:
            raise StoreUnavailableError("Play Developer API returned an invalid body") from error

    async def _acknowledge_purchase(self, token: str) -> None:
        path = f"/subscriptions/{PRODUCT_ID}/tokens/{quote(token, safe='')}:acknowledge"
        try:
            await self._send_request("POST", path)
        except (InvalidReceiptError, StoreUnavailableError) as error:
            # The purchase is paid. The app and the next verification both acknowledge it again.
            logger.warning("purchase acknowledgement failed: %s", error)

    async def _send_request(self, method: str, path: str) -> httpx.Response:
        try:
            headers = {"Authorization": f"Bearer {await self._get_access_token()}"}
            response = await self._http_client.request(
                method, PURCHASES_URL + path, headers=headers, timeout=STORE_TIMEOUT_SECONDS
            )
        except (GoogleAuthError, httpx.HTTPError) as error:
            # The error's own message can contain the URL, and so the purchase token.
            raise StoreUnavailableError(
                f"Play Developer API request failed with {type(error).__name__}"
            ) from error
        if response.is_success:
            return response
        detail = f"Play Developer API returned HTTP {response.status_code}"
        if response.status_code in INVALID_TOKEN_STATUS_CODES:
            raise InvalidReceiptError(detail)
        raise StoreUnavailableError(detail)

    async def _get_access_token(self) -> str:
        async with self._refresh_lock:
            if not self._credentials.valid:
                await asyncio.to_thread(self._credentials.refresh, self._auth_request)
        return str(self._credentials.token)
