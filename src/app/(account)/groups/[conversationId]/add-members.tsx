import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { AddMembersScreen } from '@/features/groups/AddMembersScreen';

export default function AddMembersRoute(): ReactNode {
  const { conversationId } = useLocalSearchParams<{ conversationId: string }>();
  return <AddMembersScreen conversationId={conversationId} />;
}
