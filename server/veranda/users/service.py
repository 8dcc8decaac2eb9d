from collections.abc import Collection

from sqlalchemy import select

from veranda.core.database import db
from veranda.core.errors import NotFoundError
from veranda.users.models import User
from veranda.users.schemas import UserSummary


def get_user(user_id: str) -> User:
    user = db.session.get(User, user_id)
    if user is None:
        raise NotFoundError(f"user {user_id} not found")
    return user


def list_user_summaries(user_ids: Collection[str]) -> list[UserSummary]:
    users = db.session.scalars(select(User).where(User.id.in_(user_ids)).order_by(User.id))
    return [UserSummary.model_validate(user) for user in users]


def lock_users(user_ids: Collection[str]) -> None:
    """Serialize transactions on `user_ids`. Rows are locked in id order to prevent deadlocks."""
    db.session.execute(
        select(User.id)
        .where(User.id.in_(user_ids))
        .order_by(User.id)
        .with_for_update(key_share=True)
    )
