import pytest

from dev.app import DevelopmentSettings


@pytest.mark.parametrize(("worker_count", "expected_size"), [(1, 15), (4, 15), (8, 7), (30, 2)])
def test_web_workers_share_the_connection_limit(worker_count, expected_size):
    settings = DevelopmentSettings(web_concurrency=worker_count, database_max_connections=60)

    assert settings.database_pool_size == expected_size


def test_more_workers_than_connections_are_rejected():
    with pytest.raises(ValueError, match="DATABASE_MAX_CONNECTIONS"):
        DevelopmentSettings(web_concurrency=5, database_max_connections=4)
