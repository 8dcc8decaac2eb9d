/** `npm run dev`: prepares the database, then runs the server and both bundlers until Ctrl-C. */

import { spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';

import concurrently, { type ConcurrentlyCommandInput } from 'concurrently';

const PYTHON = '.venv/bin/python';

function exitWithError(message: string): never {
  console.error(`Error: ${message}`);
  process.exit(1);
}

/** Returns the port from the environment variable `name`, after checking that it is free. */
async function requireFreePort(name: string, defaultPort: number): Promise<number> {
  const port = Number(process.env[name] ?? defaultPort);
  const server = createServer().listen(port);
  await once(server, 'listening').catch(() =>
    exitWithError(`Port ${port} is in use. Stop the program that uses it, or set ${name}.`),
  );
  await once(server.close(), 'close');
  return port;
}

function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((items) => items ?? []);
  const external = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
  return process.env.LAN_ADDRESS ?? external?.address ?? 'localhost';
}

function prepareDatabase(): void {
  if (!existsSync(`server/${PYTHON}`)) {
    exitWithError("The server's packages are not installed. Run `poetry -C server install`.");
  }
  const { status } = spawnSync(
    PYTHON,
    ['-m', 'dev', 'prepare-database', ...process.argv.slice(2)],
    {
      cwd: 'server',
      stdio: 'inherit',
    },
  );
  if (status !== 0) process.exit(1);
}

type Relay = { environment: Record<string, string>; commands: ConcurrentlyCommandInput[] };

/** Uses the relay at JANUS_URL if that is set, and otherwise the `janus` on PATH. */
async function configureRelay(): Promise<Relay | undefined> {
  if (process.env.JANUS_URL) return undefined;
  if (spawnSync('janus', ['--help']).error) {
    console.log('Calls are off: `janus` is not on PATH, and JANUS_URL is not set.');
    return undefined;
  }
  const port = await requireFreePort('JANUS_API_PORT', 8088);
  const environment = {
    JANUS_URL: `http://127.0.0.1:${port}/janus`,
    JANUS_API_PORT: String(port),
    JANUS_API_SECRET: randomUUID(),
  };
  // Level 2 logs only errors.
  const command = {
    name: 'janus',
    command: 'deploy/janus/start-janus.sh --debug-level=2',
    env: environment,
  };
  return { environment, commands: [command] };
}

const serverPort = await requireFreePort('SERVER_PORT', 8000);
const bundlerPort = await requireFreePort('BUNDLER_PORT', 8081);
const previewPort = await requireFreePort('PREVIEW_PORT', 8082);
const lanAddress = getLanAddress();
const serverUrl = `http://${lanAddress}:${serverPort}`;
const relay = await configureRelay();
prepareDatabase();

console.log(`
  Browser preview  http://localhost:${previewPort}
  Phone bundler    http://${lanAddress}:${bundlerPort}
  Server           ${serverUrl}  ("Hosted service" in the app)

  Test logins are in dev/README.md. Ctrl-C stops everything.
`);

const expoEnvironment = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', BROWSER: 'none' };
const { result } = concurrently(
  [
    {
      name: 'server',
      command: `${PYTHON} -u -m dev run-server --host 0.0.0.0 --port ${serverPort}`,
      cwd: 'server',
      env: { ...relay?.environment, PUBLIC_URL: serverUrl },
    },
    ...(relay?.commands ?? []),
    {
      name: 'phone',
      command: `expo start --dev-client --port ${bundlerPort}`,
      env: {
        ...expoEnvironment,
        APP_VARIANT: 'development',
        HOSTED_SERVICE_URL: serverUrl,
        REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
      },
    },
    {
      name: 'preview',
      command: `expo start --web --port ${previewPort}`,
      cwd: 'dev',
      env: { ...expoEnvironment, EXPO_PUBLIC_SERVER_PORT: serverPort },
    },
  ],
  { killOthersOn: ['success', 'failure'], prefixColors: ['auto'] },
);
await result.catch(() => process.exit(1));
