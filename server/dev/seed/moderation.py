"""Invites, reports and a ban in Ridge Trail Club, and a report for the server admin."""

from datetime import timedelta

from sqlalchemy import select

from dev.seed.community_content import RIDGE_TRAIL_CLUB
from dev.seed.people import PASSWORD
from dev.seed.timeline import SeedMessage, UserIds, rewind_clock, send_messages
from veranda.auth.passwords import hash_password
from veranda.auth.service import create_user
from veranda.channels.models import Channel
from veranda.communities.models import Community
from veranda.core.database import db
from veranda.core.ids import generate_id
from veranda.invites.redemption import redeem_invite
from veranda.invites.schemas import InviteExpiry, InviteLimits
from veranda.invites.service import create_invite
from veranda.reports.creation import create_report
from veranda.reports.models import Report, ReportAction, ReportReason
from veranda.reports.resolution import apply_report_actions, dismiss_report
from veranda.reports.schemas import CreateReportRequest, ReportActionRequest
from veranda.users.service import get_user

# Message, reporter, reason, note and age, oldest first.
REPORTED_MESSAGES = [
    (
        SeedMessage("jonas", "Maybe stay home if you are that slow"),
        "theo",
        ReportReason.HARASSMENT,
        "",
        timedelta(hours=2),
    ),
    (
        SeedMessage("kenji", "Huge gear sale, today only! Message me for the link"),
        "priya",
        ReportReason.SPAM,
        "Third time this week.",
        timedelta(minutes=12),
    ),
]


def seed_moderation(user_ids: UserIds) -> None:
    community = db.session.scalars(select(Community).filter_by(name=RIDGE_TRAIL_CLUB.name)).one()
    seed_banned_member(user_ids, community)
    seed_open_reports(user_ids, community)
    with rewind_clock(timedelta(days=1)):
        limits = InviteLimits(expiry=InviteExpiry.SEVEN_DAYS, max_uses=25)
        create_invite(user_ids["maya"], community.id, limits)
        report_id = submit_report(
            user_ids["elena"],
            target_user_id=user_ids["jonas"],
            community_id=community.id,
            reason=ReportReason.OTHER,
            note="Too many puns.",
        )
        dismiss_report(user_ids["maya"], report_id)
    get_user(user_ids["sam"]).is_admin = True


def seed_banned_member(user_ids: UserIds, community: Community) -> None:
    with rewind_clock(timedelta(days=4)):
        limits = InviteLimits(expiry=InviteExpiry.NEVER, max_uses=None)
        invite = create_invite(community.owner_id, community.id, limits)
        user = create_user("gear.deals", "Gear Deals", "deals@example.org", hash_password(PASSWORD))
        redeem_invite(user.id, invite.code)
        subject = {"target_user_id": user.id, "reason": ReportReason.SPAM}
        report_id = submit_report(
            user_ids["amara"], **subject, community_id=community.id, note="A shop, not a person."
        )
        request = ReportActionRequest(actions={ReportAction.BAN}, reason="Advertising account")
        apply_report_actions(user_ids["noor"], report_id, request)
    with rewind_clock(timedelta(hours=5)):
        submit_report(user_ids["wen"], **subject, note="Sends me a friend request every day.")


def seed_open_reports(user_ids: UserIds, community: Community) -> None:
    channel_id = db.session.scalars(
        select(Channel.id).filter_by(community_id=community.id, name="photos")
    ).one()
    for seed_message, reporter, reason, note, age in REPORTED_MESSAGES:
        (message,) = send_messages(user_ids, channel_id, age, [seed_message])
        with rewind_clock(age):
            submit_report(
                user_ids[reporter],
                target_user_id=message.author_id,
                message_id=message.id,
                reason=reason,
                note=note,
            )


def submit_report(reporter_id: str, **fields: str) -> str:
    """Return the id of a new report with the `fields` of `CreateReportRequest`."""
    key = {"client_report_id": generate_id()}
    create_report(reporter_id, CreateReportRequest.model_validate(key | fields))
    return db.session.scalars(select(Report.id).filter_by(**key)).one()
