from veranda.core.schemas import RequestSchema, Schema
from veranda.realtime.events import ServerEvent
from veranda.users.models import PrivacyLevel
from veranda.users.schemas import UserSummary


class PrivacySettings(Schema):
    dm_from: PrivacyLevel
    call_from: PrivacyLevel
    profile_visible_to: PrivacyLevel


class UpdatePrivacyRequest(RequestSchema):
    """An omitted setting keeps its value."""

    dm_from: PrivacyLevel | None = None
    call_from: PrivacyLevel | None = None
    profile_visible_to: PrivacyLevel | None = None


class BlockedUserPage(Schema):
    items: list[UserSummary]
    next_cursor: str | None


class PrivacyUpdateEvent(ServerEvent):
    event_name = "privacy.update"

    settings: PrivacySettings
