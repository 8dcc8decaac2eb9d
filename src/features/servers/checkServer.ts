import { compare, validate } from 'compare-versions';
import * as v from 'valibot';

import { getServerId, type Server } from '@/account/Server';
import { isConnectionError } from '@/api/ApiError';
import type { ServerInfo } from '@/api/generated';
import { createAnonymousApi } from '@/api/httpClient';
import { APP_VERSION } from '@/lib/appVersion';

import { ServerCheckError } from './ServerCheckError';

const MINIMUM_SERVER_VERSION = '0.1.0';

const versionSchema = v.pipe(v.string(), v.check(validate));
const identitySchema = v.object({
  software: v.literal('veranda'),
  name: v.string(),
  version: versionSchema,
  minimumAppVersion: versionSchema,
});

export type CheckedServer = { server: Server; info: ServerInfo };

/** Verifies that `baseUrl` is a Veranda server that this app can use. */
export async function checkServer(baseUrl: string, isHosted: boolean): Promise<CheckedServer> {
  const { data: info } = await createAnonymousApi(baseUrl)
    .getServerInfo()
    .catch((error: unknown) => {
      throw new ServerCheckError(isConnectionError(error) ? 'unreachable' : 'notVeranda');
    });
  if (!v.is(identitySchema, info)) {
    throw new ServerCheckError('notVeranda');
  }
  if (compare(info.version, MINIMUM_SERVER_VERSION, '<')) {
    throw new ServerCheckError('serverTooOld');
  }
  if (compare(APP_VERSION, info.minimumAppVersion, '<')) {
    throw new ServerCheckError('appTooOld');
  }
  const { name, version } = info;
  return { server: { id: getServerId(baseUrl), baseUrl, name, version, isHosted }, info };
}
