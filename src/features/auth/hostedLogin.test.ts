import { createHash } from 'node:crypto';

import { openAuthSessionAsync, WebBrowserResultType } from 'expo-web-browser';

import { redirectSystemPath } from '@/app/+native-intent';

import { SERVER } from '@test/createTestAccount';
import { requestHostedLoginGrant } from './hostedLogin';

jest.mock('expo-linking', () => ({ createURL: (path: string) => `veranda://${path}` }));
jest.mock('expo-web-browser', () => ({
  ...jest.requireActual('expo-web-browser'),
  openAuthSessionAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto/build/Crypto.types'),
  randomUUID: require('node:crypto').randomUUID,
  digestStringAsync: async (_algorithm: string, text: string) =>
    require('node:crypto').createHash('sha256').update(text).digest('base64'),
}));

const openBrowser = jest.mocked(openAuthSessionAsync);

function mockRedirect(issuerUrl: string): void {
  const url = `veranda://hosted-login?code=CODE&iss=${encodeURIComponent(issuerUrl)}`;
  openBrowser.mockResolvedValue({ type: 'success', url });
}

test('the browser receives the S256 challenge of the code verifier', async () => {
  mockRedirect(SERVER.baseUrl);

  const grant = await requestHostedLoginGrant(SERVER);

  const challenge = createHash('sha256').update(`${grant?.codeVerifier}`).digest('base64url');
  expect(openBrowser).toHaveBeenLastCalledWith(
    `${SERVER.baseUrl}/hosted-login/start?codeChallenge=${challenge}`,
    'veranda://hosted-login',
  );
});

test('another spelling of the server URL is accepted as the issuer', async () => {
  mockRedirect('https://Chat.Example:443/');

  await expect(requestHostedLoginGrant(SERVER)).resolves.toMatchObject({ code: 'CODE' });
});

test('a code from another server is refused', async () => {
  mockRedirect('https://other.example.org');

  await expect(requestHostedLoginGrant(SERVER)).rejects.toThrow('iss must be');
});

test('closing the browser returns no grant', async () => {
  openBrowser.mockResolvedValue({ type: WebBrowserResultType.CANCEL });

  await expect(requestHostedLoginGrant(SERVER)).resolves.toBeNull();
});

test.each([
  ['veranda://hosted-login?code=CODE', null],
  ['veranda://friends', 'veranda://friends'],
])('the link %s is routed to %s', (path, expectedPath) => {
  expect(redirectSystemPath({ path })).toBe(expectedPath);
});
