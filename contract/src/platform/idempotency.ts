/** The message of the `CONFLICT` that tells a caller that the key's first request took effect. */
export const KEY_REUSED_MESSAGE = 'That Idempotency-Key was already used for a different request.';
