import { valibotResolver } from '@hookform/resolvers/valibot';
import { isString } from 'es-toolkit/predicate';
import { t } from 'i18next';
import type { UseFormReturn } from 'react-hook-form';
import * as v from 'valibot';

import type { Permission, Role, RoleColor } from '@/api/generated';
import { useEditorForm } from '@/features/communities/settings/useEditorForm';
import { createTextSchema } from '@/lib/createTextSchema';

const roleSchema = v.object({
  name: createTextSchema(1, 32, () => t('roles.nameLength')),
  color: v.custom<RoleColor>(isString),
  permissions: v.array(v.custom<Permission>(isString)),
});

export type RoleValues = v.InferOutput<typeof roleSchema>;

export function useRoleForm(role?: Role): UseFormReturn<RoleValues> {
  return useEditorForm<RoleValues>(valibotResolver(roleSchema), {
    name: role?.name ?? '',
    color: role?.color ?? 'blue',
    permissions: role?.permissions ?? [],
  });
}
