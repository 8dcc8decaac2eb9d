import { useStore } from 'zustand';

import type { Server } from '@/account/Server';
import { createDeviceStore } from '@/lib/createDeviceStore';

const MAX_RECENT_SERVER_COUNT = 3;

const recentServerStore = createDeviceStore<{ servers: Server[] }>(
  { servers: [] },
  { name: 'recentServers', version: 1 },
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
