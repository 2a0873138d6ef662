import type { Fact } from '@student-career/contract/catalogue/facts';
import type { ListingContent } from '@student-career/contract/catalogue/listings';

import { currencyOfCountries } from '../../values/currencies';
import type { Findings } from '../findings';
import type { Prose } from '../prose';
import { readAward } from './award';
import { readFields } from './fields';
import { readNationality } from './nationality';
import { readStudyCountries } from './study-country';
import { readStudyLevels } from './study-level';

const degreeLevelOf = (levels: Fact[]): ListingContent['degreeLevel'] => {
  const kinds = new Set(
    levels.map(({ value }) => (['school', 'bachelor'].includes(value) ? 'undergrad' : 'postgrad')),
  );
  return kinds.size === 1 ? ([...kinds][0] ?? null) : null;
};

/** Reads whom and what a scholarship funds. `countries` decides who matches, so only the source may set it. */
export const readScholarship = (prose: Prose, found: Findings): void => {
  const { title, degreeLevel, award, moneyNote, locations } = found.content;
  const levels = readStudyLevels(prose);
  found.set({ degreeLevel: degreeLevel ?? degreeLevelOf(levels) });
  const local = currencyOfCountries(locations.flatMap(({ country }) => country ?? []));
  found.set({ award: award ?? readAward(prose, moneyNote, local) });
  found.add(...readNationality(prose), ...levels, ...readFields(prose, title), ...readStudyCountries(prose));
};
