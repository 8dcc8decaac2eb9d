import logging
import math
import time
from dataclasses import dataclass
from functools import lru_cache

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


@dataclass(slots=True)
class Window:
    reset_time: float = 0
    use_count: int = 0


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
    raise build_rate_limit_error(limit, reset_time)


def enforce_worker_rate_limit(limit: RateLimit, key: str) -> None:
    """Like `enforce_rate_limit`, but each worker counts for itself, with no round trip to Redis."""
    window = get_worker_window(limit.name, key)
    if window.reset_time <= time.time():
        window.reset_time = time.time() + limit.minutes * 60
        window.use_count = 0
    window.use_count += 1
    if window.use_count > limit.count * get_settings().rate_limit_multiplier:
        raise build_rate_limit_error(limit, window.reset_time)


@lru_cache(maxsize=50_000)
def get_worker_window(_limit_name: str, _key: str) -> Window:
    return Window()


def build_rate_limit_error(limit: RateLimit, reset_time: float) -> RateLimitedError:
    return RateLimitedError(
        f"rate limit {limit.name} exceeded",
        retry_after_seconds=max(1, math.ceil(reset_time - time.time())),
    )
