import { zodResolver } from '@hookform/resolvers/zod';
import { t } from 'i18next';
import { useForm, type UseFormReturn } from 'react-hook-form';
import * as z from 'zod/mini';

import type { Permission, Role, RoleColor } from '@/api/generated';
import { hasLengthBetween } from '@/lib/text';

const roleSchema = z.object({
  name: z
    .string()
    .check(z.trim(), z.refine(hasLengthBetween(1, 32), { error: () => t('roles.nameLength') })),
  color: z.custom<RoleColor>(),
  permissions: z.array(z.custom<Permission>()),
});

export type RoleValues = z.infer<typeof roleSchema>;

export function useRoleForm(role?: Role): UseFormReturn<RoleValues> {
  return useForm({
    resolver: zodResolver(roleSchema),
    defaultValues: {
      name: role?.name ?? '',
      color: role?.color ?? 'blue',
      permissions: role?.permissions ?? [],
    },
  });
}
