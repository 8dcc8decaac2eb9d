import { xor } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Permission } from '@/api/generated';
import { Card } from '@/components/Card';
import { SwitchRow } from '@/components/SwitchRow';

import type { RoleValues } from './roleForm';

const PERMISSION_GROUPS = [
  { name: 'text', permissions: ['send_messages', 'attach_files', 'manage_messages'] },
  { name: 'moderation', permissions: ['timeout', 'kick', 'ban'] },
  { name: 'voice', permissions: ['connect', 'speak', 'video', 'share_screen'] },
  { name: 'general', permissions: ['view_channel', 'create_invite'] },
  { name: 'management', permissions: ['manage_channels', 'manage_roles', 'administrator'] },
] as const;

type PermissionSwitchesProps = {
  control: Control<RoleValues>;
  /** The user's own permissions, and those that the role already has. */
  editablePermissions: Permission[];
};

export function PermissionSwitches({
  control,
  editablePermissions,
}: PermissionSwitchesProps): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'permissions' });

  function renderSwitch(permission: Permission): ReactNode {
    const isEditable = editablePermissions.includes(permission);
    return (
      <SwitchRow
        key={permission}
        title={t(`roles.permissions.${permission}.title`)}
        description={t(
          isEditable ? `roles.permissions.${permission}.description` : 'roles.notHeld',
        )}
        isOn={field.value.includes(permission)}
        isDisabled={!isEditable}
        // Sorted like the server's list, so that toggling twice leaves the form unchanged.
        onChange={() => field.onChange(xor(field.value, [permission]).sort())}
      />
    );
  }

  return PERMISSION_GROUPS.map(({ name, permissions }) => (
    <Card key={name} title={t(`roles.groups.${name}`)}>
      {permissions.map(renderSwitch)}
    </Card>
  ));
}
