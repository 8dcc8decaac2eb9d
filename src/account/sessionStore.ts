import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore, useStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Server } from './Server';

/** A sign-in on this phone. Its tokens are in secure storage. */
export type Session = { accountId: string; server: Server; userId: string };

type SessionState = {
  /** The active session comes first. */
  sessions: Session[];
};

export const sessionStore = createStore(
  persist((): SessionState => ({ sessions: [] }), {
    name: 'sessions',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function useActiveSession(): Session | undefined {
  return useStore(sessionStore, (state) => state.sessions[0]);
}

export function activateSession(session: Session): void {
  sessionStore.setState({ sessions: [session, ...listOtherSessions(session.accountId)] });
}

export function removeSession(accountId: string): void {
  sessionStore.setState({ sessions: listOtherSessions(accountId) });
}

function listOtherSessions(accountId: string): Session[] {
  return sessionStore.getState().sessions.filter((session) => session.accountId !== accountId);
}
