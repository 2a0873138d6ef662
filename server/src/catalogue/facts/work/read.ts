import type { Fact } from '@student-career/contract/catalogue/facts';
import { isEntryLevel } from '@student-career/contract/catalogue/listings';
import type { ListingLevel } from '@student-career/contract/catalogue/listings';
import { formatMoney } from '@student-career/contract/catalogue/money';

import { currencyOfCountries } from '../../values/currencies';
import { dateOrderIn } from '../calendar';
import { readDegree, readGraduation } from '../education';
import type { Findings } from '../findings';
import type { Prose } from '../prose';
import { readSkills } from '../skills/read';
import { readBenefits } from './benefits';
import { readDeadline } from './deadline';
import { readDuration } from './duration';
import { readHours } from './hours';
import { readLanguages } from './languages';
import { contradicts, readLevel } from './level';
import { readPay } from './pay';
import { readRestrictions } from './restrictions';
import { readStart } from './start';
import { readTerms } from './terms';
import { readVisa } from './visa';
import { readWorkMode } from './work-mode';
import { readYears } from './years';

const readMoney = (prose: Prose, found: Findings): void => {
  const { pay: stated, countries } = found.content;
  const { pay, fact } = readPay(prose, stated?.currency ?? currencyOfCountries(countries));
  if (!stated) found.set({ pay });
  if (!stated || fact?.value === formatMoney(stated)) found.add(fact);
};

const readTiming = (prose: Prose, found: Findings): void => {
  const { postedAt, countries, terms, startsOn } = found.content;
  const calendar = { postedOn: postedAt?.slice(0, 10), order: dateOrderIn(countries) };
  found.fill('deadline', readDeadline(prose, calendar));

  const [start, span] = readStart(prose, calendar);
  // A start such as "June 2028" has no day to store.
  if (start?.value.length === 10) found.fill('startsOn', start);
  else if (!startsOn) found.add(start);
  found.fill('durationMonths', readDuration(prose) ?? span, Number);

  const named = readTerms(prose, startsOn ?? start?.value);
  if (terms.length === 0) found.set({ terms: named.map(({ value }) => value) });
  found.add(...named.filter(({ value }) => terms.length === 0 || terms.includes(value)));
};

const readSeniority = (prose: Prose, found: Findings, years: Fact | undefined): void => {
  const { content } = found;
  const read = readLevel(prose, content, years);
  // Older files and clients have only the flag.
  const stated = content.level ?? (content.entryLevel && read?.value !== 'student' ? 'entry' : null);
  const asked = content.minYears ?? Number(years?.value ?? 0);
  const isKept = stated !== null && !(read && contradicts(stated, content.title, asked));
  const level = isKept ? stated : ((read?.value as ListingLevel | undefined) ?? null);
  found.set({ level, entryLevel: level !== null && isEntryLevel(level) });
  if (read?.value === level) found.add(read);
};

/** Reads a job or an internship. */
export const readWork = (prose: Prose, found: Findings): void => {
  const years = readYears(prose);
  const restrictions = readRestrictions(prose);
  readMoney(prose, found);
  readTiming(prose, found);
  readSeniority(prose, found, years);
  found.fill('workMode', readWorkMode(prose));
  found.fill('employmentType', readHours(prose));
  found.fill('minYears', years, Number);
  found.fill('visa', readVisa(prose, restrictions));
  found.add(...restrictions, readDegree(prose), readGraduation(prose), ...readLanguages(prose));
  found.add(...readSkills(prose), ...readBenefits(prose, found.content.kind === 'internship'));
};
