import axios, {
  type AxiosAdapter,
  type AxiosInstance,
  type AxiosPromise,
  isAxiosError,
} from 'axios';

import { convertAxiosError } from './ApiError';
import { Api } from './generated';
import { createClient } from './generated/client';

export const REQUEST_TIMEOUT_MS = 15_000;

export type TokenSource = {
  /** Returns a token that is not about to expire. */
  getAccessToken(): Promise<string>;
  /** Returns a newer token than the one that the server rejected. */
  replaceAccessToken(rejectedToken: string): Promise<string>;
};

export function createHttpClient(baseUrl: string, tokens?: TokenSource): AxiosInstance {
  const http = axios.create({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });
  if (tokens) {
    http.defaults.adapter = createAuthorizingAdapter(tokens);
  }
  http.interceptors.response.use(undefined, (error) => Promise.reject(convertAxiosError(error)));
  return http;
}

export function createApi(http: AxiosInstance): Api {
  return new Api({ client: createClient({ axios: http, throwOnError: true }) });
}

/** For requests that are made before sign-in. */
export function createAnonymousApi(baseUrl: string): Api {
  return createApi(createHttpClient(baseUrl));
}

/** Adds the access token to each request, and repeats a request once after a 401. */
function createAuthorizingAdapter(tokens: TokenSource): AxiosAdapter {
  const sendRequest = axios.getAdapter(axios.defaults.adapter);
  return async (config) => {
    function sendWithToken(token: string): AxiosPromise {
      config.headers.setAuthorization(`Bearer ${token}`);
      return sendRequest(config);
    }

    const accessToken = await tokens.getAccessToken();
    try {
      return await sendWithToken(accessToken);
    } catch (error) {
      if (isAxiosError(error) && error.response?.status === 401) {
        return sendWithToken(await tokens.replaceAccessToken(accessToken));
      }
      throw error;
    }
  };
}
