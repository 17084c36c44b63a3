import logging

import uvicorn
from fastapi import FastAPI

from app.settings import Settings

logger = logging.getLogger(__name__)

MAX_SOCKET_MESSAGE_BYTES = 1024
SHUTDOWN_TIMEOUT_SECONDS = 20


def run_server(app: FastAPI, settings: Settings) -> None:
    # At INFO, uvicorn logs client addresses and httpx logs URLs that contain purchase tokens.
    logging.basicConfig(level=logging.WARNING, format="%(asctime)s %(levelname)s %(message)s")
    logging.getLogger("app").setLevel(logging.INFO)
    logger.info("starting on http://%s:%d", settings.server_host, settings.server_port)
    uvicorn.run(
        app,
        host=settings.server_host,
        port=settings.server_port,
        log_config=None,
        access_log=False,
        ws_max_size=MAX_SOCKET_MESSAGE_BYTES,
        ws_per_message_deflate=False,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )
