"""A user's mutes and notification levels."""

from sqlalchemy import ColumnElement, and_, or_, select
from sqlalchemy.dialects.postgresql import insert

from veranda.communities.models import Membership
from veranda.core.database import bind_current_time, db
from veranda.core.errors import ValidationFailedError
from veranda.core.id_sets import encode_ids, select_ids
from veranda.notifications.models import Notification, NotificationSetting
from veranda.notifications.push_queue import enqueue_pushes
from veranda.notifications.schemas import (
    NotificationSettingEvent,
    NotificationSettingList,
    NotificationSettingSchema,
    UpdateNotificationSettingRequest,
)
from veranda.realtime.events import publish_event
from veranda.scopes.access import ConversationAccess, get_scope_access
from veranda.sync.service import list_visible_scope_ids


def build_mute_condition() -> ColumnElement[bool]:
    """True for each `NotificationSetting` row whose mute is in force when the statement runs."""
    deadline = NotificationSetting.muted_until
    now = bind_current_time()
    return and_(NotificationSetting.is_muted, or_(deadline.is_(None), deadline > now))


def list_settings(user_id: str) -> NotificationSettingList:
    """Return at most one setting for each of the user's current scopes and communities."""
    community_ids = select(Membership.community_id).filter_by(user_id=user_id)
    scope_ids = select_ids(encode_ids(list_visible_scope_ids(user_id)))
    settings = db.session.scalars(
        select(NotificationSetting).where(
            NotificationSetting.user_id == user_id,
            NotificationSetting.target_id.in_(community_ids)
            | NotificationSetting.target_id.in_(scope_ids),
        )
    )
    return NotificationSettingList(
        items=[NotificationSettingSchema.model_validate(setting) for setting in settings]
    )


def update_setting(
    user_id: str, target_id: str, request: UpdateNotificationSettingRequest
) -> NotificationSettingSchema:
    if not db.session.get(Membership, (target_id, user_id)):
        access = get_scope_access(user_id, target_id)
        if request.level and isinstance(access, ConversationAccess):
            raise ValidationFailedError("level must be null for a conversation")
    values = request.model_dump(by_alias=False)
    db.session.execute(
        insert(NotificationSetting)
        .values(user_id=user_id, target_id=target_id, **values)
        .on_conflict_do_update(index_elements=["user_id", "target_id"], set_=values)
    )
    enqueue_pushes(
        Notification.user_id == user_id,
        or_(Notification.subject_id == target_id, Notification.community_id == target_id),
    )
    setting = NotificationSettingSchema(target_id=target_id, **values)
    publish_event(NotificationSettingEvent(setting=setting), [user_id])
    return setting
