from sqlalchemy import Select, select

from veranda.attachments.models import Attachment, AttachmentKind
from veranda.attachments.schemas import (
    AttachmentCategory,
    AttachmentSchema,
    SharedAttachment,
    SharedAttachmentPage,
    SharedAttachmentQuery,
)
from veranda.core.database import db
from veranda.core.errors import NotFoundError
from veranda.core.pagination import split_page
from veranda.messages.lookup import build_unblocked_condition, get_visible_message
from veranda.messages.models import Message
from veranda.scopes.access import get_scope_access

KINDS_BY_CATEGORY = {
    AttachmentCategory.MEDIA: [AttachmentKind.IMAGE, AttachmentKind.VIDEO],
    AttachmentCategory.FILES: [AttachmentKind.FILE],
    AttachmentCategory.VOICE: [AttachmentKind.VOICE],
}


def get_visible_attachment(user_id: str, attachment_id: str) -> Attachment:
    """Raise `NotFoundError` unless `user_id` may see the message that holds the attachment."""
    attachment = db.session.get(Attachment, attachment_id)
    if attachment is None or attachment.message_id is None:
        raise NotFoundError(f"attachment {attachment_id} not found")
    get_visible_message(user_id, attachment.message_id)
    return attachment


def select_visible_attachments(user_id: str, scope_id: str) -> Select[Attachment, Message]:
    access = get_scope_access(user_id, scope_id)
    return (
        select(Attachment, Message)
        .join(Message, Message.id == Attachment.message_id)
        .where(Attachment.scope_id == access.scope_id, build_unblocked_condition(user_id))
    )


def list_shared_attachments(
    user_id: str, scope_id: str, query: SharedAttachmentQuery
) -> SharedAttachmentPage:
    """Return a page of the scope's attachments, newest upload first."""
    statement = select_visible_attachments(user_id, scope_id).where(
        Attachment.kind.in_(KINDS_BY_CATEGORY[query.category])
    )
    if query.cursor:
        statement = statement.where(Attachment.id < query.cursor)
    rows = db.session.execute(statement.order_by(Attachment.id.desc()).limit(query.limit + 1)).all()
    items = [
        SharedAttachment(
            attachment=AttachmentSchema.model_validate(attachment),
            message_id=message.id,
            sequence_number=message.sequence_number,
            author_id=message.author_id,
            created_at=message.created_at,
        )
        for attachment, message in rows
    ]
    page, next_cursor = split_page(items, query.limit, lambda item: item.attachment.id)
    return SharedAttachmentPage(items=list(page), next_cursor=next_cursor)
