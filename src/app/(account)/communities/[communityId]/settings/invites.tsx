import type { ReactNode } from 'react';

import { CommunityRoute } from '@/features/communities/CommunityRoute';
import { NoAccessScreen } from '@/features/communities/NoAccessScreen';
import { InviteListScreen } from '@/features/invites/InviteListScreen';
import { canListInvites } from '@/features/invites/inviteQueries';

export default function InviteListRoute(): ReactNode {
  return (
    <CommunityRoute>
      {(community) =>
        canListInvites(community) ? <InviteListScreen community={community} /> : <NoAccessScreen />
      }
    </CommunityRoute>
  );
}
