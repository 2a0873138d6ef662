import { plural } from '@/utils/wording/words';

/** "7 results". Near matches are counted only where they are all that was found. */
export const resultCount = (total: number, nearTotal = 0): string =>
  total > 0 && total === nearTotal
    ? plural(total, 'near match', 'near matches')
    : plural(total - nearTotal, 'result');
