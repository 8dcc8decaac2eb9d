import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** Feeds TanStack Query's managers, which are the app's one source of these two states. */
export function startDeviceStateTracking(): void {
  // The default reachability check polls a third-party URL.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener((state) => onlineManager.setOnline(state.isConnected !== false));

  focusManager.setFocused(AppState.currentState !== 'background');
  AppState.addEventListener('change', (state) => focusManager.setFocused(state !== 'background'));
}

export function useIsAppInForeground(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}
