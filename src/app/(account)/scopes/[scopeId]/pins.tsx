import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PinsScreen } from '@/features/pins/PinsScreen';

export default function PinsRoute(): ReactNode {
  const { scopeId } = useLocalSearchParams<{ scopeId: string }>();
  return <PinsScreen scopeId={scopeId} />;
}
