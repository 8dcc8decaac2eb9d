import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { createDeviceStore } from './createDeviceStore';

async function loadStore() {
  const store = createDeviceStore({ theme: 'system' }, { name: 'preferences', version: 1 });
  await waitFor(() => expect(store.persist.hasHydrated()).toBe(true));
  return store;
}

test('the state survives a restart', async () => {
  await (await loadStore()).setState({ theme: 'dark' });

  const store = await loadStore();

  expect(store.getState()).toEqual({ theme: 'dark' });
});

test('a value that is not JSON hydrates as the initial state', async () => {
  await AsyncStorage.setItem('preferences', '{"state":');

  const store = await loadStore();

  expect(store.getState()).toEqual({ theme: 'system' });
});

test('a failed read hydrates as the initial state', async () => {
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('disk I/O error'));

  const store = await loadStore();

  expect(store.getState()).toEqual({ theme: 'system' });
});
