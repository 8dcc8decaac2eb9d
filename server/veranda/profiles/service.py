from sqlalchemy import intersect, select

from veranda.communities.models import Community, Membership
from veranda.communities.schemas import CommunitySummary
from veranda.core.database import db
from veranda.core.rate_limits import RateLimit, enforce_rate_limit
from veranda.core.schemas import MAX_PAGE_SIZE
from veranda.pictures.schemas import PictureUpload
from veranda.pictures.service import delete_picture, save_uploaded_picture
from veranda.presence.service import is_user_online
from veranda.privacy.policy import filter_admitting_user_ids
from veranda.profiles.changes import publish_user_update
from veranda.profiles.schemas import ProfileDetails, ProfileSchema, UpdateProfileRequest
from veranda.users.models import User
from veranda.users.schemas import CurrentUser, UserSummary
from veranda.users.service import get_user, lock_undeleted_user

PROFILE_UPDATE_LIMIT = RateLimit("update_profile", count=60, minutes=10)


def get_profile(viewer_id: str, user_id: str) -> ProfileSchema:
    user = get_user(user_id)
    details = None
    if is_profile_visible(viewer_id, user_id):
        details = ProfileDetails(
            about=user.about,
            created_at=user.created_at,
            is_online=is_user_online(user_id),
            mutual_communities=list_mutual_communities(viewer_id, user_id),
        )
    return ProfileSchema(user=UserSummary.model_validate(user), details=details)


def is_profile_visible(viewer_id: str, user_id: str) -> bool:
    if viewer_id == user_id:
        return True
    return bool(filter_admitting_user_ids(User.profile_visible_to, [user_id], viewer_id))


def list_mutual_communities(viewer_id: str, user_id: str) -> list[CommunitySummary]:
    mutual_ids = intersect(
        select(Membership.community_id).filter_by(user_id=viewer_id),
        select(Membership.community_id).filter_by(user_id=user_id),
    )
    communities = db.session.scalars(
        select(Community)
        .where(Community.id.in_(mutual_ids))
        .order_by(Community.id)
        .limit(MAX_PAGE_SIZE)
    )
    return [CommunitySummary.model_validate(community) for community in communities]


def update_profile(user_id: str, request: UpdateProfileRequest) -> CurrentUser:
    enforce_rate_limit(PROFILE_UPDATE_LIMIT, user_id)
    user = lock_undeleted_user(user_id)
    user.display_name = request.display_name
    user.about = request.about
    publish_user_update(user)
    return CurrentUser.model_validate(user)


def set_avatar(user_id: str, upload: PictureUpload | None) -> CurrentUser:
    """Replace the avatar, or remove it if `upload` is None."""
    enforce_rate_limit(PROFILE_UPDATE_LIMIT, user_id)
    # Decoding is slow, so it precedes the lock.
    avatar_token = save_uploaded_picture(user_id, upload) if upload else None
    user = lock_undeleted_user(user_id)
    delete_picture(user.avatar_token)
    user.avatar_token = avatar_token
    publish_user_update(user)
    return CurrentUser.model_validate(user)
