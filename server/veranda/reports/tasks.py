from datetime import timedelta

from celery import shared_task
from sqlalchemy import or_, update

from veranda.core.clock import get_utc_now
from veranda.core.database import db
from veranda.reports.models import Report
from veranda.reports.snapshots import delete_unreferenced_thumbnails

SNAPSHOT_RETENTION = timedelta(days=30)


@shared_task
def erase_expired_snapshots() -> None:
    """The note is erased too, because it may quote the message."""
    db.session.execute(
        update(Report)
        .where(
            Report.closed_at <= get_utc_now() - SNAPSHOT_RETENTION,
            or_(Report.snapshot.is_not(None), Report.note != ""),
        )
        .values(snapshot=None, note="")
    )
    delete_unreferenced_thumbnails()


SCHEDULE = [(erase_expired_snapshots, timedelta(hours=1))]
