import type { Fact } from '@student-career/contract/catalogue/facts';

import { anyOf, WISHED_FOR } from './patterns';
import { factAt, wordsAround } from './prose';
import type { Prose } from './prose';
import { factFrom } from './sentences';

/** Lowest first. Short forms are matched by case and by what follows, as "MS" is also Office and "MA" a state. */
const DEGREES = [
  {
    value: 'bachelor',
    names:
      /[Bb]achelor|[Bb]accalaureate degree|[Uu]ndergraduate (?:degree|program|student|or)|\bB\.?(?:Sc|Eng|Tech)\b|\bB\.?[SA]\.?(?=\/|,? (?:or|in|degree|with)\b|, M)|(?<=(?:M\.?[SA]|Ph\.?D)\.?(?:,? or |\/))B\.?[SA]\b/,
  },
  {
    value: 'master',
    names:
      /[Mm]aster(?:['’]s|s?(?= (?:degree|of [A-Z]|in |or )|studium|abschluss))|\bM\.?(?:Sc|Eng|BA)\b|\bM\.?S\.?(?=\/Ph|,? (?:or|in|degree)\b|, Ph)|(?<=Ph\.?D\.?(?:,? or |\/|, )(?:an? )?)(?:M\.?[SA]\b|[Mm]asters?\b)/,
  },
  { value: 'doctorate', names: /\bPh\.? ?D|[Dd]octora(?:te|l degree)/ },
];
const ANY_DEGREE = new RegExp(DEGREES.map(({ names }) => names.source).join('|'));
const DEGREE_CUE =
  /bachelor|baccalaureate|undergraduate|master|doctora|\b(?:ph\.? ?d|[bm]\.?(?:sc?|a|eng|tech|ba)\b)/g;
const ASKING =
  /degree|enrol|pursu|studying|requir|\bmust\b|\bhold|complet|student|studium|abschluss|\b(?:in|or) /i;
const NOT_ASKING = anyOf(
  /\b(?:our|we(?:['’]re| are) a|founde\w+|left|dropped out|tuition|salary|pay|per hour|supervis\w+|ideally|preferably)\b/,
  /high school|(?:diploma|associate['’]?s?(?: degree)?|certificate),? or\b|\bor (?:an? )?(?:\w+ )?diploma/,
);

/** The lowest degree that the posting accepts. */
export const readDegree = (prose: Prose): Fact | undefined => {
  const asking = prose.sentencesWith(DEGREE_CUE).flatMap(({ text, section }) => {
    if (section === 'preferred' || section === 'benefits' || !ANY_DEGREE.test(text)) return [];
    // In "Bachelor's required; master's preferred", the first clause is the requirement.
    return text
      .split(/[;(]|, (?=with|ideally|preferably|[Mm]aster\S* (?:degree )?pref)/)
      .filter((clause) => ANY_DEGREE.test(clause) && !WISHED_FOR.test(clause) && !NOT_ASKING.test(clause))
      .filter((clause) => section === 'required' || section === 'title' || ASKING.test(clause))
      .map((clause) => ({ text, clause }));
  });
  for (const { value, names } of DEGREES) {
    const found = asking.find(({ clause }) => names.test(clause));
    if (found) return factFrom('degree', value, found.text, found.text.search(names));
  }
  return undefined;
};

const GRADUATING = /\bgraduat(?:ing|ion|e (?=in|between))|\bclass of(?= 20)/g;
/** "By June 2027" and "2027 or later" have only one end, and a window needs two. */
const OPEN_ENDED = /\b(?:after|before|by|later|earlier|beyond|onwards?|prior to|since|until)\b/i;
const NEXT_SUBJECT = /[;(]|\b(?:start|begin|available|intern|join|for|able)/i;

/** The year, or first and last years, in which an applicant should graduate. */
export const readGraduation = (prose: Prose): Fact | undefined => {
  for (const mention of prose.mentions(GRADUATING)) {
    const [window = ''] = mention.after.slice(0, 80).split(NEXT_SUBJECT);
    const years = [...new Set(window.match(/\b20\d\d\b/g))].sort();
    if (mention.sentence.section === 'preferred' || years.length === 0 || OPEN_ENDED.test(window)) continue;
    return factAt('graduation', years.length === 1 ? years.join() : `${years[0]}-${years.at(-1)}`, mention);
  }
  return undefined;
};

const GPA = /\bc?gpa\b|grade.point average/g;
const GPA_FIGURE = String.raw`(?<![\d./])([1-3]\.\d\d?|4\.00?)(?!\d)`;
const FIGURE_AFTER = new RegExp(String.raw`^\)?[a-z :(]{1,30}${GPA_FIGURE}`);
const FIGURE_BEFORE = new RegExp(String.raw`${GPA_FIGURE}\+?(?:/4\.0)?(?: [a-z]+){0,3} \(?$`);
const OTHER_SCALE =
  /(?:out of|\/|on an?|scale of) ?(?:an? )?(?:4\.[1-9]|[5-9]|1\d|20)|\b(?:[5-9]|10|five|seven|ten).point|\b4\.[35] scale/i;
const NOT_A_MINIMUM =
  /\b(?:average (?:gpa )?of (?:our|admitted)|typical|below|less than|renew|priority|up to|maximum)/i;

/** The lowest GPA that is accepted, where it is on a 4-point scale. */
export const readMinGpa = (prose: Prose): Fact | undefined => {
  const facts = prose.mentions(GPA).flatMap((mention) => {
    const near = { ...mention, before: mention.before.slice(-70), after: mention.after.slice(0, 80) };
    const figure = FIGURE_BEFORE.exec(near.before)?.[1] ?? FIGURE_AFTER.exec(near.after)?.[1];
    const isDoubtful = [OTHER_SCALE, NOT_A_MINIMUM, WISHED_FOR].some((rule) => rule.test(wordsAround(near)));
    return figure && !isDoubtful && mention.sentence.section !== 'preferred'
      ? [factAt('gpa', String(Number(figure)), mention)]
      : [];
  });
  return facts.sort((a, b) => Number(a.value) - Number(b.value))[0];
};
