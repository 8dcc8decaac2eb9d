import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/account/Account';
import type { Community, Member, Role } from '@/api/generated';
import { Card } from '@/components/Card';
import { SettingsRow } from '@/components/SettingsRow';
import { SwitchRow } from '@/components/SwitchRow';
import { isEveryoneRole } from '@/features/roles/roleDetails';
import { RoleIcon } from '@/features/roles/RoleIcon';
import { useRoleAssignmentMutation } from '@/features/roles/roleMutations';

type MemberRolesCardProps = { community: Community; member: Member };

/** The member's roles, and a switch for each role that the user may assign to them. */
export function MemberRolesCard({ community, member }: MemberRolesCardProps): ReactNode {
  const { t } = useTranslation();
  const isSelf = member.user.id === useAccount().userId;
  const canAssign =
    community.permissions.includes('manage_roles') && (member.isBelowViewer || isSelf);

  function isAssignable(role: Role): boolean {
    return canAssign && role.isBelowViewer && !isEveryoneRole(role);
  }

  const roles = community.roles.filter(
    (role) => isAssignable(role) || member.roleIds.includes(role.id),
  );
  if (roles.length === 0) return null;
  return (
    <Card title={t('roles.title')}>
      {roles.map((role) =>
        isAssignable(role) ? (
          <RoleSwitch key={role.id} role={role} member={member} />
        ) : (
          <SettingsRow key={role.id} leading={<RoleIcon role={role} />} title={role.name} />
        ),
      )}
    </Card>
  );
}

function RoleSwitch({ role, member }: { role: Role; member: Member }): ReactNode {
  const { mutate, isPending, variables } = useRoleAssignmentMutation(role.communityId);
  return (
    <SwitchRow
      leading={<RoleIcon role={role} />}
      title={role.name}
      isOn={isPending ? variables.isAssigned : member.roleIds.includes(role.id)}
      onChange={(isAssigned) => mutate({ userId: member.user.id, roleId: role.id, isAssigned })}
    />
  );
}
