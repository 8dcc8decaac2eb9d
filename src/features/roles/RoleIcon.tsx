import { ShieldStarIcon } from 'phosphor-react-native/src/icons/ShieldStar';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Role } from '@/api/generated';
import { Icon } from '@/components/Icon';
import { useRoleColors } from '@/theme/roleColors';

export function RoleIcon({ role }: { role: Role }): ReactNode {
  const roleColors = useRoleColors();
  if (!role.color) return <Icon icon={UsersThreeIcon} color="textMuted" size={24} />;
  return (
    <View aria-hidden>
      <ShieldStarIcon color={roleColors[role.color]} size={24} weight="fill" />
    </View>
  );
}
