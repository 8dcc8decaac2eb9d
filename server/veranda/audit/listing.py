from sqlalchemy import or_, select

from veranda.audit.models import AuditAction, AuditEntry
from veranda.audit.schemas import AuditEntrySchema, AuditPage
from veranda.communities.access import get_community_access
from veranda.core.pagination import PageQuery, fetch_newest_page
from veranda.moderation.access import require_moderator
from veranda.roles.permissions import Permission

# These entries can name a private channel, so only administrators read them.
CHANNEL_ACTIONS = (
    AuditAction.CHANNEL_CREATE,
    AuditAction.CHANNEL_UPDATE,
    AuditAction.CHANNEL_DELETE,
    AuditAction.CHANNEL_OVERRIDE_UPDATE,
)


def list_audit_entries(viewer_id: str, community_id: str, query: PageQuery) -> AuditPage:
    access = get_community_access(viewer_id, community_id)
    require_moderator(access)
    statement = select(AuditEntry).where(
        AuditEntry.community_id == community_id,
        # The log must not reveal a report about the viewer.
        or_(
            AuditEntry.action != AuditAction.REPORT_DISMISS, AuditEntry.target_user_id != viewer_id
        ),
    )
    if Permission.ADMINISTRATOR not in access.permissions:
        statement = statement.where(AuditEntry.action.not_in(CHANNEL_ACTIONS))
    entries, next_cursor = fetch_newest_page(statement, AuditEntry.id, query)
    return AuditPage(
        items=[AuditEntrySchema.model_validate(entry) for entry in entries], next_cursor=next_cursor
    )
