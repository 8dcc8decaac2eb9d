"""Sample data, written through the same services as real requests."""

from sqlalchemy import func, select

from dev.seed.blocks import seed_blocks
from dev.seed.communities import seed_communities
from dev.seed.direct_messages import seed_direct_messages
from dev.seed.groups import seed_groups
from dev.seed.moderation import seed_moderation
from dev.seed.mutes import seed_mutes
from dev.seed.people import seed_friendships, seed_people
from dev.seed.pins import seed_pins
from veranda.core.database import commit_transaction, db
from veranda.users.models import User


def seed_database() -> None:
    if db.session.scalar(select(func.count(User.id))):
        return
    user_ids = seed_people()
    seed_friendships(user_ids)
    seed_direct_messages(user_ids)
    seed_groups(user_ids)
    seed_communities(user_ids)
    seed_pins(user_ids)
    seed_moderation(user_ids)
    seed_blocks(user_ids)
    seed_mutes(user_ids)
    commit_transaction()
