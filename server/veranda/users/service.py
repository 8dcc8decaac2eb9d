from collections.abc import Collection

from sqlalchemy import select

from veranda.core.database import db, is_any_of_parameter
from veranda.core.errors import NotFoundError
from veranda.core.prebuilt import execute_prebuilt
from veranda.users.models import IS_ACTIVE_USER, User

LOCK_USERS = (
    select(User.id)
    .where(is_any_of_parameter(User.id, "user_ids"))
    .order_by(User.id)
    .with_for_update(key_share=True)
)


def get_user(user_id: str) -> User:
    user = db.session.get(User, user_id)
    if user is None:
        raise NotFoundError(f"user {user_id} not found")
    return user


def lock_users(user_ids: Collection[str]) -> None:
    """Serialize transactions on `user_ids`. Rows are locked in id order to prevent deadlocks."""
    execute_prebuilt(LOCK_USERS, user_ids=list(user_ids))


def lock_user(user_id: str) -> User:
    """Lock the user's row and return its current values."""
    user = get_user(user_id)
    db.session.flush()
    db.session.refresh(user, with_for_update={"key_share": True})
    return user


def lock_undeleted_user(user_id: str) -> User:
    """Lock the row for an edit, which must not undo a concurrent deletion's anonymisation."""
    user = lock_user(user_id)
    if user.is_deleted:
        raise NotFoundError(f"user {user_id} is deleted")
    return user


def is_user_active(user_id: str) -> bool:
    """Return whether the account is neither suspended nor deleted."""
    return bool(db.session.scalar(select(IS_ACTIVE_USER).where(User.id == user_id)))
