import { createContext, use } from 'react';
import { Keyboard } from 'react-native';
import { createStore } from 'zustand';

import { defineAccountResource, useAccount } from '@/account/Account';

export type ProfileTarget = { userId: string; communityId: string | null };

/** Whose profile the sheet shows. `target` outlives `isOpen`, for the closing animation. */
export const getProfileSheetStore = defineAccountResource(() =>
  createStore<{ target: ProfileTarget | null; isOpen: boolean }>(() => ({
    target: null,
    isOpen: false,
  })),
);

/** The id of the community whose nicknames and roles the profiles opened below it show. */
export const ProfileCommunityContext = createContext<string | null>(null);

export function useOpenProfile(): (userId: string, communityId?: string | null) => void {
  const store = getProfileSheetStore(useAccount());
  const enclosingCommunityId = use(ProfileCommunityContext);
  return (userId, communityId) => {
    Keyboard.dismiss();
    store.setState({
      target: { userId, communityId: communityId ?? enclosingCommunityId },
      isOpen: true,
    });
  };
}
