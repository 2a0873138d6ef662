import { ERROR_STATUS } from '@student-career/contract/platform/errors';
import type { ErrorBody, ErrorCode } from '@student-career/contract/platform/errors';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { ValidationError } from 'yup';

import { Refusal } from '../refusal';

const MAX_MESSAGE_LENGTH = 300;

const CODE_BY_STATUS: Record<number, ErrorCode> = {
  403: 'FORBIDDEN',
  404: 'NOT_FOUND',
  413: 'TOO_LARGE',
  415: 'UNSUPPORTED_MEDIA',
};

/** PostgreSQL's class for values that a column cannot hold, such as a number out of range. */
const DATA_EXCEPTION = /^22[0-9A-Z]{3}$/;

/** PostgreSQL's codes for a connection that failed, a shutdown or start, and a full house; then the system's. */
const UNREACHABLE_CODE =
  /^(08...|57P0[123]|53300|E(CONNREFUSED|CONNRESET|PIPE|TIMEDOUT|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN))$/;
/** The driver's own errors have no code. */
const UNREACHABLE_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client .* is not queryable)/;

/** PostgreSQL's code for a full disk, and the system's. */
const DISK_FULL_CODE = /^(53100|ENOSPC|EDQUOT)$/;

/** What to tell the caller about an error. Only an `INTERNAL` one is the server's fault. */
export const explainError = (error: unknown): ErrorBody => {
  if (error instanceof Refusal) return { code: error.code, message: error.message };
  if (error instanceof ValidationError) {
    // yup's own words for a wrong type quote the whole value.
    const message = error.message.replace(/, but the final value was.*/s, '').slice(0, MAX_MESSAGE_LENGTH);
    return { code: 'INVALID_INPUT', message };
  }
  const { statusCode = 500, code = '', message } = error as Error & { statusCode?: number; code?: string };
  if (statusCode < 500) return { code: CODE_BY_STATUS[statusCode] ?? 'INVALID_INPUT', message };
  if (DATA_EXCEPTION.test(code)) return { code: 'INVALID_INPUT', message: 'A value is out of range.' };
  if (UNREACHABLE_CODE.test(code) || UNREACHABLE_MESSAGE.test(message)) {
    return {
      code: 'UNAVAILABLE',
      message: 'The server cannot reach its database. Please try again shortly.',
    };
  }
  if (DISK_FULL_CODE.test(code)) {
    return { code: 'UNAVAILABLE', message: 'The server has no room to save that. Please try again later.' };
  }
  return { code: 'INTERNAL', message: 'Something went wrong on our side. Please try again.' };
};

export const sendError = (error: unknown, request: FastifyRequest, reply: FastifyReply): void => {
  const body = explainError(error);
  if (body.code === 'INTERNAL') request.log.error({ err: error }, 'A request failed');
  if (body.code === 'UNAVAILABLE') request.log.warn({ err: error }, 'A request could not be served');
  void reply.code(ERROR_STATUS[body.code]).type('application/json').send(body);
};
