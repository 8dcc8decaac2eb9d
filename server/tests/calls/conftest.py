"""These tests use a real Janus, but only its API. The end-to-end tests send media through it."""

import os
import secrets
from pathlib import Path

import pytest
from pydantic import SecretStr

from tests.support.calls import accept_call, start_call
from tests.support.clients import get_json
from tests.support.factories import create_friendship
from tests.support.processes import find_free_port, require_program, run_process
from veranda.calls.enforcement import enforce_calls

START_SCRIPT = Path(__file__).parents[3] / "deploy" / "janus" / "start-janus.sh"
API_SECRET = secrets.token_hex(16)


@pytest.fixture(scope="session")
def janus_url(tmp_path_factory):
    require_program("janus")
    port = find_free_port()
    environment = os.environ | {
        "JANUS_API_PORT": str(port),
        "JANUS_API_SECRET": API_SECRET,
        "TMPDIR": str(tmp_path_factory.mktemp("janus")),
    }
    with run_process([START_SCRIPT], port=port, env=environment):
        yield f"http://127.0.0.1:{port}/janus"


@pytest.fixture(autouse=True)
def relay_settings(settings, janus_url):
    settings.janus_url = janus_url
    settings.janus_api_secret = SecretStr(API_SECRET)


@pytest.fixture
def run_periodic_enforcement(app):
    def run_periodic_enforcement():
        with app.app_context():
            enforce_calls()

    return run_periodic_enforcement


@pytest.fixture
def dm_call(alice, bob, dm_id):
    """The clients of alice and bob, after bob accepted her call."""
    caller = start_call(alice, dm_id)
    return caller, accept_call(bob, caller.call_id)


@pytest.fixture
def channel_call(alice, bob, community):
    """The clients of alice, the owner, and bob, in the community's voice channel."""
    return start_call(alice, community.voice_id), start_call(bob, community.voice_id)


@pytest.fixture
def group_id(alice, bob, carol):
    """A group of alice and her friends bob and carol."""
    create_friendship(alice, bob)
    create_friendship(alice, carol)
    return get_json(alice.post("/groups", {"userIds": [bob.id, carol.id]}))["id"]
