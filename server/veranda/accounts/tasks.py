from datetime import timedelta

from celery import shared_task
from sqlalchemy import delete, select

from veranda.accounts.deletion import continue_deletion
from veranda.accounts.exports import build_export, delete_exports
from veranda.accounts.models import (
    DataExport,
    DataExportState,
    DeletionRequest,
    DeletionState,
    MailedCode,
)
from veranda.core.background import enqueue_task
from veranda.core.clock import get_utc_now
from veranda.core.database import db
from veranda.hosted_login.models import HostedLoginGrant
from veranda.registration.models import RegistrationCode


@shared_task
def delete_expired_codes() -> None:
    for model in (MailedCode, RegistrationCode, HostedLoginGrant):
        db.session.execute(delete(model).where(model.expires_at <= get_utc_now()))


@shared_task
def delete_expired_exports() -> None:
    delete_exports(DataExport.expires_at <= get_utc_now())


@shared_task
def resume_account_jobs() -> None:
    """Enqueue the unfinished deletions and exports again, in case a task was lost or failed."""
    for user_id in db.session.scalars(
        select(DeletionRequest.user_id).filter_by(state=DeletionState.REQUESTED)
    ):
        enqueue_task(continue_deletion.s(user_id))
    for export_id in db.session.scalars(
        select(DataExport.id).filter_by(state=DataExportState.PENDING)
    ):
        enqueue_task(build_export.s(export_id))


SCHEDULE = [
    (delete_expired_codes, timedelta(minutes=15)),
    (delete_expired_exports, timedelta(hours=1)),
    (resume_account_jobs, timedelta(minutes=5)),
]
