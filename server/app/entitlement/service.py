import asyncio
from datetime import UTC, datetime, timedelta
from hashlib import sha256

from sqlalchemy import delete, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.entitlement.models import Subscription
from app.entitlement.schemas import PRODUCT_ID, Entitlement, Receipt, Store
from app.entitlement.verifier import (
    STORE_TIMEOUT_SECONDS,
    StoreSubscription,
    StoreUnavailableError,
    StoreVerifiers,
    UnknownProductError,
)

CACHE_DURATION = timedelta(minutes=5)
RETENTION_AFTER_EXPIRY = timedelta(days=60)


async def get_entitlement(
    session: AsyncSession, store_verifiers: StoreVerifiers, receipt: Receipt, *, now: datetime
) -> Entitlement:
    if receipt.product_id != PRODUCT_ID:
        raise UnknownProductError(f"productId must be {PRODUCT_ID}")

    # Separate transactions, so that no connection is held during the store request.
    async with session.begin():
        subscription = await find_cached_subscription(session, receipt, now)
    if subscription is None:
        store_subscription = await fetch_store_subscription(store_verifiers, receipt)
        if store_subscription is None:
            return Entitlement(pro=False, product_id=PRODUCT_ID, expires_at=None)
        async with session.begin():
            subscription = await save_subscription(session, receipt, store_subscription, now)

    is_current = subscription.is_active and not subscription.is_replaced
    return Entitlement(
        pro=is_current and subscription.expires_at > now,
        product_id=PRODUCT_ID,
        expires_at=subscription.expires_at.astimezone(UTC),
    )


async def fetch_store_subscription(
    store_verifiers: StoreVerifiers, receipt: Receipt
) -> StoreSubscription | None:
    verifier = store_verifiers.get(receipt.store)
    if verifier is None:
        raise StoreUnavailableError(f"no credentials are configured for store={receipt.store}")
    try:
        async with asyncio.timeout(STORE_TIMEOUT_SECONDS):
            return await verifier.fetch_subscription(receipt.token)
    except TimeoutError as error:
        raise StoreUnavailableError(
            f"store={receipt.store} exceeded STORE_TIMEOUT_SECONDS={STORE_TIMEOUT_SECONDS}"
        ) from error


async def find_cached_subscription(
    session: AsyncSession, receipt: Receipt, now: datetime
) -> Subscription | None:
    statement = select(Subscription).where(
        Subscription.store == receipt.store,
        Subscription.receipt_digest == compute_digest(receipt.token),
        Subscription.verified_at > now - CACHE_DURATION,
        # An active subscription that has reached its expiry has probably renewed.
        or_(~Subscription.is_active, Subscription.expires_at > now),
    )
    return (await session.scalars(statement)).first()


async def save_subscription(
    session: AsyncSession, receipt: Receipt, subscription: StoreSubscription, now: datetime
) -> Subscription:
    if subscription.is_active and subscription.replaced_subscription_id:
        await upsert_subscription(
            session,
            receipt.store,
            subscription.replaced_subscription_id,
            is_replaced=True,
            is_active=False,
            expires_at=subscription.expires_at,
            verified_at=now,
        )
    return await upsert_subscription(
        session,
        receipt.store,
        subscription.subscription_id,
        receipt_digest=compute_digest(receipt.token),
        is_active=subscription.is_active,
        expires_at=subscription.expires_at,
        verified_at=now,
    )


async def upsert_subscription(
    session: AsyncSession, store: Store, subscription_id: str, **column_values: object
) -> Subscription:
    statement = (
        insert(Subscription)
        .values(store=store, subscription_digest=compute_digest(subscription_id), **column_values)
        .on_conflict_do_update(
            index_elements=[Subscription.store, Subscription.subscription_digest],
            set_=column_values,
        )
        .returning(Subscription)
        .execution_options(populate_existing=True)
    )
    return (await session.scalars(statement)).one()


async def purge_expired_subscriptions(session: AsyncSession, *, now: datetime) -> None:
    async with session.begin():
        await session.execute(
            delete(Subscription).where(Subscription.expires_at < now - RETENTION_AFTER_EXPIRY)
        )


def compute_digest(value: str) -> str:
    return sha256(value.encode()).hexdigest()
