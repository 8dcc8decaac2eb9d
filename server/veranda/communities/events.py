from veranda.realtime.events import ServerEvent


class CommunityUpdateEvent(ServerEvent):
    """The user joined the community, or its details, channels, roles or permissions changed."""

    event_name = "community.update"

    community_id: str
    # The device refetches at a random time within this delay.
    max_delay_ms: int = 0


class CommunityRemoveEvent(ServerEvent):
    """The user is no longer a member, or the community was deleted."""

    event_name = "community.remove"

    community_id: str


class MemberUpdateEvent(ServerEvent):
    """A member joined or left, or their nickname, roles or timeout changed."""

    event_name = "member.update"

    community_id: str
    user_id: str


class MemberCountEvent(ServerEvent):
    """A member joined or left. Carrying the count saves every member a request."""

    event_name = "member.count"

    community_id: str
    member_count: int
