import type { Endpoint, InputOf, ResponseOf } from '@student-career/contract/platform/endpoint';
import { KEY_REUSED_MESSAGE } from '@student-career/contract/platform/idempotency';
import { randomUUID } from 'expo-crypto';

import { createAccountStore } from '@/stores/createAccountStore';
import { ApiError, hasCode, messageOf } from '@/utils/network/errors';
import { requestLoosely } from '@/utils/network/http';

/** The idempotency key of each draft that was sent and not yet answered. It outlives a restart, as drafts do. */
const useKeys = createAccountStore<{ byIntent: Record<string, string> }>('intents', { byIntent: {} });

/** Call it when a draft is discarded, so that the next one is a new write. */
export const endIntent = (intent: string): void => {
  const { [intent]: key, ...others } = useKeys.getState().byIntent;
  if (key) useKeys.setState({ byIntent: others });
};

/** An earlier version of the draft took effect, though its answer was lost. Sending again makes a second. */
export class AlreadySentError extends ApiError {
  constructor() {
    super('CONFLICT', 'An earlier try went through, without your latest changes.');
  }
}

interface OnceOptions<Answer> {
  /** Asked after a retry, whose answer may be an old one. If that has been undone since, the write is made anew. */
  wasUndone?: (answer: Answer) => Promise<boolean>;
}

/** Sends a draft so that it takes effect once, however often it is edited and retried. `intent` names the draft. */
export const requestOnce = async <E extends Endpoint>(
  intent: string,
  endpoint: E,
  input: InputOf<E>,
  { wasUndone }: OnceOptions<ResponseOf<E>> = {},
): Promise<ResponseOf<E>> => {
  const { byIntent } = useKeys.getState();
  const isRetry = intent in byIntent;
  const key = byIntent[intent] ?? randomUUID();
  useKeys.setState({ byIntent: { ...byIntent, [intent]: key } });

  const answer = (await requestLoosely(endpoint, input, key).catch((error: unknown) => {
    // Any other refusal says nothing about an earlier try, and leaves the key free to be used again.
    if (!hasCode(error, 'CONFLICT') || messageOf(error) !== KEY_REUSED_MESSAGE) throw error;
    endIntent(intent);
    throw new AlreadySentError();
  })) as ResponseOf<E>;

  const undone = isRetry && (await wasUndone?.(answer));
  endIntent(intent);
  return undone ? requestOnce(intent, endpoint, input, { wasUndone }) : answer;
};
