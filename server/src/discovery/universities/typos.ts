import { MINUTE_MS } from '@student-career/contract/platform/time';
import { sql } from 'kysely';

import { IS_LISTED } from '../../catalogue/organisations/conditions';
import { organisationKey } from '../../catalogue/organisations/key';
import { perServer } from '../../platform/context';
import type { Context } from '../../platform/context';
import { Vocabulary } from '../search/engine/vocabulary';

/** The words of universities' names, with how many names have each. */
interface NameWords {
  vocabulary: Vocabulary;
  uses: Map<string, number>;
}

/** A new university is found at once when it is spelled right, and within this time when it is not. */
const KEPT_MS = 10 * MINUTE_MS;
/** Shorter words are one edit away from too many others. */
const LETTERS_FOR_EDITS = [4, 8];
/** Lists have typos of their own, so a word that is in some name still gives way to a far commoner one. */
const TIMES_AS_COMMON = 200;

const readWords = async (ctx: Context): Promise<NameWords> => {
  const { rows } = await sql<{ word: string; uses: number }>`
    select word, count(*)::int as uses from (
      select name_key from organisations where ${IS_LISTED} union all select name_key from organisation_names
    ) as names, string_to_table(name_key, ' ') as word group by word`.execute(ctx.db);
  const uses = new Map(rows.map((row) => [row.word, row.uses]));
  return { uses, vocabulary: new Vocabulary([...uses.keys()]) };
};

const keptBy = perServer((): { words?: NameWords; until?: number } => ({}));

const wordsOf = async (ctx: Context): Promise<NameWords> => {
  const kept = keptBy(ctx);
  if (!kept.words || +ctx.now() > (kept.until ?? 0)) {
    kept.words = await readWords(ctx);
    kept.until = +ctx.now() + KEPT_MS;
  }
  return kept.words;
};

const mended = ({ vocabulary, uses }: NameWords, typed: string): string => {
  const usesOf = ({ text }: { text: string }): number => uses.get(text) ?? 0;
  const own = [{ text: typed }, ...vocabulary.completions(typed)].reduce(
    (sum, word) => sum + usesOf(word),
    0,
  );
  const nearest = LETTERS_FOR_EDITS.filter((letters) => typed.length >= letters).flatMap((_, at) =>
    vocabulary
      .neighbours(typed, at + 1, (word) => usesOf(word) > own * TIMES_AS_COMMON)
      .sort((a, b) => usesOf(b) - usesOf(a) || a.text.localeCompare(b.text)),
  );
  return nearest[0]?.text ?? typed;
};

/** The query with each misspelled word replaced by the nearest in a name, or null if none changes. */
export const withoutTypos = async (ctx: Context, q: string): Promise<string | null> => {
  const [typed, words] = [organisationKey(q), await wordsOf(ctx)];
  const corrected = typed.replace(/\S+/g, (word) => mended(words, word));
  return corrected === typed ? null : corrected;
};
