import type { ReactNode } from 'react';

import { CommunityRoute } from '@/features/communities/CommunityRoute';
import { NoAccessScreen } from '@/features/communities/NoAccessScreen';
import { AuditLogScreen } from '@/features/moderation/AuditLogScreen';
import { isModerator } from '@/features/moderation/moderationQueries';

export default function AuditLogRoute(): ReactNode {
  return (
    <CommunityRoute>
      {(community) =>
        isModerator(community) ? <AuditLogScreen communityId={community.id} /> : <NoAccessScreen />
      }
    </CommunityRoute>
  );
}
