from veranda.channels.access import build_channel_rules, get_role_permissions
from veranda.channels.models import Channel
from veranda.communities.models import Community
from veranda.core.database import db
from veranda.roles.permissions import PermissionRules


def find_channel_rules(channel_id: str) -> PermissionRules | None:
    """Load a channel's rules on behalf of no member. Return None if it has been deleted."""
    channel = db.session.get(Channel, channel_id)
    if channel is None:
        return None
    community = db.session.get_one(Community, channel.community_id)
    role_permissions = get_role_permissions([community.id])[community.id]
    return build_channel_rules(channel, community.owner_id, role_permissions)
