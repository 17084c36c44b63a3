import asyncio
import logging

import psycopg
from sqlalchemy import text
from sqlalchemy.exc import SQLAlchemyError
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine

from app.config.cache import ConfigCache
from app.publishing.repository import PUBLICATION_CHANNEL, select_newer_response

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 1
# Bounds the delay when a connection pooler drops notifications.
POLL_INTERVAL_SECONDS = 30


async def follow_publications(engine: AsyncEngine, config_cache: ConfigCache) -> None:
    """Keep `config_cache` at the latest publication until cancelled, across database outages."""
    while True:
        try:
            async with engine.connect() as connection:
                try:
                    await listen_for_publications(connection, config_cache)
                finally:
                    # A listening connection must not return to the pool.
                    await connection.invalidate()
        except (SQLAlchemyError, psycopg.Error) as error:
            logger.warning("publication listener is disconnected: %s", type(error).__name__)
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


async def listen_for_publications(connection: AsyncConnection, config_cache: ConfigCache) -> None:
    await connection.execution_options(isolation_level="AUTOCOMMIT")
    # LISTEN precedes the first query, so that no publication falls between the two.
    await connection.execute(text(f"LISTEN {PUBLICATION_CHANNEL}"))
    while True:
        result = await connection.execute(select_newer_response(config_cache.current.version))
        if row := result.first():
            config_cache.update_config(row.version, row.response_body)
            logger.info("serving config version %d", row.version)
        await wait_for_notification(connection)


async def wait_for_notification(connection: AsyncConnection) -> None:
    driver_connection = (await connection.get_raw_connection()).driver_connection
    assert isinstance(driver_connection, psycopg.AsyncConnection)
    async for _ in driver_connection.notifies(timeout=POLL_INTERVAL_SECONDS, stop_after=1):
        pass
