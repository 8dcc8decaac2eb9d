import type { Member, Role } from '@/api/generated';

export function getMemberName(member: Member): string {
  return member.nickname ?? member.user.displayName;
}

/** Undefined for a member who has only @everyone. */
export function findHighestRole(roles: Role[], member: Member): Role | undefined {
  return roles.find((role) => member.roleIds.includes(role.id));
}
