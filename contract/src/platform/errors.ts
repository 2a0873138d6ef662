import { object } from 'yup';
import type { InferType } from 'yup';

import { choice, text } from './fields';

export const ERROR_STATUS = {
  INVALID_INPUT: 400,
  SIGN_IN_FAILED: 400,
  INVALID_RECEIPT: 400,
  UNKNOWN_TOWN: 400,
  UNAUTHENTICATED: 401,
  FORBIDDEN: 403,
  BLOCKED: 403,
  NOT_VERIFIED: 403,
  PREMIUM_REQUIRED: 403,
  NOT_FOUND: 404,
  CONFLICT: 409,
  ALREADY_APPLIED: 409,
  APPLY_ELSEWHERE: 409,
  CHANGED_MEANWHILE: 409,
  DAILY_LIMIT: 409,
  GROUP_FULL: 409,
  INSUFFICIENT_COINS: 409,
  NOT_OPEN: 409,
  TOO_LARGE: 413,
  UNSUPPORTED_MEDIA: 415,
  RATE_LIMITED: 429,
  INTERNAL: 500,
  UNAVAILABLE: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorSchema = object({ code: choice(Object.keys(ERROR_STATUS) as ErrorCode[]), message: text });

export type ErrorBody = InferType<typeof errorSchema>;
