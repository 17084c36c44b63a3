from fastapi import APIRouter, Depends, Request

from app.errors import describe_errors
from app.operators.authentication import authentication_backend, fastapi_users

# Also keeps every password under passlib's limit of 4,096 bytes.
MAX_AUTH_REQUEST_BYTES = 2_000


async def limit_login_rate(request: Request) -> None:
    request.app.state.login_rate_limiter.enforce_limit(request)


router = APIRouter(
    prefix="/operator/auth",
    tags=["operator"],
    dependencies=[Depends(limit_login_rate)],
    responses=describe_errors(400, 422, 429, 503),
    max_body_size=MAX_AUTH_REQUEST_BYTES,
)
router.include_router(fastapi_users.get_auth_router(authentication_backend))
router.include_router(fastapi_users.get_reset_password_router())
