import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CommunityRoute } from '@/features/communities/CommunityRoute';
import { MemberScreen } from '@/features/moderation/MemberScreen';

export default function MemberRoute(): ReactNode {
  const { userId } = useLocalSearchParams<{ userId: string }>();
  return (
    <CommunityRoute>
      {(community) => <MemberScreen community={community} userId={userId} />}
    </CommunityRoute>
  );
}
