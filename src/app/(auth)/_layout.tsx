import { Redirect, Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { SelectedServerContext, useServerSelectionStore } from '@/features/servers/serverSelection';

export default function AuthLayout(): ReactNode {
  const selection = useServerSelectionStore((state) => state.selection);
  if (!selection) return <Redirect href="/connect" />;
  return (
    <SelectedServerContext value={selection}>
      <Stack screenOptions={{ headerShown: false }} />
    </SelectedServerContext>
  );
}
