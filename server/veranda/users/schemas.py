from datetime import datetime
from typing import Annotated

from pydantic import BeforeValidator, EmailStr, StringConstraints

from veranda.core.schemas import CommaSeparatedIds, RequestSchema, Schema


def normalize_username(value: object) -> object:
    return value.strip().removeprefix("@").lower() if isinstance(value, str) else value


def normalize_email(value: object) -> object:
    return value.strip().lower() if isinstance(value, str) else value


Username = Annotated[
    str, StringConstraints(pattern=r"^[a-z0-9_.]{3,32}$"), BeforeValidator(normalize_username)
]
Email = Annotated[EmailStr, BeforeValidator(normalize_email)]
DisplayName = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=32)]


class UserSummary(Schema):
    """The part of a profile that every signed-in user may see."""

    id: str
    username: str
    display_name: str
    avatar_url: str | None
    is_deleted: bool


class CurrentUser(UserSummary):
    email: str | None
    has_password: bool
    about: str
    is_admin: bool
    created_at: datetime


class UserIdsQuery(RequestSchema):
    ids: CommaSeparatedIds


class UserList(Schema):
    items: list[UserSummary]
