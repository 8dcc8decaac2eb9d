import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { useCurrentUserQuery } from '@/features/users/userQueries';

import { ReportsRow } from './ReportsRow';

/** Renders nothing unless the user is a server admin. */
export function ServerAdminCard(): ReactNode {
  const { t } = useTranslation();
  const isAdmin = useCurrentUserQuery().data?.isAdmin;
  if (!isAdmin) return null;
  return (
    <Card title={t('reports.serverAdmin')}>
      <ReportsRow communityId={null} />
    </Card>
  );
}
