import { router } from 'expo-router';
import { HashIcon } from 'phosphor-react-native/src/icons/Hash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Community } from '@/api/generated';
import { Button } from '@/components/Button';
import { StateView } from '@/components/StateView';

export function NoChannelsState({ community }: { community: Community }): ReactNode {
  const { t } = useTranslation();
  const canCreate = community.permissions.includes('manage_channels');
  return (
    <StateView
      icon={HashIcon}
      title={t('channels.emptyTitle')}
      description={t(canCreate ? 'channels.emptyManagerDescription' : 'channels.emptyDescription')}
    >
      {canCreate && (
        <Button
          label={t('channels.create')}
          onPress={() => router.push(`/communities/${community.id}/settings/channels/new`)}
        />
      )}
    </StateView>
  );
}
