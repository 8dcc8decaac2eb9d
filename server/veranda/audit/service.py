from veranda.audit.models import AuditAction, AuditEntry
from veranda.channels.access import ChannelAccess
from veranda.communities.access import CommunityAccess
from veranda.core.database import db


def record_audit_entry(
    access: CommunityAccess | ChannelAccess,
    action: AuditAction,
    *,
    target_user_id: str | None = None,
    subject_name: str | None = None,
    reason: str = "",
) -> None:
    db.session.add(
        AuditEntry(
            community_id=access.community_id,
            action=action,
            actor_id=access.user_id,
            target_user_id=target_user_id,
            subject_name=subject_name,
            reason=reason,
        )
    )
