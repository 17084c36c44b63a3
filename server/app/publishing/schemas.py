from datetime import datetime
from typing import Literal

from pydantic import ConfigDict, Field

from app.config.schemas import PlatformId
from app.schemas import ApiModel

PublicationSource = Literal["deployment", "upload", "rollback"]


class PublicationSummary(ApiModel):
    model_config = ConfigDict(from_attributes=True)

    version: int
    source: PublicationSource
    author_email: str | None = Field(description="Null for a deployment.")
    created_at: datetime
    changed_platform_ids: list[str]


class DryRunResult(ApiModel):
    platform_id: PlatformId
    diff: str = Field(description="A unified diff against the current file; empty when identical.")
