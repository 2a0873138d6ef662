import type { Fact } from '@student-career/contract/catalogue/facts';

import { distinct, factAt, Prose, wordsAround } from '../prose';
import type { Mention } from '../prose';

const SEASONS: Record<string, string> = {
  spring: 'spring',
  summer: 'summer',
  sommer: 'summer',
  autumn: 'autumn',
  fall: 'autumn',
  winter: 'winter',
};
const SEASON = Object.keys(SEASONS).join('|');
const CUE = new RegExp(`\\b(?:${SEASON})\\b`, 'g');
const YEAR_AFTER = new RegExp(
  `^(?:(?: ?[/&,-] ?| and | or )(?:${SEASON}))*(?: (?:of|term|semester|co-?op|intern\\w*|analyst|associate|student|program\\w*|placement))*[ ,(–-]{0,3}(?:20|')(\\d\\d)\\b`,
);
const YEAR_BEFORE = new RegExp(`\\b20(\\d\\d)[ –-]{1,3}(?:(?:${SEASON})(?: ?[/&] ?| and | or ))?$`);

const ABOUT_THE_WORK =
  /intern|co-?op|placement|\bterm\b|program|\bstart|\bbegin|position|\brole\b|availab|\bwork/;
/** "Graduating in spring 2029" and "back at school in fall 2028" are other terms. */
const ABOUT_STUDY =
  /graduat(?:ing|ion|e (?:in|by|betw|no))|return|continu|exten[ds]|enrol|class of|degree|launch|founded|batch|\byc\b|combinator|appl(?:y|ications)|followi|after|prior to|before/;

const termOf = ({ word, before, after }: Mention, otherwise?: string): string | undefined => {
  const year = YEAR_AFTER.exec(after)?.[1] ?? YEAR_BEFORE.exec(before)?.[1] ?? otherwise;
  return year && `${SEASONS[word]}-20${year}`;
};

const factsOf = (mentions: Mention[], year?: string): Fact[] =>
  distinct(
    mentions.flatMap((mention) => {
      const term = termOf(mention, year);
      return term ? [factAt('term', term, mention)] : [];
    }),
  );

/** The terms in a cell such as "Summer 2028, Fall 2028". */
export const termsIn = (text: string): string[] =>
  factsOf(new Prose([{ text, section: 'title' }]).mentions(CUE)).map(({ value }) => value);

/** The title's terms, or else the text's. A "Summer Intern" takes the year from elsewhere in the title, or from the start. */
export const readTerms = (prose: Prose, start: string | undefined): Fact[] => {
  const mentions = prose.mentions(CUE);
  const inTitle = mentions.filter(({ sentence }) => sentence.section === 'title');
  const titled = factsOf(inTitle, /\b20(\d\d)\b(?! grad)/i.exec(inTitle[0]?.sentence.text ?? '')?.[1]);
  if (titled.length > 0) return titled;
  const inText = factsOf(
    mentions.filter(
      (mention) =>
        (mention.sentence.text.length < 30 || ABOUT_THE_WORK.test(wordsAround(mention))) &&
        !ABOUT_STUDY.test(mention.before.slice(-90)),
    ),
  );
  return inText.length > 0 ? inText.slice(0, 4) : factsOf(inTitle.slice(0, 1), start?.slice(2, 4));
};
