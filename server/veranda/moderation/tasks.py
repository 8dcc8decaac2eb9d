from datetime import datetime

from celery import shared_task
from sqlalchemy import select

from veranda.core.database import db
from veranda.moderation.messages import purge_messages
from veranda.moderation.models import Ban


@shared_task
def repeat_purge(community_id: str, user_id: str, since: str) -> None:
    """Delete the messages that were authorized before the ban and committed after its purge."""
    if db.session.scalar(select(Ban.id).filter_by(community_id=community_id, user_id=user_id)):
        purge_messages(community_id, user_id, datetime.fromisoformat(since))
