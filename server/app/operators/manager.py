import secrets
from uuid import UUID

from fastapi import Request
from fastapi_users import BaseUserManager, InvalidPasswordException, UUIDIDMixin
from fastapi_users.exceptions import InvalidResetPasswordToken, UserNotExists
from fastapi_users.schemas import BaseUserCreate
from fastapi_users_db_sqlalchemy import SQLAlchemyUserDatabase
from passlib.context import CryptContext
from pydantic import SecretStr
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from app.mail.messages import build_password_reset_mail
from app.mail.queue import EnqueueMail
from app.operators.models import Operator

MIN_PASSWORD_LENGTH = 15
MAX_PASSWORD_LENGTH = 128


class Argon2PasswordHelper:
    """Implements the PasswordHelperProtocol of fastapi-users on passlib."""

    _context = CryptContext(schemes=["argon2"])

    def hash(self, password: str) -> str:
        return str(self._context.hash(password))

    def verify_and_update(
        self, plain_password: str, hashed_password: str
    ) -> tuple[bool, str | None]:
        is_valid, updated_hash = self._context.verify_and_update(plain_password, hashed_password)
        return is_valid, updated_hash

    def generate(self) -> str:
        return secrets.token_urlsafe()


class OperatorManager(UUIDIDMixin, BaseUserManager[Operator, UUID]):
    def __init__(
        self, session: AsyncSession, secret_key: SecretStr, enqueue_mail: EnqueueMail
    ) -> None:
        super().__init__(SQLAlchemyUserDatabase(session, Operator), Argon2PasswordHelper())
        self.reset_password_token_secret = secret_key
        self._enqueue_mail = enqueue_mail

    async def get_by_email(self, user_email: str) -> Operator:
        email = user_email.strip()
        # The login form's username is unvalidated, and PostgreSQL rejects NUL characters.
        if not email.isprintable():
            raise UserNotExists
        return await super().get_by_email(email)

    async def validate_password(self, password: str, user: BaseUserCreate | Operator) -> None:
        if not MIN_PASSWORD_LENGTH <= len(password) <= MAX_PASSWORD_LENGTH:
            raise InvalidPasswordException(
                f"password must have {MIN_PASSWORD_LENGTH} to {MAX_PASSWORD_LENGTH} characters"
            )
        if not password.isprintable():
            raise InvalidPasswordException("password must contain only printable characters")
        if user.email.lower() in password.lower():
            raise InvalidPasswordException("password must not contain the email address")

    async def reset_password(
        self, token: str, password: str, request: Request | None = None
    ) -> Operator:
        # PyJWT raises UnicodeEncodeError, not its own error, for a lone surrogate.
        if not token.isascii():
            raise InvalidResetPasswordToken
        return await super().reset_password(token.strip(), password, request)

    async def on_after_forgot_password(
        self, user: Operator, token: str, request: Request | None = None
    ) -> None:
        self._enqueue_mail(build_password_reset_mail(user.email, token))

    async def on_after_reset_password(self, user: Operator, request: Request | None = None) -> None:
        await self.revoke_access_tokens(user)

    async def revoke_access_tokens(self, operator: Operator) -> None:
        await self.user_db.update(operator, {"token_generation": operator.token_generation + 1})


async def list_active_operator_emails(session: AsyncSession) -> list[str]:
    operators = await session.scalars(select(Operator).filter_by(is_active=True))
    return sorted(operator.email for operator in operators)
