import type { components } from '@/api/openapi';

type ErrorBody = components['schemas']['ApiError'];

/** Thrown by a route to send an error response. */
export class Failure extends Error {
  readonly status: number;
  readonly body: ErrorBody;
  readonly headers: Record<string, string>;

  constructor(status: number, body: ErrorBody, headers: Record<string, string> = {}) {
    super(`Status ${status}: ${body.code}`);
    this.status = status;
    this.body = body;
    this.headers = headers;
  }
}
