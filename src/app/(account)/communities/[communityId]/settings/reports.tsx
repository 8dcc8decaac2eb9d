import type { ReactNode } from 'react';

import { CommunityProvider } from '@/features/channels/chat/CommunityProvider';
import { CommunityRoute } from '@/features/communities/CommunityRoute';
import { NoAccessScreen } from '@/features/communities/NoAccessScreen';
import { isModerator } from '@/features/moderation/moderationQueries';
import { ReportQueueScreen } from '@/features/reports/ReportQueueScreen';

export default function ReportQueueRoute(): ReactNode {
  return (
    <CommunityRoute>
      {(community) =>
        isModerator(community) ? (
          <CommunityProvider community={community}>
            <ReportQueueScreen community={community} />
          </CommunityProvider>
        ) : (
          <NoAccessScreen />
        )
      }
    </CommunityRoute>
  );
}
