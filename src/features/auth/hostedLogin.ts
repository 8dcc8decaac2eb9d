import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync, randomUUID } from 'expo-crypto';
import { createURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';

import { resolveServerUrl, type Server } from '@/account/Server';
import { formatBaseUrl } from '@/features/servers/serverAddress';

export type HostedLoginGrant = { code: string; codeVerifier: string };

export function getHostedLoginRedirectUrl(): string {
  return createURL('hosted-login');
}

/** Signs in at the server's provider in the system browser. Returns null if the user closes it. */
export async function requestHostedLoginGrant(server: Server): Promise<HostedLoginGrant | null> {
  const codeVerifier = randomUUID() + randomUUID();
  const codeChallenge = await createCodeChallenge(codeVerifier);
  const result = await openAuthSessionAsync(
    resolveServerUrl(server, `/hosted-login/start?codeChallenge=${codeChallenge}`),
    getHostedLoginRedirectUrl(),
  );
  if (result.type !== 'success') return null;

  const { searchParams } = new URL(result.url);
  const code = searchParams.get('code');
  if (!code) throw new Error(`hosted login failed: ${searchParams.get('error')}`);
  // A dishonest server could send the browser through another server's login to obtain its code.
  const issuerUrl = searchParams.get('iss');
  if (!issuerUrl || formatBaseUrl(new URL(issuerUrl)) !== server.baseUrl) {
    throw new Error(`iss must be ${server.baseUrl}, got ${issuerUrl}`);
  }
  return { code, codeVerifier };
}

/** The S256 method of RFC 7636 (PKCE). */
async function createCodeChallenge(codeVerifier: string): Promise<string> {
  const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, codeVerifier, {
    encoding: CryptoEncoding.BASE64,
  });
  return digest.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}
