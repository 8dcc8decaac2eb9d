import type { Role } from '@/api/generated';
import { moveItem } from '@/lib/moveItem';

export function isEveryoneRole(role: Role): boolean {
  return role.id === role.communityId;
}

/** The name that follows "@" in a mention. */
export function getRoleMentionName(role: Role): string {
  return role.name.replace(/^@/, '');
}

/** Returns `roles`, highest first, with `role` at `position` and the others renumbered. */
export function moveRole(roles: Role[], role: Role, position: number): Role[] {
  const highestPosition = roles.length - 1;
  const movedRoles = moveItem(roles, highestPosition - role.position, highestPosition - position);
  return movedRoles.map((movedRole, index) => ({
    ...movedRole,
    position: highestPosition - index,
  }));
}
