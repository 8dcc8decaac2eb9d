import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { UserSummary } from '@/api/generated';
import { SettingsRow } from '@/components/SettingsRow';
import { CommunityAvatar } from '@/features/communities/CommunityAvatar';
import { useDisclosure } from '@/hooks/useDisclosure';

import { NewOwnerSheet, type OwnerChoiceProps } from './NewOwnerSheet';

export function OwnedCommunityRow({ community, newOwner, onChoose }: OwnerChoiceProps): ReactNode {
  const { t } = useTranslation(undefined, { keyPrefix: 'accountSettings.deletion' });
  const sheet = useDisclosure();

  function describeChoice(): string {
    if (newOwner) return t('transferTo', { name: newOwner.displayName });
    return t(newOwner === null ? 'willBeDeleted' : 'undecided');
  }

  function handleChoose(choice: UserSummary | null): void {
    onChoose(choice);
    sheet.close();
  }

  return (
    <>
      <SettingsRow
        leading={<CommunityAvatar community={community} size={32} />}
        title={community.name}
        description={describeChoice()}
        onPress={sheet.open}
      />
      <NewOwnerSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        community={community}
        newOwner={newOwner}
        onChoose={handleChoose}
      />
    </>
  );
}
