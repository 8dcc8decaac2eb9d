import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore, useStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Server } from '@/account/Server';

const MAX_RECENT_SERVER_COUNT = 3;

const recentServerStore = createStore(
  persist((): { servers: Server[] } => ({ servers: [] }), {
    name: 'recentServers',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function useRecentServers(): Server[] {
  return useStore(recentServerStore).servers;
}

export function addRecentServer(server: Server): void {
  removeRecentServer(server.id);
  recentServerStore.setState(({ servers }) => ({
    servers: [server, ...servers].slice(0, MAX_RECENT_SERVER_COUNT),
  }));
}

export function removeRecentServer(serverId: string): void {
  recentServerStore.setState(({ servers }) => ({
    servers: servers.filter((server) => server.id !== serverId),
  }));
}
