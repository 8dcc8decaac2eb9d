from veranda.core.database import db
from veranda.core.rate_limits import RateLimit, enforce_rate_limit
from veranda.presence.service import list_connected_contact_ids
from veranda.privacy.schemas import PrivacySettings, PrivacyUpdateEvent, UpdatePrivacyRequest
from veranda.profiles.changes import publish_user_update
from veranda.realtime.events import publish_event
from veranda.sync.schemas import SyncRequiredEvent
from veranda.users.service import get_user, lock_undeleted_user
from veranda.users.signals import user_access_changed

PRIVACY_UPDATE_LIMIT = RateLimit("update_privacy", count=60, minutes=1)


def get_privacy_settings(user_id: str) -> PrivacySettings:
    return PrivacySettings.model_validate(get_user(user_id))


def update_privacy_settings(user_id: str, request: UpdatePrivacyRequest) -> PrivacySettings:
    enforce_rate_limit(PRIVACY_UPDATE_LIMIT, user_id)
    user = lock_undeleted_user(user_id)
    user.dm_from = request.dm_from or user.dm_from
    user.call_from = request.call_from or user.call_from
    user.profile_visible_to = request.profile_visible_to or user.profile_visible_to
    db.session.flush()
    user_access_changed.send(user_id)
    if request.profile_visible_to:
        publish_user_update(user)
        # The sync response tells each contact whether the user's presence is still visible.
        publish_event(SyncRequiredEvent(), list_connected_contact_ids(user_id))
    settings = PrivacySettings.model_validate(user)
    publish_event(PrivacyUpdateEvent(settings=settings), [user_id])
    return settings
