import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from app import health
from app.config.cache import ConfigCache
from app.config.listener import follow_publications
from app.config.router import add_config_routes
from app.config.shipped import load_shipped_config
from app.database import create_engine, create_session
from app.entitlement import router as entitlement
from app.entitlement.verifier import StoreVerifiers
from app.errors import add_error_handlers
from app.mail.queue import MailQueue
from app.operators import router as operators
from app.publishing import router as publishing
from app.publishing.deployment import publish_shipped_config
from app.publishing.repository import get_latest_publication
from app.publishing.service import build_publication_notice
from app.rate_limit import RateLimiter
from app.settings import Settings


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    state = app.state
    async with create_session(state.engine) as session:
        deployment = await publish_shipped_config(session, await load_shipped_config())
        notice = await build_publication_notice(session, deployment) if deployment else None
        latest = await get_latest_publication(session)
    state.config_cache = ConfigCache(latest.version, latest.response_body)

    async with asyncio.TaskGroup() as task_group:
        listener = task_group.create_task(follow_publications(state.engine, state.config_cache))
        if notice and notice.recipients:
            task_group.create_task(asyncio.to_thread(state.mail_queue.enqueue_mail, notice))
        yield
        listener.cancel()
    await state.engine.dispose()


def create_api() -> FastAPI:
    """Declare the routes. Enough for the OpenAPI document; `create_app` adds the state."""
    app = FastAPI(
        title="Errand",
        version="1.0.0",
        lifespan=run_lifespan,
        openapi_url=None,
        generate_unique_id_function=lambda route: route.endpoint.__name__,
    )
    # Routes are matched in order, and the config route takes nearly all traffic.
    add_config_routes(app)
    app.include_router(entitlement.router)
    app.include_router(health.router)
    app.include_router(operators.router)
    app.include_router(publishing.router)
    add_error_handlers(app)
    return app


def create_app(
    settings: Settings, *, store_verifiers: StoreVerifiers, mail_queue: MailQueue
) -> FastAPI:
    app = create_api()
    app.state.settings = settings
    app.state.engine = create_engine(settings.database_url)
    app.state.store_verifiers = store_verifiers
    app.state.mail_queue = mail_queue
    app.state.login_rate_limiter = RateLimiter(settings.login_rate_limit)
    app.state.receipt_rate_limiter = RateLimiter(settings.receipt_rate_limit)
    return app
