import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';

import { expect, type Page, test } from '@playwright/test';

import { fillField, setHostedServiceUrl, tapButton } from './actions';
import { getDatabaseUrl, PREVIEW_URL, SERVER_PORT } from './environment';
import type { Environment, ManagedProcess } from './ManagedProcess';
import { createPythonProcess, resetDatabase } from './serverProcesses';

export const PROVIDER_NAME = 'Riverside School';

/** A second server, for a test that needs other settings, other data or the mail. */
export class ConfiguredServer {
  private readonly processes: ManagedProcess[] = [];

  /** Starts the server on the test database, opens its sign-in screen on `page`, and returns its URL. */
  async connectApp(page: Page, settings: Environment = {}): Promise<string> {
    const port = await findFreePort();
    const serverUrl = `http://127.0.0.1:${port}`;
    // Periodic tasks would handle the calls and pushes of other tests, whose sockets this server
    // cannot reach.
    await this.startModule(['dev', 'run-server', `--port=${port}`, '--no-schedule'], serverUrl, {
      DATABASE_URL: getDatabaseUrl(`veranda_e2e_${SERVER_PORT}`),
      PUBLIC_URL: serverUrl,
      ...(settings.AUTH_MODE?.includes('oidc') && (await this.startProvider(serverUrl))),
      ...settings,
    });
    await openSignIn(page, serverUrl);
    return serverUrl;
  }

  /** For a test that reads the mail, which any server on the same database could send. */
  async connectAppWithOwnDatabase(page: Page): Promise<string> {
    const serverUrl = `http://127.0.0.1:${await this.startWithOwnDatabase('Hillside')}`;
    await openSignIn(page, serverUrl);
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
    resetDatabase(settings);
    await this.startModule(['dev', 'run-server', `--port=${port}`], serverUrl, settings);
    return port;
  }

  /** Waits for the development mailer to print a code for `recipient`. */
  async readMailedCode(recipient: string): Promise<string> {
    await expect.poll(() => this.findMailedCode(recipient)).toBeDefined();
    return String(this.findMailedCode(recipient));
  }

  async stopProcesses(): Promise<void> {
    await Promise.all(this.processes.map((process) => process.kill()));
  }

  private findMailedCode(recipient: string): string | undefined {
    const output = this.processes.map((process) => process.output).join('');
    return output.split(`To: ${recipient}`)[1]?.match(/^\w{4}-\w{4}$/m)?.[0];
  }

  private async startProvider(serverUrl: string): Promise<Environment> {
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

  private async startModule(args: string[], url: string, settings?: Environment): Promise<void> {
    const process = createPythonProcess(args, url, settings);
    this.processes.push(process);
    await process.start();
  }
}

export async function provideConfiguredServer(
  // oxlint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  {}: object,
  provide: (server: ConfiguredServer) => Promise<void>,
): Promise<void> {
  const server = new ConfiguredServer();
  await provide(server);
  await server.stopProcesses();
}

async function openSignIn(page: Page, serverUrl: string): Promise<void> {
  await setHostedServiceUrl(page, serverUrl);
  await page.goto('/');
  await tapButton(page, 'Connect');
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
