import type { Fact } from '@student-career/contract/catalogue/facts';

import { clauseOf, isQuestion, isWished } from '../clauses';
import { anyOf } from '../patterns';
import { factAt, wordsAround } from '../prose';
import type { Mention, Prose } from '../prose';
import { countriesMentioned, namesRegion, pointsToCountries } from './countries';

const CUE =
  /\b(?:citizens?(?:hip)?|nationals?(?= (?:of|and|or|from|residing|who|only)\b|[,.;\n])|nationals|nationality|passport(?: holders?|(?=[.,;\n]| or green|$))|residents?|resid(?:e|ing)|(?:students?|applicants?|candidates?|women|scholars|researchers|people|graduates|professionals|participants|individuals|those|be|comes?|coming|originat\w+)(?= from )|students|candidates|applicants|graduates|researchers|scientists|women)\b/g;

/** Words that may stand in a list of countries. Any other ends it. */
const LIST_WORD = String.raw`(?:\p{Lu}[\p{L}.'’-]*|and|or|of|the|da|&|\(\d+\)|\d+|fifty)`;
const LIST_AFTER = new RegExp(
  String.raw`^(?:(?:,| and| or|/| and/or) ?(?:an? )?(?:legal |lawful |permanent )*(?:residents?|citizens?|nationals?))*\*? (?:of|from|in) (?:(?:one|any|either|their home country) of |(?:an?y? )?countr\w+ other than )?(?:(?:the following|these)(?: \w+){1,2}:? )?((?:${LIST_WORD}[ ,/;]*)+)`,
  'u',
);
const LIST_BEFORE = new RegExp(
  String.raw`((?:${LIST_WORD}[ ,/]+){1,12})(?:legal |lawful |permanent |(?:under|post)?graduate )*$`,
  'u',
);
const LONGEST_LIST = 1500;
/** So many countries after the name of a region are that region, spelt out. */
const MIN_FULL_LIST = 4;

