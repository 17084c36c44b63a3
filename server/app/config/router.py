import asyncio
from contextlib import suppress
from http import HTTPStatus

from fastapi import FastAPI, Request, Response, WebSocket, WebSocketDisconnect, status

from app.config.cache import ConfigCache, get_config_cache
from app.config.schemas import CapabilityConfig
from app.errors import ApiError, describe_errors

CACHE_CONTROL = "public, max-age=300, stale-if-error=86400"
VERSION_WAIT_TIMEOUT_SECONDS = 0.5
# Not an endpoint parameter: FastAPI's parameter validation costs a fifth of the throughput.
VERSION_PARAMETER = {"name": "version", "in": "query", "schema": {"type": "integer"}}


class InvalidVersionError(ApiError):
    status_code = 422
    code = "invalid_request"


def add_config_routes(app: FastAPI) -> None:
    """Register on `app` itself: an included router costs a tenth of the throughput."""
    app.add_api_route(
        "/config/capabilities.json",
        get_capabilities,
        tags=["config"],
        response_model=CapabilityConfig,
        responses={304: {"description": "Not Modified"}, **describe_errors(422)},
        openapi_extra={"parameters": [VERSION_PARAMETER]},
    )
    app.add_api_websocket_route("/config/updates", stream_config_versions)


def parse_min_version(request: Request) -> int:
    if not request.scope["query_string"]:
        return 0
    try:
        return int(request.query_params.get("version", 0))
    except ValueError as error:
        raise InvalidVersionError("version must be an integer") from error


async def get_capabilities(request: Request) -> Response:
    """Returns the current config. Pass an announced `version` to bypass cached older ones."""
    config_cache = get_config_cache(request)
    cache_control = CACHE_CONTROL
    min_version = parse_min_version(request)
    if min_version > config_cache.current.version:
        # Another instance can announce a version a moment before this one loads it.
        try:
            async with asyncio.timeout(VERSION_WAIT_TIMEOUT_SECONDS):
                await config_cache.wait_for_version(min_version)
        except TimeoutError:
            cache_control = "no-store"

    config = config_cache.current
    headers = {"ETag": config.etag, "Cache-Control": cache_control, "Vary": "Accept-Encoding"}
    if config.etag.removeprefix("W/") in request.headers.get("If-None-Match", ""):
        return Response(status_code=HTTPStatus.NOT_MODIFIED, headers=headers)
    if "gzip" in request.headers.get("Accept-Encoding", ""):
        headers["Content-Encoding"] = "gzip"
        return Response(config.gzip_body, headers=headers, media_type="application/json")
    return Response(config.body, headers=headers, media_type="application/json")


async def stream_config_versions(websocket: WebSocket) -> None:
    """Send `{"version": N}` on connection and on each publication. Clients send nothing."""
    await websocket.accept()
    async with asyncio.TaskGroup() as task_group:
        announcer = task_group.create_task(
            announce_versions(websocket, get_config_cache(websocket))
        )
        message = await websocket.receive()
        announcer.cancel()
    if message["type"] == "websocket.receive":
        with suppress(WebSocketDisconnect):
            await websocket.close(status.WS_1008_POLICY_VIOLATION)


async def announce_versions(websocket: WebSocket, config_cache: ConfigCache) -> None:
    announced_version = 0
    with suppress(WebSocketDisconnect):
        while True:
            announced_version = await config_cache.wait_for_version(announced_version + 1)
            await websocket.send_json({"version": announced_version})
