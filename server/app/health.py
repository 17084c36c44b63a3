from fastapi import APIRouter, Request

from app.config.cache import get_config_cache
from app.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    config_version: int


@router.get("/health")
async def get_health(request: Request) -> Health:
    """Succeeds without PostgreSQL, so that an outage leaves the config route in service."""
    return Health(config_version=get_config_cache(request).current.version)
