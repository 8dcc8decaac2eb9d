import pytest

from tests.support.push import PushClient


@pytest.fixture
def device(bob, dm_id):
    """bob's device, registered after he and alice became friends."""
    return PushClient(bob)
