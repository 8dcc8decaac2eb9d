import { isAxiosError } from 'axios';

import type { ErrorBody } from './generated';

/** The server's error codes, and those of a request that got no error body. */
export type ApiErrorCode = ErrorBody['code'] | 'network' | 'timeout' | 'unknown';

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly retryAfterSeconds: number | null;

  constructor(body: Omit<ErrorBody, 'code'> & { code: ApiErrorCode }) {
    super(body.message);
    this.name = 'ApiError';
    this.code = body.code;
    this.retryAfterSeconds = body.retryAfterSeconds ?? null;
  }
}

export function getErrorCode(error: unknown): ApiErrorCode {
  return error instanceof ApiError ? error.code : 'unknown';
}

export function isConnectionError(error: unknown): boolean {
  return ['network', 'timeout'].includes(getErrorCode(error));
}

/** Converts an axios failure to an `ApiError`. Cancellations and other errors pass through. */
export function convertAxiosError(error: unknown): unknown {
  if (!isAxiosError<ErrorBody | null>(error) || error.code === 'ERR_CANCELED') {
    return error;
  }
  const { response, message } = error;
  if (response?.data?.code) {
    return new ApiError(response.data);
  }
  if (error.code === 'ETIMEDOUT') {
    return new ApiError({ code: 'timeout', message });
  }
  // A 5xx response without an error body comes from a proxy whose server is down.
  const isUnreachable = !response || response.status >= 500;
  return new ApiError({ code: isUnreachable ? 'network' : 'unknown', message });
}
