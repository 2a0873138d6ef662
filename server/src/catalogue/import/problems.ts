import { Refusal } from '../../platform/refusal';

/** Nothing in the file can be imported. The message names the cause and the fix. */
export class FileProblem extends Refusal {
  constructor(message: string, code: 'INVALID_INPUT' | 'TOO_LARGE' = 'INVALID_INPUT') {
    super(code, message);
  }
}

/** One row cannot be imported; the others still are. */
export class RowProblem extends Error {}

/** A cell's value as it appears in a message. */
export const quoted = (value: string): string => `"${value.length > 60 ? `${value.slice(0, 60)}…` : value}"`;
