from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from veranda.core.database import db
from veranda.core.rate_limits import RateLimit, enforce_rate_limit
from veranda.messages.editing import publish_update, require_not_deleted
from veranda.messages.errors import TooManyReactionsError
from veranda.messages.lookup import lock_visible_message
from veranda.messages.models import Reaction
from veranda.messages.schemas import MessageSchema, ReactionRequest
from veranda.scopes.access import require_participation

MAX_DISTINCT_REACTIONS = 20
REACTION_LIMIT = RateLimit("reaction", count=180, minutes=1)


def set_reaction(user_id: str, message_id: str, request: ReactionRequest) -> MessageSchema:
    """Add or remove the user's reaction. Safe to repeat."""
    enforce_rate_limit(REACTION_LIMIT, user_id)
    message, access = lock_visible_message(user_id, message_id)
    require_not_deleted(message)
    require_participation(access)
    reaction_key = {"message_id": message_id, "emoji": request.emoji, "user_id": user_id}
    if request.is_active:
        require_reaction_capacity(message_id, request.emoji)
        db.session.execute(insert(Reaction).values(reaction_key).on_conflict_do_nothing())
    else:
        db.session.execute(delete(Reaction).filter_by(**reaction_key))
    return publish_update(message, access)


def require_reaction_capacity(message_id: str, emoji: str) -> None:
    emojis = db.session.scalars(select(Reaction.emoji).filter_by(message_id=message_id).distinct())
    if len({*emojis, emoji}) > MAX_DISTINCT_REACTIONS:
        raise TooManyReactionsError(
            f"message {message_id} already has {MAX_DISTINCT_REACTIONS} distinct reactions"
        )
