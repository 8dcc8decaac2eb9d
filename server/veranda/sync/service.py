from blinker import Signal
from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert

from veranda.channels.visibility import list_visible_channel_ids
from veranda.conversations.models import ConversationMember
from veranda.core.database import db
from veranda.core.prebuilt import fetch_rows, fetch_scalars
from veranda.presence.service import list_online_contact_ids
from veranda.realtime.events import publish_event
from veranda.scopes.access import get_scope_access
from veranda.sync.models import ReadState
from veranda.sync.schemas import ReadStateEvent, ScopeState, SyncState
from veranda.sync.scope_states import USER_ID, build_own_mention_ids, list_scope_states
from veranda.users.models import User

SELECT_USER_STATE = select(User.cache_version, build_own_mention_ids(USER_ID)).where(
    User.id == USER_ID
)
SELECT_CONVERSATION_IDS = select(ConversationMember.conversation_id).filter_by(user_id=USER_ID)

scope_read = Signal("Sent with a scope id, `user_id` and the `cursor` that they read up to.")


def get_sync_state(user_id: str) -> SyncState:
    cache_version, own_mention_ids = fetch_rows(SELECT_USER_STATE, user_id=user_id)[0]
    # This query is slow to plan, so it runs before `list_scope_states` disables cached plans.
    online_user_ids = list_online_contact_ids(user_id)
    return SyncState(
        cache_version=cache_version,
        scopes=list_scope_states(user_id, list_visible_scope_ids(user_id)),
        online_user_ids=list(online_user_ids),
        own_mention_ids=own_mention_ids,
    )


def list_visible_scope_ids(user_id: str) -> list[str]:
    return list_conversation_ids(user_id) + list_visible_channel_ids(user_id)


def list_conversation_ids(user_id: str) -> list[str]:
    return fetch_scalars(SELECT_CONVERSATION_IDS, user_id=user_id)


def mark_read(user_id: str, scope_id: str, sequence_number: int) -> ScopeState:
    """Move the user's read cursor forward, at most to the scope's current revision."""
    access = get_scope_access(user_id, scope_id)
    cursor = min(sequence_number, access.revision)
    db.session.execute(
        insert(ReadState)
        .values(user_id=user_id, scope_id=scope_id, last_read_sequence_number=cursor)
        .on_conflict_do_update(
            index_elements=["user_id", "scope_id"],
            set_={
                "last_read_sequence_number": func.greatest(
                    ReadState.last_read_sequence_number, cursor
                )
            },
        )
    )
    scope_read.send(scope_id, user_id=user_id, cursor=cursor)
    (state,) = list_scope_states(user_id, [scope_id])
    publish_event(ReadStateEvent(state=state), [user_id])
    return state
