import { object } from 'yup';
import type { InferType } from 'yup';

import { integer, text } from '../platform/fields';

export const rankSchema = object({
  /** A band's first place. */
  ranking: integer.nullable(),
  /** "1201-1400" or "1401+", where the ranking gives no single place. */
  rankingBand: text.nullable(),
});

export type Rank = InferType<typeof rankSchema>;

/** "#12", "1,201–1,400". */
export const rankingText = ({ ranking, rankingBand }: Rank): string | null =>
  ranking === null
    ? null
    : (rankingBand ?? `#${ranking}`).replace('-', '–').replace(/\B(?=(\d{3})+\b)/g, ',');
