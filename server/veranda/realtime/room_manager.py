from collections import defaultdict
from functools import cached_property

from socketio import Manager


class IndexedRoomManager(Manager):  # type: ignore[misc]  # Socket.IO has no types.
    """Records each socket's rooms. `Manager` searches every room for each disconnect."""

    @cached_property
    def rooms_by_socket_id(self) -> dict[str, list[str | None]]:
        return defaultdict(list)

    def basic_enter_room(
        self, sid: str, namespace: str, room: str | None, eio_sid: str | None = None
    ) -> None:
        super().basic_enter_room(sid, namespace, room, eio_sid)
        self.rooms_by_socket_id[sid].append(room)

    def pre_disconnect(self, sid: str, namespace: str) -> object:
        """Record `sid` once, however often its client disconnects during a queued handshake."""
        if self.is_pre_disconnected(sid, namespace):
            return self.eio_sid_from_sid(sid, namespace)
        return super().pre_disconnect(sid, namespace)

    def basic_disconnect(self, sid: str, namespace: str, **_options: object) -> None:
        for room in self.rooms_by_socket_id.pop(sid, []):
            self.basic_leave_room(sid, namespace, room)
        self.callbacks.pop(sid, None)
        for pending_ids_by_namespace in (self.pending_connect, self.pending_disconnect):
            if sid in pending_ids_by_namespace.get(namespace, []):
                pending_ids_by_namespace[namespace].remove(sid)
