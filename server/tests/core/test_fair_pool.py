from concurrent.futures import ThreadPoolExecutor
from contextlib import closing
from unittest.mock import Mock

import pytest

from tests.support.processes import wait_until
from veranda.core.fair_pool import FairQueuePool


def test_waiting_checkout_is_served_before_a_new_one():
    pool = FairQueuePool(Mock(), pool_size=1, max_overflow=0)
    served_names = []

    def use_connection(name):
        with closing(pool.connect()):
            served_names.append(name)

    with ThreadPoolExecutor() as executor:
        with closing(pool.connect()):
            first_lock = pool.newest_checkout_lock
            executor.submit(use_connection, "waiting")
            wait_until(lambda: pool.newest_checkout_lock is not first_lock)
        use_connection("new")

    assert served_names == ["waiting", "new"]


def test_failed_checkout_does_not_block_the_next():
    pool = FairQueuePool(Mock(side_effect=[ConnectionError, Mock()]), pool_size=1, max_overflow=0)
    with pytest.raises(ConnectionError):
        pool.connect()

    assert pool.connect().is_valid
