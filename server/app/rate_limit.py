import math
import time

import limits
from fastapi import Request
from limits.storage import MemoryStorage
from limits.strategies import FixedWindowRateLimiter

from app.errors import ApiError


class RateLimitError(ApiError):
    status_code = 429
    code = "rate_limited"


class RateLimiter:
    """Counts requests per client address, in this instance's memory only."""

    def __init__(self, rate_limit: str) -> None:
        self._limit = limits.parse(rate_limit)
        self._strategy = FixedWindowRateLimiter(MemoryStorage())

    def enforce_limit(self, request: Request) -> None:
        client_address = request.client.host if request.client else ""
        if self._strategy.hit(self._limit, client_address):
            return
        reset_time = self._strategy.get_window_stats(self._limit, client_address).reset_time
        raise RateLimitError(
            f"request rate exceeds {self._limit}",
            headers={"Retry-After": str(math.ceil(reset_time - time.time()))},
        )
