import { create } from 'zustand';

import type { HostedNewcomer } from '@/api/generated';

import type { HostedLoginGrant } from './hostedLogin';

export type HostedSignUp = { serverId: string; grant: HostedLoginGrant; newcomer: HostedNewcomer };

/** A first hosted login that waits for its username. The grant is secret, so it is in no route. */
export const useHostedSignUpStore = create<{ signUp: HostedSignUp | null }>(() => ({
  signUp: null,
}));
