export type Server = {
  id: string;
  /** The origin and path prefix, without a trailing slash. */
  baseUrl: string;
  name: string;
  version: string;
  isHosted: boolean;
};

/** Encodes `baseUrl` in the characters that secure storage allows in a key. */
export function getServerId(baseUrl: string): string {
  return baseUrl.replace(/[^A-Za-z0-9.]/g, (character) => `_${character.charCodeAt(0)}_`);
}

export function getServerAddress(server: Server): string {
  return server.baseUrl.replace(/^https?:\/\//, '');
}

/** Resolves a URL from the API, which is always relative to the server's base URL. */
export function resolveServerUrl(server: Server, path: string): string {
  return `${server.baseUrl}/${path.replace(/^\//, '')}`;
}
