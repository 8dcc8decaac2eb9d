from sqlalchemy import select, update

from veranda.core.database import db
from veranda.core.errors import ValidationFailedError
from veranda.core.ids import generate_id
from veranda.core.pagination import PageQuery, fetch_newest_page
from veranda.core.rate_limits import RateLimit, enforce_rate_limit
from veranda.friends.service import delete_friendship_between
from veranda.privacy.models import Block
from veranda.privacy.schemas import BlockedUserPage
from veranda.realtime.events import publish_event
from veranda.sync.schemas import SyncRequiredEvent
from veranda.users.models import User
from veranda.users.schemas import UserSummary
from veranda.users.service import get_user, lock_users
from veranda.users.signals import user_access_changed

BLOCK_LIMIT = RateLimit("block_user", count=100, minutes=10)


def list_blocked_users(user_id: str, query: PageQuery) -> BlockedUserPage:
    statement = (
        select(User).join(Block, Block.blocked_id == User.id).where(Block.blocker_id == user_id)
    )
    users, next_cursor = fetch_newest_page(statement, User.id, query)
    return BlockedUserPage(
        items=[UserSummary.model_validate(user) for user in users], next_cursor=next_cursor
    )


def block_user(blocker_id: str, blocked_id: str) -> None:
    """Create the block and remove any friendship or friend request. Safe to repeat."""
    if blocked_id == blocker_id:
        raise ValidationFailedError("userId must be another user")
    lock_users([blocker_id, get_user(blocked_id).id])
    if db.session.get(Block, (blocker_id, blocked_id)):
        return
    enforce_rate_limit(BLOCK_LIMIT, blocker_id)
    db.session.add(Block(blocker_id=blocker_id, blocked_id=blocked_id))
    delete_friendship_between(blocker_id, blocked_id)
    publish_block_change(blocker_id, blocked_id)


def unblock_user(blocker_id: str, blocked_id: str) -> None:
    """Remove the block, if there is one. A block in the other direction stays."""
    lock_users([blocker_id, blocked_id])
    if block := db.session.get(Block, (blocker_id, blocked_id)):
        db.session.delete(block)
        publish_block_change(blocker_id, blocked_id)


def publish_block_change(blocker_id: str, blocked_id: str) -> None:
    """Make the devices of both users discard their cached history."""
    user_ids = [blocker_id, blocked_id]
    db.session.flush()
    db.session.execute(
        update(User).where(User.id.in_(user_ids)).values(cache_version=generate_id())
    )
    for user_id in user_ids:
        user_access_changed.send(user_id)
    publish_event(SyncRequiredEvent(), user_ids)
