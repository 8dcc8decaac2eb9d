from tests.access_control.operations import (
    PERMISSION,
    SIGNED_IN,
    Route,
    SocketEvent,
    expect_when_signed_in,
)
from veranda.calls.publishing import OFFER_LAYOUT

# Another device's participant id gets the same answer as a call that has ended.
PARTICIPANT = expect_when_signed_in("call_ended")
PARTICIPANT_ID = {"participantId": "{participant_id}"}

OPERATIONS = [
    Route("GET /calls", SIGNED_IN),
    Route("PUT /scopes/{voice_id}/call/participants/{user_id}/mute", PERMISSION, {"isMuted": True}),
    Route("DELETE /scopes/{voice_id}/call/participants/{user_id}", PERMISSION),
    SocketEvent("call.start", PERMISSION, {"scopeId": "{voice_id}", "kind": "voice"}),
    SocketEvent("call.accept", PERMISSION, {"callId": "{call_id}"}),
    SocketEvent("call.decline", PARTICIPANT, {"callId": "{call_id}"}),
    SocketEvent("call.leave", PARTICIPANT, PARTICIPANT_ID),
    SocketEvent("call.heartbeat", PARTICIPANT, PARTICIPANT_ID),
    SocketEvent(
        "call.publish",
        PARTICIPANT,
        PARTICIPANT_ID | {"sdp": "\r\n".join(OFFER_LAYOUT), "isIceRestart": False},
    ),
    SocketEvent("call.update", PARTICIPANT, PARTICIPANT_ID | {"activeSources": []}),
    SocketEvent("call.subscribe", PARTICIPANT, PARTICIPANT_ID | {"reason": "new_streams"}),
    SocketEvent("call.answer", PARTICIPANT, PARTICIPANT_ID | {"sdp": "v=0"}),
    SocketEvent("call.quality", PARTICIPANT, PARTICIPANT_ID | {"qualityByMid": {"1": "low"}}),
]
