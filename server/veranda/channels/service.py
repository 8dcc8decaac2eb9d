from collections.abc import Sequence

from sqlalchemy import delete, select

from veranda.audit.models import AuditAction
from veranda.audit.service import record_audit_entry
from veranda.channels.errors import TooManyChannelsError
from veranda.channels.models import Channel
from veranda.channels.ordering import (
    list_channels,
    move_to_category,
    renumber_channels,
    reserve_position,
)
from veranda.channels.overrides import change_override, change_privacy
from veranda.channels.schemas import (
    MAX_CHANNELS_PER_COMMUNITY,
    ChannelOverrideSchema,
    ChannelPlacement,
    ChannelSchema,
    CreateChannelRequest,
    UpdateChannelRequest,
)
from veranda.communities.access import (
    CommunityAccess,
    lock_community_for_edit,
    require_community_permission,
)
from veranda.communities.changes import (
    channels_deleting,
    publish_access_change,
    publish_community_update,
)
from veranda.core.database import db, is_any_of
from veranda.core.errors import NotFoundError
from veranda.core.pagination import count_rows
from veranda.roles.permissions import Override, Permission
from veranda.scopes.errors import MissingPermissionError
from veranda.scopes.models import Scope
from veranda.scopes.service import create_scope
from veranda.scopes.tasks import delete_scopes, lock_scopes_for_deletion


def list_visible_channels(access: CommunityAccess) -> list[ChannelSchema]:
    channels = (
        serialize_channel(access, channel) for channel in list_channels(access.community.id)
    )
    return [channel for channel in channels if Permission.VIEW_CHANNEL in channel.permissions]


def create_channel(user_id: str, community_id: str, request: CreateChannelRequest) -> ChannelSchema:
    access = lock_community_for_edit(user_id, community_id)
    require_community_permission(access, Permission.MANAGE_CHANNELS)
    channel_count = count_rows(select(Channel.id).filter_by(community_id=community_id))
    if channel_count >= MAX_CHANNELS_PER_COMMUNITY:
        raise TooManyChannelsError(f"community {community_id} has {channel_count} channels")
    channel = Channel(
        id=create_scope(),
        community_id=community_id,
        name=request.name,
        kind=request.kind,
        category=request.category,
        topic=request.topic,
        slow_mode_seconds=request.slow_mode_seconds,
        position=reserve_position(community_id, request.category),
    )
    if request.is_private:
        change_privacy(access, channel, is_private=True)
    db.session.add(channel)
    record_audit_entry(access, AuditAction.CHANNEL_CREATE, subject_name=channel.name)
    publish_access_change(community_id)
    return serialize_channel(access, channel)


def update_channel(
    user_id: str, community_id: str, channel_id: str, request: UpdateChannelRequest
) -> ChannelSchema:
    channel, access = lock_managed_channel(user_id, community_id, channel_id)
    if request.name is not None:
        channel.name = request.name
    if request.topic is not None:
        channel.topic = request.topic
    if request.slow_mode_seconds is not None:
        channel.slow_mode_seconds = request.slow_mode_seconds
    if "category" in request.model_fields_set and request.category != channel.category:
        move_to_category(channel, request.category)
    if request.is_private is not None and request.is_private != channel.is_private:
        change_privacy(access, channel, is_private=request.is_private)
    record_audit_entry(access, AuditAction.CHANNEL_UPDATE, subject_name=channel.name)
    publish_access_change(community_id)
    return serialize_channel(access, channel)


def set_channel_override(
    user_id: str, community_id: str, channel_id: str, role_id: str, override: Override
) -> ChannelSchema:
    channel, access = lock_managed_channel(user_id, community_id, channel_id)
    change_override(access, channel, access.get_role(role_id), override)
    record_audit_entry(access, AuditAction.CHANNEL_OVERRIDE_UPDATE, subject_name=channel.name)
    publish_access_change(community_id)
    return serialize_channel(access, channel)


def reorder_channels(
    user_id: str, community_id: str, placements: Sequence[ChannelPlacement]
) -> None:
    """Apply `placements` in order. Channels that it omits go to the end of their categories."""
    access = lock_community_for_edit(user_id, community_id)
    require_community_permission(access, Permission.MANAGE_CHANNELS)
    remaining_channels = {channel.id: channel for channel in list_channels(community_id)}
    placed_channels = []
    for placement in placements:
        channel = require_visible(access, remaining_channels.pop(placement.id, None), placement.id)
        if placement.category != channel.category:
            require_channel_management(access, channel)
            channel.category = placement.category
        placed_channels.append(channel)
    renumber_channels([*placed_channels, *remaining_channels.values()])
    record_audit_entry(access, AuditAction.CHANNEL_REORDER)
    publish_community_update(community_id)


def delete_channel(user_id: str, community_id: str, channel_id: str) -> None:
    channel, access = lock_managed_channel(user_id, community_id, channel_id)
    erase_channels([channel])
    record_audit_entry(access, AuditAction.CHANNEL_DELETE, subject_name=channel.name)
    publish_access_change(community_id)


def erase_channels(channels: Sequence[Channel]) -> None:
    """Delete `channels` with their messages. The caller authorizes this and tells clients."""
    channel_ids = [channel.id for channel in channels]
    lock_scopes_for_deletion(is_any_of(Scope.id, channel_ids))
    channels_deleting.send(channel_ids)
    db.session.execute(delete(Channel).where(is_any_of(Channel.id, channel_ids)))
    delete_scopes(channel_ids)


def lock_managed_channel(
    user_id: str, community_id: str, channel_id: str
) -> tuple[Channel, CommunityAccess]:
    """Require `view_channel` and `manage_channels` in the channel itself."""
    access = lock_community_for_edit(user_id, community_id)
    statement = select(Channel).filter_by(id=channel_id, community_id=community_id)
    channel = require_visible(access, db.session.scalars(statement).unique().first(), channel_id)
    require_channel_management(access, channel)
    return channel, access


def require_visible(access: CommunityAccess, channel: Channel | None, channel_id: str) -> Channel:
    if not channel or Permission.VIEW_CHANNEL not in access.compute_channel_permissions(channel):
        raise NotFoundError(f"channel {channel_id} not found")
    return channel


def require_channel_management(access: CommunityAccess, channel: Channel) -> None:
    if Permission.MANAGE_CHANNELS not in access.compute_channel_permissions(channel):
        raise MissingPermissionError(f"manage_channels is required in channel {channel.id}")


def serialize_channel(access: CommunityAccess, channel: Channel) -> ChannelSchema:
    return ChannelSchema(
        id=channel.id,
        community_id=channel.community_id,
        name=channel.name,
        kind=channel.kind,
        category=channel.category,
        topic=channel.topic,
        position=channel.position,
        slow_mode_seconds=channel.slow_mode_seconds,
        is_private=channel.is_private,
        overrides=[ChannelOverrideSchema.model_validate(row) for row in channel.overrides],
        permissions=sorted(access.compute_channel_permissions(channel)),
    )
