import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAccount } from '@/account/Account';
import { Sheet, type SheetControlProps } from '@/components/Sheet';
import { CommunityProvider } from '@/features/channels/chat/CommunityProvider';
import { useCommunityQuery } from '@/features/communities/communityQueries';
import { QueryContent } from '@/features/connection/QueryContent';
import { useUser } from '@/features/users/userQueries';

import { getReportSheetStore, type ReportSubject } from './openReportSheet';
import { ReportForm } from './ReportForm';

/** Rendered once for the account. `openReportSheet` opens it. */
export function ReportSheet(): ReactNode {
  const store = getReportSheetStore(useAccount());
  const { subject, isOpen } = useStore(store);
  if (!subject) return null;
  return (
    <SubjectSheet
      subject={subject}
      isOpen={isOpen}
      onClose={() => store.setState({ isOpen: false })}
    />
  );
}

function SubjectSheet({
  subject,
  isOpen,
  onClose,
}: SheetControlProps & { subject: ReportSubject }): ReactNode {
  const { t } = useTranslation();
  const name = useUser(subject.userId)?.displayName ?? t('common.unknownUser');
  const title = subject.message
    ? t('reports.messageSheetTitle')
    : t('reports.userSheetTitle', { name });
  return (
    <Sheet title={title} isOpen={isOpen} onClose={onClose}>
      {subject.communityId ? (
        <MemberReportForm communityId={subject.communityId} subject={subject} onSent={onClose} />
      ) : (
        <ReportForm subject={subject} onSent={onClose} />
      )}
    </Sheet>
  );
}

type MemberReportFormProps = { communityId: string; subject: ReportSubject; onSent: () => void };

function MemberReportForm({ communityId, ...formProps }: MemberReportFormProps): ReactNode {
  const query = useCommunityQuery(communityId);
  return (
    <QueryContent query={query}>
      {(community) => (
        <CommunityProvider community={community}>
          <ReportForm
            {...formProps}
            isAboutOwner={community.ownerId === formProps.subject.userId}
          />
        </CommunityProvider>
      )}
    </QueryContent>
  );
}
