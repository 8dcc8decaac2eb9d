"""Builds a `UserSummary` from the columns of any prebuilt statement."""

from collections.abc import Collection
from typing import Any

from sqlalchemy import select

from veranda.core.database import is_any_of_parameter
from veranda.core.prebuilt import fetch_dicts
from veranda.users.models import User, get_avatar_url
from veranda.users.schemas import UserSummary

SUMMARY_COLUMNS = (
    User.username,
    User.display_name,
    User.avatar_token,
    User.deleted_at.label("user_deleted_at"),
)
SELECT_SUMMARIES = (
    select(User.id, *SUMMARY_COLUMNS)
    .where(is_any_of_parameter(User.id, "user_ids"))
    .order_by(User.id)
)


def build_user_summary(user_id: str, row: dict[str, Any]) -> UserSummary:
    """`row` has the `SUMMARY_COLUMNS`."""
    return UserSummary(
        id=user_id,
        username=row["username"],
        display_name=row["display_name"],
        avatar_url=get_avatar_url(row["avatar_token"], row["user_deleted_at"]),
        is_deleted=row["user_deleted_at"] is not None,
    )


def list_user_summaries(user_ids: Collection[str]) -> list[UserSummary]:
    rows = fetch_dicts(SELECT_SUMMARIES, user_ids=list(user_ids))
    return [build_user_summary(row["id"], row) for row in rows]
