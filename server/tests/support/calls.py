from tests.support.clients import get_json


def get_ack_data(ack):
    assert "data" in ack, ack
    return ack["data"]


def emit_call_start(user, scope_id, kind="voice"):
    return user.emit("call.start", {"scopeId": scope_id, "kind": kind})


def start_call(user, scope_id, kind="voice"):
    return CallClient(user, emit_call_start(user, scope_id, kind))


def accept_call(user, call_id):
    return CallClient(user, user.emit("call.accept", {"callId": call_id}))


def list_calls(user):
    return get_json(user.get("/calls"))["items"]


def get_last_call_state(socket):
    return socket.get_events("call.state")[-1]["call"]


def list_removal_reasons(user):
    return [event["reason"] for event in user.socket.get_events("call.removed")]


def list_call_entries(user, scope_id):
    events = [message["systemEvent"] for message in user.list_messages(scope_id)]
    return [event for event in events if event and event["type"] == "call"]


class CallClient:
    """A device that has joined a call."""

    def __init__(self, user, ack):
        joined_call = get_ack_data(ack)
        self.user = user
        self.call_id = joined_call["call"]["id"]
        self.participant_id = joined_call["participantId"]
        self.ice_servers = joined_call["iceServers"]

    def emit(self, event_name, **fields):
        return self.user.emit(event_name, {"participantId": self.participant_id, **fields})

    def get_call(self):
        """Send a heartbeat, and return the call from its ack."""
        return get_ack_data(self.emit("call.heartbeat"))["call"]

    def get_participant(self, user):
        participants = self.get_call()["participants"]
        return next(item for item in participants if item["user"]["id"] == user.id)

    def leave(self):
        get_ack_data(self.emit("call.leave"))
