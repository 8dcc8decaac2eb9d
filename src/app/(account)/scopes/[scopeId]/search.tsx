import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ScopeSearchScreen } from '@/features/search/ScopeSearchScreen';

export default function ScopeSearchRoute(): ReactNode {
  const { scopeId } = useLocalSearchParams<{ scopeId: string }>();
  return <ScopeSearchScreen scopeId={scopeId} />;
}
