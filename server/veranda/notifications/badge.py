from sqlalchemy import select

from veranda.core.database import db
from veranda.core.pagination import count_rows
from veranda.friends.models import Friendship, FriendshipStatus
from veranda.notifications.models import NotificationSetting
from veranda.notifications.schemas import AppBadge
from veranda.notifications.settings import build_mute_condition
from veranda.sync.scope_states import list_scope_states
from veranda.sync.service import list_visible_scope_ids


def get_app_badge(user_id: str) -> AppBadge:
    """Count friend requests and, unless muted, unread conversation messages and mentions."""
    muted_targets = select(NotificationSetting.target_id).filter_by(user_id=user_id)
    muted_ids = set(db.session.scalars(muted_targets.where(build_mute_condition())))
    scope_ids = set(list_visible_scope_ids(user_id)) - muted_ids
    message_count = sum(
        state.mention_count if state.community_id else state.unread_count
        for state in list_scope_states(user_id, scope_ids, omit_read=True)
        if state.community_id not in muted_ids
    )
    request_count = count_rows(
        select(Friendship.id).filter_by(addressee_id=user_id, status=FriendshipStatus.PENDING)
    )
    return AppBadge(count=message_count + request_count)
