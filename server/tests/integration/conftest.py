import os
import secrets
import sys
from pathlib import Path

import pytest

from tests.support.live_clients import LiveUser
from tests.support.processes import find_free_port, require_program, run_process

SERVER_DIRECTORY = Path(__file__).parents[2]


@pytest.fixture(scope="module")
def redis_url():
    port = find_free_port()
    command = [require_program("redis-server"), "--bind", "127.0.0.1", "--port", port, "--save", ""]
    with run_process(command, port=port):
        yield f"redis://127.0.0.1:{port}/0"


@pytest.fixture(scope="module")
def production_environment(migrated_app, database_url, redis_url, tmp_path_factory):
    return os.environ | {
        "SECRET_KEY": secrets.token_hex(32),
        "DATABASE_URL": database_url,
        "REDIS_URL": redis_url,
        "PUBLIC_URL": "https://chat.example.org",
        "REGISTRATION_MODE": "open",
        "BCRYPT_LOG_ROUNDS": "4",
        "STORAGE_DIRECTORY": str(tmp_path_factory.mktemp("files")),
    }


@pytest.fixture(scope="module")
def base_url(production_environment):
    port = find_free_port()
    command = [sys.executable, "-m", "gunicorn", f"--bind=127.0.0.1:{port}", "--graceful-timeout=1"]
    with run_process(command, port=port, cwd=SERVER_DIRECTORY, env=production_environment):
        yield f"http://127.0.0.1:{port}"


@pytest.fixture
def celery_worker(production_environment, tmp_path):
    command = [sys.executable, "-m", "celery", "--app=veranda.wsgi:celery", "worker", "--beat"]
    command += ["--pool=solo", f"--schedule={tmp_path / 'schedule'}"]
    with run_process(command, cwd=SERVER_DIRECTORY, env=production_environment):
        yield


@pytest.fixture
def create_live_user(app, base_url):
    """Returns connected users. Depends on `app`, which empties the database afterwards."""
    users = []

    def create_live_user():
        users.append(LiveUser(base_url))
        users[-1].connect_socket()
        return users[-1]

    yield create_live_user
    for user in users:
        user.socket.disconnect()
