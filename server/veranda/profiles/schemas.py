from datetime import datetime
from typing import Annotated

from pydantic import StringConstraints

from veranda.communities.schemas import CommunitySummary
from veranda.core.schemas import RequestSchema, Schema
from veranda.realtime.events import ServerEvent
from veranda.users.schemas import DisplayName, UserSummary

About = Annotated[str, StringConstraints(strip_whitespace=True, max_length=190)]


class UpdateProfileRequest(RequestSchema):
    display_name: DisplayName
    about: About


class ProfileDetails(Schema):
    about: str
    created_at: datetime
    is_online: bool
    mutual_communities: list[CommunitySummary]


class ProfileSchema(Schema):
    user: UserSummary
    # None when a privacy setting or a block hides the profile. The two are indistinguishable.
    details: ProfileDetails | None


class UserUpdateEvent(ServerEvent):
    """The user's profile, or who may see it, has changed. Carries the public part only."""

    event_name = "user.update"

    user: UserSummary