const NO_LIMIT = anyOf(
  /regardless|without regard|irrespective|\b(?:any|all) (?:nationalit|countr|citizen)|anywhere in the world|(?:all over|around|across) the (?:world|globe)|worldwide/,
  /not (?:restricted|limited|required|need|have to|necessary|mandatory)|need not|able to (?:legally )?reside|\bno (?:\w+ )?(?:citizenship|nationality|restriction)/,
  /(?<!with )(?:priority|preference)|encouraged|\balso (?:eligible|open|apply|welcome)|\(for \w+ nationals|should contact|such as|will be required to/,
);
/** Others qualify by another route: "citizens of Canada, or students enrolled there". */
const OTHER_ROUTE =
  /\bor (?:(?!resident)\w+ ){0,4}(?:international|foreign|visa|non-)|\bor (?:be |individuals |students |those )(?:\w+ ){0,2}(?:enrolled|matriculated|pursuing|studying)|(?:international|foreign)(?: students)?,? (?:or|and)\b/;
const EXCLUDED_BEFORE =
  /(?:\bnon[- ]?|(?:\b(?:not|cannot|other than|except|excluding|outside(?: of)?)|n't)(?: [\w.]+){0,4}? )(?:[\w.]+ ){0,2}$/;
const EXCLUDED_AFTER =
  /^[^;]{0,110}\b(?:(?:are|is) (?:not |in)eligible|(?:cannot|may not) apply|not be (?:accepted|considered))|^ (?:\S+ ){1,4}other than/;
/** "US and non-US citizens". */
const BOTH_SIDES = /(?:^| )(\S+) (?:citizens )?(?:and|or) non[- ]\1 $/;
const ELIGIBILITY =
  /\bmust\b|\bshould\b|eligib|open (?:only )?to|available|\bonly\b|\b(?:for|to) (?:\S+ ){0,6}$|required|\bbe (?:\S+ ){0,4}$|^\W*(?:\S+ ){0,3}$|, an? (?:legal |permanent )?$/;

interface Condition {
  topic: 'nationality' | 'excludedNationality' | 'residence';
  /** Empty where the limit names a region or a list that is elsewhere. */
  codes: string[];
  mention: Mention;
}

const conditionAt = (mention: Mention): Condition[] => {
  const { word, sentence, position } = mention;
  const { before, after } = clauseOf(mention);
  const words = wordsAround(clauseOf(mention));
  // "Worldwide" lifts no limit in "students worldwide who are not Swedish citizens".
  const isUnlimited = NO_LIMIT.test(words) && !/\bwho are not (?:\S+ )?$/.test(before);
  if (isUnlimited || BOTH_SIDES.test(before) || isWished(mention) || isQuestion(mention)) return [];
  // An aside such as "(Brazilian candidates)" is about some applicants only.
  if (/\((?!non-)\S+ $/.test(before) && after.startsWith(')')) return [];
  // Permanent residence alone is usually one item in a list of ways to qualify.
  if (/^(?:is )?an? \S+ permanent $/.test(before)) return [];
  if (
    sentence.section !== 'required' &&
    !ELIGIBILITY.test(before) &&
    !/eligible|may apply|can apply|only/.test(after)
  )
    return [];

  const rest = `${sentence.text.slice(position + word.length, position + LONGEST_LIST)} ${sentence.text.endsWith(':') ? (sentence.answer ?? '') : ''}`;
  const isByStatus = /^(?:citizen|national|passport|resid)/.test(word);
  const isFrom = after.startsWith(' from');
  const listAfter = isByStatus || isFrom ? (LIST_AFTER.exec(rest)?.[1] ?? '') : '';
  const listBefore =
    !isByStatus && isFrom
      ? ''
      : (LIST_BEFORE.exec(sentence.text.slice(Math.max(0, position - 90), position))?.[1] ?? '');
  const codes = countriesMentioned(`${listBefore}, ${listAfter}`);
  const origin = /^ (?:\S+ ){0,3}(?:of|from) /.test(after) ? after.slice(0, 60) : '';
  const isRegional =
    codes.length < MIN_FULL_LIST &&
    (namesRegion(`${listBefore} ${origin}`) || (codes.length === 0 && pointsToCountries(origin)));
  if (codes.length === 0 && !isRegional) return [];

  if (EXCLUDED_BEFORE.test(before) || EXCLUDED_AFTER.test(after)) {
    const isPlain =
      !isRegional &&
      !word.startsWith('resid') &&
      (isByStatus || isFrom) &&
      word !== 'students' &&
      !/wish|\bdual\b(?<!, dual)/.test(words);
    // "Non-EU citizens" limits who may apply, but not to a list of countries.
    if (isRegional && word.startsWith('citizen') && /non-\S+ $/.test(before))
      return [{ topic: 'nationality', codes: [], mention }];
    return isPlain ? [{ topic: 'excludedNationality', codes, mention }] : [];
  }
  // "US students" are as often those who study there.
  if (
    OTHER_ROUTE.test(words) ||
    (!isByStatus && !isFrom && (isRegional || /\bU\.?[SK]|United|American/.test(listBefore)))
  )
    return [];
  const isResidence = word.startsWith('resid') && !isRegional && !/permanent $/.test(before);
  return [{ topic: isResidence ? 'residence' : 'nationality', codes: isRegional ? [] : codes, mention }];
};

/** Who may apply. Lists in several sentences add up, and "citizens or residents" is one condition. */
export const readNationality = (prose: Prose): Fact[] => {
  const conditions = prose.mentions(CUE).flatMap(conditionAt);
  const ofNationals = new Set(
    conditions.filter(({ topic }) => topic === 'nationality').map(({ mention }) => mention.sentence),
  );
  return (['nationality', 'excludedNationality', 'residence'] as const).flatMap((topic) => {
    const found = conditions.filter(
      (each) => each.topic === topic && (topic !== 'residence' || !ofNationals.has(each.mention.sentence)),
    );
    const [fullest] = found.toSorted((a, b) => b.codes.length - a.codes.length);
    if (!fullest) return [];
    const beside = found.filter(({ mention }) => mention.sentence === fullest.mention.sentence);
    const codes = beside.some((each) => each.codes.length === 0)
      ? []
      : [...new Set(found.flatMap((each) => each.codes))];
    return [factAt(topic, codes.sort().join(','), fullest.mention)];
  });
};
