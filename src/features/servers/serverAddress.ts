import { ServerCheckError } from './ServerCheckError';

const SCHEME_PATTERN = /^[a-z][a-z0-9+.-]*:\/\//i;

/** Converts an address as a person types it to a base URL. A missing scheme means HTTPS. */
export function parseServerAddress(address: string): string {
  const trimmed = address.trim();
  const url = parseUrl(SCHEME_PATTERN.test(trimmed) ? trimmed : `https://${trimmed}`);
  // Credentials would let "trusted.example@other.example" pass for the first host.
  if (!url || url.username || url.password || /\s/.test(trimmed)) {
    throw new ServerCheckError('invalidAddress');
  }
  if (url.protocol !== 'https:') throw new ServerCheckError('httpsRequired');
  return formatBaseUrl(url);
}

export function formatBaseUrl(url: URL): string {
  return url.origin.toLowerCase() + url.pathname.replace(/\/+$/, '');
}

function parseUrl(text: string): URL | null {
  try {
    return new URL(text);
  } catch {
    return null;
  }
}
