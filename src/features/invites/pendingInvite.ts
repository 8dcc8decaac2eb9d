import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore, useStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Server } from '@/account/Server';

type PendingInvite = { baseUrl: string; code: string };

// Stored, so that the invite survives a restart of the app during sign-up.
const pendingInviteStore = createStore(
  persist((): { invite: PendingInvite | null } => ({ invite: null }), {
    name: 'pendingInvite',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

/** The invite's preview opens as soon as an account on its server is active. */
export function setPendingInvite(invite: PendingInvite | null): void {
  pendingInviteStore.setState({ invite });
}

export function usePendingInviteCode(server: Server): string | null {
  const { invite } = useStore(pendingInviteStore);
  return invite?.baseUrl === server.baseUrl ? invite.code : null;
}
