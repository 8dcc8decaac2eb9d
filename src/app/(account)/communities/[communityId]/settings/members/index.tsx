import type { ReactNode } from 'react';

import { CommunityRoute } from '@/features/communities/CommunityRoute';
import { MemberListScreen } from '@/features/moderation/MemberListScreen';

export default function MemberListRoute(): ReactNode {
  return (
    <CommunityRoute>{(community) => <MemberListScreen community={community} />}</CommunityRoute>
  );
}
