from veranda.audit.models import AuditAction
from veranda.audit.service import record_audit_entry
from veranda.communities.access import CommunityAccess, get_membership, require_member_below
from veranda.communities.changes import publish_access_change
from veranda.communities.models import Membership
from veranda.roles.access import lock_managed_role, require_assignable, require_removable


def assign_role(actor_id: str, community_id: str, user_id: str, role_id: str) -> None:
    role, access = lock_managed_role(actor_id, community_id, role_id)
    require_assignable(access, role)
    membership = get_own_or_lower_membership(access, user_id)
    if role_id in membership.role_ids:
        return
    membership.role_ids = sorted([*membership.role_ids, role_id])
    record_audit_entry(
        access, AuditAction.ROLE_ASSIGN, target_user_id=user_id, subject_name=role.name
    )
    publish_access_change(community_id, user_id)


def unassign_role(actor_id: str, community_id: str, user_id: str, role_id: str) -> None:
    role, access = lock_managed_role(actor_id, community_id, role_id)
    require_removable(access, role)
    membership = get_own_or_lower_membership(access, user_id)
    if role_id not in membership.role_ids:
        return
    membership.role_ids = [held_id for held_id in membership.role_ids if held_id != role_id]
    record_audit_entry(
        access, AuditAction.ROLE_UNASSIGN, target_user_id=user_id, subject_name=role.name
    )
    publish_access_change(community_id, user_id)


def get_own_or_lower_membership(access: CommunityAccess, user_id: str) -> Membership:
    membership = get_membership(access.community.id, user_id)
    if user_id != access.user_id:
        require_member_below(access, membership)
    return membership
