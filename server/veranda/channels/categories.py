from veranda.audit.models import AuditAction
from veranda.audit.service import record_audit_entry
from veranda.channels.ordering import list_channels, renumber_channels
from veranda.communities.access import lock_community_for_edit, require_community_permission
from veranda.communities.changes import publish_community_update
from veranda.core.errors import NotFoundError
from veranda.roles.permissions import Permission


def rename_category(user_id: str, community_id: str, name: str, new_name: str) -> None:
    """Include the channels that the user cannot view, so that the category does not split."""
    access = lock_community_for_edit(user_id, community_id)
    require_community_permission(access, Permission.MANAGE_CHANNELS)
    channels = list_channels(community_id)
    category_channels = [channel for channel in channels if channel.category == name]
    if not any(
        Permission.VIEW_CHANNEL in access.compute_channel_permissions(channel)
        for channel in category_channels
    ):
        raise NotFoundError(f"category {name!r} not found")
    for channel in category_channels:
        channel.category = new_name
    renumber_channels(channels)
    record_audit_entry(access, AuditAction.CATEGORY_RENAME, subject_name=new_name)
    publish_community_update(community_id)
