import { SKILL_VARIANTS, SKILLS } from '@student-career/contract/catalogue/skills';

import { PhraseIndex } from '../phrases';
import type { PhraseMatch } from '../phrases';

const INDEX = new PhraseIndex(
  SKILLS.flatMap((skill) =>
    [skill, ...(SKILL_VARIANTS[skill] ?? [])].map((spelling) => [spelling, skill] as const),
  ),
);

/** Also ordinary words, so they count only with their capital. */
const CAPITALISED = new Set(
  `Excel Word Outlook React Rust Swift Spark Unity Ruby Vue Airflow Tableau Dart Julia Flask Rails Jest Sketch Maya Rhino
  Sage Notion Workday Bootstrap Snowflake Blender Illustrator Tailwind Cypress Confluence LaTeX Agile Go`.split(
    /\s+/,
  ),
);
/** Short forms such as "SAP", "ML" and "POS" count only in capitals. */
const SHORT_FORM = /^[A-Z]{1,4}$/;
const SAFE_IN_ANY_CASE = new Set([
  'SQL',
  'AWS',
  'CSS',
  'HTML',
  'PHP',
  'SEO',
  'SPSS',
  'CRM',
  'VBA',
  'GCP',
  'ERP',
  'CNC',
  'CPR',
]);
const NOT_THE_SKILL_AFTER =
  /^(?:-(?!based)| (?:at|in an?|to|quickly|suite|level|of mouth|processing)\b| \d\d| ?\$)/;

/** These need a neighbour of their own kind to be believed. */
const NEEDS_COMPANY: [string[], RegExp][] = [
  [
    ['C', 'R', 'Go', 'Julia', 'Dart'],
    /python|java|c\+\+|sql|matlab|rust|programming|embedded|microcontroller|statistic|spss|stata|flutter|languages/i,
  ],
  [['Word', 'Outlook'], /microsoft|\bms\b|office|excel|powerpoint/i],
  [['Sketch', 'Maya', 'Rhino'], /figma|adobe|photoshop|3d|cad\b|blender|revit|design/i],
  [['Translation'], /language|english|french|german|spanish|interpret|locali[sz]/i],
  [['EMR'], /medical|clinic|patient|hospital|health|ehr|epic|chart|emr (?:system|software)/i],
  [['Sage'], /account|quickbooks|xero|software|erp|payroll/i],
];
const COMPANY_OF = new Map(
  NEEDS_COMPANY.flatMap(([names, company]) => names.map((name) => [name, company] as const)),
);

const isSomethingElse = ({ phrase, written, start, end }: PhraseMatch<string>, text: string): boolean => {
  const isAmbiguous = CAPITALISED.has(phrase) || (SHORT_FORM.test(phrase) && !SAFE_IN_ANY_CASE.has(phrase));
  const isAlone = COMPANY_OF.get(phrase)?.test(text.slice(Math.max(0, start - 60), end + 60)) === false;
  if (isAlone || !isAmbiguous) return isAlone;
  const isWrittenSo = written === phrase || (phrase.length > 2 && written === phrase.toUpperCase());
  if (!isWrittenSo || /[$\d] ?$/.test(text.slice(Math.max(0, start - 2), start))) return true;
  return CAPITALISED.has(phrase) || phrase.length === 1
    ? NOT_THE_SKILL_AFTER.test(text.slice(end, end + 12))
    : false;
};

/** Every place where a text names a skill, whatever it says about it. `value` is the usual spelling. */
export const skillsIn = (text: string): PhraseMatch<string>[] =>
  INDEX.find(text).filter((match) => !isSomethingElse(match, text));
