import type { Fee } from '@student-career/contract/catalogue/money';

import { figuresIn, periodIn } from '../values/amounts';
import type { Figure } from '../values/amounts';
import { currencyIn } from '../values/currencies';
import { feePeriod } from '../values/money';
import { ANY_AWARD } from './awards';
import { audienceAfter, audienceBefore, onlyAudience } from './fee-labels';
import type { Audience } from './fee-labels';

/** An amount in a text about fees, with what the words around it say of it. */
export interface FeeFigure {
  value: number;
  audience: Audience;
  period: Fee['period'];
  isPartTime: boolean;
  /** A deposit, an instalment, a module's price or the like. */
  isOtherCharge: boolean;
}

const OTHER_CHARGE_BEFORE =
  /deposit|module|credit|scholarship|discount|bursar|loan|application fee|living|additional|individual|each (?:course|unit)|split|instal|registration|enrol|placement|in industry|diploma|certificate|pg ?(?:dip|cert)|top.up|services|bench|excluding|\ban? \S?$/i;
const OTHER_CHARGE_AFTER =
  /^(?: or \S+)?[^.:]{0,12}(?:per|\/|each) ?(?:\w+ ){0,2}(?:credit|module|unit|ects|instal)\w*\b(?!:)|^ ?(?:(?:\w+ )?deposit|discount|scholarship|(?:\w+ )?top.up)\b(?![\w ]{0,15}:)/i;
/** The end of the previous figure's words: "£64 per credit Part-time: £30". */
const PREVIOUS_UNIT =
  /^ ?(?:per|\/) ?(?:\w+ ){0,2}(?:credit|module|unit|year|annum|semester|month)s?\b(?!:)|^ ?\([^)]*\)/i;
const JOINED = /^ ?(?:[-–/]|to|or)? ?\S{0,3} ?$/;
const PART_TIME = /(?:part[- ]?time|distance learning)(?!.*full[- ]?time)/i;
const WHOLE =
  /\b(?:award|(?:whole|full|entire) (?:course|programm?e?)) (?:fee|cost)(?!s for the academic)|totall?ing/i;
const WHOLE_AFTER =
  /^ ?(?:per programm?e?\b|(?:for the )?(?:full|whole|entire) (?:course|program|degree|M))/i;
/** "Fees for the academic year 2027/28. MSc: £9,000" prices the award for those who start then. */
const PRICES_AN_AWARD = new RegExp(`(?:${ANY_AWARD.source}): ?\\S{0,3}$`, 'i');
const NOT_A_PERIOD =
  /\d+[- ]year|year \d|(?:first|second|each|every) year|year in industry|monthly payment/gi;
const ONE_YEARS_FEE = /^\D{0,5}\(?(?:year \d|(?:first|second) year)/i;
const FOR_ACADEMIC_YEAR = /\bfor (?:the )?(?:[\d/–-]+ )?academic year/i;
const REACH = 60;

/** Words straight after a figure describe it if they are in brackets, or if no later figure claims them. */
const ownWordsAfter = (words: string, isLast: boolean): string =>
  /^ ?\([^)]*\)/.exec(words)?.[0] ?? (isLast ? words.slice(0, 20) : '');

const periodOf = (before: string, after: string): Fee['period'] => {
  const [leading = '', following = ''] = [before, after].map((words) => words.replace(NOT_A_PERIOD, ''));
  if (WHOLE.test(before) || WHOLE_AFTER.test(after)) return 'total';
  const isYearly =
    ONE_YEARS_FEE.test(after) ||
    (FOR_ACADEMIC_YEAR.test(before + after.slice(0, 35)) && !PRICES_AN_AWARD.test(before));
  return feePeriod(
    periodIn(following.replace(/^ ?\(\w+[- ]time\)/, '').slice(0, 16)) ??
      periodIn(leading) ??
      (isYearly ? 'year' : undefined),
  );
};

/** With no currency sign anywhere, "fees - 10400" is still an amount. A year is not. */
const isBareFee = ({ value, before }: Figure): boolean =>
  value > 2100 && /(?:^ ?-|(?:fees?|tuition) ?[-:–]) ?\*?$/i.test(before);

/** The amounts in `currency`. Those in others are conversions. */
export const feeFiguresIn = (text: string, currency: string, country: string | undefined): FeeFigure[] => {
  const all = figuresIn(text);
  const signed = all.filter(({ sign }) => sign && currencyIn(sign, currency) === currency);
  const amounts = signed.length > 0 ? signed : all.filter(isBareFee);
  // Where the text opens with its figure, each label follows its own.
  const labelsFollow = /^\D{0,4}\d[\d,.]{3,}(?![/-]\d)/.test(text);

  const figures: FeeFigure[] = [];
  let from = 0;
  for (const [at, { value, end }] of amounts.entries()) {
    const previous = figures.at(-1);
    const gap = text.slice(from, end).replace(/[\d,.' ]*k?$/i, '');
    const before = previous ? gap.replace(PREVIOUS_UNIT, '') : gap;
    const after = text.slice(end, Math.min(end + 2 * REACH, amounts[at + 1]?.end ?? Infinity));
    const following = audienceAfter(after, country, labelsFollow);
    const ownWords = labelsFollow ? after.slice(0, 25) : ownWordsAfter(after, at === amounts.length - 1);
    const isJoined = previous !== undefined && JOINED.test(before);
    const sentence = before.slice(before.lastIndexOf('. ') + 1);
    figures.push({
      value,
      audience:
        following?.audience ??
        audienceBefore(sentence, country) ??
        previous?.audience ??
        onlyAudience(text, country) ??
        'all',
      period: periodOf(sentence.slice(-REACH), after),
      isPartTime: /time/i.test(ownWords)
        ? PART_TIME.test(ownWords)
        : PART_TIME.test(sentence) || (isJoined && previous.isPartTime),
      isOtherCharge:
        OTHER_CHARGE_BEFORE.test(sentence.slice(-40)) ||
        OTHER_CHARGE_AFTER.test(text.slice(end, end + REACH)) ||
        (isJoined && previous.isOtherCharge),
    });
    from = end + (following?.length ?? 0);
  }
  return figures;
};
