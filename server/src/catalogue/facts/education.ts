import type { Fact } from '@student-career/contract/catalogue/listings';

import { anyOf, around, matchesIn, WISHED_FOR } from './patterns';
import { factFrom } from './sentences';
import type { Sentence } from './sentences';

/** Lowest first. Short forms are matched by case and by what follows, as "MS" is also Office and "MA" a state. */
const DEGREES = [
  {
    value: 'bachelor',
    names:
      /[Bb]achelor|[Uu]ndergraduate (?:degree|program|student|or)|\bB\.?(?:Sc|Eng|Tech)\b|\bB\.?[SA]\.?(?=\/|,? (?:or|in|degree|with)\b|, M)/,
  },
  {
    value: 'master',
    names:
      /[Mm]aster(?:['’]s|s?(?= (?:degree|of [A-Z]|in |or )|studium|abschluss))|\bM\.?(?:Sc|Eng|BA)\b|\bM\.?S\.?(?=\/Ph|,? (?:or|in|degree)\b)/,
  },
  { value: 'doctorate', names: /\bPh\.? ?D|[Dd]octora(?:te|l degree)/ },
];
const ANY_DEGREE = new RegExp(DEGREES.map(({ names }) => names.source).join('|'));
const ASKING =
  /degree|enrol|pursu|studying|requir|\bmust\b|\bhold|complet|student|studium|abschluss|\b(?:in|or) /i;
const NOT_ASKING = anyOf(
  /\b(?:our|we(?:['’]re| are) a|founde\w+|tuition|salary|pay|per hour|supervis\w+|ideally|preferably)\b/,
  /high school|(?:diploma|associate['’]?s?(?: degree)?|certificate),? or\b|\bor (?:an? )?(?:\w+ )?diploma/,
);

/** The lowest degree that the posting accepts. */
export const readDegree = (sentences: Sentence[]): Fact | undefined => {
  const asking = sentences.flatMap(({ text, section }) => {
    if (section === 'preferred' || !ANY_DEGREE.test(text)) return [];
    // In "Bachelor's required; master's preferred", the first clause is the requirement.
    const clause = text
      .split(/[;(]|, (?=with|ideally|preferably|[Mm]aster\S* (?:degree )?pref)/)
      .find((part) => ANY_DEGREE.test(part) && !WISHED_FOR.test(part) && !NOT_ASKING.test(part));
    return clause && (section === 'required' || ASKING.test(clause)) ? [{ text, clause }] : [];
  });
  for (const { value, names } of DEGREES) {
    const found = asking.find(({ clause }) => names.test(clause));
    if (found) return factFrom('degree', value, found.text, found.text.search(names));
  }
  return undefined;
};

const GRADUATING = /\bgraduat(?:ing|ion|e (?=in|between))|\bclass of(?= 20)/i;
/** "By June 2027" and "2027 or later" have only one end, and a window needs two. */
const OPEN_ENDED = /\b(?:after|before|by|later|earlier|beyond|onwards?|prior to|since|until)\b/i;
const NEXT_SUBJECT = /[;(]|\b(?:start|begin|available|intern|join|for|able)/i;

/** The year, or first and last years, in which an applicant should graduate. */
export const readGraduation = (sentences: Sentence[]): Fact | undefined => {
  for (const { text, section } of sentences) {
    const match = section !== 'preferred' && GRADUATING.exec(text);
    if (!match) continue;
    const [window = ''] = around(text, match, 80).after.split(NEXT_SUBJECT);
    const years = [...new Set(window.match(/\b20\d\d\b/g))].sort();
    if (years.length === 0 || OPEN_ENDED.test(window)) continue;
    const value = years.length === 1 ? years.join() : `${years[0]}-${years.at(-1)}`;
    return factFrom('graduation', value, text, match.index);
  }
  return undefined;
};

const GPA_NAME = String.raw`(?:c?gpa|grade.point average)`;
const GPA_FIGURE = String.raw`(?<![\d./])([1-3]\.\d\d?|4\.00?)(?!\d)`;
const GPA = new RegExp(
  String.raw`${GPA_NAME}\)?[a-z :(]{1,30}${GPA_FIGURE}|${GPA_FIGURE}\+?(?:/4\.0)?(?: [a-z]+){0,3} \(?${GPA_NAME}`,
  'gi',
);
const OTHER_SCALE =
  /(?:out of|\/|on an?|scale of) ?(?:an? )?(?:4\.[1-9]|[5-9]|1\d|20)|\b(?:[5-9]|10|five|seven|ten).point|\b4\.[35] scale/i;
const NOT_A_MINIMUM =
  /\b(?:average (?:gpa )?of (?:our|admitted)|typical|below|less than|renew|priority|up to|maximum)/i;

/** The lowest GPA that is accepted, where it is on a 4-point scale. */
export const readMinGpa = (sentences: Sentence[]): number | null => {
  const figures = sentences
    .flatMap(({ text, section }) => (section === 'preferred' ? [] : matchesIn(text, GPA)))
    .filter((match) => {
      const { before, after } = around(match.input, match, 60);
      return ![OTHER_SCALE, NOT_A_MINIMUM, WISHED_FOR].some((rule) => rule.test(before + match[0] + after));
    })
    .map(([, nameFirst, figureFirst]) => Number(nameFirst ?? figureFirst));
  return figures.length > 0 ? Math.min(...figures) : null;
};
