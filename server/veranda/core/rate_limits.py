import logging
import math
import time
from dataclasses import dataclass

from limits import RateLimitItemPerMinute
from limits.errors import StorageError

from veranda.core.adapters import get_adapters
from veranda.core.errors import RateLimitedError
from veranda.core.settings import get_settings

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class RateLimit:
    name: str
    count: int
    minutes: int


def enforce_rate_limit(limit: RateLimit, key: str) -> None:
    """Count one use of `limit` by `key` (a user id, email or client address)."""
    item = RateLimitItemPerMinute(limit.count * get_settings().rate_limit_multiplier, limit.minutes)
    rate_limiter = get_adapters().rate_limiter
    try:
        if rate_limiter.hit(item, limit.name, key):
            return
        reset_time = rate_limiter.get_window_stats(item, limit.name, key).reset_time
    except StorageError:
        # Chat continues during a Redis outage.
        logger.warning("rate limit storage is unavailable; %s was not counted", limit.name)
        return
    raise RateLimitedError(
        f"rate limit {limit.name} ({item}) exceeded",
        retry_after_seconds=max(1, math.ceil(reset_time - time.time())),
    )
