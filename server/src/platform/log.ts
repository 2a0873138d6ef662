import { pino, stdSerializers } from 'pino';
import type { Logger } from 'pino';

import type { Config } from './config';

/** Other fields stay out: the driver hangs the failing row, and even its connection's secrets, on an error. */
const describeError = (error: unknown): unknown => {
  if (!(error instanceof Error)) return String(error);
  const { type, message, stack, code, constraint } = stdSerializers.err(error) as Record<string, unknown>;
  return { type, message, stack, code, constraint };
};

/** One JSON object a line, on standard error. */
export const createLogger = ({ logLevel }: Config): Logger =>
  pino({ level: logLevel, serializers: { err: describeError } }, process.stderr);
