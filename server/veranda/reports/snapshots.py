"""The copy of a message that a report keeps."""

from base64 import b64encode

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert

from veranda.attachments.models import Attachment
from veranda.attachments.processed_file import THUMBNAIL_MIME
from veranda.core.adapters import get_adapters
from veranda.core.database import db, is_any_of
from veranda.messages.models import Message
from veranda.reports.models import Report, ReportThumbnail
from veranda.reports.reviewers import get_visible_report
from veranda.reports.schemas import ReportSnapshot


def create_snapshot(message: Message) -> ReportSnapshot:
    attachments = db.session.scalars(
        select(Attachment).filter_by(message_id=message.id).order_by(Attachment.position)
    ).all()
    media = [attachment for attachment in attachments if attachment.has_thumbnail]
    for attachment in media:
        copy_thumbnail(attachment)
    return ReportSnapshot(
        body=message.body,
        attachment_names=[attachment.name for attachment in attachments],
        thumbnail_ids=[attachment.id for attachment in media],
        created_at=message.created_at,
    )


def copy_thumbnail(attachment: Attachment) -> None:
    content = get_adapters().file_store.read(attachment.thumbnail_key)
    db.session.execute(
        insert(ReportThumbnail)
        .values(attachment_id=attachment.id, content=content)
        .on_conflict_do_nothing()
    )


def list_thumbnail_uris(user_id: str, report_id: str) -> list[str]:
    report, _ = get_visible_report(user_id, report_id)
    if report.snapshot is None:
        return []
    thumbnail_ids = ReportSnapshot.model_validate(report.snapshot).thumbnail_ids
    contents = db.session.scalars(
        select(ReportThumbnail.content)
        .where(is_any_of(ReportThumbnail.attachment_id, thumbnail_ids))
        .order_by(ReportThumbnail.attachment_id)
    )
    return [f"data:{THUMBNAIL_MIME};base64,{b64encode(content).decode()}" for content in contents]


def delete_unreferenced_thumbnails() -> None:
    referenced_ids = select(func.jsonb_array_elements_text(Report.snapshot["thumbnailIds"]))
    db.session.execute(
        delete(ReportThumbnail).where(ReportThumbnail.attachment_id.not_in(referenced_ids))
    )
