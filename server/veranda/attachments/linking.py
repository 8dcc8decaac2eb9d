"""Links attachments to messages."""

from collections import defaultdict
from collections.abc import Collection, Sequence

from sqlalchemy import ColumnElement, select, update

from veranda.attachments.errors import UploadExpiredError
from veranda.attachments.models import Attachment
from veranda.attachments.schemas import AttachmentSchema
from veranda.attachments.tasks import delete_orphaned_attachments
from veranda.core.background import enqueue_task
from veranda.core.clock import get_utc_now
from veranda.core.database import db, is_any_of
from veranda.messages.models import Message


def attach_uploads(message: Message, attachment_ids: Sequence[str]) -> None:
    """Attach the author's unsent uploads to the new `message`, in the given order."""
    uploads = db.session.scalars(
        select(Attachment)
        .where(
            is_any_of(Attachment.id, attachment_ids),
            Attachment.uploader_id == message.author_id,
            Attachment.scope_id == message.scope_id,
            Attachment.expires_at > get_utc_now(),
        )
        .with_for_update()
    ).all()
    if len(uploads) != len(attachment_ids):
        raise UploadExpiredError(
            f"attachmentIds must be distinct unsent uploads to scope {message.scope_id}"
        )
    for upload in uploads:
        upload.message_id = message.id
        upload.position = attachment_ids.index(upload.id)
        upload.expires_at = None
    message.attachment_kind = next(upload.kind for upload in uploads if upload.position == 0)


def discard_attachments(*conditions: ColumnElement[bool]) -> int:
    """Hide the matching attachments now, delete their files after commit, and return the count."""
    attachment_ids = db.session.scalars(
        update(Attachment)
        .where(*conditions)
        .values(message_id=None, uploader_id=None, expires_at=None)
        .returning(Attachment.id)
    ).all()
    if attachment_ids:
        enqueue_task(delete_orphaned_attachments.s())
    return len(attachment_ids)


def get_attachments(message_ids: Collection[str]) -> dict[str | None, list[AttachmentSchema]]:
    """Return the attachments by message id."""
    if not message_ids:
        return {}
    attachments = defaultdict(list)
    for attachment in db.session.scalars(
        select(Attachment)
        .where(is_any_of(Attachment.message_id, message_ids))
        .order_by(Attachment.position)
    ):
        attachments[attachment.message_id].append(AttachmentSchema.model_validate(attachment))
    return attachments
