import type { Error as ErrorBody, ErrorCode } from './schema';

/** The server's codes, and the two failures in which no response arrives. */
export type ApiErrorCode = ErrorCode | 'network_unreachable' | 'timeout';

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
    readonly fields: NonNullable<ErrorBody['fields']> = {},
  ) {
    super(message);
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}
