import { isWork } from '@student-career/contract/catalogue/listings';
import type { ListingKind } from '@student-career/contract/catalogue/listings';
import { WORLD_REGIONS, worldRegionNamed } from '@student-career/contract/catalogue/regions';
import { kindNamedIn, NAMES_OF_WORK } from '@student-career/contract/discovery/kind-words';
import { DEFAULT_KM, REGION_IDS } from '@student-career/contract/discovery/search';
import type { SearchCriteria, Understood } from '@student-career/contract/discovery/search';

import { countryNamed } from '../../../catalogue/places/countries';
import { GAZETTEER } from '../../../catalogue/places/gazetteer';
import { findTown } from '../../../catalogue/places/locate';
import { statesNamed } from '../../../catalogue/places/settle';
import { wordsOf } from '../../../platform/text/words';
import { PHRASES, WORDS_FOR_WORK } from '../text/phrases';
import { isFiller, parseQuery, QUERY_PART, withoutFillers } from '../text/query';
import type { Query } from '../text/query';
import { keyOf } from './groups';
import type { ListingIndex } from './listing-index';
import type { Profile } from './ranking/factor';

const LONGEST_PHRASE = 5;
const PLACE = /^(?:(in|near|around|close to|from) (?:the )?)?(.+)$/;
const NEAR_ME = /^(?:near me|nearby|close to me|around me|in my area)$/;
const TERM = /^(?:(20\d\d) )?(spring|summer|autumn|fall|winter)(?: (20\d\d))?$/;
/** A name is a town's, and no everyday word, when this share of the listings that use it are in that town. */
const TOWN_SHARE = 0.2;
const KNOWN_TOWN = 50_000;

export interface Phrase extends Understood {
  /** Its words, where they could also be part of a title or an employer's name: "Boston Consulting Group". */
  literal: string[];
}

export interface Understanding {
  /** The kind of listing for which the phrases were read. */
  kind: ListingKind;
  phrases: Phrase[];
  /** The query without them. */
  rest: string;
  query: Query;
}

interface Setting {
  index: ListingIndex;
  kind: ListingKind;
  profile: Profile;
  now: number;
}

type Meaning = Pick<Phrase, 'criteria'> & { isLiteralToo?: boolean };

const termIn = (words: string, { kind, now }: Setting): SearchCriteria | undefined => {
  const [, before, name, year = before] = (isWork(kind) && TERM.exec(words)) || [];
  const season = name === 'fall' ? 'autumn' : name;
  if (year) return { term: [`${season}-${year}`] };
  // Alone, "spring" is as likely the Java framework.
  if (!season || season === 'spring') return undefined;
  const thisYear = new Date(now).getUTCFullYear();
  return { term: [`${season}-${thisYear}`, `${season}-${thisYear + 1}`] };
};

/** Reading, Mobile and Sale are towns too, so the listings' own use of a name decides what it is. */
const isTown = (name: string, lead: string | undefined, { index, profile }: Setting): boolean => {
  const town = findTown(name, profile.country);
  if (!town) return false;
  const listed = index.groups.city.all.get(keyOf(town.name.split(',')[0] ?? ''))?.size ?? 0;
  if (listed === 0 && statesNamed(name, GAZETTEER).length > 0) return false;
  const { vocabulary } = index;
  // A name with no listings may also be the start of a word that is still being typed.
  const usesOf = (word: string): number =>
    index.listingsWith([...vocabulary.forms(word), ...(listed > 0 ? [] : vocabulary.completions(word))]);
  const isMostlyTown = listed >= Math.min(...name.split(' ').map(usesOf)) * TOWN_SHARE;
  const isKnown = listed > 0 || town.population >= KNOWN_TOWN;
  if (!lead) return isKnown && (isMostlyTown || name.includes(' '));
  return lead !== 'in' || isKnown || isMostlyTown;
};

/** A town, which its state or country may follow: "portland maine". */
const townIn = (text: string, lead: string | undefined, setting: Setting): string | undefined => {
  const words = text.split(' ');
  for (let length = words.length; length > 0; length--) {
    const [name, area] = [words.slice(0, length).join(' '), words.slice(length).join(' ')];
    const isArea =
      area === '' || countryNamed(area) || (!isFiller(area) && statesNamed(area, GAZETTEER).length > 0);
    const town = isArea && findTown(`${name}, ${area}`, setting.profile.country);
    if (town && isTown(name, lead, setting)) return town.name;
  }
  return undefined;
};

