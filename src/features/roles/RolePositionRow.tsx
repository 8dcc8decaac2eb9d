import { ArrowsDownUpIcon } from 'phosphor-react-native/src/icons/ArrowsDownUp';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Community, Role } from '@/api/generated';
import { Card } from '@/components/Card';
import { RadioRow, SettingsRow } from '@/components/SettingsRow';
import { Sheet } from '@/components/Sheet';
import { useDisclosure } from '@/hooks/useDisclosure';

import { useMoveRoleMutation } from './roleMutations';

type RolePositionRowProps = { community: Community; role: Role };

export function RolePositionRow({ community, role }: RolePositionRowProps): ReactNode {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const moveMutation = useMoveRoleMutation(community.id);
  const total = community.roles.length;
  const otherRoles = community.roles.filter(
    ({ id, isBelowViewer }) => isBelowViewer && id !== role.id,
  );

  function selectPosition(position: number): void {
    if (position !== role.position) moveMutation.mutate({ role, position });
    sheet.close();
  }

  return (
    <>
      <SettingsRow
        icon={ArrowsDownUpIcon}
        title={t('roles.position')}
        value={t('roles.positionValue', { rank: total - role.position, total })}
        onPress={sheet.open}
      />
      <Sheet title={t('roles.position')} isOpen={sheet.isOpen} onClose={sheet.close}>
        <Card>
          {otherRoles.map(({ id, name }, index) => {
            const position = otherRoles.length - index;
            return (
              <RadioRow
                key={id}
                title={t('roles.positionAbove', { name })}
                isSelected={position === role.position}
                onSelect={() => selectPosition(position)}
              />
            );
          })}
        </Card>
      </Sheet>
    </>
  );
}
