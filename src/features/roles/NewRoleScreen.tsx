import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Community } from '@/api/generated';
import { EditorScreen } from '@/features/communities/settings/EditorScreen';

import { PermissionSwitches } from './PermissionSwitches';
import { RoleAppearanceFields } from './RoleAppearanceFields';
import { useRoleForm } from './roleForm';
import { useCreateRoleMutation } from './roleMutations';

export function NewRoleScreen({ community }: { community: Community }): ReactNode {
  const { t } = useTranslation();
  const form = useRoleForm();
  const createMutation = useCreateRoleMutation(community.id);
  return (
    <EditorScreen title={t('roles.newTitle')} form={form} onSave={createMutation.mutateAsync}>
      <RoleAppearanceFields control={form.control} />
      <PermissionSwitches control={form.control} editablePermissions={community.permissions} />
    </EditorScreen>
  );
}
