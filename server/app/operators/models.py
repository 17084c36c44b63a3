from fastapi_users_db_sqlalchemy import SQLAlchemyBaseUserTableUUID
from sqlalchemy.orm import Mapped, mapped_column

from app.database import Base


class Operator(SQLAlchemyBaseUserTableUUID, Base):
    __tablename__ = "operators"

    # Incrementing this revokes every access token issued so far.
    token_generation: Mapped[int] = mapped_column(server_default="0")
