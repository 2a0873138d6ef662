import { fold } from '../platform/fold';

/** Digits, and Cyrillic and Greek letters, that pass for Latin ones. `l` and `i` count as one letter. */
const LOOKALIKES: Record<string, string> = {
  a: '4@аα',
  c: 'сς',
  d: 'ԁ',
  e: '3еε',
  i: 'l1|іι',
  m: 'мμ',
  n: 'ν',
  o: '0оο',
  s: '5$ѕ',
  t: '7тτ',
};

const LATIN_FOR = new Map(
  Object.entries(LOOKALIKES).flatMap(([latin, others]) =>
    [...others].map((other) => [other, latin] as const),
  ),
);

/** Found wherever they are, however they are spaced. */
const RESERVED_PHRASE = /studentcareer|moderator|moderation|administrator/;
/** Found only as a whole word, since real names contain it: Padmini. */
const RESERVED_WORD = /(^|[^a-z])admins?([^a-z]|$)/;
/** These would pass for the verified badge. */
const CHECK_MARK = /[\u2611\u2705\u2713\u2714]/;

/** Whether a name could pass for the product's staff. */
export const isReservedName = (name: string): boolean => {
  const bare = fold(name).replace(/[\u00ad\u200b-\u200f\u2060]/g, '');
  const latin = [...bare].map((character) => LATIN_FOR.get(character) ?? character).join('');
  return (
    CHECK_MARK.test(name) || RESERVED_WORD.test(latin) || RESERVED_PHRASE.test(latin.replace(/[^a-z]/g, ''))
  );
};

export const RESERVED_NAME_MESSAGE = 'Choose a name that cannot be mistaken for Student Career’s staff';
