import { shareAsync } from 'expo-sharing';

import { nativeDeviceFiles } from './nativeDeviceFiles';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test.each([
  ['report [final].pdf', 'report%20%5Bfinal%5D.pdf'],
  ['a|b^c.txt', 'a%7Cb%5Ec.txt'],
  ['100% #1?.txt', '100%25%20%231%3F.txt'],
  ['../../tokens', '.._.._tokens'],
])('a file named %j is downloaded to %j', async (name, expectedSegment) => {
  await nativeDeviceFiles.share({ uri: 'https://chat.example/file', name, mime: 'text/plain' });

  const fileUri = jest.mocked(shareAsync).mock.lastCall?.[0];
  expect(fileUri?.split('/').slice(-2)).toEqual(['downloads', expectedSegment]);
});