const placeIn = (words: string, setting: Setting): Meaning | undefined => {
  const { kind, profile } = setting;
  if (NEAR_ME.test(words)) {
    const { cityCoordinates, country } = profile;
    return { criteria: cityCoordinates ? { withinKm: DEFAULT_KM } : country ? { country: [country] } : {} };
  }
  const [, lead, name = ''] = PLACE.exec(words) ?? [];
  const meaning = (criteria: SearchCriteria): Meaning => ({ criteria, isLiteralToo: !lead });
  const named = worldRegionNamed(name);
  const region = named && REGION_IDS.find((id) => WORLD_REGIONS[id] === named);
  if (region) return meaning({ region: [region] });

  const code = name === 'us' || name === 'america' ? lead && 'US' : countryNamed(name);
  if (code && kind === 'scholarship') {
    const isOwn = !lead && (profile.nationalities?.includes(code) ?? false);
    return meaning(lead === 'from' || isOwn ? { country: [code] } : { studyCountry: [code] });
  }
  if (code) return meaning({ country: [code] });
  const near = kind !== 'scholarship' && lead !== 'from' && townIn(name, lead, setting);
  return near ? meaning({ near, withinKm: DEFAULT_KM }) : undefined;
};

const meaningOf = (words: string, setting: Setting): Meaning | undefined => {
  const criteria = PHRASES[setting.kind].get(words) ?? termIn(words, setting);
  // A title that speaks of sponsorship may well be refusing it.
  return criteria ? { criteria, isLiteralToo: !criteria.visa } : placeIn(words, setting);
};

interface Part {
  text: string;
  start: number;
  /** Folded. Empty for a quote or an exclusion, which is always taken as typed. */
  words: string;
}

const partsOf = (q: string): Part[] =>
  [...q.matchAll(QUERY_PART)].map(({ 0: text, 1: minus, 3: bare = '', index: start }) => ({
    text,
    start,
    words: minus ? '' : wordsOf(bare).join(' '),
  }));

const wordsIn = (parts: Part[]): string => parts.map(({ words }) => words).join(' ');

const isEmployer = (words: string, { index }: Setting): boolean =>
  index.groups.orgId
    .candidatesFor(` ${words}`)
    .some(({ key }) => key.length === words.length + 1 && key.endsWith(words));

/** The longest phrase that begins the parts, and how many of them it takes. "University of Toronto" is none. */
const firstPhrase = (parts: Part[], setting: Setting): [Phrase | undefined, number] => {
  if (parts.length > 1 && NAMES_OF_WORK.includes(wordsIn(parts.slice(0, 2)))) return [undefined, 2];
  for (let length = Math.min(parts.length, LONGEST_PHRASE); length > 0; length--) {
    const run = parts.slice(0, length);
    const meaning = run.every(({ words }) => words) && meaningOf(wordsIn(run), setting);
    if (!meaning && length > 1 && isEmployer(wordsIn(run), setting)) return [undefined, length];
    if (!meaning) continue;
    const taken = length + Number(WORDS_FOR_WORK.test(parts[length]?.words ?? ''));
    const [{ start }, last] = [parts[0], parts[taken - 1]] as [Part, Part];
    const literal = meaning.isLiteralToo ? wordsIn(run).split(' ') : [];
    return [{ start, end: last.start + last.text.length, criteria: meaning.criteria, literal }, taken];
  }
  return [undefined, 1];
};

/** Sorts a query into the phrases that name filters, such as "summer 2028" or "near me", and the words to search for. */
export const understand = (
  index: ListingIndex,
  criteria: SearchCriteria,
  profile: Profile,
  now: number,
): Understanding => {
  const { q = '' } = criteria;
  const chosen = [criteria.kind ?? []].flat();
  const named = kindNamedIn(q);
  const kind = named && (chosen.length === 0 || chosen.includes(named)) ? named : (chosen[0] ?? 'job');
  const contradicts = ({ criteria: { kind } }: Phrase): boolean =>
    !!kind && chosen.length > 0 && ![kind].flat().some((each) => chosen.includes(each));

  const phrases: Phrase[] = [];
  const left: Part[] = [];
  for (const parts = partsOf(q); parts.length > 0;) {
    const [phrase, length] = firstPhrase(parts, { index, kind, profile, now });
    const taken = parts.splice(0, length);
    if (phrase && !contradicts(phrase)) phrases.push(phrase);
    else left.push(...taken);
  }
  if (phrases.length === 0) return { kind, phrases, rest: q, query: parseQuery(q) };

  const rest = withoutFillers(left.map(({ text }) => text.toLowerCase()))
    .filter((text) => wordsOf(text).length > 0 && text !== 'near')
    .join(' ');
  const query = parseQuery(rest);
  return {
    kind,
    phrases,
    rest,
    query: { ...query, unfinished: query.unfinished && phrases.at(-1)?.end !== q.length },
  };
};
