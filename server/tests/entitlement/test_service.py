from datetime import UTC, datetime, timedelta
from unittest.mock import AsyncMock

import pytest
from sqlalchemy import func, select

from app.entitlement.models import Subscription
from app.entitlement.schemas import Receipt
from app.entitlement.service import get_entitlement, purge_expired_subscriptions
from app.entitlement.verifier import StoreSubscription, StoreVerifier

NOW = datetime(2030, 1, 1, tzinfo=UTC)


@pytest.fixture
def verifier():
    return AsyncMock(spec=StoreVerifier)


@pytest.fixture
def check_receipt(session, verifier):
    async def run_check(*, minute=0, expires_in=timedelta(days=30), is_active=True, token="token"):
        verifier.fetch_subscription.return_value = StoreSubscription(
            "subscription-1", is_active, NOW + expires_in
        )
        receipt = Receipt(store="google", product_id="errand_pro_monthly", token=token)
        now = NOW + timedelta(minutes=minute)
        return await get_entitlement(session, {"google": verifier}, receipt, now=now)

    return run_check


@pytest.mark.parametrize("is_active", [True, False])
async def test_a_repeated_check_uses_no_store_quota(check_receipt, verifier, is_active):
    await check_receipt(is_active=is_active)

    await check_receipt(minute=4)

    assert verifier.fetch_subscription.await_count == 1


async def test_sees_a_revocation_after_five_minutes(check_receipt):
    await check_receipt()

    entitlement = await check_receipt(minute=5, is_active=False)

    assert entitlement.pro is False


async def test_sees_a_renewal_at_the_cached_expiry(check_receipt):
    await check_receipt(expires_in=timedelta(minutes=1))

    entitlement = await check_receipt(minute=1, expires_in=timedelta(days=30))

    assert entitlement.expires_at == datetime(2030, 1, 31, tzinfo=UTC)


async def test_a_new_receipt_for_the_same_subscription_bypasses_the_cache(check_receipt):
    await check_receipt(is_active=False)

    entitlement = await check_receipt(minute=1, token="resubscribed")

    assert entitlement.pro is True


@pytest.mark.parametrize(("days_since_expiry", "expected_row_count"), [(60, 1), (61, 0)])
async def test_purges_rows_60_days_after_expiry(
    check_receipt, session, days_since_expiry, expected_row_count
):
    await check_receipt(expires_in=timedelta(days=-days_since_expiry))

    await purge_expired_subscriptions(session, now=NOW)

    row_count = await session.scalar(select(func.count()).select_from(Subscription))
    assert row_count == expected_row_count
