"""What the holder of an invite code can do with it."""

from sqlalchemy import ColumnElement, and_, or_, select

from veranda.communities.access import lock_community
from veranda.communities.changes import count_members
from veranda.communities.membership import add_member
from veranda.communities.models import Community, Membership
from veranda.core.clock import get_utc_now
from veranda.core.database import db
from veranda.core.rate_limits import RateLimit, enforce_rate_limit
from veranda.invites.errors import InvalidInviteError
from veranda.invites.models import Invite
from veranda.invites.schemas import InvitePreview
from veranda.moderation.models import Ban
from veranda.users.models import IS_ACTIVE_USER
from veranda.users.schemas import UserSummary

INVITE_LOOKUP_LIMIT = RateLimit("look_up_invite", count=200, minutes=10)


def build_usable_condition() -> ColumnElement[bool]:
    return and_(
        or_(Invite.expires_at.is_(None), Invite.expires_at > get_utc_now()),
        or_(Invite.max_uses.is_(None), Invite.uses < Invite.max_uses),
        Invite.creator.has(IS_ACTIVE_USER),
    )


def find_invite(code: str, *conditions: ColumnElement[bool]) -> Invite | None:
    # A code from a URL may hold NUL, which PostgreSQL rejects.
    if not code.isalnum():
        return None
    statement = select(Invite).where(Invite.code == code, *conditions)
    return db.session.scalar(statement.execution_options(populate_existing=True))


def find_usable_invite(code: str) -> Invite | None:
    return find_invite(code, build_usable_condition())


def get_visible_invite(user_id: str, code: str) -> Invite:
    """A member also sees an unusable invite, because their own sign-up may have exhausted it."""
    joined_ids = select(Membership.community_id).filter_by(user_id=user_id)
    banned_ids = select(Ban.community_id).filter_by(user_id=user_id)
    may_join = and_(build_usable_condition(), Invite.community_id.not_in(banned_ids))
    invite = find_invite(code, or_(Invite.community_id.in_(joined_ids), may_join))
    if invite is None:
        raise InvalidInviteError
    return invite


def preview_invite(user_id: str, code: str) -> InvitePreview:
    enforce_rate_limit(INVITE_LOOKUP_LIMIT, user_id)
    invite = get_visible_invite(user_id, code)
    membership = db.session.get(Membership, (invite.community_id, user_id))
    return build_preview(invite, is_member=membership is not None)


def redeem_invite(user_id: str, code: str) -> InvitePreview:
    """Add the user to the invite's community. A current member consumes no use."""
    enforce_rate_limit(INVITE_LOOKUP_LIMIT, user_id)
    lock_community(get_visible_invite(user_id, code).community_id)
    # Read again under the lock, which concurrent redemptions and bans also take.
    invite = get_visible_invite(user_id, code)
    if add_member(invite.community_id, user_id):
        invite.consume_use()
    return build_preview(invite, is_member=True)


def build_preview(invite: Invite, *, is_member: bool) -> InvitePreview:
    community = db.session.get_one(Community, invite.community_id)
    return InvitePreview(
        community_id=community.id,
        name=community.name,
        icon_url=community.icon_url,
        member_count=count_members(community.id),
        inviter=UserSummary.model_validate(invite.creator),
        is_member=is_member,
    )
