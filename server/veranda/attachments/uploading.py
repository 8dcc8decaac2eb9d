from datetime import timedelta

from sqlalchemy import func, select

from veranda.attachments.errors import StorageQuotaExceededError
from veranda.attachments.linking import discard_attachments
from veranda.attachments.models import Attachment, AttachmentKind
from veranda.attachments.processing import build_file_name, process_file
from veranda.attachments.schemas import AttachmentSchema, AttachmentUpload
from veranda.core.clock import get_utc_now
from veranda.core.database import db, release_connection
from veranda.core.errors import NotFoundError
from veranda.core.ids import generate_id
from veranda.core.rate_limits import RateLimit, enforce_rate_limit
from veranda.core.settings import get_settings
from veranda.core.threads import run_in_thread
from veranda.messages.sending import require_send_access
from veranda.roles.permissions import Permission
from veranda.scopes.access import get_scope_access, require_permission
from veranda.storage.saving import save_files
from veranda.storage.uploads import get_byte_count

UPLOAD_LIMIT = RateLimit("upload_attachment", count=100, minutes=1)
UNSENT_UPLOAD_LIFETIME = timedelta(hours=24)


def upload_attachment(user_id: str, scope_id: str, upload: AttachmentUpload) -> AttachmentSchema:
    """Store a file that `user_id` can send to the scope within `UNSENT_UPLOAD_LIFETIME`."""
    enforce_rate_limit(UPLOAD_LIMIT, user_id)
    require_upload_access(user_id, scope_id)
    release_connection()
    processed = run_in_thread(
        process_file, upload.file.stream, upload.name, is_voice=upload.waveform is not None
    )
    preview = processed.preview
    attachment = Attachment(
        id=generate_id(),
        uploader_id=user_id,
        scope_id=scope_id,
        expires_at=get_utc_now() + UNSENT_UPLOAD_LIFETIME,
        kind=processed.kind,
        name=build_file_name(upload.name, processed),
        mime=processed.mime,
        size=get_byte_count(processed.content),
        width=preview.width if preview else None,
        height=preview.height if preview else None,
        placeholder=preview.placeholder if preview else None,
        duration_ms=processed.duration_ms,
        waveform=upload.waveform if processed.kind == AttachmentKind.VOICE else None,
    )
    thumbnails = {attachment.thumbnail_key: preview.thumbnail} if preview else {}
    save_files({attachment.storage_key: processed.content, **thumbnails})
    # The scope may have been deleted while the file was processed.
    require_upload_access(user_id, scope_id)
    enforce_storage_quota(user_id, attachment.size)
    db.session.add(attachment)
    db.session.flush()
    return AttachmentSchema.model_validate(attachment)


def require_upload_access(user_id: str, scope_id: str) -> None:
    access = get_scope_access(user_id, scope_id)
    require_send_access(access)
    require_permission(access, Permission.ATTACH_FILES)


def enforce_storage_quota(user_id: str, additional_bytes: int) -> None:
    quota_megabytes = get_settings().storage_quota_megabytes
    # Serialize the user's uploads until commit, so that concurrent ones cannot exceed the quota.
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtext(f"quota:{user_id}"))))
    used_bytes = db.session.scalar(select(func.sum(Attachment.size)).filter_by(uploader_id=user_id))
    if (used_bytes or 0) + additional_bytes > quota_megabytes * 2**20:
        raise StorageQuotaExceededError(
            f"{additional_bytes} more bytes exceed the storage quota of {quota_megabytes} MB"
        )


def discard_upload(user_id: str, attachment_id: str) -> None:
    if not discard_attachments(
        Attachment.id == attachment_id,
        Attachment.uploader_id == user_id,
        Attachment.message_id.is_(None),
    ):
        raise NotFoundError(f"unsent upload {attachment_id} not found")
