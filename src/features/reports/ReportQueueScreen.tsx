import { FlagIcon } from 'phosphor-react-native/src/icons/Flag';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Community, Report, ReportStatus } from '@/api/generated';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Sheet } from '@/components/Sheet';
import { StateView } from '@/components/StateView';
import { TopTabs } from '@/components/TopTabs';
import { ConnectionBanner } from '@/features/connection/ConnectionBanner';
import { PagedCardList } from '@/features/connection/PagedCardList';
import type { Sanction } from '@/features/moderation/moderationQueries';
import { useDisclosure } from '@/hooks/useDisclosure';

import { ReportActionForm } from './ReportActionForm';
import { ReportCard } from './ReportCard';
import { useOpenReportCount, useReportListQuery } from './reportQueries';

const STATUSES: ReportStatus[] = ['open', 'actioned', 'dismissed'];

/** Without `community`, the server admin's queue. */
export function ReportQueueScreen({ community }: { community?: Community }): ReactNode {
  const { t } = useTranslation();
  const communityId = community?.id ?? null;
  const [status, setStatus] = useState<ReportStatus>('open');
  const query = useReportListQuery(communityId, status);
  const openCount = useOpenReportCount(communityId);
  // The sheet is outside the list, because an action removes its report from the list.
  const sheet = useDisclosure();
  const [selectedReport, setSelectedReport] = useState<Report>();
  const [sanction, setSanction] = useState<Sanction | null>(null);

  function openActions(report: Report): void {
    setSelectedReport(report);
    setSanction(null);
    sheet.open();
  }

  return (
    <Screen>
      <ScreenHeader title={t('reports.title')} />
      <TopTabs
        tabs={STATUSES.map((key) => ({
          key,
          label: t(`reports.statuses.${key}`),
          badgeCount: key === 'open' ? openCount : 0,
        }))}
        selectedKey={status}
        onSelect={setStatus}
      />
      <ConnectionBanner />
      <PagedCardList
        key={status}
        query={query}
        getItemKey={(report) => report.id}
        renderItem={(report) => (
          <ReportCard
            report={report}
            channel={community?.channels.find(({ id }) => id === report.channelId)}
            onTakeAction={() => openActions(report)}
          />
        )}
        emptyState={
          <StateView
            icon={status === 'open' ? ShieldCheckIcon : FlagIcon}
            tone={status === 'open' ? 'success' : 'primary'}
            title={t(`reports.empty.${status}.title`)}
            description={t(`reports.empty.${status}.description`)}
          />
        }
      />
      {selectedReport && (
        <Sheet
          title={t(
            sanction ? `moderation.sanctions.${sanction}.title` : 'reports.actionSheetTitle',
            { name: selectedReport.targetUser.displayName },
          )}
          isOpen={sheet.isOpen}
          onClose={sheet.close}
        >
          <ReportActionForm
            key={selectedReport.id}
            report={selectedReport}
            sanction={sanction}
            onSelectSanction={setSanction}
            onApplied={sheet.close}
          />
        </Sheet>
      )}
    </Screen>
  );
}
