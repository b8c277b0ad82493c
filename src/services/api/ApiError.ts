import type { ErrorCode, ErrorResponse, FieldError } from '../../types/api';

/** The server's error codes, and the failures for which there is no response. */
export type ApiErrorCode = ErrorCode | 'network' | 'timeout';

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    detail: string,
    /** True when the same request may succeed later. */
    readonly isRetryable: boolean,
    readonly fieldErrors: FieldError[] = [],
  ) {
    super(`code=${code}: ${detail}`);
  }
}

function isErrorResponse(body: unknown): body is ErrorResponse {
  return typeof body === 'object' && body !== null && 'code' in body && 'detail' in body;
}

/** `body` can be anything: a proxy answers a 502 with HTML. */
export function createResponseError(status: number, body: unknown): ApiError {
  if (!isErrorResponse(body)) return new ApiError('internalError', `status=${status}`, true);
  return new ApiError(body.code, body.detail, status >= 500, body.fieldErrors);
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

export function isRetryableError(error: unknown): boolean {
  return error instanceof ApiError && error.isRetryable;
}
