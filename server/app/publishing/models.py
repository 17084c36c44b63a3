from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, JSON, BigInteger, ForeignKey, String, Uuid
from sqlalchemy.orm import Mapped, mapped_column, relationship

from app.config.schemas import PlatformId
from app.database import Base
from app.operators.models import Operator
from app.publishing.schemas import PublicationSource


class Publication(Base):
    """A complete snapshot of the config. A database trigger rejects updates and deletions."""

    __tablename__ = "publications"

    version: Mapped[int] = mapped_column(BigInteger, primary_key=True, autoincrement=False)
    source: Mapped[PublicationSource] = mapped_column(String)
    author_id: Mapped[UUID | None] = mapped_column(Uuid, ForeignKey("operators.id"))
    created_at: Mapped[datetime]
    changed_platform_ids: Mapped[list[str]] = mapped_column(ARRAY(String))
    file_texts: Mapped[dict[PlatformId, str]] = mapped_column(JSON)
    # Set on deployments: the files as shipped, before operators' changes were applied.
    shipped_file_texts: Mapped[dict[PlatformId, str] | None] = mapped_column(
        JSON(none_as_null=True)
    )
    # Served verbatim, so that instances of different releases return the same bytes.
    response_body: Mapped[str]

    author: Mapped[Operator | None] = relationship(lazy="joined")

    @property
    def author_email(self) -> str | None:
        return self.author.email if self.author else None
