from veranda.core.rate_limits import RateLimit, enforce_worker_rate_limit
from veranda.messages.events import TypingEvent
from veranda.messages.sending import require_send_access
from veranda.realtime.events import publish_event
from veranda.scopes.access import get_recipient_ids, get_scope_access

TYPING_LIMIT = RateLimit("typing", count=60, minutes=1)


def publish_typing(user_id: str, scope_id: str) -> None:
    enforce_worker_rate_limit(TYPING_LIMIT, user_id)
    access = get_scope_access(user_id, scope_id)
    require_send_access(access)
    recipient_ids = set(get_recipient_ids(access)) - access.hidden_user_ids - {user_id}
    publish_event(TypingEvent(scope_id=scope_id, user_id=user_id), recipient_ids)
