from collections.abc import Collection

from sqlalchemy import select

from veranda.core.database import is_any_of_parameter
from veranda.core.prebuilt import fetch_rows
from veranda.users.models import User, get_avatar_url
from veranda.users.schemas import UserSummary

SELECT_SUMMARIES = (
    select(User.id, User.username, User.display_name, User.avatar_token, User.deleted_at)
    .where(is_any_of_parameter(User.id, "user_ids"))
    .order_by(User.id)
)


def list_user_summaries(user_ids: Collection[str]) -> list[UserSummary]:
    return [
        UserSummary(
            id=user.id,
            username=user.username,
            display_name=user.display_name,
            avatar_url=get_avatar_url(user.avatar_token, user.deleted_at),
            is_deleted=user.deleted_at is not None,
        )
        for user in fetch_rows(SELECT_SUMMARIES, user_ids=list(user_ids))
    ]
