from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi_users import FastAPIUsers
from fastapi_users.authentication import AuthenticationBackend, BearerTransport

from app.database import SessionDep
from app.mail.queue import EnqueueMailDep
from app.operators.manager import OperatorManager
from app.operators.models import Operator
from app.operators.tokens import AccessTokenStrategy


async def get_operator_manager(
    request: Request, session: SessionDep, enqueue_mail: EnqueueMailDep
) -> OperatorManager:
    return OperatorManager(session, request.app.state.settings.secret_key, enqueue_mail)


async def get_token_strategy(
    request: Request, operator_manager: Annotated[OperatorManager, Depends(get_operator_manager)]
) -> AccessTokenStrategy:
    return AccessTokenStrategy(request.app.state.settings, operator_manager)


authentication_backend = AuthenticationBackend[Operator, UUID](
    name="bearer",
    transport=BearerTransport(tokenUrl="/operator/auth/login"),
    get_strategy=get_token_strategy,
)
fastapi_users = FastAPIUsers[Operator, UUID](get_operator_manager, [authentication_backend])

get_current_operator = fastapi_users.current_user(active=True)
CurrentOperatorDep = Annotated[Operator, Depends(get_current_operator)]
