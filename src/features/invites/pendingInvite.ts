import { useStore } from 'zustand';

import type { Server } from '@/account/Server';
import { createDeviceStore } from '@/lib/createDeviceStore';

type PendingInvite = { baseUrl: string; code: string };

// Stored, so that the invite survives a restart of the app during sign-up.
const pendingInviteStore = createDeviceStore<{ invite: PendingInvite | null }>(
  { invite: null },
  { name: 'pendingInvite', version: 1 },
);

/** The invite's preview opens as soon as an account on its server is active. */
export function setPendingInvite(invite: PendingInvite | null): void {
  pendingInviteStore.setState({ invite });
}

export function usePendingInviteCode(server: Server): string | null {
  const { invite } = useStore(pendingInviteStore);
  return invite?.baseUrl === server.baseUrl ? invite.code : null;
}
