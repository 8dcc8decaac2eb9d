import { valibotResolver } from '@hookform/resolvers/valibot';
import { isString } from 'es-toolkit/predicate';
import { t } from 'i18next';
import { useForm, type UseFormReturn } from 'react-hook-form';
import * as v from 'valibot';

import type { Permission, Role, RoleColor } from '@/api/generated';
import { createTextSchema } from '@/lib/createTextSchema';

const roleSchema = v.object({
  name: createTextSchema(1, 32, () => t('roles.nameLength')),
  color: v.custom<RoleColor>(isString),
  permissions: v.array(v.custom<Permission>(isString)),
});

export type RoleValues = v.InferOutput<typeof roleSchema>;

/** Fields that the user has not edited follow later changes to `role`. */
export function useRoleForm(role?: Role): UseFormReturn<RoleValues> {
  return useForm({
    resolver: valibotResolver(roleSchema),
    resetOptions: { keepDirtyValues: true, keepDirty: true },
    values: {
      name: role?.name ?? '',
      color: role?.color ?? 'blue',
      permissions: role?.permissions ?? [],
    },
  });
}
