from contextlib import closing
from pathlib import Path
from tempfile import TemporaryDirectory

import pytest

from tests.support.live_clients import LiveUser
from tests.support.processes import find_free_port
from tests.support.stack import Stack


@pytest.fixture(scope="session")
def shared_stack():
    """The production stack, with two servers, on a non-default port and below a path prefix."""
    variables = {
        "PATH_PREFIX": "/chat",
        "REGISTRATION_MODE": "open",
        "BCRYPT_LOG_ROUNDS": 4,
        "RATE_LIMIT_MULTIPLIER": 1000,
        # Nothing listens on this port until a test starts a mail server.
        "MAIL_PORT": find_free_port(),
        "MAIL_SERVER": "127.0.0.1",
        "MAIL_SECURITY": "none",
        "MAIL_SENDER": "chat@example.org",
    }
    with TemporaryDirectory(prefix="veranda-stack-") as directory:
        Path(directory).chmod(0o711)
        with closing(Stack(Path(directory), server_count=2, **variables)) as stack:
            stack.start()
            yield stack


@pytest.fixture
def stack(shared_stack):
    """The stack, with every service running and empty logs. It keeps earlier tests' data."""
    shared_stack.start_stopped_services()
    for service in shared_stack.services:
        service.clear_log()
    yield shared_stack
    # pytest shows this output when the test fails.
    for service in shared_stack.services:
        print(f"--- {service.log_path.name}\n{service.read_log()[-5000:]}")


@pytest.fixture
def create_live_user(stack):
    """A function that returns a connected user of one server, bypassing Caddy."""
    users = []

    def create_live_user(base_url=stack.server_urls[0]):
        user = LiveUser(base_url)
        user.connect_socket()
        users.append(user)
        return user

    yield create_live_user
    for user in users:
        user.socket.disconnect()
