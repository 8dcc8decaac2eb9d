from urllib.parse import quote

from flask import Response

from veranda.attachments.lookup import get_visible_attachment, select_visible_attachments
from veranda.attachments.models import Attachment, AttachmentKind
from veranda.attachments.processed_file import THUMBNAIL_MIME
from veranda.attachments.processing import BINARY_MIME
from veranda.attachments.schemas import SignedUrls
from veranda.auth.models import AuthSession
from veranda.auth.tokens import Identity
from veranda.core.database import db, is_any_of
from veranda.core.errors import NotFoundError
from veranda.core.signing import create_url_token, decode_url_token
from veranda.core.urls import API_PREFIX
from veranda.storage.responses import create_file_response

SIGNED_URL_LIFETIME_SECONDS = 30 * 60
TOKEN_PURPOSE = "attachment"


def create_content_response(user_id: str, attachment_id: str) -> Response:
    attachment = get_visible_attachment(user_id, attachment_id)
    # A plain file may be HTML or SVG, which a browser must never render on this origin.
    mime = BINARY_MIME if attachment.kind == AttachmentKind.FILE else attachment.mime
    response = create_file_response(attachment.storage_key, mime)
    encoded_name = quote(attachment.name, safe="")
    response.headers["Content-Disposition"] = f"attachment; filename*=UTF-8''{encoded_name}"
    return response


def create_thumbnail_response(user_id: str, attachment_id: str) -> Response:
    attachment = get_visible_attachment(user_id, attachment_id)
    return create_file_response(attachment.thumbnail_key, THUMBNAIL_MIME)


def create_signed_urls(identity: Identity, scope_id: str, attachment_ids: list[str]) -> SignedUrls:
    attachments = db.session.scalars(
        select_visible_attachments(identity.user_id, scope_id).where(
            is_any_of(Attachment.id, attachment_ids)
        )
    )
    urls = {}
    for attachment in attachments:
        token = create_url_token([identity.auth_session_id, attachment.id], purpose=TOKEN_PURPOSE)
        urls[attachment.id] = f"{API_PREFIX}/signed-attachment?token={token}"
    return SignedUrls(urls=urls, expires_in_seconds=SIGNED_URL_LIFETIME_SECONDS)


def create_signed_response(token: str) -> Response:
    """Authorize the download again, so that a signed URL ends with its holder's access."""
    auth_session_id, attachment_id = decode_url_token(
        token, purpose=TOKEN_PURPOSE, max_age_seconds=SIGNED_URL_LIFETIME_SECONDS
    )
    auth_session = db.session.get(AuthSession, auth_session_id)
    if auth_session is None:
        raise NotFoundError("auth session of token has ended")
    return create_content_response(auth_session.user_id, attachment_id)
