from datetime import timedelta

from celery import shared_task
from sqlalchemy import delete

from veranda.accounts.models import MailedCode
from veranda.core.clock import get_utc_now
from veranda.core.database import db


@shared_task
def delete_expired_mailed_codes() -> None:
    db.session.execute(delete(MailedCode).where(MailedCode.expires_at <= get_utc_now()))


SCHEDULE = [(delete_expired_mailed_codes, timedelta(hours=1))]
