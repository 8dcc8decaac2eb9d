import { SignOutIcon } from 'phosphor-react-native/src/icons/SignOut';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Community } from '@/api/generated';
import { confirmAction } from '@/components/confirmAction';
import { SettingsRow } from '@/components/SettingsRow';
import { Spinner } from '@/components/Spinner';

import { useLeaveCommunityMutation } from '../communityMutations';

export function LeaveCommunityRow({ community }: { community: Community }): ReactNode {
  const { t } = useTranslation();
  const leaveMutation = useLeaveCommunityMutation(community.id);

  async function confirmLeaving(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('communities.leave.title', { name: community.name }),
      message: t('communities.leave.message'),
      confirmLabel: t('communities.leave.confirm'),
    });
    if (isConfirmed) leaveMutation.mutate();
  }

  return (
    <SettingsRow
      icon={SignOutIcon}
      title={t('communities.leave.action')}
      isDestructive
      trailing={leaveMutation.isPending && <Spinner />}
      onPress={confirmLeaving}
    />
  );
}
