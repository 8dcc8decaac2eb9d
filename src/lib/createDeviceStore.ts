import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore, type Mutate, type StoreApi } from 'zustand';
import { persist, type PersistOptions } from 'zustand/middleware';

type DeviceStore<State> = Mutate<StoreApi<State>, [['zustand/persist', Partial<State>]]>;
type DeviceStoreOptions<State> = Pick<
  PersistOptions<State, Partial<State>>,
  'name' | 'partialize'
> & { version: number };

/** Creates a persisted store that all accounts on this phone share. It hydrates asynchronously. */
export function createDeviceStore<State>(
  initialState: State,
  options: DeviceStoreOptions<State>,
): DeviceStore<State> {
  return createStore<State>()(
    persist(() => initialState, {
      ...options,
      storage: {
        // zustand never finishes hydrating after an error, so an unreadable value counts as missing.
        getItem: (key) =>
          AsyncStorage.getItem(key)
            .then((json) => json && JSON.parse(json))
            .catch(() => null),
        setItem: (key, value) => AsyncStorage.setItem(key, JSON.stringify(value)),
        removeItem: (key) => AsyncStorage.removeItem(key),
      },
    }),
  );
}
