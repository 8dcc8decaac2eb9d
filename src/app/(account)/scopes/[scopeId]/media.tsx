import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { SharedMediaScreen } from '@/features/attachments/shared/SharedMediaScreen';

export default function SharedMediaRoute(): ReactNode {
  const { scopeId } = useLocalSearchParams<{ scopeId: string }>();
  return <SharedMediaScreen scopeId={scopeId} />;
}
