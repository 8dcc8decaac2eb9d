import { router } from 'expo-router';
import { FlagIcon } from 'phosphor-react-native/src/icons/Flag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Community } from '@/api/generated';
import { Button } from '@/components/Button';
import { isModerator } from '@/features/moderation/moderationQueries';

import { useOpenReportCount } from './reportQueries';

/** A shortcut to the queue, shown to moderators while it has open reports. */
export function OpenReportsNotice({ community }: { community: Community }): ReactNode {
  return isModerator(community) && <QueueShortcut communityId={community.id} />;
}

function QueueShortcut({ communityId }: { communityId: string }): ReactNode {
  const { t } = useTranslation();
  const count = useOpenReportCount(communityId);
  if (count === 0) return null;
  return (
    <Button
      label={t('reports.openCount', { count })}
      icon={FlagIcon}
      variant="dangerSoft"
      isCompact
      onPress={() => router.push(`/communities/${communityId}/settings/reports`)}
    />
  );
}
