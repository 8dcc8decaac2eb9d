import { type ChildProcess, execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';

import { expect, type Page, test } from '@playwright/test';

import { fillField, tapButton } from './actions';
import { getDatabaseUrl, PREVIEW_URL, SERVER_PORT } from './environment';

const STARTUP_TIMEOUT_MS = 60_000;

export const PROVIDER_NAME = 'Riverside School';

type Settings = Record<string, string>;

/** A second server, for a test that needs other settings, other data or the mail. */
export class ConfiguredServer {
  private readonly processes: ChildProcess[] = [];
  private output = '';

  /** Starts the server on the test database, opens its sign-in screen on `page`, and returns its URL. */
  async connectApp(page: Page, settings: Settings = {}): Promise<string> {
    const port = await findFreePort();
    const serverUrl = `http://127.0.0.1:${port}`;
    await this.startModule(['dev', 'run-server', `--port=${port}`], `${serverUrl}/.well-known`, {
      DATABASE_URL: getDatabaseUrl(`veranda_e2e_${SERVER_PORT}`),
      PUBLIC_URL: serverUrl,
      ...(settings.AUTH_MODE?.includes('oidc') && (await this.startProvider(serverUrl))),
      ...settings,
    });
    await page.addInitScript((url) => (globalThis.hostedServiceUrlOverride = url), serverUrl);
    await page.goto('/');
    await tapButton(page, 'Connect');
    return serverUrl;
  }

  /** Starts the server with its own database and secret key, and returns its port. */
  async startWithOwnDatabase(serverName: string): Promise<number> {
    const port = await findFreePort();
    const serverUrl = `http://127.0.0.1:${port}`;
    const settings = {
      DATABASE_URL: getDatabaseUrl(`veranda_e2e_${SERVER_PORT}_${test.info().parallelIndex}`),
      PUBLIC_URL: serverUrl,
      SECRET_KEY: randomUUID(),
      SERVER_NAME: serverName,
    };
    execFileSync('.venv/bin/python', ['-m', 'dev', 'prepare-database', '--reset'], {
      cwd: 'server',
      env: { ...process.env, ...settings },
    });
    await this.startModule(['dev', 'run-server', `--port=${port}`], serverUrl, settings);
    return port;
  }

  /** Waits for the development mailer to print a code for `recipient`. */
  async readMailedCode(recipient: string): Promise<string> {
    const findCode = () => this.output.split(`To: ${recipient}`)[1]?.match(/^\w{4}-\w{4}$/m)?.[0];
    await expect.poll(findCode).toBeDefined();
    return String(findCode());
  }

  stopProcesses(): void {
    for (const process of this.processes) process.kill();
  }

  private async startProvider(serverUrl: string): Promise<Settings> {
    const port = await findFreePort();
    const issuerUrl = `http://127.0.0.1:${port}`;
    const callbackUrl = `${serverUrl}/hosted-login/callback`;
    await this.startModule(['tests.support.oidc_provider', `${port}`, callbackUrl], issuerUrl);
    return {
      OIDC_PROVIDER_NAME: PROVIDER_NAME,
      OIDC_ISSUER_URL: issuerUrl,
      OIDC_CLIENT_ID: 'veranda',
      OIDC_CLIENT_SECRET: 'client-secret',
      OIDC_APP_REDIRECT_URL: `${PREVIEW_URL}/hosted-login`,
    };
  }

  private async startModule(command: string[], readyUrl: string, env?: Settings): Promise<void> {
    const child = spawn('.venv/bin/python', ['-m', ...command], {
      cwd: 'server',
      env: { ...process.env, ...env },
      stdio: ['ignore', 'pipe', 'ignore'],
    });
    this.processes.push(child);
    child.stdout.on('data', (text) => (this.output += text));
    await expect(() => fetch(readyUrl)).toPass({ timeout: STARTUP_TIMEOUT_MS });
  }
}

export async function provideConfiguredServer(
  // oxlint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  {}: object,
  provide: (server: ConfiguredServer) => Promise<void>,
): Promise<void> {
  const server = new ConfiguredServer();
  await provide(server);
  server.stopProcesses();
}

/** Starts the hosted login, and returns the provider's page. */
export async function openProvider(page: Page): Promise<Page> {
  const popup = page.waitForEvent('popup');
  await tapButton(page, `Continue with ${PROVIDER_NAME}`);
  return popup;
}

export async function signInAtProvider(
  page: Page,
  { displayName, email }: { displayName: string; email: string },
): Promise<void> {
  const providerPage = await openProvider(page);
  await fillField(providerPage, 'Subject', email);
  await fillField(providerPage, 'Name', displayName);
  await fillField(providerPage, 'Email', email);
  await providerPage.getByLabel('Verified').check();
  await tapButton(providerPage, 'Sign in');
}

async function findFreePort(): Promise<number> {
  const server = createServer();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}
