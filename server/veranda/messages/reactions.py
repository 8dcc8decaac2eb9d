from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert

from veranda.core.database import db
from veranda.core.rate_limits import RateLimit, enforce_rate_limit
from veranda.messages.editing import publish_update, require_not_deleted
from veranda.messages.errors import ReactionsFullError, TooManyReactionsError
from veranda.messages.lookup import lock_visible_message
from veranda.messages.models import Reaction
from veranda.messages.schemas import MessageSchema, ReactionRequest
from veranda.scopes.access import require_participation

MAX_DISTINCT_REACTIONS = 20
# Every event and page that holds the message lists each reaction's user id, in 29 bytes.
MAX_REACTIONS_PER_MESSAGE = 1000
REACTION_LIMIT = RateLimit("reaction", count=180, minutes=1)


def set_reaction(user_id: str, message_id: str, request: ReactionRequest) -> MessageSchema:
    """Add or remove the user's reaction. Safe to repeat."""
    enforce_rate_limit(REACTION_LIMIT, user_id)
    message, access = lock_visible_message(user_id, message_id)
    require_not_deleted(message)
    require_participation(access)
    reaction_key = {"message_id": message_id, "emoji": request.emoji, "user_id": user_id}
    if request.is_active:
        db.session.execute(insert(Reaction).values(reaction_key).on_conflict_do_nothing())
        enforce_reaction_limits(message_id)
    else:
        db.session.execute(delete(Reaction).filter_by(**reaction_key))
    return publish_update(message, access)


def enforce_reaction_limits(message_id: str) -> None:
    """Call after the insert, so that a repeated reaction passes. A refusal rolls it back."""
    counts = select(func.count(), func.count(Reaction.emoji.distinct()))
    reaction_count, emoji_count = db.session.execute(
        counts.where(Reaction.message_id == message_id)
    ).one()
    if reaction_count > MAX_REACTIONS_PER_MESSAGE:
        raise ReactionsFullError(
            f"message {message_id} already has {MAX_REACTIONS_PER_MESSAGE} reactions"
        )
    if emoji_count > MAX_DISTINCT_REACTIONS:
        raise TooManyReactionsError(
            f"message {message_id} already has {MAX_DISTINCT_REACTIONS} distinct reactions"
        )
