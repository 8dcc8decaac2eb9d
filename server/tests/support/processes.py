"""Starts real programs on loopback for integration tests."""

import os
import random
import shutil
import socket
import subprocess
import time
from contextlib import contextmanager, suppress

import pytest

POLL_INTERVAL_SECONDS = 0.05

# Below the ephemeral range, so that no outgoing connection takes a port before its server starts.
PORT_RANGE = range(21_000, 32_000)


def list_candidate_ports():
    """Each xdist worker gets its own ports, because a chosen port stays free for some seconds."""
    worker_index = int(os.environ.get("PYTEST_XDIST_WORKER", "gw0").removeprefix("gw"))
    worker_count = int(os.environ.get("PYTEST_XDIST_WORKER_COUNT", "1"))
    ports = PORT_RANGE[worker_index::worker_count]
    return random.sample(ports, k=len(ports))


candidate_ports = iter(list_candidate_ports())


def wait_until(predicate, timeout_seconds=30):
    """Return the first truthy result of `predicate`."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := predicate()):
        assert time.monotonic() < deadline, f"condition not met within {timeout_seconds} s"
        time.sleep(POLL_INTERVAL_SECONDS)
    return result


def require_program(name):
    """Return the program's path. Without it, skip the test, or fail it when CI is set."""
    path = shutil.which(name)
    if path is None:
        (pytest.fail if os.environ.get("CI") else pytest.skip)(f"{name} is not on PATH")
    return path


def find_free_port():
    while True:
        port = next(candidate_ports)
        with suppress(OSError), socket.create_server(("127.0.0.1", port)):
            return port


def is_port_open(port):
    with socket.socket() as client:
        return client.connect_ex(("127.0.0.1", port)) == 0


@contextmanager
def run_process(command, *, port=None, **options):
    """Run `command` for the duration of the block, after waiting for it to open `port`."""
    with subprocess.Popen([str(argument) for argument in command], **options) as process:
        try:
            if port:
                wait_until(lambda: is_port_open(port))
            yield process
        finally:
            process.terminate()
