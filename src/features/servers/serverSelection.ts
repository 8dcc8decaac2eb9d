import { create } from 'zustand';

import { createRequiredContext } from '@/lib/createRequiredContext';

import type { CheckedServer } from './checkServer';

/**
 * The server that the sign-in screens use. It is not a route parameter, so that a link cannot
 * point those screens at a server which the user has not chosen.
 */
export const useServerSelectionStore = create<{ selection: CheckedServer | null }>(() => ({
  selection: null,
}));

export function selectServer(selection: CheckedServer): void {
  useServerSelectionStore.setState({ selection });
}

export const [SelectedServerContext, useSelectedServer] =
  createRequiredContext<CheckedServer>('SelectedServerContext');
