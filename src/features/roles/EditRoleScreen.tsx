import { sumBy } from 'es-toolkit/math';
import { router } from 'expo-router';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Community, Role } from '@/api/generated';
import { Card } from '@/components/Card';
import { DestructiveRow } from '@/components/DestructiveRow';
import { SettingsRow } from '@/components/SettingsRow';
import { useMemberListQuery } from '@/features/communities/memberQueries';
import { EditorScreen } from '@/features/communities/settings/EditorScreen';
import { formatNumber } from '@/i18n/formatters';

import { PermissionSwitches } from './PermissionSwitches';
import { RoleAppearanceFields } from './RoleAppearanceFields';
import { isEveryoneRole } from './roleDetails';
import { useRoleForm } from './roleForm';
import { useDeleteRoleMutation, useUpdateRoleMutation } from './roleMutations';
import { RolePositionRow } from './RolePositionRow';

type EditRoleScreenProps = { community: Community; role: Role };

export function EditRoleScreen({ community, role }: EditRoleScreenProps): ReactNode {
  const { t } = useTranslation();
  const form = useRoleForm(role);
  const updateMutation = useUpdateRoleMutation(role);
  const deleteMutation = useDeleteRoleMutation(role);
  const permissionSwitches = (
    <PermissionSwitches
      control={form.control}
      editablePermissions={[...community.permissions, ...role.permissions]}
    />
  );

  if (isEveryoneRole(role)) {
    return (
      <EditorScreen
        title={role.name}
        form={form}
        onSave={({ permissions }) => updateMutation.mutateAsync({ permissions })}
      >
        {permissionSwitches}
      </EditorScreen>
    );
  }
  return (
    <EditorScreen
      title={t('roles.editTitle')}
      form={form}
      isDeleting={deleteMutation.isPending}
      onSave={(values) => updateMutation.mutateAsync(values)}
    >
      <RoleAppearanceFields control={form.control} />
      <Card>
        <RolePositionRow community={community} role={role} />
        <RoleMembersRow role={role} />
      </Card>
      {permissionSwitches}
      <Card>
        <DestructiveRow
          icon={TrashIcon}
          title={t('roles.deleteAction')}
          confirmation={{
            title: t('roles.deleteTitle', { name: role.name }),
            message: t('roles.deleteMessage'),
            confirmLabel: t('common.delete'),
          }}
          isPending={deleteMutation.isPending}
          onConfirm={deleteMutation.mutate}
        />
      </Card>
    </EditorScreen>
  );
}

function RoleMembersRow({ role }: { role: Role }): ReactNode {
  const { t } = useTranslation();
  const groups = useMemberListQuery(role.communityId, { roleId: role.id }).data?.groups;
  return (
    <SettingsRow
      icon={UsersIcon}
      title={t('communities.members.title')}
      value={groups && formatNumber(sumBy(groups, (group) => group.memberCount))}
      onPress={() =>
        router.push(`/communities/${role.communityId}/settings/roles/${role.id}/members`)
      }
    />
  );
}
