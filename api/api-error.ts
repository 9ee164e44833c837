import type { AxiosError } from 'axios';

import type { components } from './openapi';

type ErrorBody = components['schemas']['ApiError'];

/** `no_response` covers a missing connection and a timeout. */
export type ApiErrorCode = ErrorBody['code'] | 'no_response';

type ErrorDetails = { requestId?: string; retryAfterSec?: number };

/** A proxy answers without the API's error body. Its 401 must never end a session. */
const CODES_BY_PROXY_STATUS: Record<number, ApiErrorCode> = {
  413: 'payload_too_large',
  429: 'rate_limited',
};

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly details: ErrorDetails;

  constructor(code: ApiErrorCode, details: ErrorDetails = {}) {
    super(`API request failed with ${code}`);
    this.code = code;
    this.details = details;
  }
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

/** Drops the request from the error, because it holds the token and the body. */
export function convertAxiosError({ response }: AxiosError<ErrorBody | undefined>): ApiError {
  if (!response) return new ApiError('no_response');
  const { data, headers, status } = response;
  return new ApiError(data?.code ?? CODES_BY_PROXY_STATUS[status] ?? 'service_unavailable', {
    requestId: data?.requestId,
    retryAfterSec: Number(headers['retry-after']) || undefined,
  });
}
