import { router } from 'expo-router';
import { FlagIcon } from 'phosphor-react-native/src/icons/Flag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { SettingsRow } from '@/components/SettingsRow';

import { useOpenReportCount } from './reportQueries';

/** Opens a community's queue, or the server admin's if `communityId` is null. */
export function ReportsRow({ communityId }: { communityId: string | null }): ReactNode {
  const { t } = useTranslation();
  const count = useOpenReportCount(communityId);
  return (
    <SettingsRow
      icon={FlagIcon}
      title={t('reports.title')}
      trailing={<Badge count={count} accessibilityLabel={t('reports.openCount', { count })} />}
      onPress={() =>
        router.push(
          communityId ? `/communities/${communityId}/settings/reports` : '/settings/reports',
        )
      }
    />
  );
}
