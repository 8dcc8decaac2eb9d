from collections.abc import Sequence

from sqlalchemy import func, update

from veranda.audit.models import AuditAction
from veranda.audit.service import record_audit_entry
from veranda.communities.access import (
    CommunityAccess,
    lock_community_for_edit,
    require_community_permission,
    require_grantable,
    require_position_below,
)
from veranda.communities.changes import publish_access_change, publish_community_update
from veranda.communities.models import Membership
from veranda.core.database import db
from veranda.core.errors import ValidationFailedError
from veranda.roles.access import lock_managed_role, require_custom_role, require_removable
from veranda.roles.errors import TooManyRolesError
from veranda.roles.models import Role
from veranda.roles.permissions import Permission
from veranda.roles.schemas import CreateRoleRequest, RoleSchema, UpdateRoleRequest

MAX_ROLES_PER_COMMUNITY = 100
INITIAL_EVERYONE_PERMISSIONS = frozenset(
    {
        Permission.VIEW_CHANNEL,
        Permission.SEND_MESSAGES,
        Permission.ATTACH_FILES,
        Permission.CONNECT,
        Permission.SPEAK,
        Permission.VIDEO,
        Permission.SHARE_SCREEN,
        Permission.CREATE_INVITE,
    }
)


def create_everyone_role(community_id: str) -> None:
    db.session.add(
        Role(
            id=community_id,
            community_id=community_id,
            name="@everyone",
            position=0,
            permissions=sorted(INITIAL_EVERYONE_PERMISSIONS),
        )
    )


def create_role(user_id: str, community_id: str, request: CreateRoleRequest) -> RoleSchema:
    """Insert a role directly above @everyone."""
    access = lock_community_for_edit(user_id, community_id)
    *custom_roles, everyone_role = access.roles
    require_community_permission(access, Permission.MANAGE_ROLES)
    require_position_below(access, everyone_role.position)
    require_grantable(request.permissions, access.permissions)
    if len(access.roles) >= MAX_ROLES_PER_COMMUNITY:
        raise TooManyRolesError(f"community {community_id} has {len(access.roles)} roles")
    role = Role(
        community_id=community_id,
        name=request.name,
        color=request.color,
        permissions=sorted(request.permissions),
    )
    renumber_roles([*custom_roles, role, everyone_role])
    db.session.add(role)
    db.session.flush()
    record_audit_entry(access, AuditAction.ROLE_CREATE, subject_name=role.name)
    publish_community_update(community_id)
    return serialize_role(access, role)


def update_role(
    user_id: str, community_id: str, role_id: str, request: UpdateRoleRequest
) -> RoleSchema:
    role, access = lock_managed_role(user_id, community_id, role_id)
    if request.name or request.color:
        require_custom_role(role)
        role.name = request.name or role.name
        role.color = request.color or role.color
    if request.permissions is not None:
        require_grantable(request.permissions.difference(role.permissions), access.permissions)
        role.permissions = sorted(request.permissions)
    record_audit_entry(access, AuditAction.ROLE_UPDATE, subject_name=role.name)
    publish_access_change(community_id)
    return serialize_role(access, role)


def move_role(user_id: str, community_id: str, role_id: str, position: int) -> None:
    role, access = lock_managed_role(user_id, community_id, role_id)
    require_custom_role(role)
    require_position_below(access, position)
    highest_position = access.roles[0].position
    if position > highest_position:
        raise ValidationFailedError(f"position must be at most {highest_position}, got {position}")
    roles = [other_role for other_role in access.roles if other_role is not role]
    roles.insert(highest_position - position, role)
    renumber_roles(roles)
    record_audit_entry(access, AuditAction.ROLE_MOVE, subject_name=role.name)
    publish_community_update(community_id)


def delete_role(user_id: str, community_id: str, role_id: str) -> None:
    role, access = lock_managed_role(user_id, community_id, role_id)
    require_removable(access, role)
    db.session.execute(
        update(Membership)
        .where(Membership.community_id == community_id, Membership.role_ids.any_() == role_id)
        .values(role_ids=func.array_remove(Membership.role_ids, role_id))
    )
    db.session.delete(role)
    renumber_roles([other_role for other_role in access.roles if other_role is not role])
    record_audit_entry(access, AuditAction.ROLE_DELETE, subject_name=role.name)
    publish_access_change(community_id)


def renumber_roles(roles_highest_first: Sequence[Role]) -> None:
    for position, role in enumerate(reversed(roles_highest_first)):
        role.position = position


def serialize_role(access: CommunityAccess, role: Role) -> RoleSchema:
    return RoleSchema(
        id=role.id,
        community_id=role.community_id,
        name=role.name,
        color=role.color,
        position=role.position,
        permissions=role.permissions,
        is_below_viewer=access.outranks_position(role.position),
    )
