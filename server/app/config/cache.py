import asyncio
import gzip
from dataclasses import dataclass
from hashlib import sha256

from fastapi.requests import HTTPConnection


@dataclass(frozen=True)
class EncodedConfig:
    version: int
    etag: str
    body: bytes
    gzip_body: bytes


def encode_config(version: int, response_body: str) -> EncodedConfig:
    body = response_body.encode()
    return EncodedConfig(
        version=version,
        # Weak, because the identity and gzip representations share it.
        etag=f'W/"{sha256(body).hexdigest()[:32]}"',
        body=body,
        gzip_body=gzip.compress(body, mtime=0),
    )


class ConfigCache:
    """The latest config that this instance knows, compressed once per version."""

    def __init__(self, version: int, response_body: str) -> None:
        self.current = encode_config(version, response_body)
        self._updated = asyncio.Event()

    def update_config(self, version: int, response_body: str) -> None:
        self.current = encode_config(version, response_body)
        # set() resolves every current waiter, even when clear() follows at once.
        self._updated.set()
        self._updated.clear()

    async def wait_for_version(self, min_version: int) -> int:
        """Return the current version once it is at least `min_version`."""
        while self.current.version < min_version:
            await self._updated.wait()
        return self.current.version


def get_config_cache(connection: HTTPConnection) -> ConfigCache:
    config_cache: ConfigCache = connection.app.state.config_cache
    return config_cache
