from sqlalchemy import select

from dev.seed.timeline import UserIds
from veranda.conversations.models import Conversation
from veranda.core.database import db
from veranda.notifications.schemas import UpdateNotificationSettingRequest
from veranda.notifications.settings import update_setting


def seed_mutes(user_ids: UserIds) -> None:
    group_id = db.session.scalars(select(Conversation.id).filter_by(name="Family")).one()
    mute = UpdateNotificationSettingRequest(level=None, is_muted=True, muted_until=None)
    update_setting(user_ids["sam"], group_id, mute)
