import type { RegistrationMode } from '@/api/generated';
import { usePendingInviteCode } from '@/features/invites/pendingInvite';
import { useSelectedServer } from '@/features/servers/serverSelection';

/** The code of the invite link that led here, if any. Null when `registrationMode` needs none. */
export function useInitialInviteCode(registrationMode: RegistrationMode): string | null {
  const pendingCode = usePendingInviteCode(useSelectedServer().server);
  return registrationMode === 'open' ? null : (pendingCode ?? '');
}
