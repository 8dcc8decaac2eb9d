import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, connect } from 'node:net';
import { pipeline } from 'node:stream';
import { createServer } from 'node:tls';

import { noop } from 'es-toolkit/function';

import { SERVER_PORT } from './environment';

const OPENSSL_ARGUMENTS = 'req -x509 -newkey rsa:2048 -nodes -keyout - -subj /CN=localhost';

export const TRUST_TEST_CERTIFICATE = { ignoreHTTPSErrors: true };

/** Serves a server over TLS with a self-signed certificate, and returns its address to type. */
export async function startTlsProxy(serverPort = SERVER_PORT): Promise<string> {
  const pem = execFileSync('openssl', OPENSSL_ARGUMENTS.split(' '), { stdio: 'pipe' });
  const proxy = createServer({ key: pem, cert: pem }, (client) => {
    pipeline(client, connect(serverPort, '127.0.0.1'), client, noop);
  });
  // An unreferenced server ends with the test worker.
  await once(proxy.listen(0, '127.0.0.1').unref(), 'listening');
  return `127.0.0.1:${(proxy.address() as AddressInfo).port}`;
}
