/** Control characters, halves of surrogate pairs, and marks that override the direction of text. */
// eslint-disable-next-line no-control-regex
const UNPRINTABLE = /[\x00-\x08\x0b\x0c\x0e-\x1f\x7f-\x9f\u202a-\u202e\ufeff\p{Cs}]/gu;
/** No language stacks more than 30 accents (Unicode's stream-safe form). Normalising more takes quadratic time. */
const STACKED_ACCENTS = /(\p{M}{30})\p{M}+/gu;
/** Several times quicker to rule out than the two patterns above. */
const BEYOND_PLAIN_LATIN = /[^\t\n\r -~\u00a0-\u02ff\u2010-\u2027]/;

/** Drops the characters that cannot be stored or shown safely. */
export const printable = (text: string): string =>
  BEYOND_PLAIN_LATIN.test(text) ? text.replace(UNPRINTABLE, '').replace(STACKED_ACCENTS, '$1') : text;
