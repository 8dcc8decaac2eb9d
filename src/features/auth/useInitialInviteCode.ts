import type { RegistrationMode } from '@/api/generated';

/** Returns null when `registrationMode` needs no code. */
export function useInitialInviteCode(registrationMode: RegistrationMode): string | null {
  return registrationMode === 'open' ? null : '';
}
