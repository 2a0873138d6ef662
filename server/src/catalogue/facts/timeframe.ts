import type { Fact } from '@student-career/contract/catalogue/facts';
import { isWork } from '@student-career/contract/catalogue/listings';
import type { ListingContent } from '@student-career/contract/catalogue/listings';

import { factAt, wordsAround } from './prose';
import type { Mention, Prose } from './prose';

/** "Winter 2027" begins the year in some postings and ends it in others. */
const SEASON_ENDS: Record<string, string> = {
  spring: '05-31',
  summer: '08-31',
  autumn: '11-30',
  winter: '12-31',
};
/** There, summer comes at the turn of the year. */
const SOUTHERN = ['AR', 'AU', 'BR', 'CL', 'NZ', 'ZA'];

/** A year, or an academic one such as 2027/28. */
const YEAR = /\b20[1-4]\d(?: ?[/–-] ?[1-4]\d)?\b/g;
const AN_AMOUNT = /^ ?(?:[€$£]|usd|eur|gbp|words|hours)/;
/** In other titles a year is a product's or a company's: "SQL Server 2019 Administrator". */
const HAS_INTAKES =
  /intern|co-?op|grad|student|trainee|apprenti|placement|campus|class of|intake|cohort|start|program|season|ausbildung|studium|alternance/;
const ABOUT_THIS_ROUND =
  /deadline|\bappl(?:y|ying|ications?)\b|(?:academic|school) year|semester|intake|\bentry\b|\bcall\b|\bclos|\bstarts?\b|\b(?:fall|autumn|spring|summer)\b/;
/** "Founded in 2012" and "every year since fall 2016" date no round. */
const ABOUT_HISTORY =
  /since|establish|founded|created|launch|\bborn\b|\b(?:was|were|ha(?:s|ve) been)\b|(?:each|every)(?: \w+)? year|annual|beginning|starting (?:in|from|with)|as of|onwards|rank/;

const endOfYear = (mention: Mention): Fact =>
  factAt('timeframe', `20${mention.word.slice(-2)}-12-31`, mention);

const latest = (facts: Fact[]): Fact | undefined =>
  facts.toSorted((a, b) => b.value.localeCompare(a.value))[0];

type Dated = Pick<ListingContent, 'kind' | 'title' | 'terms' | 'countries' | 'postedAt'> & { facts: Fact[] };

const lastDayOf = (term: string, { countries }: Dated): string => {
  const [season = '', year] = term.split('-');
  return `${year}-${countries.some((code) => SOUTHERN.includes(code)) ? '12-31' : SEASON_ENDS[season]}`;
};

/** A "Summer Student" with no year is for the summer after its posting, unless that came too late to hire for it. */
const likelyTerms = ({ kind, title, terms, postedAt }: Dated): string[] => {
  if (terms.length > 0 || !postedAt || !isWork(kind) || !/\bsummer\b/i.test(title)) return terms;
  return [`summer-${Number(postedAt.slice(0, 4)) + Number(postedAt.slice(5) >= '07')}`];
};

const endsOfTerms = (listing: Dated): Fact[] =>
  likelyTerms(listing).map((term) => ({
    topic: 'timeframe',
    value: lastDayOf(term, listing),
    sentence: listing.facts.find(({ value }) => value === term)?.sentence ?? '',
  }));

/** The last day of the term or year that a listing is for. */
export const readTimeframe = (prose: Prose, listing: Dated): Fact | undefined => {
  const { kind, facts } = listing;
  const years = prose
    .mentions(YEAR)
    .filter(({ before, after }) => !/[€$£] ?$/.test(before) && !AN_AMOUNT.test(after));
  const inTitle = years.filter(
    (year) => year.sentence.section === 'title' && (kind !== 'job' || HAS_INTAKES.test(wordsAround(year))),
  );
  const terms = endsOfTerms(listing);
  const otherYears = inTitle.filter(({ word }) => !terms.some(({ value }) => value.startsWith(word)));
  const named = latest([...terms, ...otherYears.map(endOfYear)]);
  if (named || kind === 'program') return named;

  if (isWork(kind)) {
    const graduation = facts.find(({ topic }) => topic === 'graduation');
    // A job for a class of graduates may go on hiring them through the next year.
    const lastYear = Number(graduation?.value.slice(-4)) + (kind === 'job' ? 1 : 0);
    return graduation && { ...graduation, topic: 'timeframe', value: `${lastYear}-12-31` };
  }
  const datesItself = years
    .map(wordsAround)
    .some((words) => ABOUT_THIS_ROUND.test(words) && !ABOUT_HISTORY.test(words));
  return datesItself ? latest(years.map(endOfYear)) : undefined;
};
