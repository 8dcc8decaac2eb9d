import hmac
import time
from base64 import b64decode
from unittest.mock import patch

import pytest
from pydantic import SecretStr

from tests.support.calls import emit_call_start, list_calls, start_call
from tests.support.privacy import block_user
from tests.support.processes import find_free_port
from veranda.calls.models import CallParticipant
from veranda.core.database import db
from veranda.relay import janus
from veranda.relay.errors import RelayUnavailableError

VALID_LAYOUT = "m=audio 9\r\na=mid:0\r\nm=video 9\r\na=mid:1\r\nm=video 9\r\na=mid:2\r\n"


def get_relay_session_id(app, client):
    with app.app_context():
        return db.session.get_one(CallParticipant, client.participant_id).relay_session_id


def get_closed_url():
    return f"http://127.0.0.1:{find_free_port()}/janus"


def test_server_without_a_relay_refuses_calls(alice, dm_id, settings):
    settings.janus_url = None

    assert emit_call_start(alice, dm_id)["error"]["code"] == "calls_disabled"


def test_unreachable_relay_rings_nobody(alice, bob, dm_id, settings):
    settings.janus_url = get_closed_url()

    ack = emit_call_start(alice, dm_id)

    assert ack["error"]["code"] == "relay_unavailable"
    assert list_calls(bob) == []


def test_heartbeat_reports_a_lost_relay_session(app, dm_call):
    caller, _ = dm_call
    with app.app_context():
        janus.destroy_session(get_relay_session_id(app, caller))

    assert caller.emit("call.heartbeat")["error"]["code"] == "relay_unavailable"


def test_leaving_succeeds_while_the_relay_is_unreachable(alice, dm_call, settings):
    caller, _ = dm_call
    settings.janus_url = get_closed_url()

    caller.leave()

    assert list_calls(alice) == []


def test_ending_a_call_destroys_the_other_relay_session(app, dm_call):
    caller, callee = dm_call
    session_id = get_relay_session_id(app, callee)

    caller.leave()

    with app.app_context(), pytest.raises(RelayUnavailableError):
        janus.renew_session(session_id)


def record_subscription(app, receiver_client, sender_client):
    """Store what `call.subscribe` would, which needs a sender with real media."""
    with app.app_context():
        receiver = db.session.get_one(CallParticipant, receiver_client.participant_id)
        db.session.get_one(CallParticipant, sender_client.participant_id).feed_id = "feed"
        receiver.subscriber_handle_id = janus.attach_handle(receiver.relay_session_id).handle_id
        receiver.subscriptions = [["0", "feed", "0"]]
        db.session.commit()


def test_blocked_subscription_is_closed_after_a_relay_failure(
    app, alice, bob, channel_call, run_periodic_enforcement
):
    record_subscription(app, *channel_call)
    with patch.object(janus, "send_http_request", side_effect=RelayUnavailableError("timeout")):
        block_user(alice, bob)

    with patch.object(janus, "detach_handle", wraps=janus.detach_handle) as detach_handle:
        run_periodic_enforcement()

    assert detach_handle.call_count == 1


@pytest.mark.parametrize(
    "sdp",
    [
        VALID_LAYOUT + "m=audio 9\r\na=mid:3\r\n",
        VALID_LAYOUT.replace("m=video", "m=audio", 1),
        VALID_LAYOUT.replace("a=mid:0", "a=mid:7"),
        VALID_LAYOUT.replace("a=mid:0", "a=MID:7\r\na=mid:0"),
    ],
)
def test_offer_with_other_media_sections_is_refused(dm_call, sdp):
    caller, _ = dm_call

    ack = caller.emit("call.publish", sdp=sdp, isIceRestart=False)

    assert ack["error"]["code"] == "bad_request"


def test_malformed_offer_is_refused_by_the_relay(dm_call):
    caller, _ = dm_call

    ack = caller.emit("call.publish", sdp=VALID_LAYOUT, isIceRestart=False)

    assert ack["error"]["code"] == "relay_refused"


def test_no_ice_servers_are_issued_without_turn(alice, dm_id):
    assert start_call(alice, dm_id).ice_servers == []


def test_turn_credential_is_signed_and_expires_in_an_hour(alice, dm_id, settings):
    settings.turn_urls = "turn:turn.example.org, turn:turn.example.org?transport=tcp"
    settings.turn_secret = SecretStr("turn-secret")

    (server,) = start_call(alice, dm_id).ice_servers

    expected_digest = hmac.digest(b"turn-secret", server["username"].encode(), "sha1")
    assert server["urls"] == ["turn:turn.example.org", "turn:turn.example.org?transport=tcp"]
    assert b64decode(server["credential"]) == expected_digest
    assert int(server["username"].split(":")[0]) == pytest.approx(time.time() + 3600, abs=60)
