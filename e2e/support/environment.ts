import { existsSync } from 'node:fs';
import path from 'node:path';

export const SERVER_PORT = Number(process.env.E2E_PORT ?? 8200);
export const PREVIEW_PORT = SERVER_PORT + 1;
export const RELAY_PORT = SERVER_PORT + 2;
export const SERVER_URL = `http://127.0.0.1:${SERVER_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

/** Returns the URL of `databaseName` on the cluster that DATABASE_URL names. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgresql:///');
  url.pathname = `/${databaseName}`;
  return url.href;
}

function findProgram(name: string): string | undefined {
  const directories = process.env.PATH?.split(path.delimiter) ?? [];
  return directories.map((directory) => path.join(directory, name)).find(existsSync);
}

/** Returns undefined to use the browser that `playwright install` downloads. */
export function findChromium(): string | undefined {
  return process.env.CHROMIUM_PATH ?? findProgram('chromium') ?? findProgram('chromium-browser');
}

/** Calls need Janus, and the interface that scripts/run-in-network-namespace.sh creates. */
export function canRunRelay(): boolean {
  return Boolean(findProgram('janus') && process.env.E2E_MEDIA_INTERFACE);
}
