import type { ReactNode } from 'react';

import type { Role } from '@/api/generated';
import { Span } from '@/components/Text';
import { useRoleColors } from '@/theme/roleColors';

type RoleColoredSpanProps = { role: Role | null | undefined; children: ReactNode };

/** A run in the role's colour, for use inside `Text`. Without a role it inherits the colour. */
export function RoleColoredSpan({ role, children }: RoleColoredSpanProps): ReactNode {
  const roleColors = useRoleColors();
  return <Span style={role?.color && { color: roleColors[role.color] }}>{children}</Span>;
}
