import engineio.json
from pydantic_core import to_json
from socketio.packet import Packet


class ModelJson:
    """The `json` module of packets. It accepts Pydantic models, and encodes them in one pass."""

    loads = staticmethod(engineio.json.loads)

    @staticmethod
    def dumps(data: object, **_options: object) -> str:
        return to_json(data).decode()


class ModelPacket(Packet):  # type: ignore[misc]  # Socket.IO has no types.
    json = ModelJson
    # Otherwise Socket.IO searches every payload for bytes.
    uses_binary_events = False
