import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useActiveSession } from '@/account/sessionStore';
import { Button } from '@/components/Button';
import { navigateBack } from '@/lib/navigation';

/** Leaves the invite link's screen, which has nothing behind it after a cold start. */
export function CloseLinkButton({ label }: { label: string }): ReactNode {
  const isSignedIn = useActiveSession() !== undefined;
  return (
    <Button
      label={label}
      variant="neutral"
      onPress={isSignedIn ? navigateBack : () => router.dismissTo('/connect')}
    />
  );
}
