import asyncio
from dataclasses import dataclass
from datetime import UTC, datetime

import httpx
from appstoreserverlibrary.api_client import APIException, AsyncAppStoreServerAPIClient
from appstoreserverlibrary.models.Environment import Environment
from appstoreserverlibrary.models.LastTransactionsItem import LastTransactionsItem
from appstoreserverlibrary.models.Status import Status
from appstoreserverlibrary.signed_data_verifier import (
    SignedDataVerifier,
    VerificationException,
    VerificationStatus,
)

from app.entitlement.schemas import APP_ID, PRODUCT_ID
from app.entitlement.verifier import (
    InvalidReceiptError,
    StoreSubscription,
    StoreUnavailableError,
    UnknownProductError,
)


@dataclass(frozen=True, repr=False)
class AppleCredentials:
    app_apple_id: int
    issuer_id: str
    key_id: str
    private_key: bytes
    root_certificates: list[bytes]


class EnvironmentMismatchError(InvalidReceiptError):
    pass


class AppleVerifier:
    """Accepts production purchases, and sandbox ones because App Review uses them.

    The Xcode and local testing environments skip signature checks and are never used.
    """

    def __init__(
        self,
        credentials: AppleCredentials,
        http_client: httpx.AsyncClient,
        *,
        enable_online_checks: bool,
    ) -> None:
        self._production = EnvironmentVerifier(
            Environment.PRODUCTION, credentials, http_client, enable_online_checks
        )
        self._sandbox = EnvironmentVerifier(
            Environment.SANDBOX, credentials, http_client, enable_online_checks
        )

    async def fetch_subscription(self, token: str) -> StoreSubscription:
        try:
            return await self._production.fetch_subscription(token)
        except EnvironmentMismatchError:
            return await self._sandbox.fetch_subscription(token)


class EnvironmentVerifier:
    def __init__(
        self,
        environment: Environment,
        credentials: AppleCredentials,
        http_client: httpx.AsyncClient,
        enable_online_checks: bool,
    ) -> None:
        self._signed_data_verifier = SignedDataVerifier(
            credentials.root_certificates,
            enable_online_checks,
            environment,
            APP_ID,
            credentials.app_apple_id,
        )
        self._api_client = AsyncAppStoreServerAPIClient(
            credentials.private_key, credentials.key_id, credentials.issuer_id, APP_ID, environment
        )
        self._api_client.http_client = http_client

    async def fetch_subscription(self, token: str) -> StoreSubscription:
        # Signature checks run in a thread because they make blocking OCSP requests.
        original_transaction_id = await asyncio.to_thread(self._verify_receipt, token)
        status_item = await self._fetch_status(original_transaction_id)
        return await asyncio.to_thread(self._decode_status, original_transaction_id, status_item)

    def _verify_receipt(self, token: str) -> str:
        """Return the original transaction ID of a receipt that Apple signed for PRODUCT_ID."""
        try:
            transaction = self._signed_data_verifier.verify_and_decode_signed_transaction(token)
        except VerificationException as error:
            detail = f"signed transaction was rejected with status={error.status.name}"
            if error.status == VerificationStatus.RETRYABLE_VERIFICATION_FAILURE:
                raise StoreUnavailableError(detail) from error
            if error.status == VerificationStatus.INVALID_ENVIRONMENT:
                raise EnvironmentMismatchError(detail) from error
            raise InvalidReceiptError(detail) from error
        if transaction.productId != PRODUCT_ID:
            raise UnknownProductError(f"transaction has productId={transaction.productId}")
        if transaction.originalTransactionId is None:
            raise InvalidReceiptError("transaction has no originalTransactionId")
        return transaction.originalTransactionId

    async def _fetch_status(self, original_transaction_id: str) -> LastTransactionsItem:
        # Apple signed the transaction, so no API error means that the receipt is invalid.
        try:
            response = await self._api_client.get_all_subscription_statuses(original_transaction_id)
        except APIException as error:
            raise StoreUnavailableError(
                f"App Store Server API returned HTTP {error.http_status_code} "
                f"with errorCode={error.raw_api_error}"
            ) from error
        except (httpx.HTTPError, ValueError) as error:
            raise StoreUnavailableError(
                f"App Store Server API request failed with {type(error).__name__}"
            ) from error

        for subscription_group in response.data or []:
            for status_item in subscription_group.lastTransactions or []:
                if status_item.originalTransactionId == original_transaction_id:
                    return status_item
        raise StoreUnavailableError("App Store Server API returned no status for the subscription")

    def _decode_status(
        self, original_transaction_id: str, status_item: LastTransactionsItem
    ) -> StoreSubscription:
        try:
            transaction = self._signed_data_verifier.verify_and_decode_signed_transaction(
                status_item.signedTransactionInfo or ""
            )
            renewal = self._signed_data_verifier.verify_and_decode_renewal_info(
                status_item.signedRenewalInfo or ""
            )
        except VerificationException as error:
            raise StoreUnavailableError(
                f"App Store Server API response was rejected with status={error.status.name}"
            ) from error
        if transaction.productId != PRODUCT_ID:
            raise UnknownProductError(f"subscription changed to productId={transaction.productId}")

        is_in_grace_period = status_item.status == Status.BILLING_GRACE_PERIOD
        expires_at_ms = (
            renewal.gracePeriodExpiresDate if is_in_grace_period else transaction.expiresDate
        )
        if expires_at_ms is None:
            raise StoreUnavailableError("App Store Server API returned no expiry date")
        is_granted = status_item.status == Status.ACTIVE or is_in_grace_period
        return StoreSubscription(
            subscription_id=original_transaction_id,
            is_active=is_granted and transaction.revocationDate is None,
            expires_at=datetime.fromtimestamp(expires_at_ms / 1000, UTC),
        )
