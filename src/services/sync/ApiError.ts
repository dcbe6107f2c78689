import type { ErrorCode } from './apiTypes';

/** The server's code, or the reason that the server gave none. */
export type ApiErrorCode = ErrorCode | 'offline' | 'unreachable' | 'timeout' | 'unexpectedResponse';

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly retryAfterMs: number;

  constructor(code: ApiErrorCode, message: string, retryAfterMs = 0) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.retryAfterMs = retryAfterMs;
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}
