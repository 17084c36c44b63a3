from datetime import UTC, datetime
from uuid import UUID

from fastapi_users import BaseUserManager
from fastapi_users.authentication import Strategy
from fastapi_users.exceptions import InvalidID, UserNotExists
from jose import JOSEError, jwt

from app.operators.manager import OperatorManager
from app.operators.models import Operator
from app.settings import Settings

ALGORITHM = "HS256"
AUDIENCE = "errand:operator"
# By default, python-jose accepts a token that lacks these claims.
REQUIRED_CLAIM_OPTIONS = {"require_aud": True, "require_exp": True, "require_sub": True}


class AccessTokenStrategy(Strategy[Operator, UUID]):
    def __init__(self, settings: Settings, operator_manager: OperatorManager) -> None:
        self._secret_key = settings.secret_key.get_secret_value()
        self._lifetime = settings.access_token_lifetime
        self._operator_manager = operator_manager

    async def write_token(self, user: Operator) -> str:
        claims = {
            "sub": str(user.id),
            "aud": AUDIENCE,
            "exp": datetime.now(UTC) + self._lifetime,
            "generation": user.token_generation,
        }
        return jwt.encode(claims, self._secret_key, ALGORITHM)

    async def read_token(
        self, token: str | None, user_manager: BaseUserManager[Operator, UUID]
    ) -> Operator | None:
        if token is None:
            return None
        try:
            claims = jwt.decode(
                token,
                self._secret_key,
                algorithms=[ALGORITHM],
                audience=AUDIENCE,
                options=REQUIRED_CLAIM_OPTIONS,
            )
            operator = await user_manager.get(user_manager.parse_id(claims["sub"]))
        except (JOSEError, InvalidID, UserNotExists):
            return None
        return operator if claims.get("generation") == operator.token_generation else None

    async def destroy_token(self, token: str, user: Operator) -> None:
        await self._operator_manager.revoke_access_tokens(user)
