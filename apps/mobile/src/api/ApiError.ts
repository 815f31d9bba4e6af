import { AxiosError, isAxiosError } from 'axios';

import type { ErrorBody, Quota } from './types';

/** The server's codes, plus two for requests that got no response. */
export type ApiErrorCode = ErrorBody['code'] | 'offline' | 'timeout';

/** The only error that a request throws. Branch on `code`; `message` is for developers. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly fields?: ErrorBody['fields'];
  readonly quota?: Quota;
  readonly resetsAt?: string;

  constructor(code: ApiErrorCode, details: Partial<Omit<ErrorBody, 'code'>> = {}) {
    super(details.detail ?? `Request failed with code "${code}"`);
    this.name = 'ApiError';
    this.code = code;
    this.fields = details.fields;
    this.quota = details.quota;
    this.resetsAt = details.resetsAt;
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Convert an axios error to an ApiError. Any other error is returned unchanged. */
export function convertAxiosError(error: unknown): unknown {
  if (!isAxiosError<Partial<ErrorBody> | undefined>(error)) return error;
  if (!error.response) {
    const isTimeout = error.code === AxiosError.ECONNABORTED || error.code === AxiosError.ETIMEDOUT;
    return new ApiError(isTimeout ? 'timeout' : 'offline');
  }
  // A response without a code comes from a proxy in front of the server.
  const body = error.response.data;
  return body?.code ? new ApiError(body.code, body) : new ApiError('service_unavailable');
}
