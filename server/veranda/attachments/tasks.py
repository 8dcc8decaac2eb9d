from datetime import timedelta

from celery import shared_task
from sqlalchemy import or_, select

from veranda.attachments.models import IS_DETACHED, Attachment
from veranda.core.adapters import get_adapters
from veranda.core.background import enqueue_task
from veranda.core.clock import get_utc_now
from veranda.core.database import db

DELETION_BATCH_SIZE = 200


@shared_task
def delete_orphaned_attachments() -> None:
    """Delete expired uploads, and attachments that lost their message, scope or uploader."""
    orphans = db.session.scalars(
        select(Attachment)
        .where(
            IS_DETACHED,
            or_(
                Attachment.uploader_id.is_(None),
                Attachment.scope_id.is_(None),
                Attachment.expires_at.is_(None),
                Attachment.expires_at <= get_utc_now(),
            ),
        )
        .limit(DELETION_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    ).all()
    file_store = get_adapters().file_store
    for attachment in orphans:
        file_store.delete(attachment.storage_key)
        if attachment.has_thumbnail:
            file_store.delete(attachment.thumbnail_key)
        db.session.delete(attachment)
    if len(orphans) == DELETION_BATCH_SIZE:
        enqueue_task(delete_orphaned_attachments.s())


SCHEDULE = [(delete_orphaned_attachments, timedelta(minutes=1))]
