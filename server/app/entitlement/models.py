from datetime import datetime

from sqlalchemy import false
from sqlalchemy.orm import Mapped, mapped_column

from app.database import Base


class Subscription(Base):
    """The last verified state. Holds SHA-256 digests only, so a leaked row is not a receipt."""

    __tablename__ = "subscriptions"

    store: Mapped[str] = mapped_column(primary_key=True)
    subscription_digest: Mapped[str] = mapped_column(primary_key=True)
    receipt_digest: Mapped[str | None] = mapped_column(index=True)
    is_active: Mapped[bool]
    is_replaced: Mapped[bool] = mapped_column(server_default=false())
    expires_at: Mapped[datetime] = mapped_column(index=True)
    verified_at: Mapped[datetime]
