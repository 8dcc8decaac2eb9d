import { useStore } from 'zustand';

import { createDeviceStore } from '@/lib/createDeviceStore';

import type { Server } from './Server';

/** A sign-in on this phone. Its tokens are in secure storage. */
export type Session = { accountId: string; server: Server; userId: string };

type SessionState = {
  /** The active session comes first. */
  sessions: Session[];
  /** While true no session is active, so the router shows the server picker. */
  isAddingServer: boolean;
};

export const sessionStore = createDeviceStore<SessionState>(
  { sessions: [], isAddingServer: false },
  { name: 'sessions', version: 1, partialize: ({ sessions }) => ({ sessions }) },
);

export function useActiveSession(): Session | undefined {
  return useStore(sessionStore, selectActiveSession);
}

export function isActiveAccount(accountId: string): boolean {
  return selectActiveSession(sessionStore.getState())?.accountId === accountId;
}

export function findSession(accountId: string): Session | undefined {
  return sessionStore.getState().sessions.find((session) => session.accountId === accountId);
}

export function useSessions(): Session[] {
  return useStore(sessionStore, (state) => state.sessions);
}

export function findServerSession(baseUrl: string): Session | undefined {
  return sessionStore.getState().sessions.find(({ server }) => server.baseUrl === baseUrl);
}

export function setIsAddingServer(isAddingServer: boolean): void {
  sessionStore.setState({ isAddingServer });
}

export function activateSession(session: Session): void {
  sessionStore.setState({
    sessions: [session, ...listOtherSessions(session.accountId)],
    isAddingServer: false,
  });
}

export function removeSession(accountId: string): void {
  sessionStore.setState({ sessions: listOtherSessions(accountId) });
}

function selectActiveSession({ sessions, isAddingServer }: SessionState): Session | undefined {
  return isAddingServer ? undefined : sessions[0];
}

function listOtherSessions(accountId: string): Session[] {
  return sessionStore.getState().sessions.filter((session) => session.accountId !== accountId);
}
