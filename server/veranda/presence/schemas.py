from veranda.realtime.events import ServerEvent


class PresenceEvent(ServerEvent):
    event_name = "presence"

    user_id: str
    is_online: bool
