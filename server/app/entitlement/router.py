from datetime import UTC, datetime

from fastapi import APIRouter, Depends, Request

from app.database import SessionDep
from app.entitlement.schemas import Entitlement, Receipt
from app.entitlement.service import get_entitlement
from app.errors import describe_errors

MAX_RECEIPT_REQUEST_BYTES = 64_000


async def limit_receipt_rate(request: Request) -> None:
    request.app.state.receipt_rate_limiter.enforce_limit(request)


router = APIRouter(
    prefix="/entitlement",
    tags=["entitlement"],
    dependencies=[Depends(limit_receipt_rate)],
    max_body_size=MAX_RECEIPT_REQUEST_BYTES,
)


@router.post("/verify", responses=describe_errors(400, 422, 429, 503))
async def verify_receipt(receipt: Receipt, request: Request, session: SessionDep) -> Entitlement:
    """Checks a receipt with its store. An expired or revoked one returns `pro: false`."""
    return await get_entitlement(
        session, request.app.state.store_verifiers, receipt, now=datetime.now(UTC)
    )
