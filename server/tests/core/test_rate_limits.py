from datetime import timedelta

import pytest
import time_machine

from veranda.core.errors import RateLimitedError
from veranda.core.ids import generate_id
from veranda.core.rate_limits import RateLimit, enforce_rate_limit, enforce_worker_rate_limit

pytestmark = [
    pytest.mark.usefixtures("app_context"),
    pytest.mark.parametrize("enforce_limit", [enforce_rate_limit, enforce_worker_rate_limit]),
]

LIMIT = RateLimit("test", count=2, minutes=1)
MAX_ATTEMPT_COUNT = 10


def count_accepted_uses(enforce_limit, key):
    for use_count in range(MAX_ATTEMPT_COUNT):
        try:
            enforce_limit(LIMIT, key)
        except RateLimitedError:
            return use_count
    return MAX_ATTEMPT_COUNT


def test_each_key_has_its_own_count(enforce_limit):
    assert [count_accepted_uses(enforce_limit, generate_id()) for _ in range(2)] == [2, 2]


def test_count_restarts_after_the_window(enforce_limit):
    key = generate_id()
    count_accepted_uses(enforce_limit, key)

    with time_machine.travel(timedelta(minutes=LIMIT.minutes)):
        assert count_accepted_uses(enforce_limit, key) == 2


def test_multiplier_raises_the_limit(enforce_limit, settings):
    settings.rate_limit_multiplier = 3

    assert count_accepted_uses(enforce_limit, generate_id()) == 6
