import { t } from 'i18next';

import type { Member, MemberGroup, Role } from '@/api/generated';

import type { MemberListData } from '../memberQueries';

/** Inserts a title, such as "Guides · 2", before the first member of each group. */
export function insertGroupTitles(
  { members, groups }: MemberListData,
  roles: Role[],
): (Member | string)[] {
  return groups.flatMap((group) => {
    const groupMembers = members.filter((member) => isInGroup(member, group));
    return groupMembers.length > 0 ? [getGroupTitle(group, roles), ...groupMembers] : [];
  });
}

function isInGroup(member: Member, group: MemberGroup): boolean {
  if (!member.isOnline) return !group.isOnline;
  return group.isOnline && group.roleId === (member.roleIds[0] ?? null);
}

function getGroupTitle(group: MemberGroup, roles: Role[]): string {
  const role = roles.find(({ id }) => id === group.roleId);
  const name = role?.name ?? t(group.isOnline ? 'common.online' : 'communities.members.offline');
  return t('communities.members.group', { name, count: group.memberCount });
}
