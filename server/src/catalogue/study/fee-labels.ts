import { EEA } from '@student-career/contract/catalogue/tuition';
import type { FeeStatus } from '@student-career/contract/catalogue/tuition';

const OUTSIDERS =
  /non[- ]?(?:EU|EEA|Europ\w+|UK|resident\w*|local)(?:\/EEA)?|outside (?:of )?(?:the )?(?:EU|EEA|Europe|UK)|international|overseas|offshore|foreign|all others|other countries|out.of.state/;
const LOCALS =
  /home|domestic|local|in.state|UK|United Kingdom|Scottish|Scotland|Welsh|Island|Republic of Ireland/;
const EUROPEANS = /EU|EEA|European|Swi(?:ss|tzerland)/;

const LABEL = `\\b(?:${[OUTSIDERS, LOCALS, EUROPEANS].map(({ source }) => source).join('|')})\\b`;
/** Labels that belong together: "UK, EU and international". */
const LABELS = `${LABEL}(?:\\*?(?: ?[/,&] ?| and | or )${LABEL}){0,5}`;
const ANYWHERE = new RegExp(LABELS, 'gi');
/** "£9,000 for home students", "£9,000 (UK)", "€2,530 and is applicable to EU students". */
const AFTER_FIGURE = new RegExp(
  `^(?:[^.:;]{0,25}?(?:\\bfor|applicable to|applies (?:only )?to) (?:[a-z]+ ){0,3}?|[a-z./ ]{0,12}\\((?:[^():]{0,25}: )?(?:\\w+ / )?)(${LABELS})(?![^.;,()]{0,25}(?::|\\bis\\b|\\bare\\b))`,
  'i',
);

const STRAIGHT_AFTER = new RegExp(`^ (${LABELS})`, 'i');

/** Who a fee is for. */
export type Audience = FeeStatus | 'all';

/** "EU" alone means home within the EEA and international elsewhere. Beside another label it adds nothing. */
const audienceOf = (labels: string, country: string | undefined): Audience => {
  const outsiders = new RegExp(OUTSIDERS, 'gi');
  const isForOutsiders = outsiders.test(labels);
  const isForLocals = new RegExp(LOCALS, 'i').test(labels.replace(outsiders, ''));
  if (isForOutsiders) return isForLocals ? 'all' : 'international';
  return isForLocals || EEA.includes(country ?? '') ? 'home' : 'international';
};

/** The audience last named in the words that lead up to a figure. */
export const audienceBefore = (words: string, country: string | undefined): Audience | undefined => {
  const labels = words.match(ANYWHERE)?.at(-1);
  return labels ? audienceOf(labels, country) : undefined;
};

/** The audience named straight after a figure, and how many characters that takes. */
export const audienceAfter = (
  words: string,
  country: string | undefined,
  labelsFollow: boolean,
): { audience: Audience; length: number } | undefined => {
  const match = AFTER_FIGURE.exec(words) ?? (labelsFollow ? STRAIGHT_AFTER.exec(words) : null);
  return match ? { audience: audienceOf(match[1] ?? '', country), length: match[0].length } : undefined;
};

/** "Applies only to students from outside the EU" limits every figure in a text. */
export const onlyAudience = (text: string, country: string | undefined): Audience | undefined => {
  const limit = /\b(?:applies only|only applies) to ([^.]{1,80})/i.exec(text)?.[1];
  return limit ? audienceBefore(limit, country) : undefined;
};
