import type { ErrorCode } from '@student-career/contract/platform/errors';

/** An expected "no". Its message is written for the person who asked, and is shown to them. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message);
  }
}

/** For `executeTakeFirstOrThrow(notFound('listing'))`. Things that a caller may not see are not found too. */
export const notFound = (thing: string) => (): Refusal =>
  new Refusal('NOT_FOUND', `That ${thing} was not found.`);
