import type { ErrorCode } from '@student-career/contract/platform/errors';

export const OFFLINE_MESSAGE = "You're offline";

type FailureCode = ErrorCode | 'OFFLINE' | 'TIMEOUT' | 'CANCELLED' | 'UNREADABLE_FILE';

const PASSING: FailureCode[] = ['OFFLINE', 'TIMEOUT', 'UNAVAILABLE', 'INTERNAL', 'RATE_LIMITED'];

/** Every failed request is one of these. Its message is fit to show. */
export class ApiError extends Error {
  readonly code: FailureCode;

  constructor(code: FailureCode, message: string) {
    super(message);
    this.code = code;
  }
}

/** Trying again cannot help: the file has to be picked anew. */
export const unreadableFile = (): never => {
  throw new ApiError('UNREADABLE_FILE', 'This file can no longer be read. Attach it again.');
};

export const hasCode = (error: unknown, code: FailureCode): boolean =>
  error instanceof ApiError && error.code === code;

/** True where the same request may well succeed later, false where the server refused it. */
export const isRetryable = (error: unknown): boolean =>
  error instanceof ApiError && PASSING.includes(error.code);

export const messageOf = (error: unknown): string =>
  error instanceof Error ? error.message : 'Something went wrong. Try again.';
