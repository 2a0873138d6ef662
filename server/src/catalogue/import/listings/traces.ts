import { BLANK_LISTING } from '@student-career/contract/catalogue/listings';

import type { MappedRow } from '../columns/row';
import { hasOwnLink, hasOwnReference } from '../matching/evidence';
import { identityOf, linkKey, titleWordsOf } from '../matching/identity';
import type { Identity } from '../matching/identity';
import { nameKey } from '../text';
import type { FileSettings } from './context';
import { linkOf, referenceOf } from './posting';
import { descriptionOf, requirementsOf } from './prose';

const LONGEST_TRACE = 500;
const MAX_TRACES = 100;

/** The surest thing that a posting is known by. */
export const traceOf = (identity: Identity): string => {
  if (hasOwnReference(identity)) return identity.reference;
  return hasOwnLink(identity)
    ? identity.link
    : titleWordsOf(identity).join(' ') || identity.link || identity.text;
};

/** What a refused row's listing can be found by, so that it is not taken to have vanished. */
export const tracesOfRow = (row: MappedRow, { isNumbered }: FileSettings): string[] => {
  // Its cells may have shifted, so any of them could be its title, reference or link.
  if (row.source.fault) {
    return [...row.source.cells.values(), row.source.surplus ?? []]
      .flat()
      .filter((cell) => cell && cell.length <= LONGEST_TRACE)
      .slice(0, MAX_TRACES)
      .flatMap((cell) => [cell.trim(), linkKey(cell) || nameKey(cell)]);
  }
  const title = row.text('title');
  const texts = { description: descriptionOf(row), requirements: requirementsOf(row) };
  const identity = identityOf(
    { ...BLANK_LISTING, ...texts, title, applyUrl: linkOf(row) },
    referenceOf(row),
    isNumbered,
  );
  return [traceOf(identity)];
};
