import { SignOutIcon } from 'phosphor-react-native/src/icons/SignOut';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Community } from '@/api/generated';
import { DestructiveRow } from '@/components/DestructiveRow';

import { useLeaveCommunityMutation } from '../communityMutations';

export function LeaveCommunityRow({ community }: { community: Community }): ReactNode {
  const { t } = useTranslation();
  const leaveMutation = useLeaveCommunityMutation(community.id);
  return (
    <DestructiveRow
      icon={SignOutIcon}
      title={t('communities.leave.action')}
      confirmation={{
        title: t('communities.leave.title', { name: community.name }),
        message: t('communities.leave.message'),
        confirmLabel: t('communities.leave.confirm'),
      }}
      isPending={leaveMutation.isPending}
      onConfirm={leaveMutation.mutate}
    />
  );
}
