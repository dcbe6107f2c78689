import type { ErrorCode } from './apiTypes';

/** The server's code, or one that the app derives from what happened to the request. */
export type ApiErrorCode =
  ErrorCode | 'noBackup' | 'offline' | 'unreachable' | 'timeout' | 'unexpectedResponse';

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
