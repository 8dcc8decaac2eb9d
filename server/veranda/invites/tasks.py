from datetime import timedelta

from celery import shared_task
from sqlalchemy import delete

from veranda.core.clock import get_utc_now
from veranda.core.database import db
from veranda.invites.models import Invite

# During this period an expired link still leads a member to the community.
EXPIRED_INVITE_RETENTION = timedelta(days=7)


@shared_task
def delete_expired_invites() -> None:
    cutoff = get_utc_now() - EXPIRED_INVITE_RETENTION
    db.session.execute(delete(Invite).where(Invite.expires_at <= cutoff))


SCHEDULE = [(delete_expired_invites, timedelta(hours=1))]
