"""The life cycle of a data export: requested, built by a task, downloaded, expired."""

from datetime import timedelta
from tempfile import TemporaryFile

from celery import shared_task
from flask import Response
from sqlalchemy import ColumnElement, select

from veranda.accounts.export_archive import write_archive
from veranda.accounts.models import DataExport, DataExportState
from veranda.accounts.schemas import DataExportLink, DataExportSchema, DataExportStatus
from veranda.auth.models import AuthSession
from veranda.auth.tokens import Identity
from veranda.core.adapters import get_adapters
from veranda.core.background import enqueue_task
from veranda.core.clock import get_utc_now
from veranda.core.database import IdExpression, db
from veranda.core.errors import NotFoundError
from veranda.core.rate_limits import RateLimit, enforce_rate_limit
from veranda.core.signing import create_url_token, decode_url_token
from veranda.core.urls import API_PREFIX
from veranda.storage.responses import create_file_response
from veranda.storage.uploads import get_byte_count
from veranda.users.service import lock_users

BUILD_TIMEOUT = timedelta(hours=6)
EXPORT_LIFETIME = timedelta(days=7)
LINK_LIFETIME_SECONDS = 10 * 60
TOKEN_PURPOSE = "data-export"
EXPORT_LIMIT = RateLimit("data_export", count=5, minutes=60)


def find_export(user_id: IdExpression) -> DataExport | None:
    return db.session.scalar(
        select(DataExport).where(
            DataExport.user_id == user_id, DataExport.expires_at > get_utc_now()
        )
    )


def get_export_status(user_id: str) -> DataExportStatus:
    export = find_export(user_id)
    return DataExportStatus(data_export=DataExportSchema.model_validate(export) if export else None)


def request_export(user_id: str) -> DataExportStatus:
    """Replace the user's export with a new one, unless one is being built."""
    lock_users([user_id])
    export = find_export(user_id)
    if export is None or export.state == DataExportState.READY:
        enforce_rate_limit(EXPORT_LIMIT, user_id)
        delete_exports(DataExport.user_id == user_id)
        export = DataExport(user_id=user_id, expires_at=get_utc_now() + BUILD_TIMEOUT)
        db.session.add(export)
        db.session.flush()
        enqueue_task(build_export.s(export.id))
    return get_export_status(user_id)


@shared_task
def build_export(export_id: str) -> None:
    export = db.session.scalar(
        select(DataExport)
        .filter_by(id=export_id, state=DataExportState.PENDING)
        .with_for_update(skip_locked=True)
    )
    if export is None:
        return
    with TemporaryFile() as content:
        write_archive(export.user_id, content)
        export.byte_count = get_byte_count(content)
        get_adapters().file_store.save(export.file_key, content)
    export.state = DataExportState.READY
    export.expires_at = get_utc_now() + EXPORT_LIFETIME


def delete_exports(*conditions: ColumnElement[bool]) -> None:
    for export in db.session.scalars(select(DataExport).where(*conditions).with_for_update()).all():
        get_adapters().file_store.delete(export.file_key)
        db.session.delete(export)
    db.session.flush()


def get_ready_export(user_id: IdExpression) -> DataExport:
    export = find_export(user_id)
    if export is None or export.state != DataExportState.READY:
        raise NotFoundError("no data export is ready")
    return export


def create_export_link(identity: Identity) -> DataExportLink:
    get_ready_export(identity.user_id)
    token = create_url_token(identity.auth_session_id, purpose=TOKEN_PURPOSE)
    return DataExportLink(url=f"{API_PREFIX}/account/export/archive?token={token}")


def create_export_response(token: str) -> Response:
    """A link ends with the auth session that asked for it."""
    auth_session_id = decode_url_token(
        token, purpose=TOKEN_PURPOSE, max_age_seconds=LINK_LIFETIME_SECONDS
    )
    user_id = select(AuthSession.user_id).filter_by(id=auth_session_id).scalar_subquery()
    export = get_ready_export(user_id)
    response = create_file_response(export.file_key, "application/zip")
    file_name = f"veranda-data-{export.requested_at.date()}.zip"
    response.headers["Content-Disposition"] = f"attachment; filename={file_name}"
    response.headers["Cache-Control"] = "no-store"
    return response
